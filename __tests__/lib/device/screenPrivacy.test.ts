import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from '@/lib/device/screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('screenPrivacy on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('prevents screen capture when enabled', async () => {
    await screenPrivacy.setAppSwitcherProtection(true);

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it('allows screen capture when disabled', async () => {
    await screenPrivacy.setAppSwitcherProtection(false);

    expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it('does not request the blur, which throws outside iOS', async () => {
    await screenPrivacy.setAppSwitcherProtection(true);

    expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  });

  it('rejects when there is no activity', async () => {
    jest.mocked(preventScreenCaptureAsync).mockRejectedValueOnce(new Error('ERR_MISSING_ACTIVITY'));

    await expect(screenPrivacy.setAppSwitcherProtection(true)).rejects.toThrow(
      'ERR_MISSING_ACTIVITY',
    );
  });
});

describe('screenPrivacy on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('blurs at full intensity when enabled', async () => {
    await screenPrivacy.setAppSwitcherProtection(true);

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  it('removes the blur when disabled', async () => {
    await screenPrivacy.setAppSwitcherProtection(false);

    expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });
});
