import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { selectIsStarred } from '../../store/favouritesSlice';
import { Glyph } from '../common/Glyph';
import { SurfaceCard } from '../common/SurfaceCard';
import { Tag } from '../common/Tag';
import { Caption, ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { getChargerRowText } from './chargerRowText';
import { RateLabel } from './RateLabel';
import { StatusTile } from './StatusTile';

/**
 * The count and rate are those of `current` (null for all connectors). The distance is from
 * `origin`, if given. `staleTime` comes from useFreshness. A press calls `onPress(id, current)`.
 */
export function ChargerRow({ charger, current, origin, staleTime, onPress, hasStarMark = true }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrowScreen() || hasLargeText;
  const isStarred = useSelector(state => hasStarMark && selectIsStarred(state, charger.id));
  const text = getChargerRowText({ charger, current, origin, staleTime, isStarred });
  return (
    <Touchable
      aria-label={text.accessibilityLabel}
      onPress={() => onPress(charger.id, current)}
      style={styles.row}
    >
      <StatusTile counts={text.counts} isStale={Boolean(staleTime)} />
      <View style={styles.body}>
        <View style={isStacked ? styles.stackedSummary : styles.summary}>
          <View style={!isStacked && styles.identity}>
            <View style={styles.nameRow}>
              <ThemedText
                variant="titleSmall"
                numberOfLines={hasLargeText ? 4 : 2}
                style={styles.name}
              >
                {charger.name}
              </ThemedText>
              {isStarred && <Glyph name="star" color={colors.primary} size={16} />}
            </View>
            {text.streetAddress && (
              <Caption numberOfLines={hasLargeText ? 2 : 1}>{text.streetAddress}</Caption>
            )}
            <Caption>{text.area}</Caption>
          </View>
          <RateLabel {...text.rate} isInline={isStacked} />
        </View>
        <View style={styles.tags}>
          <Tag {...text.powerTag} />
          <Tag label={charger.operator} />
        </View>
      </View>
    </Touchable>
  );
}

/** A ChargerRow as a list item. It renders again only when its own props change. */
export const ChargerCard = memo(function ChargerCard(rowProps) {
  return (
    <SurfaceCard style={styles.card}>
      <ChargerRow {...rowProps} />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  body: { flex: 1, gap: 5 },
  summary: { flexDirection: 'row', gap: 8 },
  stackedSummary: { gap: 2 },
  identity: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
