import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { useFormatter } from '@/i18n/formatter';
import { usePreferences } from '@/store/preferences';

import { createPeriod, listPeriodMonths, type Period } from '../diary-dates';
import type { DiaryEntry } from '../diary-entry';
import { formatPeriod } from '../diary-text';
import { openEntryForm } from '../open-entry-form';
import { DiaryIllustration } from '../overview/DiaryIllustration';
import { listPeriodEntries } from '../storage/month-storage';
import { UnreadableMonthBanners } from '../storage/UnreadableMonthBanners';
import { useMonthRows } from '../storage/use-month-rows';
import { useTextContext } from '../use-text-context';
import { useToday } from '../use-today';
import { ChartSection } from './ChartSection';
import { calculateStatistics } from './diary-statistics';
import { formatStatistics } from './statistics-text';
import { ComparisonsCard, CountsCard, TotalsCard } from './StatisticsCards';

const DAY_COUNTS = [30, 90] as const;

function PatternSections({
  period,
  entries,
}: {
  period: Period;
  entries: DiaryEntry[];
}): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const followedIds = usePreferences((preferences) => preferences.followedAllergenIds);
  if (entries.length === 0) {
    return (
      <EmptyView
        illustration={<DiaryIllustration />}
        title={t('patterns.emptyTitle')}
        message={t('patterns.emptyMessage')}
        action={{ label: t('patterns.logToday'), onPress: () => openEntryForm(period.endDate) }}
      />
    );
  }

  const statistics = formatStatistics(calculateStatistics(entries, followedIds), context);
  return (
    <>
      <TotalsCard statistics={statistics} />
      <ChartSection period={period} entries={entries} />
      <Section title={t('patterns.counts')}>
        <CountsCard statistics={statistics} />
      </Section>
      <Section title={t('patterns.comparison')}>
        <ComparisonsCard statistics={statistics} />
      </Section>
      <NoticeBanner
        severity="info"
        icon="information-circle-outline"
        message={t('patterns.disclaimer')}
      />
    </>
  );
}

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation('diary');
  const formatter = useFormatter();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const today = useToday();
  const period = createPeriod(today, dayCount);
  const longestPeriod = createPeriod(today, Math.max(...DAY_COUNTS));
  const { rows, isLoading } = useMonthRows(listPeriodMonths(longestPeriod));
  return (
    <ScreenLayout title={t('patterns.title')} subtitle={formatPeriod(period, formatter)}>
      <SegmentedPicker
        label={t('patterns.period')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('dayCount', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <UnreadableMonthBanners rows={rows} />
      {isLoading ? (
        <LoadingView>
          <SkeletonBox height={96} />
          <SkeletonBox height={320} />
        </LoadingView>
      ) : (
        <PatternSections period={period} entries={listPeriodEntries(rows, period)} />
      )}
    </ScreenLayout>
  );
}
