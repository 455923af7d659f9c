import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { createSpeechService } from '../../services/speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

const request = { text: 'Breathe out.', voiceId: 'low' };
const longRequest = { ...request, text: 'Breathe in, and then breathe out slowly.' };
const listSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.resetAllMocks();
  Speech.speak.mockImplementation((text, options) => options.onDone());
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { name: 'Daniel', identifier: 'en-GB.Daniel' },
  ]);
});

describe('the speech service', () => {
  it.each([
    ['low', { voice: 'en-GB.Daniel', pitch: 0.8 }],
    ['clear', { voice: undefined, pitch: 1.1 }],
  ])('resolves the voiceId %s to %j on a phone with one voice', async (voiceId, expected) => {
    await createSpeechService().speak({ ...request, voiceId });

    expect(Speech.speak.mock.calls[0][1]).toMatchObject(expected);
  });

  it('overrides the silent switch', async () => {
    await createSpeechService().speak(request);

    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
  });

  it('splits text that exceeds maxSpeechInputLength between words', async () => {
    await createSpeechService().speak(longRequest);

    expect(listSpokenTexts()).toEqual(['Breathe in, and then', 'breathe out slowly.']);
  });

  it('drops the remaining parts after an utterance is stopped', async () => {
    Speech.speak.mockImplementation((text, options) => options.onStopped());

    await createSpeechService().speak(longRequest);

    expect(listSpokenTexts()).toEqual(['Breathe in, and then']);
  });

  it('stays silent when stopped while the voices load', async () => {
    const speech = createSpeechService();

    await Promise.all([speech.speak(request), speech.stop()]);

    expect(listSpokenTexts()).toEqual([]);
  });

  it('speaks only the later of two overlapping requests', async () => {
    const speech = createSpeechService();

    await Promise.all([speech.speak(longRequest), speech.speak(request)]);

    expect(listSpokenTexts()).toEqual(['Breathe out.']);
  });

  it('resolves to false when the engine fails', async () => {
    Speech.speak.mockImplementation((text, options) => options.onError(new Error('no engine')));

    await expect(createSpeechService().speak(request)).resolves.toBe(false);
  });
});
