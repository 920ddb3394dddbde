import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { ThemedText } from './ThemedText';

/** A small read-only label. `tone` names a theme tone. */
export function Tag({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <ThemedText variant="labelSmall" style={{ color }}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.tag },
});
