import { useEffect, useState } from 'react';

import { useServices } from '@/components/shell/AppProviders';
import { logFailure } from '@/lib/logging';
import type { BiometricType } from '@/lib/services/biometrics';
import { useAppSelector } from '@/lib/store/hooks';

/** Returns null while nothing is enrolled. A resume reads it again, as after the system settings. */
export function useBiometricType(): BiometricType | null {
  const { biometrics } = useServices();
  const isAppActive = useAppSelector((state) => state.lock.isAppActive);
  const [biometricType, setBiometricType] = useState<BiometricType | null>(null);

  useEffect(() => {
    if (!isAppActive) return;
    biometrics
      .getEnrolledType()
      .then(setBiometricType)
      .catch((error: unknown) => logFailure('Biometric enrollment check', error));
  }, [biometrics, isAppActive]);

  return biometricType;
}
