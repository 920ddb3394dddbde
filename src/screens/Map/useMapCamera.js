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

const NEIGHBOURHOOD_ZOOM = 15.2;

/** The map's viewport. It starts around a user in Singapore, and otherwise on the whole country. */
export function useMapCamera() {
  const { width } = useWindowDimensions();
  const position = useSelector(selectPosition);
  const localPosition = position && isInSingapore(position) ? position : null;
  const [region, setRegion] = useState(() =>
    localPosition ? getRegionAround(localPosition, NEIGHBOURHOOD_ZOOM, width) : SINGAPORE_REGION,
  );
  const mapRef = useRef(null);
  const hasCentredRef = useRef(Boolean(localPosition));

  const moveTo = useCallback(
    (center, zoom = NEIGHBOURHOOD_ZOOM) => {
      hasCentredRef.current = true;
      mapRef.current?.animateToRegion(getRegionAround(center, zoom, width));
    },
    [width],
  );

  // The first position can arrive after the map has opened.
  useEffect(() => {
    if (localPosition && !hasCentredRef.current) {
      moveTo(localPosition);
    }
  }, [localPosition, moveTo]);

  return { mapRef, region, setRegion, zoom: getRegionZoom(region, width), moveTo };
}
