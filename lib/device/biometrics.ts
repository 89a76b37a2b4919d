import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics } from '@/lib/services/biometrics';

export const biometrics: Biometrics = {
  async getEnrolledType() {
    if (!(await isEnrolledAsync())) return null;
    if (Platform.OS === 'android') return 'generic';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticate({ title, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage: title,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button of iOS.
      fallbackLabel: '',
    });
    return success;
  },
};
