import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ThemedText } from '../../components/common/ThemedText';
import { RADIUS } from '../../config/theme';
import { useFreshness } from '../../hooks/useFreshness';
import { usePatterns } from '../../hooks/usePatterns';
import { getAvailability, getCounts } from '../../utils/charger';
import { formatQuantity, joinDetails } from '../../utils/format';
import { describeUsualLevel } from '../../utils/patterns';

const MAX_SEGMENT_COUNT = 12;

/** One segment a connector, or the same proportion of MAX_SEGMENT_COUNT at a large site. */
function ConnectorSegments({ counts: { free, total }, isStale }) {
  const { colors } = useTheme();
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const freeSegmentCount = Math.ceil((free * segmentCount) / total);
  const freeColor = isStale ? colors.onHeaderVariant : colors.accent;
  const occupiedColor = isStale ? colors.headerContainer : colors.headerFull;
  return (
    <View style={styles.segments}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < freeSegmentCount ? freeColor : occupiedColor },
          ]}
        />
      ))}
    </View>
  );
}

function getStatusText(counts) {
  const connectorCount = formatQuantity(counts.total, 'connector');
  return {
    free: { headline: `${counts.free} free`, detail: `of ${connectorCount}` },
    full: { headline: 'Full', detail: `0 of ${counts.total} free` },
    unknown: { headline: 'No data', detail: 'not reporting' },
  }[getAvailability(counts)];
}

export function LiveStatusPanel({ charger, current, takenAt }) {
  const { colors } = useTheme();
  const { time, staleTime } = useFreshness(takenAt);
  const { data: patterns } = usePatterns(charger.id, current);
  const usualLevel = patterns && describeUsualLevel(patterns, takenAt);
  const counts = getCounts(charger.liveStatus, current);
  const { headline, detail } = getStatusText(counts);
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.headerContainer }]}>
      <View style={styles.text}>
        <View style={styles.headlineRow}>
          <ThemedText variant="headlineLarge" color="onHeader" maxFontSizeMultiplier={1.5}>
            {headline}
          </ThemedText>
          <ThemedText color="onHeaderVariant">{detail}</ThemedText>
        </View>
        <ThemedText variant="bodySmall" color="onHeaderVariant">
          {staleTime ? `Stale · updated ${time}` : joinDetails(`Updated ${time}`, usualLevel)}
        </ThemedText>
      </View>
      <ConnectorSegments counts={counts} isStale={Boolean(staleTime)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  headlineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  segments: { maxWidth: '28%', flexDirection: 'row', gap: 3 },
  segment: { width: 14, height: 36, flexShrink: 1, borderRadius: 5 },
});
