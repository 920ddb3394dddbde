import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { EmptyState } from '../components/common/EmptyState';
import { PIN_HEIGHT } from '../components/map/ChargerPin';
import { MarkerGraphic } from '../components/map/MarkerGraphic';
import { RADIUS } from '../config/theme';
import { isMapConfigured } from './environment';

const ANIMATION_DURATION_MS = 350;
const FIRST_DRAW_DURATION_MS = 500;

// Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
const PLACEMENTS = {
  pin: { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_HEIGHT / 2 } },
  cluster: { anchor: { x: 0.5, y: 0.5 } },
};

const toNativeRegion = ({ lat, lng, latDelta, lngDelta }) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latDelta,
  longitudeDelta: lngDelta,
});

const fromNativeRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  lat: latitude,
  lng: longitude,
  latDelta: latitudeDelta,
  lngDelta: longitudeDelta,
});

function MapMarker({ marker, onPress }) {
  // Android redraws a tracked marker continuously. A marker that changes gets a new key instead.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), FIRST_DRAW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      {...PLACEMENTS[marker.appearance.kind]}
      accessibilityLabel={marker.label}
      tracksViewChanges={!isDrawn}
      zIndex={marker.appearance.isSelected ? 1 : 0}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      <MarkerGraphic {...marker.appearance} />
    </Marker>
  );
}

const MemoizedMapMarker = memo(
  MapMarker,
  (previous, next) => previous.marker.key === next.marker.key && previous.onPress === next.onPress,
);

/** The `MapView` adapter of docs/adapters.md. */
export function PhoneMapView({
  ref,
  initialRegion,
  markers,
  userPosition,
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const nativeMapRef = useRef(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      nativeMapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS),
  }));

  if (!isMapConfigured) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title="The map isn't available"
        message="This version of Kosong was built without a Google Maps key. Every charger is still on the Chargers tab."
      />
    );
  }
  return (
    <NativeMap
      // Google Maps reads userInterfaceStyle only when the view is created.
      key={colorScheme}
      ref={nativeMapRef}
      userInterfaceStyle={colorScheme}
      initialRegion={toNativeRegion(initialRegion)}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Clustering assumes a north-up, flat viewport.
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={region => onRegionChange(fromNativeRegion(region))}
      onPress={event => event.nativeEvent.action !== 'marker-press' && onPress()}
      style={styles.map}
    >
      {markers.map(marker => (
        <MemoizedMapMarker key={marker.key} marker={marker} onPress={onMarkerPress} />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  // The provider's logo and legal link must stay clear of the tab bar's corners.
  map: { flex: 1, marginBottom: RADIUS.tabBar },
});
