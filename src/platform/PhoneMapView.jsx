import { memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { EmptyState } from '../components/common/EmptyState';
import { PIN_HEIGHT } from '../components/map/ChargerPin';
import { MarkerGraphic } from '../components/map/MarkerGraphic';
import { RADIUS } from '../config/theme';
import { isMapConfigured } from './environment';

const ANIMATION_DURATION_MS = 350;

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
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      {...PLACEMENTS[marker.appearance.kind]}
      zIndex={marker.appearance.isSelected ? 1 : 0}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      {/* Both platforms size a marker from its first native child, which must not be flattened. */}
      <View collapsable={false} accessible role="button" aria-label={marker.label}>
        <MarkerGraphic {...marker.appearance} />
      </View>
    </Marker>
  );
}

// Android draws a marker into a bitmap, so a marker that changes gets a new key and a new bitmap.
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
  // The native map discards a region that is requested before onMapReady.
  const pendingRegionRef = useRef(null);

  function animateToRegion(region) {
    pendingRegionRef.current = region;
    nativeMapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
  }

  function handleRegionChangeComplete(nativeRegion) {
    pendingRegionRef.current = null;
    onRegionChange(fromNativeRegion(nativeRegion));
  }

  useImperativeHandle(ref, () => ({ animateToRegion }));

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
      onMapReady={() => pendingRegionRef.current && animateToRegion(pendingRegionRef.current)}
      onRegionChangeComplete={handleRegionChangeComplete}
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
