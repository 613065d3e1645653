import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../types/pro';

const slice = createSlice({
  name: 'entitlement',
  /** Null until the cache or the store has given one. */
  initialState: null as Entitlement | null,
  reducers: {
    entitlementChanged: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
  selectors: {
    selectIsPro: (entitlement) => entitlement?.isPro ?? false,
  },
});

export const entitlementReducer = slice.reducer;
export const { entitlementChanged } = slice.actions;
export const { selectIsPro } = slice.selectors;
