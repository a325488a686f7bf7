import type { ReactElement } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

import { textVariants } from '@/theme/tokens';

import { AppText } from '../AppText';
import { getValueY, type ChartGeometry } from './chart-geometry';
import type { ChartPoint } from './chart-point';

export const VALUE_AXIS_WIDTH = 32;
export const TIME_AXIS_HEIGHT = 18;

const MAX_FULLY_LABELLED_POINT_COUNT = 7;
const SPARSE_LABEL_COUNT = 4;
/** Larger labels would overlap. The readout shows the same values at the full font scale. */
const MAX_LABEL_FONT_SCALE = 1.1;

function AxisLabel({ style, children }: TextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      secondary
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

interface ChartAxesProps {
  geometry: ChartGeometry;
  points: readonly ChartPoint[];
  ticks: readonly number[];
}

/** Labels in the margins of the plot: values on its right and times below it. */
export function ChartAxes({ geometry, points, ticks }: ChartAxesProps): ReactElement {
  const isFullyLabelled = points.length <= MAX_FULLY_LABELLED_POINT_COUNT;
  const labelInterval = isFullyLabelled ? 1 : Math.ceil(points.length / SPARSE_LABEL_COUNT);
  const columnPercentage = 100 / points.length;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.axes]}>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          style={{ right: 0, top: getValueY(geometry, tick) - textVariants.caption.lineHeight / 2 }}
        >
          {tick}
        </AxisLabel>
      ))}
      <View style={styles.timeAxis}>
        {points.map(
          ({ key, axisLabel }, index) =>
            index % labelInterval === 0 && (
              <AxisLabel
                key={key}
                style={[
                  { left: `${index * columnPercentage}%` },
                  isFullyLabelled && { width: `${columnPercentage}%`, textAlign: 'center' },
                ]}
              >
                {axisLabel}
              </AxisLabel>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { justifyContent: 'flex-end', pointerEvents: 'none' },
  timeAxis: { height: TIME_AXIS_HEIGHT, marginRight: VALUE_AXIS_WIDTH },
  label: { position: 'absolute' },
});
