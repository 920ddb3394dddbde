import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChargerCard } from '../../components/charger/ChargerRow';
import { PriceFootnote } from '../../components/charger/PriceFootnote';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { rankByPrice, RANKING_LENGTH, summarizePrices } from '../../utils/prices';
import { PriceSummaryCard } from './PriceSummaryCard';

const ORDER_LABELS = { cheapest: 'Cheapest', priciest: 'Priciest' };

/** `entries` come from listPricedChargers and are not empty. */
export function PriceRanking({ entries, current, origin, staleTime }) {
  const openCharger = useOpenCharger();
  const [order, setOrder] = useState('cheapest');
  const summary = useMemo(() => summarizePrices(entries), [entries]);
  const rankedChargers = useMemo(() => rankByPrice(entries, order), [entries, order]);
  return (
    <>
      <PriceSummaryCard summary={summary} />
      <View role="radiogroup" aria-label="Ranking" style={styles.orders}>
        {Object.entries(ORDER_LABELS).map(([value, label]) => (
          <ChoiceChip
            key={value}
            role="radio"
            label={`${label} ${Math.min(RANKING_LENGTH, entries.length)}`}
            isSelected={value === order}
            onPress={() => setOrder(value)}
            style={styles.order}
          />
        ))}
      </View>
      <View style={styles.rows}>
        {rankedChargers.map(charger => (
          <ChargerCard
            key={charger.id}
            charger={charger}
            current={current}
            origin={origin}
            staleTime={staleTime}
            onPress={openCharger}
          />
        ))}
      </View>
      <PriceFootnote />
    </>
  );
}

const styles = StyleSheet.create({
  orders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -2 },
  order: { flexGrow: 1 },
  rows: { marginBottom: -10 },
});
