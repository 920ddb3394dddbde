import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BarChart } from '../../components/chart/BarChart';
import { ChartTooltip } from '../../components/chart/ChartTooltip';
import { HourAxis } from '../../components/chart/HourAxis';
import { GlyphButton } from '../../components/common/GlyphButton';
import { SectionCard } from '../../components/common/SectionCard';
import { ThemedText } from '../../components/common/ThemedText';
import { useNow } from '../../hooks/useNow';
import {
  compareWithUsual,
  formatOccupancy,
  getPatternSlot,
  WEEKDAY_NAMES,
} from '../../utils/patterns';
import { formatBucket, formatHours } from '../../utils/time';

const CHART_HEIGHT = 92;

function describeQuietestHours({ hours, isUsuallyFree }, isToday) {
  if (hours.length === 0) {
    return 'Not enough data yet to name the quietest hours';
  }
  const quietest = `Quietest${isToday ? ' today' : ''} at ${formatHours(hours)}`;
  return isUsuallyFree ? `Usually free. ${quietest}` : quietest;
}

// "usually" keeps the value at now from reading as the live count.
const describeUsualOccupancy = ({ occupancyPct }) =>
  `${occupancyPct === null ? '' : 'usually '}${formatOccupancy(occupancyPct)}`;

function describePeak(buckets) {
  const peakPct = Math.max(...buckets.map(({ occupancyPct }) => occupancyPct ?? -1));
  const peakBucket = buckets.findIndex(({ occupancyPct }) => occupancyPct === peakPct);
  return peakBucket < 0
    ? 'Not enough data'
    : `Busiest at ${formatBucket(peakBucket)}, ${formatOccupancy(peakPct)}`;
}

/** `liveCounts` is null when the live status is stale. */
export function DayCurveCard({ patterns, liveCounts }) {
  const { colors } = useTheme();
  const nowSlot = getPatternSlot(useNow());
  const [dayOffset, setDayOffset] = useState(0);
  const [touchedBucket, setTouchedBucket] = useState(null);
  const weekday = (nowSlot.weekday + dayOffset) % 7;
  const isToday = dayOffset === 0;
  const buckets = patterns.weekdays[weekday];
  const quietestHours = patterns.quietestHoursByWeekday[weekday];
  const selectedBucket = touchedBucket ?? nowSlot.bucket;
  const selectedTime =
    isToday && selectedBucket === nowSlot.bucket ? 'Now' : formatBucket(selectedBucket);
  const comparison =
    isToday && liveCounts && compareWithUsual(liveCounts, buckets[nowSlot.bucket].occupancyPct);

  return (
    <SectionCard
      title={`A typical ${WEEKDAY_NAMES[weekday]}`}
      subtitle={describeQuietestHours(quietestHours, isToday)}
      accessory={
        <View style={styles.dayButtons}>
          <GlyphButton
            icon="chevron-left"
            label="Previous day"
            color={colors.primary}
            onPress={() => setDayOffset((dayOffset + 6) % 7)}
          />
          <GlyphButton
            icon="chevron-right"
            label="Next day"
            color={colors.primary}
            onPress={() => setDayOffset((dayOffset + 1) % 7)}
          />
        </View>
      }
    >
      <ChartTooltip
        label={`${selectedTime} · ${describeUsualOccupancy(buckets[selectedBucket])}`}
        index={selectedBucket}
        columnCount={buckets.length}
      />
      <BarChart
        bars={buckets.map(({ occupancyPct }, bucket) => ({
          fraction: occupancyPct === null ? null : occupancyPct / 100,
          isHighlighted: quietestHours.hours.includes(Math.floor(bucket / 2)),
        }))}
        referenceIndex={isToday ? nowSlot.bucket : null}
        selectedIndex={selectedBucket}
        height={CHART_HEIGHT}
        summary={`Typical use through ${WEEKDAY_NAMES[weekday]}. ${describePeak(buckets)}.`}
        onSelect={setTouchedBucket}
      />
      <HourAxis />
      {comparison && (
        <ThemedText variant="bodySmall" style={styles.comparison}>
          {comparison}
        </ThemedText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  dayButtons: { flexDirection: 'row', marginVertical: -10, marginRight: -12, marginLeft: -12 },
  comparison: { marginTop: 8 },
});
