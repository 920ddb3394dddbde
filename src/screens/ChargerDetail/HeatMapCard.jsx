import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeatLegend, HeatMap } from '../../components/chart/HeatMap';
import { SectionCard } from '../../components/common/SectionCard';
import { Tag } from '../../components/common/Tag';
import { formatOccupancy, WEEKDAY_NAMES } from '../../utils/patterns';
import { formatHour, formatHours } from '../../utils/time';

// The heat map's first row is Monday, which is weekday 1.
const getWeekdayName = row => WEEKDAY_NAMES[row + 1];

function getSubtitle({ heatMap, heatMapQuietestHours }, selectedCell) {
  if (selectedCell) {
    const { row, hour } = selectedCell;
    const occupancy = formatOccupancy(heatMap[row][hour].occupancyPct);
    return `${getWeekdayName(row)} ${formatHour(hour)} · ${occupancy}`;
  }
  if (heatMapQuietestHours.hours.length === 0) {
    return 'Dots are hours with not enough data';
  }
  return `${heatMapQuietestHours.isUsuallyFree ? 'Usually free. ' : ''}Quietest hours are outlined`;
}

export function HeatMapCard({ patterns }) {
  const [selectedCell, setSelectedCell] = useState(null);
  const { hours } = patterns.heatMapQuietestHours;
  const quietestText =
    hours.length > 0 ? `Quietest at ${formatHours(hours)}` : 'Not enough data for quietest hours';
  return (
    <SectionCard title="Monday to Friday" subtitle={getSubtitle(patterns, selectedCell)}>
      <HeatMap
        rows={patterns.heatMap.map((cells, row) => ({
          label: getWeekdayName(row).slice(0, 3),
          cells,
        }))}
        outlinedHours={hours}
        selectedCell={selectedCell}
        summary={`Heat map of use by weekday and hour. ${quietestText}.`}
        onSelect={setSelectedCell}
      />
      <View style={styles.footer}>
        <View aria-hidden style={styles.hours}>
          {hours.map(hour => (
            <Tag key={hour} label={formatHour(hour)} tone="free" />
          ))}
        </View>
        <HeatLegend />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: 10,
  },
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
