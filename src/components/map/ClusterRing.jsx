import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { formatCount } from '../../utils/format';
import { ThemedText } from '../common/ThemedText';

const STROKE_WIDTH = 4.5;

/** The ring is green, red and grey in the shares of chargers that are free, full and unknown. */
export function ClusterRing({ chargerCount, freeChargerCount, fullChargerCount }) {
  const { colors } = useTheme();
  const size = chargerCount < 1000 ? 46 : 54;
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  // Each arc starts at the top and is drawn over the longer one before it.
  const arcs = [
    { color: colors.unknown, count: chargerCount },
    { color: colors.full, count: freeChargerCount + fullChargerCount },
    { color: colors.free, count: freeChargerCount },
  ].filter(arc => arc.count > 0);
  return (
    <View style={[styles.ring, { width: size, height: size, backgroundColor: colors.surface }]}>
      <Svg width={size} height={size} style={styles.arcs}>
        {arcs.map(({ color, count }) => (
          <Circle
            key={color}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[(circumference * count) / chargerCount, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
      <ThemedText variant="labelLarge" allowFontScaling={false}>
        {formatCount(chargerCount)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: 27 },
  arcs: { position: 'absolute' },
});
