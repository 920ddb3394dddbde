const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The equirectangular approximation, which is within a meter of the great circle across Singapore. */
export function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const east = (to.lng - from.lng) * longitudeScale;
  const north = to.lat - from.lat;
  return Math.sqrt(east * east + north * north) * METERS_PER_DEGREE;
}

/** Returns a copy of `positions`, nearest to `origin` first. Ties keep their order. */
export function sortByDistance(positions, origin) {
  return positions
    .map(position => ({ position, distance: getDistanceMeters(origin, position) }))
    .sort((first, second) => first.distance - second.distance)
    .map(entry => entry.position);
}
