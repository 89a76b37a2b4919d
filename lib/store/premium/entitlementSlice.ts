import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createFreeEntitlement, type Entitlement } from '@/lib/planning/entitlement';

interface EntitlementState {
  /** The store's latest answer. */
  cached: Entitlement;
  /** Whether that answer granted premium when it was last compared with the clock. */
  isActive: boolean;
}

const initialState: EntitlementState = { cached: createFreeEntitlement(0), isActive: false };

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementEvaluated: (_, action: PayloadAction<EntitlementState>) => action.payload,
  },
});

export const { entitlementEvaluated } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
