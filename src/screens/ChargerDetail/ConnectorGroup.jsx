import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RateLabel } from '../../components/charger/RateLabel';
import { Glyph } from '../../components/common/Glyph';
import { Tag } from '../../components/common/Tag';
import { TextButton } from '../../components/common/TextButton';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { RADIUS } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { countByStatus, groupByPosition } from '../../utils/connectors';
import { joinDetails } from '../../utils/format';
import { formatDuration } from '../../utils/time';

const COLLAPSED_CONNECTOR_COUNT = 4;
const PLUG_TILE_SIZE = 44;

const PLUGS = {
  Type2: { label: 'Type 2', icon: 'ev-plug-type2' },
  CCS2: { label: 'CCS2', icon: 'ev-plug-ccs2' },
  CHAdeMO: { label: 'CHAdeMO', icon: 'ev-plug-chademo' },
  'GB/T': { label: 'GB/T', icon: 'power-plug-outline' },
  other: { label: 'Other plug', icon: 'power-plug-outline' },
};

function getStatusTag({ status, statusSince }, takenAt, isStale) {
  if (status === 'unknown') {
    return { label: 'Not reporting', tone: 'unknown' };
  }
  if (isStale) {
    return { label: status === 'available' ? 'Was free' : 'Was in use', tone: 'unknown' };
  }
  if (status === 'available') {
    return { label: 'Free', tone: 'free' };
  }
  if (!statusSince) {
    return { label: 'In use', tone: 'full' };
  }
  const durationMs = Date.parse(takenAt) - Date.parse(statusSince);
  return {
    label: durationMs > 0 ? `In use ${formatDuration(durationMs)}` : 'Just taken',
    tone: 'full',
  };
}

function describeGroupStatus({ current, connectors }) {
  const unknownCount = countByStatus(connectors, 'unknown');
  const reportingCount = connectors.length - unknownCount;
  return joinDetails(
    current,
    reportingCount > 0 && `${countByStatus(connectors, 'available')} of ${reportingCount} free`,
    unknownCount > 0 && `${unknownCount} not reporting`,
  );
}

export function ConnectorGroup({ group, takenAt, isStale }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  const rateLabel = <RateLabel price={group.pricePerKwh} isInline={hasLargeText} />;
  const plug = PLUGS[group.plugType];
  const isCollapsible = group.connectors.length > COLLAPSED_CONNECTOR_COUNT + 1;
  const shownConnectors =
    isCollapsible && !isExpanded
      ? group.connectors.slice(0, COLLAPSED_CONNECTOR_COUNT)
      : group.connectors;
  return (
    <View style={styles.group}>
      <View accessible style={styles.summary}>
        <View style={[styles.plugTile, { backgroundColor: colors.surfaceVariant }]}>
          <Glyph name={plug.icon} color={colors.primary} size={28} />
        </View>
        <View style={styles.flexibleText}>
          <ThemedText variant="titleSmall">{`${plug.label} · ${group.powerKw} kW`}</ThemedText>
          <Caption>{describeGroupStatus(group)}</Caption>
          {hasLargeText && rateLabel}
        </View>
        {!hasLargeText && rateLabel}
      </View>
      <View style={styles.connectors}>
        {groupByPosition(shownConnectors).map(([position, connectors]) => (
          <View accessible key={position} style={styles.positionRow}>
            <Caption style={styles.position}>{position || 'Lot not published'}</Caption>
            <View style={styles.statusTags}>
              {connectors.map(connector => (
                <Tag key={connector.id} {...getStatusTag(connector, takenAt, isStale)} />
              ))}
            </View>
          </View>
        ))}
        {isCollapsible && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${group.connectors.length}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  plugTile: {
    width: PLUG_TILE_SIZE,
    height: PLUG_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  flexibleText: { flex: 1 },
  connectors: { gap: 8, marginLeft: PLUG_TILE_SIZE + 12 },
  positionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  statusTags: { maxWidth: '100%', alignItems: 'flex-end', gap: 4 },
  position: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
