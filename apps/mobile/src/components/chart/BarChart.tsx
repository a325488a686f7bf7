import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '@/theme/tokens';

import { calculateTicks, type ChartGeometry } from './chart-geometry';
import type { ChartLine, ChartPoint } from './chart-point';
import { ChartAxes, TIME_AXIS_HEIGHT, VALUE_AXIS_WIDTH } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';
import { useChartSelection } from './use-chart-selection';

const DEFAULT_PLOT_HEIGHT = 132;
const UNMEASURED_PLOT_WIDTH = 288;
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarChartProps<Point extends ChartPoint> {
  /** Screen reader label. */
  label: string;
  points: readonly Point[];
  /** Ascending values of the axis, from 0. The default covers every value of `points`. */
  ticks?: readonly number[];
  /** Gives the bars their own scale; the axis then applies to the line alone. */
  barMaxValue?: number;
  line?: ChartLine;
  plotHeight?: number;
  /** Renders the selected point's values above the plot. */
  renderReadout: (point: Point) => ReactNode;
}

interface SelectionLayerProps<Point extends ChartPoint>
  extends BarChartProps<Point>, PropsWithChildren {
  geometry: ChartGeometry;
}

/** Owns the selection. The plot is passed as `children`, so a drag does not re-render it. */
function SelectionLayer<Point extends ChartPoint>({
  label,
  points,
  line,
  geometry,
  renderReadout,
  children,
}: SelectionLayerProps<Point>): ReactElement | null {
  const { selectedIndex, moveSelection, gesture } = useChartSelection(points, geometry);
  const point = points[selectedIndex];
  if (!point) return null;
  return (
    <View style={styles.chart}>
      {renderReadout(point)}
      <View style={{ height: geometry.height + TIME_AXIS_HEIGHT }}>
        {children}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={point.description}
            accessibilityActions={ADJUSTABLE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            style={styles.plot}
          >
            <ChartCursor geometry={geometry} index={selectedIndex} point={point} line={line} />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

/** Bars with an optional line. A tap, a horizontal drag or a screen reader selects a point. */
export function BarChart<Point extends ChartPoint>(props: BarChartProps<Point>): ReactElement {
  const { points, line, ticks = calculateTicks(points), plotHeight = DEFAULT_PLOT_HEIGHT } = props;
  const [width, setWidth] = useState(UNMEASURED_PLOT_WIDTH);
  const axisMaxValue = Math.max(...ticks);
  const barMaxValue = props.barMaxValue ?? axisMaxValue;
  const geometry = useMemo(
    () => ({ width, height: plotHeight, pointCount: points.length, axisMaxValue, barMaxValue }),
    [width, plotHeight, points.length, axisMaxValue, barMaxValue],
  );

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <SelectionLayer {...props} geometry={geometry}>
      <View style={styles.plot} onLayout={updateWidth}>
        <ChartPlot geometry={geometry} points={points} ticks={ticks} line={line} />
      </View>
      <ChartAxes geometry={geometry} points={points} ticks={ticks} />
    </SelectionLayer>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: VALUE_AXIS_WIDTH,
    bottom: TIME_AXIS_HEIGHT,
  },
});
