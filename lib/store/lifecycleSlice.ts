import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '@/lib/i18n/language';
import { getLocalDate, type CalendarDate } from '@/lib/planning/date';

/** What the device can change while the app is in the background. */
interface DeviceEnvironment {
  today: CalendarDate;
  deviceLanguage: Language;
}

interface LifecycleState extends DeviceEnvironment {
  startupStatus: 'loading' | 'ready' | 'failed';
}

export function readDeviceEnvironment(): DeviceEnvironment {
  return { today: getLocalDate(new Date()), deviceLanguage: getDeviceLanguage() };
}

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: (): LifecycleState => ({ startupStatus: 'loading', ...readDeviceEnvironment() }),
  reducers: {
    appStarted(state) {
      state.startupStatus = 'ready';
    },
    startupFailed(state) {
      state.startupStatus = 'failed';
    },
    environmentRead(state, action: PayloadAction<DeviceEnvironment>) {
      Object.assign(state, action.payload);
    },
  },
});

export const appResumed = createAction('lifecycle/appResumed');
export const { appStarted, startupFailed, environmentRead } = lifecycleSlice.actions;
export const lifecycleReducer = lifecycleSlice.reducer;
