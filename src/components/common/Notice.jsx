import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../config/theme';
import { Glyph } from './Glyph';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

/** An inline banner. The optional `action` is `{ label, onPress }`. */
export function Notice({ icon, message, action, tone = 'warning', style }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }, style]}>
      <Glyph name={icon} color={color} />
      <ThemedText variant="labelMedium" style={[styles.message, { color }]}>
        {message}
      </ThemedText>
      {action && <TextButton label={action.label} color={color} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, fontSize: 13, lineHeight: 18 },
});
