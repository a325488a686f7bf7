import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Allergen, Climate } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import type { Refresh } from '@/api/use-refresh';
import { AppText } from '@/components/AppText';
import { ErrorView } from '@/components/ErrorView';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ShortcutRow } from '@/components/ShortcutRow';
import { SponsorSlot } from '@/features/sponsors/SponsorSlot';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { useFormatter } from '@/i18n/formatter';
import { usePreferences } from '@/store/preferences';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { findNewestMeasuredDate, isPollenStale } from '../pollen-freshness';
import { createRegionPollenQuery } from '../pollen-queries';
import { summarizePollen } from './pollen-summary';
import { buildPollenTable } from './pollen-table';
import { PollenHero } from './PollenHero';
import { PollenSkeleton } from './PollenSkeleton';
import { PollenTableSection } from './PollenTableSection';

interface PollenReportProps {
  regionId: string;
  climate: Climate | undefined;
  allergens: readonly Allergen[];
  refresh: Refresh;
}

export function PollenReport({
  regionId,
  climate,
  allergens,
  refresh,
}: PollenReportProps): ReactElement {
  const { t } = useTranslation('pollen');
  const { formatDate } = useFormatter();
  const now = useNow();
  const followedAllergenIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const query = useQuery(createRegionPollenQuery(regionId));

  const levels = query.data;
  if (!levels) return hasLoadFailed(query) ? <ErrorView refresh={refresh} /> : <PollenSkeleton />;

  const today = getZagrebDate(now);
  const isStale = isPollenStale(levels, now);
  const measuredDate = findNewestMeasuredDate(levels);
  const summary = summarizePollen({ levels, allergens, followedAllergenIds, climate, now });
  const table = buildPollenTable(levels, allergens, followedAllergenIds, today);
  const tableProps = { columns: table.columns, climate, today, isStale };
  const isFollowing = table.followedRows.length > 0;

  return (
    <>
      <FreshnessBanner feed="pollen" query={query} isStale={isStale} />
      <PollenHero summary={summary} isFollowing={isFollowing} />
      <ShortcutRow
        shortcuts={[
          { label: t('shortcut.allergens'), icon: 'options-outline', href: '/allergens' },
          { label: t('shortcut.map'), icon: 'map-outline', href: '/pollen-map' },
          { label: t('shortcut.week'), icon: 'podium-outline', href: '/pollen-week' },
        ]}
      />
      {!isFollowing && (
        <ListCard>
          <ListRow
            icon="add"
            title={t('invitation.title')}
            subtitle={t('invitation.message')}
            onPress={() => router.navigate('/allergens')}
          />
        </ListCard>
      )}
      <PollenTableSection title={t('followedPlants')} rows={table.followedRows} {...tableProps} />
      <PollenTableSection
        title={t(isFollowing ? 'otherPlants' : 'allPlants')}
        rows={table.otherRows}
        {...tableProps}
      />
      <AppText variant="caption" secondary>
        {measuredDate && `${t('lastMeasured', { date: formatDate(measuredDate, 'long') })} `}
        {t('credit')}
      </AppText>
      <SponsorSlot screen="pollen" />
    </>
  );
}
