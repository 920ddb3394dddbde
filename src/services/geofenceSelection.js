import { sortByDistance } from '../utils/distance';

export const GEOFENCE_RADIUS_METERS = 300;

// The most that iOS monitors for one app.
const MAX_GEOFENCE_COUNT = 20;

/**
 * Returns the geofences of the `chargers` nearest to `position`. Without a position, those that
 * are already registered come first, because they were the nearest when it was last known.
 */
export function selectGeofences(chargers, position, registeredGeofences) {
  const isRegistered = ({ id }) => registeredGeofences.some(geofence => geofence.id === id);
  const rankedChargers = position
    ? sortByDistance(chargers, position)
    : [...chargers.filter(isRegistered), ...chargers.filter(charger => !isRegistered(charger))];
  return rankedChargers
    .slice(0, MAX_GEOFENCE_COUNT)
    .map(({ id, lat, lng }) => ({ id, lat, lng, radiusMeters: GEOFENCE_RADIUS_METERS }));
}

/** The `geofences` that `others` does not have at the same coordinates. */
export const subtractGeofences = (geofences, others) =>
  geofences.filter(
    ({ id, lat, lng }) =>
      !others.some(other => other.id === id && other.lat === lat && other.lng === lng),
  );
