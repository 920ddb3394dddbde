import { MINUTE_MS } from '../config/constants';
import { deleteVisit, recordEntry, recordExit, selectVisitsById } from '../store/arrivalsSlice';
import { selectPosition } from '../store/deviceSlice';
import { selectRecordsById } from '../store/favouritesSlice';
import { observeState } from '../store/observeState';
import { getDistanceMeters } from '../utils/distance';
import { createArrivalNotification } from './arrivalNotification';
import { GEOFENCE_RADIUS_METERS } from './geofenceSelection';

// A position that drifts across the edge of a geofence reports an exit and then an entry.
const COOLDOWN_MS = 30 * MINUTE_MS;
const CERTAIN_EXIT_DISTANCE_METERS = 3 * GEOFENCE_RADIUS_METERS;

/** Shows one local notification per arrival at a favourite. It reads only the cache. */
export function startArrivalAlerts({ adapters: { geofencing, notifications }, store, queries }) {
  async function handleEntry(chargerId) {
    const state = store.getState();
    const favourite = selectRecordsById(state)[chargerId];
    const visit = selectVisitsById(state)[chargerId];
    if (!favourite?.alertArrival || visit?.isInside) {
      return;
    }
    const now = Date.now();
    if (visit && now - visit.notifiedAt < COOLDOWN_MS) {
      store.dispatch(recordEntry({ chargerId, notifiedAt: visit.notifiedAt }));
      return;
    }
    store.dispatch(recordEntry({ chargerId, notifiedAt: now }));
    const list = queries.chargerList().initialData();
    const detail = queries.chargerDetail(chargerId).initialData();
    await notifications.display(createArrivalNotification({ favourite, list, detail, now }));
  }

  // The system reports no exit while the phone is off or the geofence is not registered.
  function closeEndedVisits() {
    const state = store.getState();
    const position = selectPosition(state);
    for (const chargerId of Object.keys(selectVisitsById(state))) {
      const favourite = selectRecordsById(state)[chargerId];
      if (!favourite?.alertArrival) {
        store.dispatch(deleteVisit(chargerId));
      } else if (
        position &&
        getDistanceMeters(position, favourite) > CERTAIN_EXIT_DISTANCE_METERS
      ) {
        store.dispatch(recordExit(chargerId));
      }
    }
  }

  geofencing.onTransition(({ id, action }) =>
    action === 'enter' ? handleEntry(id) : store.dispatch(recordExit(id)),
  );
  observeState(store, selectPosition, closeEndedVisits);
  observeState(store, selectRecordsById, closeEndedVisits);
}
