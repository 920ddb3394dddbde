import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MarkerGraphic } from '../../../src/components/map/MarkerGraphic';
import { PLANNING_AREAS } from './planningAreas';
import './map.css';

const MIN_LABEL_SCALE = 3000;
const MAX_CLICK_DISTANCE = 4;
const MIN_SCALE = 400;
const MAX_SCALE = 700_000;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

/**
 * The preview's `MapView`: planning areas that pan by dragging and zoom with the wheel. Near the
 * equator a degree has the same length on both axes, so `scale` is pixels per degree on either.
 */
export function FakeMapView({
  ref,
  initialRegion,
  markers,
  userPosition,
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const { dark } = useTheme();
  const { width, height } = useWindowDimensions();
  const fitRegion = ({ lat, lng, lngDelta }) => ({ lat, lng, scale: width / lngDelta });
  const [camera, setCamera] = useState(() => fitRegion(initialRegion));
  const dragDistanceRef = useRef(0);
  const { lat, lng, scale } = camera;

  useImperativeHandle(ref, () => ({ animateToRegion: region => setCamera(fitRegion(region)) }));
  useEffect(() => {
    onRegionChange({ lat, lng, latDelta: height / scale, lngDelta: width / scale });
  }, [lat, lng, scale, width, height, onRegionChange]);

  const getX = longitude => (longitude - lng) * scale + width / 2;
  const getY = latitude => (lat - latitude) * scale + height / 2;
  const getPath = rings =>
    rings.map(ring => `M${ring.map(point => `${getX(point[0])},${getY(point[1])}`)}Z`).join('');

  function panCamera({ buttons, movementX, movementY }) {
    if (buttons === 1) {
      dragDistanceRef.current += Math.hypot(movementX, movementY);
      setCamera(previous => ({
        ...previous,
        lat: previous.lat + movementY / scale,
        lng: previous.lng - movementX / scale,
      }));
    }
  }

  function zoomAtPointer({ deltaY, clientX, clientY }) {
    setCamera(previous => {
      const requestedScale = previous.scale * 2 ** (-deltaY * ZOOM_PER_WHEEL_PIXEL);
      const newScale = Math.min(Math.max(requestedScale, MIN_SCALE), MAX_SCALE);
      const degreesPerPixelChange = 1 / previous.scale - 1 / newScale;
      return {
        lat: previous.lat - (clientY - height / 2) * degreesPerPixelChange,
        lng: previous.lng + (clientX - width / 2) * degreesPerPixelChange,
        scale: newScale,
      };
    });
  }

  // The browser ends a drag with a click. A click from the keyboard has a `detail` of 0.
  function ignoreClickAfterDrag(event) {
    if (event.detail > 0 && dragDistanceRef.current > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  return (
    <div
      data-testid="map"
      className={dark ? 'fake-map dark' : 'fake-map'}
      onPointerDown={() => (dragDistanceRef.current = 0)}
      onPointerMove={panCamera}
      onWheel={zoomAtPointer}
      onClickCapture={ignoreClickAfterDrag}
    >
      <svg aria-hidden onClick={onPress}>
        {PLANNING_AREAS.map(area => (
          <path key={area.name} d={getPath(area.rings)} />
        ))}
        {scale > MIN_LABEL_SCALE &&
          PLANNING_AREAS.map(area => (
            <text key={area.name} x={getX(area.lng)} y={getY(area.lat)}>
              {area.name}
            </text>
          ))}
        {userPosition && (
          <circle className="user" cx={getX(userPosition.lng)} cy={getY(userPosition.lat)} r={8} />
        )}
      </svg>
      {markers.map(marker => (
        <button
          key={marker.key}
          aria-label={marker.label}
          className={marker.appearance.kind}
          style={{
            left: getX(marker.lng),
            top: getY(marker.lat),
            zIndex: marker.appearance.isSelected ? 1 : 0,
          }}
          onClick={() => onMarkerPress(marker)}
        >
          <MarkerGraphic {...marker.appearance} />
        </button>
      ))}
    </div>
  );
}
