import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from './apiClient';
import { createAppStateService } from './appState';
import { createClock } from './clock';
import { createDisplayService } from './display';
import { createHapticsService } from './haptics';
import { createLinkService } from './links';
import { createLocaleService } from './locale';
import { createNetworkService } from './network';
import { createRandomService } from './random';
import { createScreenReaderService } from './screenReader';
import { createToneService } from './tones';
import { createTokenStorage } from './tokenStorage';
import { createDeviceInfoService } from './deviceInfo';
import { createFileExportService } from './fileExport';
import { createBillingService } from './billingService';
import { createSpeechService } from './speech';
import { createAudioRecorder } from './audioRecorder';
import { createSocketService } from './sockets';
import { createSharingService } from './sharing';
import { createCameraService } from './camera';
import { createVideoService } from './video';
import { createVideoFileService } from './videoFiles';
import { createPushGateway } from './pushGateway';
import { createWatchSessionQueue } from './watchSessionQueue';
import { createAppLockService } from './appLock';

/** Creates the real adapter for every device and network capability. */
export function createPhoneServices({ apiUrl }) {
  return {
    storage: AsyncStorage,
    clock: createClock(),
    random: createRandomService(),
    locale: createLocaleService(),
    appState: createAppStateService(),
    network: createNetworkService(),
    apiClient: createApiClient({ baseUrl: apiUrl }),
    display: createDisplayService(),
    haptics: createHapticsService(),
    tones: createToneService(),
    links: createLinkService(),
    screenReader: createScreenReaderService(),
    tokenStorage: createTokenStorage(),
    deviceInfo: createDeviceInfoService(),
    fileExport: createFileExportService(),
    billing: createBillingService(),
    speech: createSpeechService(),
    audioRecorder: createAudioRecorder(),
    sockets: createSocketService(),
    sharing: createSharingService(),
    camera: createCameraService(),
    video: createVideoService(),
    videoFiles: createVideoFileService(),
    pushGateway: createPushGateway(),
    watchSessionQueue: createWatchSessionQueue(),
    appLock: createAppLockService(),
  };
}
