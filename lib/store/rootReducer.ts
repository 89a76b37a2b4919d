import { combineReducers } from '@reduxjs/toolkit';

import { lifecycleReducer } from './lifecycleSlice';
import { lockReducer } from './lock/lockSlice';
import { entitlementReducer } from './premium/entitlementSlice';
import { recordsReducer } from './records/recordsSlice';
import { settingsReducer } from './settingsSlice';
import { toastReducer } from './toastSlice';

export const rootReducer = combineReducers({
  entitlement: entitlementReducer,
  lifecycle: lifecycleReducer,
  records: recordsReducer,
  settings: settingsReducer,
  lock: lockReducer,
  toast: toastReducer,
});
