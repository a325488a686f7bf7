import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { ScreenLayout } from '@/components/ScreenLayout';

import { FilteredListSkeleton } from '../FilteredListSkeleton';
import { useLocalPollenCatalog } from '../use-pollen-catalog';
import { PollenCalendar } from './PollenCalendar';

export function PollenCalendarScreen(): ReactElement {
  const { t } = useTranslation('pollen');
  const { catalog, hasFailed, refresh } = useLocalPollenCatalog();
  const fallback = hasFailed ? <ErrorView refresh={refresh} /> : <FilteredListSkeleton />;
  return (
    <ScreenLayout
      title={t('calendar.title')}
      subtitle={t('calendar.subtitle')}
      scrollable={!catalog}
    >
      {catalog ? <PollenCalendar catalog={catalog} /> : fallback}
    </ScreenLayout>
  );
}
