import planningAreas from '../../../server/internal/district/planning_areas.json';

const getMidpoint = values => (Math.min(...values) + Math.max(...values)) / 2;

/** Each area's rings of `[lng, lat]`, and the position of its label. */
export const PLANNING_AREAS = planningAreas.features.map(({ geometry, properties }) => {
  const rings = geometry.coordinates.flat();
  const longestRing = rings.reduce((longest, ring) =>
    ring.length > longest.length ? ring : longest,
  );
  return {
    name: properties.name,
    rings,
    lng: getMidpoint(longestRing.map(([lng]) => lng)),
    lat: getMidpoint(longestRing.map(([, lat]) => lat)),
  };
});
