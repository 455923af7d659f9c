import { screen } from '@testing-library/react-native';
import { createDeferred, listRequests } from '../support/account';
import {
  createFailingHandler,
  MESSAGE_ROUTE,
  renderCompanion,
  REPLY_TEXT,
} from '../support/aiChat';
import { advanceTime, pressButton, runAction } from '../support/renderApp';

const TRANSCRIPTION_ROUTE = 'POST /v1/ai/transcriptions';

async function startRecording({
  handleTranscription = () => ({ text: 'I feel shaky' }),
  ...options
} = {}) {
  const app = await renderCompanion({
    handlers: { [TRANSCRIPTION_ROUTE]: handleTranscription },
    ...options,
  });
  await pressButton('Record a voice message');
  await advanceTime(1000);
  return app;
}

async function sendRecording() {
  await pressButton('Send voice message');
  await advanceTime(10);
}

describe('a voice message', () => {
  it('can be recorded and sent with two taps', async () => {
    const { services } = await startRecording();

    await sendRecording();

    expect(listRequests(services, MESSAGE_ROUTE)[0].body).toMatchObject({
      text: 'I feel shaky',
      viaVoice: true,
    });
  });

  it.each([
    ['reads the reply aloud when sound is on', true, [{ text: REPLY_TEXT, voiceId: 'warm' }]],
    ['stays silent when sound is off', false, []],
  ])('%s', async (description, sound, expectedUtterances) => {
    const { services } = await startRecording({ preferences: { sound } });

    await sendRecording();

    expect(services.speech.utterances).toEqual(expectedUtterances);
  });

  it('is not answered aloud once the app has locked', async () => {
    const transcription = createDeferred();
    const { services } = await renderCompanion({
      handlers: { [TRANSCRIPTION_ROUTE]: () => transcription.promise },
      deviceValues: { isAppLockEnabled: true },
    });
    await pressButton('Unlock');
    await pressButton('Record a voice message');
    await advanceTime(1000);
    await sendRecording();
    await runAction(() => services.appState.setStatus('background'));
    await advanceTime(600_000);
    await runAction(() => services.appState.setStatus('active'));

    await runAction(() => transcription.resolve({ text: 'I feel shaky' }));
    await advanceTime(10);

    expect(listRequests(services, MESSAGE_ROUTE)).toHaveLength(1);
    expect(services.speech.utterances).toEqual([]);
  });

  it('leaves no audio file behind', async () => {
    const { services } = await startRecording();

    await sendRecording();

    expect(services.audioRecorder.storedFiles.size).toBe(0);
  });

  it('is sent once it reaches a minute', async () => {
    const { services } = await startRecording();

    await advanceTime(60_000);

    expect(listRequests(services, TRANSCRIPTION_ROUTE)).toHaveLength(1);
  });

  it('is not uploaded when cancelled', async () => {
    const { services } = await startRecording();

    await pressButton('Cancel');
    await advanceTime(60_000);

    expect(listRequests(services, TRANSCRIPTION_ROUTE)).toEqual([]);
  });

  it('stops recording when the app goes to the background', async () => {
    const { services } = await startRecording();

    await runAction(() => services.appState.setStatus('background'));

    expect(services.audioRecorder.isRecording()).toBe(false);
  });

  it('says when nothing was heard', async () => {
    await startRecording({ handleTranscription: createFailingHandler('ai_no_speech') });

    await sendRecording();

    expect(screen.getByText(/^We didn’t hear anything/)).toBeOnTheScreen();
  });

  it('can be transcribed again after a failure', async () => {
    const handleTranscription = jest
      .fn(() => ({ text: 'I feel shaky' }))
      .mockImplementationOnce(createFailingHandler('timeout'));
    await startRecording({ handleTranscription });
    await sendRecording();

    await pressButton('Try again');

    expect(screen.getByText('I feel shaky')).toBeOnTheScreen();
  });

  it('links to Settings when the microphone is denied', async () => {
    const { services } = await renderCompanion();
    services.audioRecorder.setPermissionGranted(false);
    await pressButton('Record a voice message');

    await pressButton('Open settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });
});
