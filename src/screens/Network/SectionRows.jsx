import { StyleSheet } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { useNow } from '../../hooks/useNow';

// A charger has an id. A group is identified by its current and its first charger.
const getItemKey = item => item.id ?? `${item.current}/${item.chargers[0]?.id ?? item.operator}`;

export function SectionRows({ section: { Row, emptyIcon, emptyText }, items }) {
  const now = useNow();
  if (items.length === 0) {
    return <Notice icon={emptyIcon} tone="neutral" message={emptyText} style={styles.empty} />;
  }
  return items.map(item => <Row key={getItemKey(item)} item={item} now={now} />);
}

const styles = StyleSheet.create({
  empty: { marginBottom: 12 },
});
