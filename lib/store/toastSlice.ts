import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Occurrence } from '@/lib/planning/records';

import { allDataDeleted } from './privacy/actions';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  /** The record that Undo writes back. */
  undoRecord?: Occurrence;
}

const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, action: PayloadAction<Toast>) => action.payload,
    toastDismissed: () => null,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => null),
});

const { toastShown } = toastSlice.actions;
export const { toastDismissed } = toastSlice.actions;
export const toastReducer = toastSlice.reducer;

export function showSuccessToast(message: string): PayloadAction<Toast> {
  return toastShown({ message, tone: 'success' });
}

export function showInfoToast(message: string): PayloadAction<Toast> {
  return toastShown({ message, tone: 'info' });
}

export function showErrorToast(message: string): PayloadAction<Toast> {
  return toastShown({ message, tone: 'error' });
}

export function showUndoToast(message: string, undoRecord: Occurrence): PayloadAction<Toast> {
  return toastShown({ message, tone: 'success', undoRecord });
}
