import { StyleSheet } from 'react-native';
import { Caption } from '../../components/common/ThemedText';
import { useNow } from '../../hooks/useNow';

// A charger has an id. A group is identified by its current and its first charger.
const getItemKey = item => item.id ?? `${item.current}/${item.chargers[0]?.id ?? item.operator}`;

export function SectionRows({ section: { Row, emptyText }, items }) {
  const now = useNow();
  if (items.length === 0) {
    return <Caption style={styles.emptyText}>{emptyText}</Caption>;
  }
  return items.map(item => <Row key={getItemKey(item)} item={item} now={now} />);
}

const styles = StyleSheet.create({
  emptyText: { paddingBottom: 12 },
});
