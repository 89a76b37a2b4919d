import { isAnyOf } from '@reduxjs/toolkit';

import { readTriggerTimes, replaceTriggerTimes } from '@/lib/database/reminderRepository';
import { logFailure } from '@/lib/logging';
import { planReminders } from '@/lib/planning/reminders';

import { startDeferredListener } from '../deferredListener';
import { appResumed } from '../lifecycleSlice';
import { selectHidesAmountsOutsideApp } from '../lock/selectors';
import { selectAllPlans, selectLanguage, selectProfiles } from '../selectors';
import type { AppThunk, StartListening } from '../types';
import { buildReminders } from './reminderContent';
import {
  permissionRead,
  remindersScheduled,
  replanRequested,
  schedulingFailed,
} from './remindersSlice';

export function registerReminderListeners(startListening: StartListening): void {
  startDeferredListener(startListening, isAnyOf(appResumed, replanRequested), replanReminders);
}

function replanReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _, { reminderScheduler }) => {
    try {
      const permission = await reminderScheduler.permission();
      dispatch(permissionRead(permission));
      await dispatch(scheduleReminders(permission === 'granted'));
    } catch (error) {
      logFailure('Reminder scheduling', error);
      dispatch(schedulingFailed());
    }
  };
}

/** Nothing is awaited between reading the state and calling the scheduler, so the last call has the latest plan. */
function scheduleReminders(isPermitted: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getDatabase, reminderScheduler }) => {
    const state = getState();
    const reminderPlan = planReminders(selectAllPlans(state), {
      reminderTime: state.settings.reminderTime,
      now: Date.now(),
      previousTriggerTimes: readTriggerTimes(getDatabase()),
    });
    const upcoming = isPermitted ? reminderPlan.upcoming : [];
    const plannedReminders = [...reminderPlan.elapsed, ...upcoming];

    if (isPermitted && plannedReminders.length > 0) {
      await reminderScheduler.schedule(
        buildReminders(plannedReminders, {
          language: selectLanguage(state),
          showsAmounts: !selectHidesAmountsOutsideApp(state),
          showsProfileNames: selectProfiles(state).length > 1,
        }),
      );
    } else {
      await reminderScheduler.cancelAll();
    }
    dispatch(remindersScheduled(upcoming));

    try {
      replaceTriggerTimes(getDatabase(), plannedReminders);
    } catch (error) {
      logFailure('Trigger time write', error);
    }
  };
}
