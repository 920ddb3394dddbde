import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatHour } from '../../utils/time';
import { Caption } from '../common/ThemedText';

export function AxisLabel({ style, ...textProps }) {
  return <Caption maxFontSizeMultiplier={1.3} style={[styles.label, style]} {...textProps} />;
}

export function HourAxis() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.axis}>
      {[0, 6, 12, 18].map(hour => (
        <AxisLabel key={hour} style={[styles.quarter, { borderColor: colors.outline }]}>
          {formatHour(hour)}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 6 },
  label: { fontSize: 11, lineHeight: 15 },
  // The border is the tick: a label spans several hours, and names the one at its left edge.
  quarter: { flex: 1, paddingLeft: 3, borderLeftWidth: 1 },
});
