import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PollenLevel } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { ListCard } from '@/components/ListCard';
import { NoticeBanner } from '@/components/NoticeBanner';
import { getZagrebDate } from '@/time/zagreb-time';

import type { PollenCatalog } from '../use-pollen-catalog';
import { listOutdatedRegions, rankWeeklyPollen } from './weekly-ranking';
import { WeeklyRankingRow } from './WeeklyRankingRow';

interface WeeklyRankingListProps {
  catalog: PollenCatalog;
  levels: readonly PollenLevel[];
  isNational: boolean;
  now: number;
}

export function WeeklyRankingList({
  catalog,
  levels,
  isNational,
  now,
}: WeeklyRankingListProps): ReactElement {
  const { t } = useTranslation('pollen');
  const entries = rankWeeklyPollen(levels, catalog.allergens, getZagrebDate(now));
  if (entries.length === 0) {
    return (
      <EmptyView
        icon="podium-outline"
        title={t('week.empty.title')}
        message={t('week.empty.message')}
      />
    );
  }

  const outdatedRegions = isNational ? listOutdatedRegions(catalog.regions, levels, now) : [];
  // FreshnessBanner covers the case of all regions.
  const isPartlyOutdated =
    outdatedRegions.length > 0 && outdatedRegions.length < catalog.regions.length;
  return (
    <>
      {isPartlyOutdated && (
        <NoticeBanner
          icon="time-outline"
          message={t('week.outdatedRegions', {
            names: outdatedRegions.map((region) => region.name).join(', '),
          })}
        />
      )}
      <ListCard>
        {entries.map((entry, index) => (
          <WeeklyRankingRow
            key={entry.allergen.id}
            rank={index + 1}
            entry={entry}
            showsRegionCount={isNational}
          />
        ))}
      </ListCard>
      <AppText variant="caption" secondary>
        {t('week.footnote')}
      </AppText>
    </>
  );
}
