import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isSubscriptionFailure, type SyncFailure } from '@/lib/sync/errors';
import type { Session } from '@/lib/sync/session';

import { appResumed, appStarted } from '../lifecycleSlice';
import { allDataDeleted } from '../privacy/actions';
import { recordsChanged } from '../records/recordsSlice';

/** The part of the state that is a copy of SQLite. */
interface SyncSummary {
  /** The account that the local data was synced with. It outlives a sign-out. */
  syncedUserId: string | null;
  lastSyncAt: number | null;
  pendingCount: number;
  rejectedNames: string[];
  isAccountFull: boolean;
}

export interface SyncSliceState extends SyncSummary {
  session: Session | null;
  isOnline: boolean;
  /** True from a reason to sync until a run starts, so that one during a run causes another. */
  isRequested: boolean;
  isRunning: boolean;
  pulledCount: number;
  pushedCount: number;
  /** Why the last run failed. */
  failure: SyncFailure | null;
}

const initialState: SyncSliceState = {
  syncedUserId: null,
  lastSyncAt: null,
  pendingCount: 0,
  rejectedNames: [],
  isAccountFull: false,
  session: null,
  isOnline: true,
  isRequested: false,
  isRunning: false,
  pulledCount: 0,
  pushedCount: 0,
  failure: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    summaryRead(state, action: PayloadAction<SyncSummary>) {
      Object.assign(state, action.payload);
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    sessionStarted(state, action: PayloadAction<Session>) {
      state.session = action.payload;
      state.failure = null;
    },
    sessionUpdated(state, action: PayloadAction<Session>) {
      state.session = action.payload;
    },
    sessionEnded(state) {
      state.session = null;
      state.failure = null;
    },
    sessionRejected(state) {
      state.session = null;
      state.failure = 'signedOut';
    },
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRequested = false;
      state.isRunning = true;
      state.pulledCount = 0;
      state.pushedCount = 0;
    },
    pagePulled(state, action: PayloadAction<number>) {
      state.pulledCount += action.payload;
    },
    batchPushed(state, action: PayloadAction<number>) {
      state.pushedCount += action.payload;
      state.pendingCount = Math.max(state.pendingCount - action.payload, 0);
    },
    syncFinished(state, action: PayloadAction<SyncFailure | null>) {
      state.isRunning = false;
      state.failure = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsChanged, (state) => {
        if (!isSubscriptionFailure(state.failure)) state.isRequested = true;
      })
      .addCase(allDataDeleted, ({ isOnline }) => ({ ...initialState, isOnline }))
      .addMatcher(isAnyOf(appStarted, appResumed), (state) => {
        state.isRequested = true;
      }),
});

export const {
  summaryRead,
  networkChanged,
  sessionStarted,
  sessionUpdated,
  sessionEnded,
  sessionRejected,
  syncRequested,
  syncStarted,
  pagePulled,
  batchPushed,
  syncFinished,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
