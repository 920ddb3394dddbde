import { createSelector, createSlice } from '@reduxjs/toolkit';
import { mergeRecords } from '../utils/favouriteRecords';

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: {
    recordsById: {},
    // 'pending', 'synced', 'unavailable' or 'newerFormat'.
    syncStatus: 'pending',
  },
  reducers: {
    mergeFavouriteRecords(state, { payload }) {
      state.recordsById = mergeRecords(state.recordsById, payload);
    },
    setSyncStatus(state, { payload }) {
      state.syncStatus = payload;
    },
  },
  selectors: {
    selectRecordsById: state => state.recordsById,
    selectSyncStatus: state => state.syncStatus,
    selectIsStarred: (state, chargerId) => state.recordsById[chargerId]?.isStarred === true,
    /** The starred records, oldest first. */
    selectFavourites: createSelector(
      state => state.recordsById,
      recordsById =>
        Object.values(recordsById)
          .filter(record => record.isStarred)
          .sort((first, second) => first.addedAt - second.addedAt),
    ),
  },
});

export const { mergeFavouriteRecords, setSyncStatus } = favouritesSlice.actions;
export const { selectRecordsById, selectSyncStatus, selectIsStarred, selectFavourites } =
  favouritesSlice.selectors;

/** Stores `record` as the latest write, even if its predecessor came from a clock that is ahead. */
export const writeFavouriteRecord = record => (dispatch, getState) => {
  const previousUpdatedAt = selectRecordsById(getState())[record.chargerId]?.updatedAt ?? 0;
  const updatedAt = Math.max(Date.now(), previousUpdatedAt + 1);
  dispatch(mergeFavouriteRecords([{ ...record, updatedAt }]));
};

export const starCharger = ({ id, name, lat, lng }, current) =>
  writeFavouriteRecord({
    chargerId: id,
    isStarred: true,
    name,
    lat,
    lng,
    addedAt: Date.now(),
    current,
    alertLastFree: false,
    alertPrice: false,
    alertArrival: false,
  });

/** Returns the record that was replaced; writing it again undoes the change. */
export const unstarCharger = chargerId => (dispatch, getState) => {
  const favourite = selectRecordsById(getState())[chargerId];
  dispatch(writeFavouriteRecord({ chargerId, isStarred: false }));
  return favourite;
};

/** Does nothing if the charger was unstarred meanwhile, such as during a permission prompt. */
export const updateFavourite = (chargerId, changes) => (dispatch, getState) => {
  const record = selectRecordsById(getState())[chargerId];
  if (record.isStarred) {
    dispatch(writeFavouriteRecord({ ...record, ...changes }));
  }
};
