import { StyleSheet, View } from 'react-native';
import { formatPrice } from '../../utils/format';
import { Caption, ThemedText } from '../common/ThemedText';

/** `price` is null where no rate is published. `current`, if given, says whose rate it is. */
export function RateLabel({ price, current, isInline }) {
  if (price === null) {
    return <Caption>rate n/a</Caption>;
  }
  return (
    <View style={isInline ? styles.inlineRate : styles.rate}>
      <ThemedText variant="titleLarge" style={styles.price}>
        {current && (
          <ThemedText variant="labelSmall" color="onSurfaceVariant">{`${current} `}</ThemedText>
        )}
        {formatPrice(price)}
      </ThemedText>
      <Caption style={styles.unit}>per kWh</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { alignItems: 'flex-end' },
  inlineRate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  price: { fontSize: 16 },
  unit: { fontSize: 12, lineHeight: 16 },
});
