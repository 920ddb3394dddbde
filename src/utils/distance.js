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
  // Each key packs the distance in whole meters above the index. A typed array sorts natively,
  // which is several times faster than a comparator on an engine without a JIT compiler.
  const count = positions.length;
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    keys[index] = Math.round(getDistanceMeters(origin, positions[index])) * count + index;
  }
  keys.sort();
  return positions.map((_, rank) => positions[keys[rank] % count]);
}
