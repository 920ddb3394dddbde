import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../hooks/useMotionStyle';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses the SkeletonBlocks inside it. */
export function Skeleton({ style, children }) {
  const pulseStyle = useMotionStyle(PULSE);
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
