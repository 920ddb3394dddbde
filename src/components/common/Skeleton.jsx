import { useEffect } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it. Reanimated holds it still under reduced motion. */
export function Skeleton({ style, children }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 12, borderRadius = 6 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.outlineVariant }} />;
}
