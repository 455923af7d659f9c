import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { createAudioRecorder } from '../../services/audioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { extension: '.m4a', sampleRate: 44_100, ios: { outputFormat: 'aac ' } },
  },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));

function mockNativeRecorder(overrides) {
  AudioModule.AudioRecorder.mockImplementation(() => ({
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    ...overrides,
  }));
}

describe('audioRecorder', () => {
  beforeEach(() => jest.clearAllMocks());

  it('records metered mono AAC', async () => {
    mockNativeRecorder();

    await createAudioRecorder().startRecording();

    expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      extension: '.m4a',
      outputFormat: 'aac ',
      numberOfChannels: 1,
      isMeteringEnabled: true,
    });
  });

  it.each([
    [-160, 0],
    [-27.5, 0.5],
    [3, 1],
    [undefined, 0],
  ])('maps a metering of %s dBFS to level %s', async (metering, expectedLevel) => {
    mockNativeRecorder({ getStatus: () => ({ metering }) });

    const recording = await createAudioRecorder().startRecording();

    expect(recording.getLevel()).toBe(expectedLevel);
  });

  it('leaves recording mode after it stops', async () => {
    mockNativeRecorder();
    const recording = await createAudioRecorder().startRecording();

    await recording.stop();

    expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
  });

  it('leaves recording mode when the microphone fails to start', async () => {
    mockNativeRecorder({ prepareToRecordAsync: () => Promise.reject(new Error('in use')) });

    await expect(createAudioRecorder().startRecording()).rejects.toThrow('in use');

    expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
  });

  it('does not request a permission that is already granted', async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    await createAudioRecorder().requestPermission();

    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });
});
