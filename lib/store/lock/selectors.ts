import type { RootState } from '../types';
import type { LockRecord } from './lockRecord';

export const selectLockRecord = (state: RootState): LockRecord | null => state.lock.record;

/** Also true while secure storage is unread or unreadable: a failed read does not mean "no PIN". */
export function selectIsLockEnabled({ lock }: RootState): boolean {
  return lock.readStatus !== 'loaded' || lock.record !== null;
}

/**
 * Also true while the app is not active. A notification response or the first frame of a resume
 * can precede the AppState event that evaluates the timeout.
 */
export function selectIsLocked(state: RootState): boolean {
  const { isAuthenticated, isAppActive } = state.lock;
  return selectIsLockEnabled(state) && !(isAuthenticated && isAppActive);
}

/** Whether notifications and the widget must omit amounts. */
export function selectHidesAmountsOutsideApp(state: RootState): boolean {
  return selectIsLockEnabled(state) && !state.settings.showsAmountsOutsideLock;
}
