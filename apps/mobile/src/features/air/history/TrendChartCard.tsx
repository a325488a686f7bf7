import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedPicker } from '@/components/SegmentedPicker';

import { createAirTrendQuery } from '../air-queries';
import { useAirText } from '../air-text';
import { QueryFallback } from '../QueryFallback';
import { ChartCard } from './ChartCard';
import type { Measure } from './history-point';
import { CHART_SKELETON_HEIGHT, HistoryChart } from './HistoryChart';
import { createTrendChartPoints, MONTH_DAY_COUNT, WEEK_DAY_COUNT } from './trend-points';

interface TrendChartCardProps {
  cityId: string;
  measure: Measure;
  now: number;
}

export function TrendChartCard({ cityId, measure, now }: TrendChartCardProps): ReactElement {
  const text = useAirText();
  const { t } = text;
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  // The month contains the week, so switching the period needs no request and works offline.
  const trend = useQuery(createAirTrendQuery(cityId, MONTH_DAY_COUNT));
  const periodPicker = (
    <SegmentedPicker
      label={t('history.period')}
      options={[WEEK_DAY_COUNT, MONTH_DAY_COUNT].map((value) => ({
        value,
        label: t('history.days', { dayCount: value }),
      }))}
      value={dayCount}
      onChange={setDayCount}
      style={styles.picker}
    />
  );
  return (
    <ChartCard title={t('history.trendTitle')} control={periodPicker}>
      {trend.data ? (
        <HistoryChart
          label={t('history.trendTitle')}
          points={createTrendChartPoints(trend.data, { measure, dayCount }, now, text)}
          measure={measure}
          legendLabels={
            measure === 'index'
              ? { bar: t('history.highestIndex') }
              : { bar: t('history.dailyMean'), backgroundBar: t('history.highestHour') }
          }
        />
      ) : (
        <QueryFallback query={trend} skeletonHeight={CHART_SKELETON_HEIGHT} />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  picker: { minWidth: 150 },
});
