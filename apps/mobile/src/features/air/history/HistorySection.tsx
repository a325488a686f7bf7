import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollableSegmentedPicker } from '@/components/SegmentedPicker';

import { POLLUTANT_CODES, POLLUTANT_SYMBOLS } from '../pollutants';
import type { Measure } from './history-point';
import { HourlyChartCard } from './HourlyChartCard';
import { TrendChartCard } from './TrendChartCard';

/** The 24-hour chart and the trend, with one picker for what both show. */
export function HistorySection({ cityId, now }: { cityId: string; now: number }): ReactElement {
  const { t } = useTranslation('air');
  const [measure, setMeasure] = useState<Measure>('index');
  return (
    <>
      <ScrollableSegmentedPicker<Measure>
        label={t('history.measure')}
        options={[
          { value: 'index', label: t('history.index') },
          ...POLLUTANT_CODES.map((code) => ({ value: code, label: POLLUTANT_SYMBOLS[code] })),
        ]}
        value={measure}
        onChange={setMeasure}
      />
      <HourlyChartCard cityId={cityId} measure={measure} now={now} />
      <TrendChartCard cityId={cityId} measure={measure} now={now} />
    </>
  );
}
