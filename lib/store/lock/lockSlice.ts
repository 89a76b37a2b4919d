import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

import type { LockRecord } from './lockRecord';
import { hasLockTimedOut } from './lockRules';

interface LockState {
  readStatus: 'pending' | 'loaded' | 'failed';
  /** Null while the lock is off, and until secure storage has been read. */
  record: LockRecord | null;
  isAuthenticated: boolean;
  isAppActive: boolean;
  /** A timestamp, because timers stop in the background. */
  backgroundedAt: number | null;
  timeoutCount: number;
}

const initialState: LockState = {
  readStatus: 'pending',
  record: null,
  isAuthenticated: false,
  isAppActive: true,
  backgroundedAt: null,
  timeoutCount: 0,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockRecordChanged(state, action: PayloadAction<LockRecord | null>) {
      state.readStatus = 'loaded';
      state.record = action.payload;
    },
    lockReadFailed(state) {
      state.readStatus = 'failed';
      state.record = null;
      state.isAuthenticated = false;
    },
    userAuthenticated(state) {
      state.isAuthenticated = true;
    },
    appStatusChanged(state, action: PayloadAction<{ status: AppStateStatus; nowMs: number }>) {
      const { status, nowMs } = action.payload;
      state.isAppActive = status === 'active';
      if (status === 'background') state.backgroundedAt ??= nowMs;
      if (status !== 'active' || state.backgroundedAt === null) return;

      if (hasLockTimedOut(state.backgroundedAt, nowMs)) {
        state.isAuthenticated = false;
        state.timeoutCount += 1;
      }
      state.backgroundedAt = null;
    },
    /** Android can destroy the activity and keep the store. The next mount counts as a launch. */
    appUnmounted: ({ readStatus, record }) => ({ ...initialState, readStatus, record }),
  },
});

export const {
  lockRecordChanged,
  lockReadFailed,
  userAuthenticated,
  appStatusChanged,
  appUnmounted,
} = lockSlice.actions;
export const lockReducer = lockSlice.reducer;
