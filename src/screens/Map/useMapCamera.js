import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/deviceSlice';
import {
  getRegionAround,
  getRegionZoom,
  isInSingapore,
  SINGAPORE_REGION,
} from '../../utils/mapRegion';

// About 1 km across a phone, where most chargers have a pin of their own.
const NEIGHBOURHOOD_ZOOM = 15.8;
// Zooming past the level at which a cluster splits leaves room between its parts.
const EXPANSION_ZOOM_MARGIN = 0.4;
// How far above the centre a selected pin ends up, as a fraction of the viewport's height.
const SELECTED_PIN_OFFSET = 0.1;

/** The map's viewport. It starts around a user in Singapore, and otherwise on the whole country. */
export function useMapCamera() {
  const { width } = useWindowDimensions();
  const position = useSelector(selectPosition);
  const localPosition = position && isInSingapore(position) ? position : null;
  const [region, setRegion] = useState(() =>
    localPosition ? getRegionAround(localPosition, NEIGHBOURHOOD_ZOOM, width) : SINGAPORE_REGION,
  );
  const mapRef = useRef(null);
  // Callbacks read the region here, because a new callback would render every marker again.
  const regionRef = useRef(region);
  const hasCenteredRef = useRef(Boolean(localPosition));

  const handleRegionChange = useCallback(newRegion => {
    regionRef.current = newRegion;
    setRegion(newRegion);
  }, []);

  const moveTo = useCallback(
    (center, zoom = NEIGHBOURHOOD_ZOOM) => {
      hasCenteredRef.current = true;
      mapRef.current?.animateToRegion(getRegionAround(center, zoom, width));
    },
    [width],
  );

  // At the marker limit a cluster's expansionZoom can be below the current zoom.
  const expandCluster = useCallback(
    cluster => {
      const minZoom = getRegionZoom(regionRef.current, width) + 1;
      moveTo(cluster, Math.max(cluster.expansionZoom + EXPANSION_ZOOM_MARGIN, minZoom));
    },
    [moveTo, width],
  );

  /** Pans a pin out of the lower half of the viewport, which its card covers. */
  const revealPin = useCallback(({ lat }) => {
    const viewport = regionRef.current;
    if (lat < viewport.lat) {
      const centerLat = lat - viewport.latDelta * SELECTED_PIN_OFFSET;
      mapRef.current?.animateToRegion({ ...viewport, lat: centerLat });
    }
  }, []);

  // The first position can arrive after the map has opened.
  useEffect(() => {
    if (localPosition && !hasCenteredRef.current) {
      moveTo(localPosition);
    }
  }, [localPosition, moveTo]);

  const zoom = getRegionZoom(region, width);
  return { mapRef, region, zoom, handleRegionChange, moveTo, expandCluster, revealPin };
}
