import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Shows each marker as a button. Its `region` prop is the current viewport. */
export function FakeMapView({ ref, initialRegion, markers, onRegionChange, onMarkerPress }) {
  useImperativeHandle(ref, () => ({ animateToRegion: onRegionChange }));
  return (
    <View testID="map" region={initialRegion}>
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </View>
  );
}
