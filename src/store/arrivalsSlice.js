import { createSlice } from '@reduxjs/toolkit';

/** Per charger, `{ isInside, notifiedAt }`. It is persisted, because geofence events repeat. */
export const arrivalsSlice = createSlice({
  name: 'arrivals',
  initialState: { visitsById: {} },
  reducers: {
    recordEntry(state, { payload: { chargerId, notifiedAt } }) {
      state.visitsById[chargerId] = { isInside: true, notifiedAt };
    },
    recordExit(state, { payload: chargerId }) {
      if (state.visitsById[chargerId]) {
        state.visitsById[chargerId].isInside = false;
      }
    },
    deleteVisit(state, { payload: chargerId }) {
      delete state.visitsById[chargerId];
    },
  },
  selectors: {
    selectVisitsById: state => state.visitsById,
  },
});

export const { recordEntry, recordExit, deleteVisit } = arrivalsSlice.actions;
export const { selectVisitsById } = arrivalsSlice.selectors;
