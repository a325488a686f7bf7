import type { Tone } from '@/theme/palette';

export interface ChartBar {
  value: number;
  tone: Pick<Tone, 'fill' | 'outline'>;
}

/** One column of a chart. An undefined `bar` or `lineValue` is drawn as a gap. */
export interface ChartPoint {
  /** Unique and stable, so that the selection survives a data update. */
  key: string;
  bar?: ChartBar;
  /** A translucent bar behind `bar`, such as the maximum behind a mean. */
  backgroundBar?: ChartBar;
  lineValue?: number;
  /** The chart prints all labels of up to 7 points, and 4 labels otherwise. */
  axisLabel: string;
  /** The point's time and values, for a screen reader. */
  description: string;
}

export interface ChartLine {
  color: string;
  hasDots?: boolean;
}

export function hasPointData(point: ChartPoint): boolean {
  return point.bar !== undefined || point.lineValue !== undefined;
}
