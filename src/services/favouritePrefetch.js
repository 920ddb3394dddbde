import { HOUR_MS } from '../config/constants';
import { selectIsConnected, selectIsForeground } from '../store/deviceSlice';
import { selectFavourites } from '../store/favouritesSlice';
import { observeState } from '../store/observeState';

// Lots and patterns change slowly; the live counts come from the charger list.
const MAX_PREFETCH_AGE_MS = 6 * HOUR_MS;

/** Caches each favourite's detail and patterns, so that they are readable without a signal. */
export function startFavouritePrefetch({ store, queryClient, queries }) {
  function prefetchFavourites() {
    const state = store.getState();
    // A background start may be a geofence event, and a request then would reveal the arrival.
    if (!selectIsForeground(state) || !selectIsConnected(state)) {
      return;
    }
    for (const { chargerId, current } of selectFavourites(state)) {
      const queryOptions = [
        queries.chargerDetail(chargerId),
        queries.patterns(chargerId, null),
        queries.patterns(chargerId, current),
      ];
      for (const options of queryOptions) {
        queryClient.prefetchQuery({ ...options, staleTime: MAX_PREFETCH_AGE_MS });
      }
    }
  }

  for (const selectValue of [selectFavourites, selectIsForeground, selectIsConnected]) {
    observeState(store, selectValue, prefetchFavourites);
  }
  prefetchFavourites();
}
