import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, G, Rect } from 'react-native-svg';
import { groupConsecutiveHours } from '../../utils/patterns';
import { ChartCanvas } from './ChartCanvas';
import { AxisLabel, HourAxis } from './HourAxis';

const HOUR_COUNT = 24;
const ROW_HEIGHT = 22;
const CELL_GAP = 2.5;
// Room for the outline around the outer cells.
const INSET = 3;

function HeatCell({ occupancyPct, x, y, width, isSelected }) {
  const { colors } = useTheme();
  const height = ROW_HEIGHT - CELL_GAP;
  if (occupancyPct === null) {
    return (
      <Circle cx={x + width / 2} cy={y + height / 2} r={1.8} fill="none" stroke={colors.outline} />
    );
  }
  const { heatScale } = colors;
  const level = Math.min(Math.floor((occupancyPct / 100) * heatScale.length), heatScale.length - 1);
  const stroke = isSelected ? colors.onSurface : 'none';
  return (
    <Rect {...{ x, y, width, height, stroke }} rx={3} fill={heatScale[level]} strokeWidth={1.5} />
  );
}

/** `rows` are `{ label, cells }`, with 24 Occupancy cells each. `selectedCell` may be null. */
export function HeatMap({ rows, outlinedHours, selectedCell, summary, onSelect }) {
  const { colors } = useTheme();
  const height = rows.length * ROW_HEIGHT + 2 * INSET;

  function renderCells(width) {
    const step = (width - 2 * INSET) / HOUR_COUNT;
    return (
      <G>
        {rows.flatMap(({ cells }, row) =>
          cells.map(({ occupancyPct }, hour) => (
            <HeatCell
              key={`${row}-${hour}`}
              occupancyPct={occupancyPct}
              x={INSET + hour * step + CELL_GAP / 2}
              y={INSET + row * ROW_HEIGHT + CELL_GAP / 2}
              width={step - CELL_GAP}
              isSelected={selectedCell?.row === row && selectedCell.hour === hour}
            />
          )),
        )}
        {groupConsecutiveHours(outlinedHours).map(({ startHour, hourCount }) => (
          <Rect
            key={startHour}
            x={INSET + startHour * step - 0.5}
            y={1}
            width={hourCount * step + 1}
            height={height - 2}
            rx={5}
            fill="none"
            stroke={colors.free}
            strokeWidth={2}
          />
        ))}
      </G>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.rowLabels}>
        {rows.map(({ label }) => (
          <AxisLabel key={label} allowFontScaling={false} style={styles.rowLabel}>
            {label}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.grid}>
        <ChartCanvas
          height={height}
          columnCount={HOUR_COUNT}
          rowCount={rows.length}
          summary={summary}
          onSelect={(hour, row) => onSelect({ row, hour })}
          onCancel={() => onSelect(null)}
          renderShapes={renderCells}
        />
        <HourAxis />
      </View>
    </View>
  );
}

export function HeatLegend() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <AxisLabel>Quiet</AxisLabel>
      {colors.heatScale.map(backgroundColor => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <AxisLabel>Busy</AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 3 },
  rowLabels: { paddingTop: INSET },
  rowLabel: { lineHeight: ROW_HEIGHT },
  grid: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
