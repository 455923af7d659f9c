import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

// jest-expo mocks most native modules. This file adds the others that the real adapters reach.

export const mockGetLinkingUrl = jest.fn();
const mockCreateUuid = randomUUID;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => mockCreateUuid() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockGetLinkingUrl(),
}));

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({ authorizationStatus: 0 }),
  getTriggerNotificationIds: async () => [],
};

class AudioPlayer {
  async seekTo() {}
  play() {}
}

Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer, AudioRecorder: class {}, async setAudioModeAsync() {} },
  ExpoVideo: { VideoPlayer: class {} },
  WatchSessionQueue: { getPendingSessions: async () => [], async acknowledgeSessions() {} },
});
