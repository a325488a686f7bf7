import type { ChartPoint } from './chart-point';

/** Keeps strokes and dots at the axis limits inside the SVG. */
const VERTICAL_INSET = 8;
/** Distinguishes a value of 0 from a gap. */
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 26;
const MAX_BAR_RADIUS = 6;
const BAR_WIDTH_RATIO = 0.68;
const TICK_STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

export interface ChartGeometry {
  width: number;
  height: number;
  pointCount: number;
  /** The value at the top of the plot, for the axis and the line. */
  axisMaxValue: number;
  /** The value at the top of the plot, for the bars. */
  barMaxValue: number;
}

export interface Coordinates {
  x: number;
  y: number;
}

interface BarRectangle extends Coordinates {
  width: number;
  height: number;
  rx: number;
}

/** Returns 0 and two round integer ticks, of which the last covers every value of `points`. */
export function calculateTicks(points: readonly ChartPoint[]): number[] {
  const values = points.flatMap(({ bar, backgroundBar, lineValue }) => [
    bar?.value ?? 0,
    backgroundBar?.value ?? 0,
    lineValue ?? 0,
  ]);
  const minStep = Math.max(2, ...values) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = TICK_STEP_MANTISSAS.map((mantissa) => Math.ceil(mantissa * magnitude));
  const step = Math.min(...steps.filter((candidate) => candidate >= minStep));
  return [0, step, 2 * step];
}

export function getColumnCenter({ width, pointCount }: ChartGeometry, index: number): number {
  return ((index + 0.5) * width) / pointCount;
}

/** Returns the index of the column at `x`, clamped to the plot. */
export function getColumnIndex({ width, pointCount }: ChartGeometry, x: number): number {
  return Math.min(pointCount - 1, Math.max(0, Math.floor((x / width) * pointCount)));
}

export function getValueY(
  { height, axisMaxValue }: ChartGeometry,
  value: number,
  maxValue = axisMaxValue,
): number {
  return height - VERTICAL_INSET - (value / maxValue) * (height - 2 * VERTICAL_INSET);
}

export function getBarRectangle(
  geometry: ChartGeometry,
  index: number,
  value: number,
): BarRectangle {
  const baselineY = getValueY(geometry, 0);
  const y = Math.min(getValueY(geometry, value, geometry.barMaxValue), baselineY - MIN_BAR_HEIGHT);
  const width = Math.min(MAX_BAR_WIDTH, (BAR_WIDTH_RATIO * geometry.width) / geometry.pointCount);
  return {
    x: getColumnCenter(geometry, index) - width / 2,
    y,
    width,
    height: baselineY - y,
    rx: Math.min(MAX_BAR_RADIUS, width / 3),
  };
}

/** Returns the line's vertices, split at every point without `lineValue`. */
export function listLineSegments(
  geometry: ChartGeometry,
  points: readonly ChartPoint[],
): Coordinates[][] {
  const segments: Coordinates[][] = [];
  points.forEach(({ lineValue }, index) => {
    if (lineValue === undefined) return;
    if (points[index - 1]?.lineValue === undefined) segments.push([]);
    segments
      .at(-1)
      ?.push({ x: getColumnCenter(geometry, index), y: getValueY(geometry, lineValue) });
  });
  return segments;
}
