import { combineReducers } from '@reduxjs/toolkit';

import { lifecycleReducer } from './lifecycleSlice';
import { lockReducer } from './lock/lockSlice';
import { entitlementReducer } from './premium/entitlementSlice';
import { recordsReducer } from './records/recordsSlice';
import { remindersReducer } from './reminders/remindersSlice';
import { settingsReducer } from './settingsSlice';
import { syncReducer } from './sync/syncSlice';
import { toastReducer } from './toastSlice';

export const rootReducer = combineReducers({
  entitlement: entitlementReducer,
  lifecycle: lifecycleReducer,
  records: recordsReducer,
  reminders: remindersReducer,
  settings: settingsReducer,
  lock: lockReducer,
  sync: syncReducer,
  toast: toastReducer,
});
