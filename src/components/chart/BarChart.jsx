import { useTheme } from 'react-native-paper';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { ChartCanvas } from './ChartCanvas';

const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_FRACTION = 0.74;
const MAX_CORNER_RADIUS = 4;

function Bar({ fraction, fill, centerX, width, chartHeight }) {
  const { colors } = useTheme();
  if (fraction === null) {
    return <Circle cx={centerX} cy={chartHeight - 3} r={1.8} fill="none" stroke={colors.outline} />;
  }
  const height = MIN_BAR_HEIGHT + fraction * (chartHeight - MIN_BAR_HEIGHT);
  return (
    <Rect
      {...{ width, height, fill }}
      x={centerX - width / 2}
      y={chartHeight - height}
      rx={Math.min(width / 2, height / 2, MAX_CORNER_RADIUS)}
    />
  );
}

/**
 * `bars` are `{ fraction, isHighlighted }`, where `fraction` is the bar's share of the full height.
 * A null fraction has no data and is drawn as a hollow dot, unlike the short bar of zero.
 * The bar at `referenceIndex` stays marked while another is selected. Either index may be null,
 * and `onSelect` receives null when a touch is cancelled.
 */
export function BarChart({ bars, referenceIndex, selectedIndex, height, summary, onSelect }) {
  const { colors } = useTheme();

  function getFill(bar, index) {
    if (index === selectedIndex || index === referenceIndex) {
      return colors.primary;
    }
    return bar.isHighlighted ? colors.free : colors.chartBar;
  }

  function renderBars(width) {
    const step = width / bars.length;
    const getCenterX = index => (index + 0.5) * step;
    return (
      <G>
        {selectedIndex !== null && (
          <Line
            x1={getCenterX(selectedIndex)}
            x2={getCenterX(selectedIndex)}
            y1={0}
            y2={height - MIN_BAR_HEIGHT}
            stroke={colors.primary}
            strokeDasharray="2 3"
          />
        )}
        {bars.map((bar, index) => (
          <Bar
            key={index}
            fraction={bar.fraction}
            fill={getFill(bar, index)}
            centerX={getCenterX(index)}
            width={step * BAR_WIDTH_FRACTION}
            chartHeight={height}
          />
        ))}
      </G>
    );
  }

  return (
    <ChartCanvas
      height={height}
      columnCount={bars.length}
      summary={summary}
      onSelect={onSelect}
      onCancel={() => onSelect(null)}
      renderShapes={renderBars}
    />
  );
}
