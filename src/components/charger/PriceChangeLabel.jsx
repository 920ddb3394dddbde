import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatPrice, formatPriceRange } from '../../utils/format';
import { Glyph } from '../common/Glyph';
import { Tag } from '../common/Tag';
import { Caption } from '../common/ThemedText';

export const describePriceChange = ({ oldPrice, newPrice }) =>
  `${newPrice > oldPrice ? 'up' : 'down'} from ${formatPrice(oldPrice)} to ${formatPrice(newPrice)}`;

export const describePriceRange = range => `varies ${formatPriceRange(range)}`;

export function PriceChangeLabel({ oldPrice, newPrice }) {
  const { colors } = useTheme();
  const isRise = newPrice > oldPrice;
  return (
    <View style={styles.change}>
      <Caption>{formatPrice(oldPrice)}</Caption>
      <Glyph name="arrow-right" color={colors.onSurfaceVariant} size={13} />
      <Tag
        icon={isRise ? 'triangle' : 'triangle-down'}
        label={formatPrice(newPrice)}
        tone={isRise ? 'full' : 'free'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
