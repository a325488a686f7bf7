import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SegmentedPicker } from '@/components/SegmentedPicker';
import { spacing } from '@/theme/tokens';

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
      {/* At a large font scale the six options scroll instead of wrapping. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        <SegmentedPicker<Measure>
          label={t('history.measure')}
          options={[
            { value: 'index', label: t('history.index') },
            ...POLLUTANT_CODES.map((code) => ({ value: code, label: POLLUTANT_SYMBOLS[code] })),
          ]}
          value={measure}
          onChange={setMeasure}
          style={styles.picker}
        />
      </ScrollView>
      <HourlyChartCard cityId={cityId} measure={measure} now={now} />
      <TrendChartCard cityId={cityId} measure={measure} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  picker: { flexGrow: 1 },
});
