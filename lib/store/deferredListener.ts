import type { UnknownAction } from '@reduxjs/toolkit';

import { selectHidesAmountsOutsideApp } from './lock/selectors';
import { selectIsPremium, selectLanguage, selectSettings, selectToday } from './selectors';
import type { AppThunk, RootState, StartListening } from './types';

/** Long enough for the screen to draw first, and too short for the user to leave the app, which stops timers. */
export const DEFERRED_UPDATE_DELAY_MS = 100;

const selectIsStarted = (state: RootState): boolean => state.lifecycle.startupStatus === 'ready';

/** Everything that reminders and the widget are derived from. These run on every action, so none projects. */
const INPUT_SELECTORS = [
  selectIsStarted,
  (state: RootState): unknown => state.records,
  selectSettings,
  selectToday,
  selectLanguage,
  selectIsPremium,
  selectHidesAmountsOutsideApp,
];

/**
 * Keeps something outside the app up to date: dispatches `createUpdate()` once after each burst
 * of input changes or of actions that `isTrigger` accepts, and never before the data has loaded.
 */
export function startDeferredListener(
  startListening: StartListening,
  isTrigger: (action: UnknownAction) => boolean,
  createUpdate: () => AppThunk<Promise<void>>,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsStarted(state) &&
      (isTrigger(action) ||
        INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState))),
    effect: async (_, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(DEFERRED_UPDATE_DELAY_MS);
      await dispatch(createUpdate());
    },
  });
}
