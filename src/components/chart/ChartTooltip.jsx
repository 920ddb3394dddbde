import { StyleSheet, View } from 'react-native';
import { Tag } from '../common/Tag';

/** A label over column `index` of `columnCount`. It stays inside the chart at both ends. */
export function ChartTooltip({ label, index, columnCount }) {
  return (
    <View aria-hidden style={styles.row}>
      <View style={{ flexGrow: index }} />
      <Tag label={label} tone="primary" />
      <View style={{ flexGrow: columnCount - 1 - index }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: 6 },
});
