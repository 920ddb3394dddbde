// A region is a map's viewport: its centre `{ lat, lng }` and its size `{ latDelta, lngDelta }`.

export const TILE_SIZE = 256;

export const SINGAPORE_REGION = { lat: 1.345, lng: 103.82, latDelta: 0.26, lngDelta: 0.44 };

/** Returns `[west, south, east, north]`. */
export const getRegionBounds = ({ lat, lng, latDelta, lngDelta }) => [
  lng - lngDelta / 2,
  lat - latDelta / 2,
  lng + lngDelta / 2,
  lat + latDelta / 2,
];

export function isInSingapore({ lat, lng }) {
  const [west, south, east, north] = getRegionBounds(SINGAPORE_REGION);
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The Web Mercator zoom level, with its fraction, of a map that is `width` points wide. */
export const getRegionZoom = (region, width) =>
  Math.log2((360 * width) / (TILE_SIZE * region.lngDelta));

/** A square region, which the map extends to its own height. */
export function getRegionAround({ lat, lng }, zoom, width) {
  const delta = (360 * width) / (TILE_SIZE * 2 ** zoom);
  return { lat, lng, latDelta: delta, lngDelta: delta };
}
