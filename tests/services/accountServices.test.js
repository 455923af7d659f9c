import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';
import { createDeviceInfoService } from '../../services/deviceInfo';
import { createFileExportService } from '../../services/fileExport';
import { createTokenStorage } from '../../services/tokenStorage';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9', deviceName: 'Sam’s phone' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

describe('tokenStorage', () => {
  it('writes a keychain item that stays on this device', async () => {
    await createTokenStorage().writeCredentials({ token: 'abc' });

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      'leeward.credentials',
      '{"token":"abc"}',
      { keychainAccessible: 'this-device-only' },
    );
  });

  it('reads null from an empty keychain', async () => {
    await expect(createTokenStorage().readCredentials()).resolves.toBeNull();
  });
});

describe('deviceInfo', () => {
  it('names the phone by its model', () => {
    expect(createDeviceInfoService().getDeviceName()).toBe('Pixel 9');
  });
});

describe('fileExport', () => {
  const fileExport = createFileExportService();
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  it('shares a file that holds the text', async () => {
    await fileExport.shareJsonFile({ fileName: 'leeward.json', text: '{}' });

    await expect(getSharedFile().text()).resolves.toBe('{}');
  });

  it('removes a file that it shared', async () => {
    await fileExport.shareJsonFile({ fileName: 'leeward.json', text: '{}' });

    await fileExport.removeFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});
