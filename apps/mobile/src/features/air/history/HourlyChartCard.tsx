import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { isReadingStale } from '../air-freshness';
import { createAirHoursQuery } from '../air-queries';
import { useAirText } from '../air-text';
import { isParticulate } from '../pollutants';
import { QueryFallback } from '../QueryFallback';
import { ChartCard } from './ChartCard';
import type { Measure } from './history-point';
import { CHART_SKELETON_HEIGHT, HistoryChart } from './HistoryChart';
import { createHourlyChartPoints } from './hourly-points';

interface HourlyChartCardProps {
  cityId: string;
  measure: Measure;
  now: number;
  control?: ReactNode;
}

export function HourlyChartCard({
  cityId,
  measure,
  now,
  control,
}: HourlyChartCardProps): ReactElement {
  const text = useAirText();
  const { t } = text;
  const hours = useQuery(createAirHoursQuery(cityId));
  const newestReading = hours.data?.at(-1);
  const isStale = newestReading && isReadingStale(newestReading, now);
  const title = t(isStale ? 'history.staleHoursTitle' : 'history.hoursTitle');
  const hasRunningMean = measure !== 'index' && isParticulate(measure);
  return (
    <ChartCard title={title} control={control}>
      {hours.data ? (
        <HistoryChart
          label={title}
          points={createHourlyChartPoints(hours.data, measure, now, text)}
          measure={measure}
          legendLabels={
            hasRunningMean
              ? { bar: t('pollutants.hourlyValue'), line: t('pollutants.runningMean') }
              : undefined
          }
        />
      ) : (
        <QueryFallback query={hours} skeletonHeight={CHART_SKELETON_HEIGHT} />
      )}
    </ChartCard>
  );
}
