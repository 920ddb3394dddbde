import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/common/TextButton';
import { Caption } from '../../components/common/ThemedText';
import { formatCount } from '../../utils/format';
import { ChargerLinkRow } from './ChargerRows';

// A real group has hundreds of chargers, and these rows are not virtualised.
const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

/** The chargers of an expanded group. `chargerCount` includes those that the server left out. */
export function GroupMembers({ group: { current, chargerCount, chargers } }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(chargers.length - rowCount, PAGE_ROW_COUNT);
  return (
    <View style={styles.members}>
      {chargers.slice(0, rowCount).map(charger => (
        <ChargerLinkRow
          key={charger.id}
          charger={charger}
          current={current}
          subtitle={charger.district}
        />
      ))}
      {nextRowCount > 0 && (
        <TextButton
          label={`Show ${nextRowCount} more`}
          onPress={() => setRowCount(rowCount + nextRowCount)}
          style={styles.moreButton}
        />
      )}
      {nextRowCount <= 0 && chargerCount > chargers.length && (
        <Caption style={styles.remainder}>
          and {formatCount(chargerCount - chargers.length)} more
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  members: { paddingLeft: 16 },
  moreButton: { marginVertical: 0 },
  remainder: { paddingBottom: 10 },
});
