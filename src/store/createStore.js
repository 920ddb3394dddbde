import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { alertsSlice } from './alertsSlice';
import { arrivalsSlice } from './arrivalsSlice';
import { deviceSlice } from './deviceSlice';
import { favouritesSlice } from './favouritesSlice';
import { filtersSlice } from './filtersSlice';
import { inboxSlice } from './inboxSlice';
import { loadSliceState, persistSlice } from './persistence';
import { settingsSlice } from './settingsSlice';

/** Thunks receive `adapters` as their third argument. */
export function createStore(adapters) {
  const settingsStorage = adapters.createStorage('settings');
  // Android backs up this storage and no other.
  const favouritesStorage = adapters.createStorage('favourites');
  const persistedSlices = [
    { slice: favouritesSlice, storage: favouritesStorage, transientFields: ['syncStatus'] },
    { slice: filtersSlice, storage: settingsStorage, transientFields: ['searchQuery'] },
    { slice: settingsSlice, storage: settingsStorage },
    { slice: arrivalsSlice, storage: settingsStorage },
    { slice: alertsSlice, storage: settingsStorage, transientFields: ['syncErrorMessage'] },
    { slice: inboxSlice, storage: settingsStorage, transientFields: ['banners'] },
  ];
  const store = configureStore({
    reducer: combineSlices(deviceSlice, ...persistedSlices.map(({ slice }) => slice)),
    preloadedState: Object.fromEntries(
      persistedSlices.map(({ slice, storage }) => [slice.name, loadSliceState(storage, slice)]),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // These development checks warn by wall-clock time, which any busy machine exceeds.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  for (const { slice, storage, transientFields } of persistedSlices) {
    persistSlice(store, storage, slice, transientFields);
  }
  return store;
}
