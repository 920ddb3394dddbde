import {
  selectPermissions,
  selectPosition,
  setGeofencingFailed,
  setPosition,
} from '../store/deviceSlice';
import { selectFavourites } from '../store/favouritesSlice';
import { observeState } from '../store/observeState';
import { createSerialTask } from '../utils/serialTask';
import { selectGeofences, subtractGeofences } from './geofenceSelection';

/** Keeps a geofence around the nearest favourites whose arrival alert is on. */
export function startGeofenceRegistration({ adapters: { geofencing }, store, queries }) {
  function listArrivalChargers(state) {
    return selectFavourites(state)
      .filter(favourite => favourite.alertArrival)
      .map(
        ({ chargerId, lat, lng }) =>
          queries.chargerDetail(chargerId).initialData() ?? { id: chargerId, lat, lng },
      )
      .filter(charger => !charger.removed);
  }

  async function updateGeofences() {
    const state = store.getState();
    const { notifications, backgroundLocation } = selectPermissions(state);
    if (backgroundLocation === null) {
      return;
    }
    const isPermitted = notifications === 'granted' && backgroundLocation === 'granted';
    const chargers = isPermitted ? listArrivalChargers(state) : [];
    const registered = await geofencing.list();
    const selected = selectGeofences(chargers, selectPosition(state), registered);
    // Only differences, because adding a geofence again reports its entry again.
    await geofencing.remove(subtractGeofences(registered, selected).map(({ id }) => id));
    await geofencing.add(subtractGeofences(selected, registered));
    await (selected.length > 0 ? geofencing.start() : geofencing.stop());
  }

  const requestUpdate = createSerialTask(() =>
    updateGeofences().then(
      () => store.dispatch(setGeofencingFailed(false)),
      () => store.dispatch(setGeofencingFailed(true)),
    ),
  );

  for (const selectValue of [selectFavourites, selectPermissions, selectPosition]) {
    observeState(store, selectValue, requestUpdate);
  }
  geofencing.onPosition(position => {
    store.dispatch(setPosition(position));
    return requestUpdate();
  });
}
