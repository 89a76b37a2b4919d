import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/database/settingsRepository';

import { allDataDeleted } from './privacy/actions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
