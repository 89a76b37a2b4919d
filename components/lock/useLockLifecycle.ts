import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/components/shell/AppProviders';
import { logFailure } from '@/lib/logging';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { appStatusChanged, appUnmounted } from '@/lib/store/lock/lockSlice';
import { selectIsLockEnabled } from '@/lib/store/lock/selectors';

/** Reports the app's status to the lock, and hides a locked app in the app switcher. */
export function useLockLifecycle(): void {
  const dispatch = useAppDispatch();
  const { screenPrivacy } = useServices();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      dispatch(appStatusChanged({ status, nowMs: Date.now() }));
    });
    return () => {
      subscription.remove();
      dispatch(appUnmounted());
    };
  }, [dispatch]);

  // An effect, not a store listener: Android's flag belongs to one activity, and the library
  // sets it on the next one only after it has been released.
  useEffect(() => {
    function setProtection(isEnabled: boolean): void {
      screenPrivacy
        .setAppSwitcherProtection(isEnabled)
        .catch((error: unknown) => logFailure('App switcher protection', error));
    }

    if (!isLockEnabled) return undefined;
    setProtection(true);
    return () => setProtection(false);
  }, [isLockEnabled, screenPrivacy]);
}
