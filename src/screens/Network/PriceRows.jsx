import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  describePriceChange,
  describePriceRange,
  PriceChangeLabel,
} from '../../components/charger/PriceChangeLabel';
import { DetailRow } from '../../components/common/DetailRow';
import { Glyph } from '../../components/common/Glyph';
import { Tag } from '../../components/common/Tag';
import { Caption } from '../../components/common/ThemedText';
import { formatCount, formatPriceRange, formatQuantity, joinDetails } from '../../utils/format';
import { formatDaysAgo } from '../../utils/time';
import { ChargerLinkRow } from './ChargerRows';

/** One charger's row, or one expandable row for an operator's chargers. */
function ChargerGroupRow({ group, subtitle, description, children }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { operator, current, chargerCount, chargers } = group;
  const getRowProps = title => ({
    title,
    subtitle,
    'aria-label': `${title}, ${subtitle}, ${description}`,
  });

  if (chargerCount === 1) {
    return (
      <ChargerLinkRow charger={chargers[0]} current={current} {...getRowProps(chargers[0].name)}>
        {children}
      </ChargerLinkRow>
    );
  }
  return (
    <>
      <DetailRow
        {...getRowProps(`${operator}, ${formatQuantity(chargerCount, 'charger')}`)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.groupAccessory}>
          {children}
          <Glyph
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.onSurfaceVariant}
          />
        </View>
      </DetailRow>
      {isExpanded && (
        <View style={styles.members}>
          {chargers.map(charger => (
            <ChargerLinkRow
              key={charger.id}
              charger={charger}
              current={current}
              subtitle={charger.district}
            />
          ))}
          {chargerCount > chargers.length && (
            <Caption style={styles.remainder}>
              and {formatCount(chargerCount - chargers.length)} more
            </Caption>
          )}
        </View>
      )}
    </>
  );
}

export function PriceChangeRow({ item, now }) {
  return (
    <ChargerGroupRow
      group={item}
      subtitle={joinDetails(item.current, formatDaysAgo(item.changedAt, now))}
      description={describePriceChange(item)}
    >
      <PriceChangeLabel {...item} />
    </ChargerGroupRow>
  );
}

export function PriceRangeRow({ item }) {
  return (
    <ChargerGroupRow group={item} subtitle={item.current} description={describePriceRange(item)}>
      <Tag label={formatPriceRange(item)} tone="warning" />
    </ChargerGroupRow>
  );
}

const styles = StyleSheet.create({
  groupAccessory: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -4 },
  members: { paddingLeft: 16 },
  remainder: { paddingBottom: 10 },
});
