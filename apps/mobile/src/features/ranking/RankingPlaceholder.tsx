import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { LoadingView, SkeletonBox, SkeletonRows } from '@/components/LoadingView';
import { AIR_SCREEN_RESOURCES, currentAirQuery } from '@/features/air/air-queries';
import { citiesQuery } from '@/features/cities/city-queries';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';

export const VISIBLE_ROW_COUNT = 12;

/** Replaces a ranking without rows: the failure, the skeleton or the empty state. */
export function RankingPlaceholder(): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const cities = useQuery(citiesQuery);
  const air = useQuery(currentAirQuery);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);

  if (hasLoadFailed(cities, air)) return <ErrorView refresh={refresh} />;
  if (!cities.data || !air.data) {
    return (
      <LoadingView>
        <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
        <SkeletonRows rowCount={VISIBLE_ROW_COUNT} />
      </LoadingView>
    );
  }
  return (
    <EmptyView
      icon="podium-outline"
      title={t('common:noCurrentReading')}
      message={t('empty')}
      action={{
        label: t('common:action.refresh'),
        onPress: refresh.start,
        busy: refresh.isRefreshing,
      }}
    />
  );
}
