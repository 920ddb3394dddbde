import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../components/chart/BarChart';
import { ChartTooltip } from '../../components/chart/ChartTooltip';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { formatPrice, formatPriceRange, formatQuantity } from '../../utils/format';

const CHART_HEIGHT = 48;

function PriceFigure({ label, price, color, alignItems }) {
  return (
    <View accessible style={{ alignItems }}>
      <ThemedText variant="headlineSmall" color={color} maxFontSizeMultiplier={1.2}>
        {formatPrice(price)}
      </ThemedText>
      <Caption maxFontSizeMultiplier={1.5}>{label}</Caption>
    </View>
  );
}

const describeBin = bin => `${formatPriceRange(bin)} · ${formatQuantity(bin.count, 'charger')}`;

/** `summary` comes from summarizePrices. */
export function PriceSummaryCard({ summary: { lowest, median, highest, bins, medianBinIndex } }) {
  const [touchedIndex, setTouchedIndex] = useState(null);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.figures}>
        <PriceFigure label="Lowest" price={lowest} color="free" alignItems="flex-start" />
        <PriceFigure label="Median" price={median} alignItems="center" />
        <PriceFigure label="Highest" price={highest} alignItems="flex-end" />
      </View>
      {lowest < highest && (
        <View>
          <BarChart
            bars={bins.map(bin => ({ fraction: bin.count > 0 ? bin.count / maxCount : null }))}
            referenceIndex={medianBinIndex}
            selectedIndex={touchedIndex}
            height={CHART_HEIGHT}
            summary={`Distribution of rates. Most common: ${describeBin(bins.find(bin => bin.count === maxCount))}.`}
            onSelect={setTouchedIndex}
          />
          {touchedIndex !== null && (
            <View style={styles.tooltip}>
              <ChartTooltip
                label={describeBin(bins[touchedIndex])}
                index={touchedIndex}
                columnCount={bins.length}
              />
            </View>
          )}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  // Below the chart, so that its appearance does not move the bars under the finger.
  tooltip: { marginTop: 8, marginBottom: -6 },
});
