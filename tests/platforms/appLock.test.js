import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createAppLockService } from '../../services/appLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const authenticateUser = () => createAppLockService().authenticateUser({ promptMessage: 'Unlock' });

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(1);
});

describe('authenticateUser', () => {
  it.each([
    [{ success: true }, 'authenticated'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_enrolled' }, 'failed'],
  ])('maps %j to "%s" on a phone with a passcode', async (nativeResult, expected) => {
    authenticateAsync.mockResolvedValue(nativeResult);

    await expect(authenticateUser()).resolves.toBe(expected);
  });

  it('resolves to "not_enrolled" on a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(0);

    await expect(authenticateUser()).resolves.toBe('not_enrolled');
  });

  it('resolves to "failed" when the native call rejects', async () => {
    authenticateAsync.mockRejectedValue(new Error('missing activity'));

    await expect(authenticateUser()).resolves.toBe('failed');
  });
});

describe('setWindowSecure', () => {
  it.each([
    [true, preventScreenCaptureAsync],
    [false, allowScreenCaptureAsync],
  ])('applies %s on Android only', async (isSecure, nativeFunction) => {
    await createAppLockService().setWindowSecure(isSecure);

    expect(nativeFunction).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});
