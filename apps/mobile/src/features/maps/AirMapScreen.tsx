import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ErrorView } from '@/components/ErrorView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { currentAirQuery } from '@/features/air/air-queries';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';
import {
  areAllReadingsStale,
  getCityReading,
  listMonitoredCities,
} from '@/features/ranking/monitored-cities';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { useNow } from '@/time/use-now';

import { createAirMarkers } from './air-markers';
import { AirMapPanel } from './AirMapPanel';
import { MapLayout, MapSkeleton } from './MapLayout';

export function AirMapScreen(): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { formatTimestamp } = useFormatter();
  const palette = usePalette();
  const now = useNow();
  const myCity = useMyCity();
  const cities = useQuery(citiesQuery);
  const air = useQuery(currentAirQuery);
  const refresh = useRefresh(['air', 'cities', 'status']);

  function renderContent(): ReactElement {
    if (hasLoadFailed(cities, air)) return <ErrorView refresh={refresh} />;
    if (!cities.data || !air.data) return <MapSkeleton />;

    const map = {
      markers: createAirMarkers(listMonitoredCities(cities.data, air.data, now), palette, t),
      highlightedId: myCity?.id,
      onSelect: (cityId: string): void => router.push(`/city/${cityId}`),
    };
    return (
      <MapLayout map={map}>
        <FreshnessBanner feed="air" query={air} isStale={areAllReadingsStale(air.data, now)} />
        <AirMapPanel myCityReading={myCity && getCityReading(myCity, air.data, now)} />
      </MapLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('air.title')}
      subtitle={
        air.data && t('common:lastUpdated', { timestamp: formatTimestamp(air.dataUpdatedAt, now) })
      }
      trailing={
        <RoundIconButton
          icon="list-outline"
          label={t('air.showList')}
          onPress={() => router.push('/ranking')}
        />
      }
      scrollable={false}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
