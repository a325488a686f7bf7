import type { ReactElement } from 'react';

import { BarChart } from '@/components/chart/BarChart';
import { hasPointData, type ChartBar } from '@/components/chart/chart-point';
import { ListRow } from '@/components/ListRow';
import { joinPhrases } from '@/i18n/phrases';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

import { useAirText, type AirText } from '../air-text';
import { CONCENTRATION_UNIT } from '../pollutants';
import type { BandedValue, HistoryPoint, Measure } from './history-point';
import { HistoryLegend, type LegendLabels } from './HistoryLegend';
import { HistoryReadout, type ReadoutPoint } from './HistoryReadout';

export const CHART_SKELETON_HEIGHT = 200;

const INDEX_TICKS = [0, 2, 4, 6];

/** A partial index is outlined, so that a failed particle sensor does not look like cleaner air. */
function createBar({ value, band }: BandedValue, palette: Palette, isPartial = false): ChartBar {
  const tone = palette.air[band];
  return { value, tone: isPartial ? { fill: tone.tint, outline: tone.onTint } : tone };
}

function createReadoutPoint(
  point: HistoryPoint,
  measure: Measure,
  palette: Palette,
  { t, formatNumber }: AirText,
): ReadoutPoint {
  const { measurement, maximum, periodLabel, detail } = point;
  const valueText = measurement && formatNumber(measurement.value, measure === 'index' ? 0 : 1);
  const unit = measure === 'index' ? t('indexMaximum') : CONCENTRATION_UNIT;
  const bandLabel = measurement ? t(`common:band.${measurement.band}`) : t('pollutants.noReading');
  return {
    ...point,
    bar: measurement && createBar(measurement, palette, point.isPartial),
    backgroundBar: maximum && createBar(maximum, palette),
    lineValue: point.runningMean,
    description: joinPhrases(
      [periodLabel, valueText && `${valueText} ${unit}`, bandLabel, detail],
      ', ',
    ),
    valueText,
    unit,
    bandLabel,
  };
}

interface HistoryChartProps {
  /** Screen reader label. */
  label: string;
  points: readonly HistoryPoint[];
  measure: Measure;
  legendLabels?: LegendLabels;
}

export function HistoryChart({
  label,
  points,
  measure,
  legendLabels,
}: HistoryChartProps): ReactElement {
  const text = useAirText();
  const palette = usePalette();
  const chartPoints = points.map((point) => createReadoutPoint(point, measure, palette, text));
  if (!chartPoints.some(hasPointData)) {
    return (
      <ListRow
        icon="stats-chart-outline"
        title={text.t('history.empty.title')}
        subtitle={text.t('history.empty.message')}
      />
    );
  }
  const partialLabel = points.some(({ isPartial }) => isPartial)
    ? text.t('common:particlesNotMeasured')
    : undefined;
  return (
    <>
      <BarChart
        label={label}
        points={chartPoints}
        ticks={measure === 'index' ? INDEX_TICKS : undefined}
        line={{ color: palette.text }}
        renderReadout={(point) => <HistoryReadout point={point} />}
      />
      <HistoryLegend labels={{ ...legendLabels, outlinedBar: partialLabel }} />
    </>
  );
}
