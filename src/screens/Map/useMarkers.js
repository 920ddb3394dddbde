import { useMemo, useState } from 'react';
import { createClusterIndexCache } from '../../services/clusterIndex';
import { createMarkers } from '../../services/mapMarkers';

// Markers just outside the viewport are mounted too, so that a short pan reveals no empty edge.
const MARGIN_FACTOR = 1.2;

export function useMarkers({ chargers, region, zoom, current, staleTime, selectedId }) {
  const [getClusterIndex] = useState(createClusterIndexCache);
  const index = useMemo(() => getClusterIndex(chargers), [getClusterIndex, chargers]);
  return useMemo(() => {
    const latDelta = region.latDelta * MARGIN_FACTOR;
    const lngDelta = region.lngDelta * MARGIN_FACTOR;
    const groups = index.findGroups({ ...region, latDelta, lngDelta }, zoom);
    return createMarkers(groups, chargers, { current, staleTime, selectedId });
  }, [index, chargers, region, zoom, current, staleTime, selectedId]);
}
