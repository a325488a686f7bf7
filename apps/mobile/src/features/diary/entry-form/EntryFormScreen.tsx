import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useFormatter } from '@/i18n/formatter';

import { getMonth } from '../diary-dates';
import { entryDateSchema } from '../diary-entry';
import { formatEntryDate } from '../diary-text';
import { listRowEntries } from '../storage/month-storage';
import { UnreadableMonthBanners } from '../storage/UnreadableMonthBanners';
import { useMonthRows } from '../storage/use-month-rows';
import { useToday } from '../use-today';
import { EntryForm } from './EntryForm';

function RejectedDateScreen({ reason }: { reason: 'futureDate' | 'invalidDate' }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <ScreenLayout navigation="close" title={t('common:tab.diary')}>
      <EmptyView
        icon="calendar-outline"
        title={t(`form.${reason}.title`)}
        message={t(`form.${reason}.message`)}
        action={{ label: t('form.openDiary'), onPress: () => router.dismissTo('/diary') }}
      />
    </ScreenLayout>
  );
}

function ValidDateScreen({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('diary');
  const formatter = useFormatter();
  const today = useToday();
  const { rows, isLoading } = useMonthRows([getMonth(date)]);
  const entry = listRowEntries(rows).find((storedEntry) => storedEntry.date === date);

  // Once open, the form stays mounted, so that a later failed read cannot discard its draft.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && rows[0]?.status === 'loaded') {
    if (date > today && !entry) return <RejectedDateScreen reason="futureDate" />;
    setIsFormOpen(true);
  }

  return (
    <ScreenLayout
      navigation="close"
      title={t(date < today ? 'form.titlePast' : 'form.titleToday')}
      subtitle={formatEntryDate(date, today, formatter)}
      scrollable={!isFormOpen}
    >
      {isFormOpen ? (
        <EntryForm date={date} entry={entry} />
      ) : (
        <UnreadableMonthBanners rows={rows} />
      )}
      {isLoading && (
        <LoadingView>
          <SkeletonBox height={160} />
          <SkeletonBox height={120} />
        </LoadingView>
      )}
    </ScreenLayout>
  );
}

export function EntryFormScreen(): ReactElement {
  const date = entryDateSchema.safeParse(useLocalSearchParams().date).data;
  return date ? (
    <ValidDateScreen key={date} date={date} />
  ) : (
    <RejectedDateScreen reason="invalidDate" />
  );
}
