import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '@/lib/services/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  setAppSwitcherProtection(isEnabled) {
    // Android has one window flag for the app switcher and for screenshots.
    if (Platform.OS === 'android')
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
