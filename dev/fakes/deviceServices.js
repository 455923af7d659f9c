import {
  createFakeDisplayService,
  createFakeHapticsService,
  createFakeScreenReaderService,
  createFakeToneService,
} from './output.js';
import { createFakeTokenStorage } from './tokenStorage.js';
import { createFakeDeviceInfoService } from './deviceInfo.js';
import { createFakeFileExportService } from './fileExport.js';
import { createFakeBillingService } from './billingService.js';
import { createFakeSpeechService } from './speech.js';
import { createFakeAudioRecorder } from './audioRecorder.js';
import { createFakeSocketService } from './sockets.js';
import { createFakeSharingService } from './sharing.js';
import { createFakeCameraService } from './camera.js';
import { createFakeVideoService } from './video.js';
import { createFakeVideoFileService } from './videoFiles.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeWatchSessionQueue } from './watchSessionQueue.js';
import { createFakeAppLockService } from './appLock.js';

/**
 * Creates a stand-in for each capability that only a phone has. The browser preview and Jest share
 * them. `baseServices` is `{ storage, clock, random }`.
 */
export function createFakeDeviceServices(baseServices) {
  return {
    display: createFakeDisplayService(),
    haptics: createFakeHapticsService(),
    tones: createFakeToneService(),
    screenReader: createFakeScreenReaderService(),
    tokenStorage: createFakeTokenStorage(baseServices),
    deviceInfo: createFakeDeviceInfoService(baseServices),
    fileExport: createFakeFileExportService(baseServices),
    billing: createFakeBillingService(baseServices),
    speech: createFakeSpeechService(baseServices),
    audioRecorder: createFakeAudioRecorder(baseServices),
    sockets: createFakeSocketService(baseServices),
    sharing: createFakeSharingService(baseServices),
    camera: createFakeCameraService(baseServices),
    video: createFakeVideoService(baseServices),
    videoFiles: createFakeVideoFileService(baseServices),
    pushGateway: createFakePushGateway(baseServices),
    watchSessionQueue: createFakeWatchSessionQueue(baseServices),
    appLock: createFakeAppLockService(baseServices),
  };
}
