import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlannedReminder } from '@/lib/planning/reminders';
import type { ReminderPermission, ReminderResponse } from '@/lib/services/reminderScheduler';

import { recordsChanged } from '../records/recordsSlice';

interface RemindersState {
  /** Null until it has been read. */
  permission: ReminderPermission | null;
  /** What the system holds, earliest first. Null until the first plan has been scheduled. */
  upcoming: PlannedReminder[] | null;
  hasSchedulingFailed: boolean;
  /** Set by saving a commitment, which is the moment to ask for permission. */
  isPromptRequested: boolean;
  /** A tap on a notification that waits for the app to be unlocked. */
  pendingResponse: ReminderResponse | null;
}

const initialState: RemindersState = {
  permission: null,
  upcoming: null,
  hasSchedulingFailed: false,
  isPromptRequested: false,
  pendingResponse: null,
};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<ReminderPermission>) {
      state.permission = action.payload;
    },
    remindersScheduled(state, action: PayloadAction<PlannedReminder[]>) {
      state.upcoming = action.payload;
      state.hasSchedulingFailed = false;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
    promptDismissed(state) {
      state.isPromptRequested = false;
    },
    responseReceived(state, action: PayloadAction<ReminderResponse>) {
      state.pendingResponse = action.payload;
    },
    responseHandled(state) {
      state.pendingResponse = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsChanged, (state, { payload }) => {
      state.isPromptRequested ||= payload.commitments.some(({ deletedAt }) => deletedAt === null);
    }),
});

/** Asks for a new plan after a change that the store cannot see, such as a system setting. */
export const replanRequested = createAction('reminders/replanRequested');
export const {
  permissionRead,
  remindersScheduled,
  schedulingFailed,
  promptDismissed,
  responseReceived,
  responseHandled,
} = remindersSlice.actions;
export const remindersReducer = remindersSlice.reducer;
