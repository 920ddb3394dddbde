import { useTheme } from 'react-native-paper';
import { Circle, Rect } from 'react-native-svg';
import { ChartCanvas } from './ChartCanvas';

const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_FRACTION = 0.74;

/**
 * `bars` are `{ fraction, isHighlighted }`, where `fraction` is the bar's share of the full height.
 * A null fraction has no data and is drawn as a hollow dot, unlike the short bar of zero.
 */
export function BarChart({ bars, selectedIndex, height, summary, onSelect }) {
  const { colors } = useTheme();

  function getFill(bar, index) {
    if (index === selectedIndex) {
      return colors.primary;
    }
    return bar.isHighlighted ? colors.free : colors.chartBar;
  }

  function renderBars(width) {
    const step = width / bars.length;
    const barWidth = step * BAR_WIDTH_FRACTION;
    return bars.map((bar, index) => {
      const centerX = (index + 0.5) * step;
      if (bar.fraction === null) {
        return (
          <Circle
            key={index}
            cx={centerX}
            cy={height - 3}
            r={1.8}
            fill="none"
            stroke={colors.outline}
          />
        );
      }
      const barHeight = MIN_BAR_HEIGHT + bar.fraction * (height - MIN_BAR_HEIGHT);
      return (
        <Rect
          key={index}
          x={centerX - barWidth / 2}
          y={height - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(barWidth / 2, barHeight / 2, 4)}
          fill={getFill(bar, index)}
        />
      );
    });
  }

  return (
    <ChartCanvas
      height={height}
      columnCount={bars.length}
      summary={summary}
      onSelect={onSelect}
      renderShapes={renderBars}
    />
  );
}
