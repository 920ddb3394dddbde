import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../config/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. `isOnHeader` selects the colours for the navy header. */
export function SegmentedControl({ label, options, value, onChange, isOnHeader, style }) {
  const { colors } = useTheme();
  const palette = isOnHeader
    ? { track: 'headerContainer', text: 'onHeader', thumb: 'onHeader', thumbText: 'header' }
    : { track: 'surfaceVariant', text: 'onSurface', thumb: 'primary', thumbText: 'onPrimary' };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[palette.track] }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors[palette.thumb] }]}>
              <ThemedText
                variant="labelLarge"
                color={isSelected ? palette.thumbText : palette.text}
                maxFontSizeMultiplier={1.6}
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.button },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.button - 3 },
  label: { textAlign: 'center' },
});
