import Supercluster from 'supercluster';
import { getRegionBounds, TILE_SIZE } from '../utils/mapRegion';

const MAX_GROUP_COUNT = 150;
const RADIUS_POINTS = 56;
// Chargers that are still clustered at this zoom share a site: no zoom separates them.
const MAX_ZOOM = 18;
// A level applies from this far below its zoom, where its radius still exceeds a marker's width.
const ZOOM_TOLERANCE = 0.25;

/** Clusters `chargers` by position only, so that one index serves every status refresh. */
export function createClusterIndex(chargers) {
  const supercluster = new Supercluster({
    radius: RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    // Without a JIT compiler, scanning the default 64 points of a leaf costs more than a deeper tree.
    nodeSize: 8,
    // Each cluster keeps its members, because getLeaves would search the tree on every query.
    map: ({ indexes }) => ({ indexes }),
    reduce(cluster, { indexes }) {
      cluster.indexes = cluster.indexes.concat(indexes);
    },
  }).load(
    chargers.map(({ lat, lng }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { indexes: [index] },
    })),
  );

  function findFeatures(bounds, zoom) {
    const features = supercluster.getClusters(bounds, zoom);
    return features.length > MAX_GROUP_COUNT && zoom > 0
      ? findFeatures(bounds, zoom - 1)
      : features;
  }

  function getExpansionZoom({ cluster, cluster_id: clusterId }) {
    const zoom = cluster ? supercluster.getClusterExpansionZoom(clusterId) : Infinity;
    return zoom <= MAX_ZOOM ? zoom : null;
  }

  return {
    /**
     * Returns at most 150 groups `{ lat, lng, indexes, expansionZoom }`. `indexes` refer to
     * `chargers`. `expansionZoom` is null for one charger, and for several at one site.
     */
    findGroups(region, zoom) {
      const level = Math.min(Math.floor(zoom + ZOOM_TOLERANCE), MAX_ZOOM);
      const features = findFeatures(getRegionBounds(region), level);
      return features.map(({ geometry: { coordinates }, properties }) => ({
        lat: coordinates[1],
        lng: coordinates[0],
        indexes: properties.indexes,
        expansionZoom: getExpansionZoom(properties),
      }));
    },
  };
}

/**
 * Returns a function like createClusterIndex, which keeps its last index for as long as the same
 * chargers are at the same positions.
 */
export function createClusterIndexCache() {
  let indexedChargers = [];
  let index = createClusterIndex(indexedChargers);
  return function getClusterIndex(chargers) {
    const isUnchanged =
      chargers.length === indexedChargers.length &&
      chargers.every(
        ({ lat, lng }, i) => lat === indexedChargers[i].lat && lng === indexedChargers[i].lng,
      );
    if (!isUnchanged) {
      indexedChargers = chargers;
      index = createClusterIndex(chargers);
    }
    return index;
  };
}
