import type { RootState } from '../types';

/** Also true while secure storage is unread or unreadable: a failed read does not mean "no PIN". */
export function selectIsLockEnabled({ lock }: RootState): boolean {
  return lock.readStatus !== 'loaded' || lock.record !== null;
}

export function selectIsLocked(state: RootState): boolean {
  return selectIsLockEnabled(state) && !state.lock.isAuthenticated;
}

/** Whether notifications and the widget must omit amounts. */
export function selectHidesAmountsOutsideApp(state: RootState): boolean {
  return selectIsLockEnabled(state) && !state.settings.showsAmountsOutsideLock;
}
