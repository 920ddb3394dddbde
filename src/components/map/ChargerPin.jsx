import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Glyph } from '../common/Glyph';
import { ThemedText } from '../common/ThemedText';

/** The pin's tip is at the bottom centre of a box of this height. */
export const PIN_HEIGHT = 48;

export function ChargerPin({ availability, freeCount, chargerCount, hasDC, isStale, isSelected }) {
  const { colors, dark } = useTheme();
  const backgroundColor = colors.pin[isStale ? 'unknown' : availability];
  const bodyStyle = { backgroundColor, borderColor: colors.onPin };
  return (
    <View style={styles.box}>
      <View style={[styles.body, isSelected && styles.selectedBody, bodyStyle]}>
        {isStale && <Glyph name="clock-outline" color={colors.onPin} size={12} />}
        {hasDC && <Glyph name="flash" color={colors.onPin} size={isSelected ? 16 : 13} />}
        <ThemedText
          variant={isSelected ? 'titleLarge' : 'labelLarge'}
          color="onPin"
          allowFontScaling={false}
        >
          {availability === 'unknown' ? '?' : freeCount}
        </ThemedText>
      </View>
      <View style={[styles.tip, { borderTopColor: dark ? colors.onPin : backgroundColor }]} />
      {chargerCount > 1 && (
        <View style={[styles.siteBadge, { backgroundColor: colors.primary }]}>
          <ThemedText variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            ×{chargerCount}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: MIN_TOUCH_SIZE,
    height: PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
  },
  body: {
    minWidth: 32,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: 12,
  },
  selectedBody: { minWidth: 42, height: 40, borderRadius: 15 },
  tip: {
    marginTop: -2,
    borderTopWidth: 8,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  siteBadge: { position: 'absolute', top: 1, right: 0, paddingHorizontal: 4, borderRadius: 8 },
});
