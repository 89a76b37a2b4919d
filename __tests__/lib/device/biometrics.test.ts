import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from '@/lib/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  authenticateAsync: jest.fn(async () => ({ success: true })),
  isEnrolledAsync: jest.fn(async () => true),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const PROMPT = { title: 'Unlock Folga', cancelLabel: 'Use PIN' };

describe('biometrics.getEnrolledType', () => {
  it('resolves to null when nothing is enrolled', async () => {
    jest.mocked(isEnrolledAsync).mockResolvedValueOnce(false);

    expect(await biometrics.getEnrolledType()).toBeNull();
  });

  it('resolves to generic on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await biometrics.getEnrolledType()).toBe('generic');
  });

  it.each([
    { type: AuthenticationType.FACIAL_RECOGNITION, expected: 'faceId' },
    { type: AuthenticationType.FINGERPRINT, expected: 'touchId' },
  ])('resolves to $expected for type $type on iOS', async ({ type, expected }) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValueOnce([type]);

    expect(await biometrics.getEnrolledType()).toBe(expected);
  });
});

describe('biometrics.authenticate', () => {
  it('resolves to true on a match', async () => {
    expect(await biometrics.authenticate(PROMPT)).toBe(true);
  });

  it('prompts without the device passcode as a fallback', async () => {
    await biometrics.authenticate(PROMPT);

    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Unlock Folga',
      cancelLabel: 'Use PIN',
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
  });

  it.each([
    'user_cancel',
    'system_cancel',
    'app_cancel',
    'user_fallback',
    'lockout',
    'not_enrolled',
    'not_available',
    'authentication_failed',
    // iOS returns this code although the library's type lacks it.
    'missing_usage_description',
  ] as LocalAuthenticationError[])('resolves to false on %s', async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });

    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  });

  it('rejects when Android has no activity', async () => {
    jest.mocked(authenticateAsync).mockRejectedValueOnce(new Error('ERR_MISSING_ACTIVITY'));

    await expect(biometrics.authenticate(PROMPT)).rejects.toThrow('ERR_MISSING_ACTIVITY');
  });
});
