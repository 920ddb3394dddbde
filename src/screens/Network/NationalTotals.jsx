import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ThemedText } from '../../components/common/ThemedText';
import { RADIUS } from '../../config/theme';
import { useFreshness } from '../../hooks/useFreshness';
import { formatCount } from '../../utils/format';

const MISSING_VALUE = '–';

function TotalTile({ value, label }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.headerContainer }]}>
      <ThemedText variant="headlineSmall" color="onHeader" maxFontSizeMultiplier={1.1}>
        {value}
      </ThemedText>
      <ThemedText variant="bodySmall" color="onHeaderVariant" maxFontSizeMultiplier={1.1}>
        {label}
      </ThemedText>
    </View>
  );
}

function formatShareInUse({ availableCount, occupiedCount }) {
  const reportingCount = availableCount + occupiedCount;
  return reportingCount > 0
    ? `${Math.round((100 * occupiedCount) / reportingCount)}%`
    : MISSING_VALUE;
}

/** `network` is undefined until it has loaded. */
export function NationalTotals({ network }) {
  const { staleTime } = useFreshness(network?.takenAt);
  const totals = network?.totals;
  return (
    <View style={styles.tiles}>
      <TotalTile
        label="chargers"
        value={totals ? formatCount(totals.chargerCount) : MISSING_VALUE}
      />
      <TotalTile
        label="connectors"
        value={totals ? formatCount(totals.connectorCount) : MISSING_VALUE}
      />
      <TotalTile
        label={staleTime ? 'in use, stale' : 'in use now'}
        value={totals ? formatShareInUse(totals) : MISSING_VALUE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, paddingLeft: 11, paddingVertical: 10, borderRadius: RADIUS.card },
});
