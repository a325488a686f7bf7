import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { ErrorView } from '@/components/ErrorView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { useFormatter } from '@/i18n/formatter';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { FilteredListSkeleton } from '../FilteredListSkeleton';
import { isPollenStale } from '../pollen-freshness';
import { nationalPollenQuery } from '../pollen-queries';
import { usePollenCatalog } from '../use-pollen-catalog';
import { RegionFilter } from './RegionFilter';
import { getWeekStartDate } from './weekly-ranking';
import { WeeklyRankingList } from './WeeklyRankingList';

export function PollenWeekScreen(): ReactElement {
  const { t } = useTranslation('pollen');
  const { formatDate } = useFormatter();
  const now = useNow();
  const { catalog, hasFailed, refresh } = usePollenCatalog();
  const query = useQuery(nationalPollenQuery);
  const [regionId, setRegionId] = useState<string | null>(null);

  const isNational = regionId === null;
  const levels = query.data?.filter((level) => isNational || level.regionId === regionId);
  const startDate = getWeekStartDate(getZagrebDate(now));
  const fallback =
    hasFailed || hasLoadFailed(query) ? <ErrorView refresh={refresh} /> : <FilteredListSkeleton />;

  return (
    <ScreenLayout
      title={t('week.title')}
      subtitle={t('week.subtitle', { date: formatDate(startDate, 'short') })}
      refresh={refresh}
    >
      {catalog && levels ? (
        <>
          <RegionFilter catalog={catalog} regionId={regionId} onChange={setRegionId} />
          <FreshnessBanner feed="pollen" query={query} isStale={isPollenStale(levels, now)} />
          <WeeklyRankingList catalog={catalog} levels={levels} isNational={isNational} now={now} />
        </>
      ) : (
        fallback
      )}
    </ScreenLayout>
  );
}
