import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `role` is 'checkbox', 'radio', or 'button' for a chip that opens a picker. */
export function ChoiceChip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'checkbox',
  style,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const { color, backgroundColor } = isSelected ? tones.primary : tones.surface;
  const borderColor = isSelected ? backgroundColor : colors.outlineVariant;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchArea, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {icon && <Glyph name={icon} color={color} size={16} />}
        <ThemedText variant="labelMedium" style={[styles.label, { color }]}>
          {label}
        </ThemedText>
        {trailingIcon && <Glyph name={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 18,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
