import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { appearance: 'system' },
  reducers: {
    /** The payload is 'system', 'light' or 'dark'. */
    setAppearance(state, { payload }) {
      state.appearance = payload;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
  },
});

export const { setAppearance } = settingsSlice.actions;
export const { selectAppearance } = settingsSlice.selectors;
