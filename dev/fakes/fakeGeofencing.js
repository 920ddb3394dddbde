import { getDistanceMeters } from '../../src/utils/distance';
import { createEmitter } from '../../src/utils/emitter';

/** Follows the fake `location`. As on a phone, adding a geofence around the user reports an entry. */
export function createFakeGeofencing(location) {
  const transitions = createEmitter();
  const positions = createEmitter();
  const geofencesById = new Map();
  const enteredIds = new Set();
  let isStarted = false;

  async function reportTransitions() {
    const position = await location.getCurrentPosition().catch(() => null);
    if (!isStarted || !position) {
      return;
    }
    for (const geofence of [...geofencesById.values()]) {
      const { id } = geofence;
      const isInside = getDistanceMeters(position, geofence) <= geofence.radiusMeters;
      if (isInside && !enteredIds.has(id)) {
        enteredIds.add(id);
        await transitions.emit({ id, action: 'enter' });
      } else if (!isInside && enteredIds.delete(id)) {
        await transitions.emit({ id, action: 'exit' });
      }
    }
  }

  location.onMove(async position => {
    if (isStarted && position) {
      await positions.emit(position);
      await reportTransitions();
    }
  });

  return {
    async start() {
      isStarted = true;
      await reportTransitions();
    },
    async stop() {
      isStarted = false;
    },
    list: async () => [...geofencesById.values()],
    async add(geofences) {
      for (const geofence of geofences) {
        geofencesById.set(geofence.id, geofence);
        enteredIds.delete(geofence.id);
      }
      await reportTransitions();
    },
    async remove(ids) {
      ids.forEach(id => geofencesById.delete(id));
    },
    onTransition: transitions.subscribe,
    onPosition: positions.subscribe,
    isStarted: () => isStarted,
  };
}
