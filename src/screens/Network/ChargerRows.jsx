import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DetailRow } from '../../components/common/DetailRow';
import { Tag } from '../../components/common/Tag';
import { ThemedText } from '../../components/common/ThemedText';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { formatQuantity, joinDetails } from '../../utils/format';
import { formatDaysAgo } from '../../utils/time';

/** A row that opens the charger, on `current` if given. */
export function ChargerLinkRow({ charger, current, ...rowProps }) {
  const openCharger = useOpenCharger();
  return (
    <DetailRow
      title={charger.name}
      subtitle={joinDetails(charger.district, charger.operator)}
      onPress={() => openCharger(charger.id, current)}
      {...rowProps}
    />
  );
}

export function NewChargerRow({ item, now }) {
  return (
    <ChargerLinkRow
      charger={item}
      subtitle={joinDetails(item.district, formatQuantity(item.connectorCount, 'connector'))}
    >
      <Tag label={formatDaysAgo(item.firstSeenAt, now)} tone="free" />
    </ChargerLinkRow>
  );
}

export function SiteSizeRow({ item }) {
  return (
    <ChargerLinkRow charger={item}>
      <Tag label={formatQuantity(item.connectorCount, 'connector')} />
    </ChargerLinkRow>
  );
}

export function OccupancyRow({ item }) {
  const { colors } = useTheme();
  const barStyle = { width: `${item.occupancyPct}%`, backgroundColor: colors.primary };
  return (
    <ChargerLinkRow charger={item}>
      <View style={styles.occupancy}>
        <ThemedText variant="labelLarge">
          {item.occupancyPct < 1 ? '<1' : Math.round(item.occupancyPct)}%
        </ThemedText>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[styles.bar, barStyle]} />
        </View>
      </View>
    </ChargerLinkRow>
  );
}

const styles = StyleSheet.create({
  occupancy: { alignItems: 'flex-end', gap: 4 },
  track: { width: 52, borderRadius: 4 },
  bar: { height: 6, minWidth: 4, borderRadius: 4 },
});
