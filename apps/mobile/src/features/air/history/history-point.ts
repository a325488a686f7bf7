import type { Band, PollutantCode } from '@/api/generated';

/** What a chart shows. */
export type Measure = 'index' | PollutantCode;

export interface BandedValue {
  value: number;
  band: Band;
}

/** The values of one hour or date. Without `measurement` it is a gap. */
export interface HistoryValues {
  measurement?: BandedValue;
  /** The day's highest hourly value. */
  maximum?: BandedValue;
  runningMean?: number;
  /** True for an index without particles. */
  isPartial?: boolean;
  /** A second fact for the readout. */
  detail?: string;
}

export interface HistoryPoint extends HistoryValues {
  key: string;
  axisLabel: string;
  periodLabel: string;
}
