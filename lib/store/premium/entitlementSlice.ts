import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  createFreeEntitlement,
  getEntitlementStatus,
  isEntitlementActive,
  type Entitlement,
  type EntitlementStatus,
} from '@/lib/planning/entitlement';

import { allDataDeleted } from '../privacy/actions';

/** `status` and `isActive` date from when `cached` was last compared with the clock. */
interface EntitlementState {
  /** The store's latest answer. */
  cached: Entitlement;
  status: EntitlementStatus;
  isActive: boolean;
}

const initialState: EntitlementState = {
  cached: createFreeEntitlement(0),
  status: 'free',
  isActive: false,
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementEvaluated: (
      _,
      { payload: { cached, nowMs } }: PayloadAction<{ cached: Entitlement; nowMs: number }>,
    ) => ({
      cached,
      status: getEntitlementStatus(cached, nowMs),
      isActive: isEntitlementActive(cached, nowMs),
    }),
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const { entitlementEvaluated } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
