import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Unlike Paper's Button, its label wraps at large font scales. `tone` names a theme tone. */
export function ActionButton({ label, icon, tone = 'primary', isBusy, disabled, style, ...props }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Glyph name={icon} color={color} />}
      <ThemedText variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
