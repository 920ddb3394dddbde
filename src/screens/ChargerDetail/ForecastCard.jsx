import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CardSkeleton } from '../../components/common/CardSkeleton';
import { SectionCard } from '../../components/common/SectionCard';
import { ThemedText } from '../../components/common/ThemedText';
import { RADIUS } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { formatQuantity, roundProbabilityPct } from '../../utils/format';

const LIKELY_PCT = 75;
const UNLIKELY_PCT = 40;

function getToneName(probabilityPct) {
  if (probabilityPct >= LIKELY_PCT) {
    return 'free';
  }
  return probabilityPct < UNLIKELY_PCT ? 'full' : 'warning';
}

function HorizonTile({ minutes, probability }) {
  const probabilityPct = roundProbabilityPct(probability);
  const { color, backgroundColor } = useTheme().tones[getToneName(probabilityPct)];
  const flexBasis = useHasLargeText() ? '40%' : 0;
  const delay = minutes < 60 ? `${minutes} min` : formatQuantity(minutes / 60, 'hour');
  return (
    <View accessible style={[styles.tile, { backgroundColor, flexBasis }]}>
      <ThemedText variant="headlineSmall" style={{ color }}>
        {probabilityPct}%
      </ThemedText>
      <ThemedText variant="labelSmall" style={[styles.delay, { color }]}>
        in {delay}
      </ThemedText>
    </View>
  );
}

/** Shows nothing when the server withholds the forecast, or when it could not be refreshed. */
export function ForecastCard({ chargerId, current }) {
  const { queries } = useRuntime();
  const { data: forecast, error, isPending } = useQuery(queries.forecast(chargerId, current));
  if (isPending) {
    return <CardSkeleton bodyHeight={58} />;
  }
  if (error || forecast.withheldReason) {
    return null;
  }
  return (
    <SectionCard title={current ? `Chance of a free ${current} stall` : 'Chance of a free stall'}>
      <View style={styles.tiles}>
        {forecast.horizons.map(horizon => (
          <HorizonTile key={horizon.minutes} {...horizon} />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.button },
  delay: { fontSize: 11, textAlign: 'center' },
});
