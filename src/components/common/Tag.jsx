import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';

/** A small read-only label. `tone` names a theme tone. */
export function Tag({ label, icon, tone = 'neutral' }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Glyph name={icon} color={color} size={9} />}
      <ThemedText variant="labelSmall" style={[styles.label, { color }]}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
