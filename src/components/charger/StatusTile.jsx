import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { getAvailability } from '../../utils/charger';
import { ThemedText } from '../common/ThemedText';

export const STATUS_TILE_SIZE = 56;

const CAPTIONS = { free: 'free', full: 'Full', unknown: 'No data' };
const MAX_FONT_SCALE = 1.5;

export function StatusTile({ counts, isStale }) {
  const availability = getAvailability(counts);
  const isKnown = availability !== 'unknown';
  const { color, backgroundColor } = useTheme().tones[isStale ? 'unknown' : availability];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <ThemedText variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
        {isKnown ? counts.free : '?'}
        {isKnown && (
          <ThemedText variant="labelLarge" style={{ color }}>
            /{counts.total}
          </ThemedText>
        )}
      </ThemedText>
      <ThemedText variant="labelSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
        {isStale && isKnown ? 'stale' : CAPTIONS[availability]}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: STATUS_TILE_SIZE,
    minHeight: STATUS_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.button,
  },
});
