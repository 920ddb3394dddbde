import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

const getCellIndex = (offset, length, cellCount) =>
  Math.min(Math.max(Math.floor((offset / length) * cellCount), 0), cellCount - 1);

/**
 * An SVG as wide as its parent, drawn by `renderShapes(width)`. A tap or a drag calls
 * `onSelect(column, row)`, then `onCancel()` if it turns into a scroll. Screen readers get `summary`
 * in place of the drawing.
 */
export function ChartCanvas({
  height,
  columnCount,
  rowCount = 1,
  summary,
  onSelect,
  onCancel,
  renderShapes,
}) {
  const [width, setWidth] = useState(0);

  function handleTouch({ nativeEvent: { locationX, locationY } }) {
    onSelect(
      getCellIndex(locationX, width, columnCount),
      getCellIndex(locationY, height, rowCount),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={onCancel}
      style={[styles.canvas, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch coordinates are then relative to the canvas, never to a shape.
  canvas: { pointerEvents: 'box-only' },
  // Out of the flow, so that the drawing cannot hold the canvas at an earlier width.
  drawing: { position: 'absolute' },
});
