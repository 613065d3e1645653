import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { MAX_RECENT_COLORS } from '../config/limits';
import type { Settings } from '../types/settings';

const initialState: Settings = {
  leftHanded: false,
  stylusOnly: false,
  pressureFeel: 'normal',
  recentColors: [],
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
    colorUsed(state, { payload }: PayloadAction<string>) {
      if (state.recentColors[0] === payload) return;
      const others = state.recentColors.filter((color) => color !== payload);
      state.recentColors = [payload, ...others].slice(0, MAX_RECENT_COLORS);
    },
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged, colorUsed } = slice.actions;
