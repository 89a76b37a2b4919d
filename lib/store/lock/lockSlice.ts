import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LockRecord } from './lockRecord';

interface LockState {
  readStatus: 'pending' | 'loaded' | 'failed';
  /** Null while the lock is off, and until secure storage has been read. */
  record: LockRecord | null;
  isAuthenticated: boolean;
}

const initialState: LockState = { readStatus: 'pending', record: null, isAuthenticated: false };

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockRecordLoaded(state, action: PayloadAction<LockRecord | null>) {
      state.readStatus = 'loaded';
      state.record = action.payload;
      state.isAuthenticated = false;
    },
    lockReadFailed(state) {
      state.readStatus = 'failed';
    },
  },
});

export const { lockRecordLoaded, lockReadFailed } = lockSlice.actions;
export const lockReducer = lockSlice.reducer;
