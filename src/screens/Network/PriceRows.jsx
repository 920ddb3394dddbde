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
import { formatPriceRange, formatQuantity, joinDetails } from '../../utils/format';
import { formatDaysAgo } from '../../utils/time';
import { ChargerLinkRow } from './ChargerRows';
import { GroupMembers } from './GroupMembers';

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
        <View style={styles.accessory}>{children}</View>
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
        <View style={styles.accessory}>
          {children}
          <Glyph
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.onSurfaceVariant}
          />
        </View>
      </DetailRow>
      {isExpanded && <GroupMembers group={group} />}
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
    <ChargerGroupRow
      group={item}
      subtitle={`${item.current} rate`}
      description={describePriceRange(item)}
    >
      <Tag label={formatPriceRange(item)} tone="warning" />
    </ChargerGroupRow>
  );
}

const styles = StyleSheet.create({
  // The automatic margin keeps it at the right when it wraps below the title.
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto' },
});
