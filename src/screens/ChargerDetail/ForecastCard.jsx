import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CardSkeleton } from '../../components/common/CardSkeleton';
import { Notice } from '../../components/common/Notice';
import { SectionCard } from '../../components/common/SectionCard';
import { ThemedText } from '../../components/common/ThemedText';
import { RADIUS } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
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

/** Shows nothing when the server withholds the forecast. An old forecast is never shown. */
export function ForecastCard({ chargerId, current }) {
  const { queries } = useRuntime();
  const query = useQuery(queries.forecast(chargerId, current));
  const isOffline = useIsOffline(query);
  const forecast = query.data;
  if (isOffline) {
    return null;
  }
  if (query.isPending) {
    return <CardSkeleton bodyHeight={58} />;
  }
  if (query.error) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="neutral"
        message="The forecast couldn't be loaded."
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  if (forecast.withheldReason) {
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
