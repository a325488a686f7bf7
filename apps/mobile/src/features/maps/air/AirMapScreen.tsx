import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ErrorView } from '@/components/ErrorView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { AIR_SCREEN_RESOURCES, currentAirQuery } from '@/features/air/air-queries';
import { useAirText } from '@/features/air/air-text';
import { areAllReadingsStale, listMonitoredCities } from '@/features/air/city/monitored-cities';
import { findCurrentReading } from '@/features/air/reading/current-reading';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { usePalette } from '@/theme/theme';
import { useNow } from '@/time/use-now';

import { createAirMarkers } from './air-markers';
import { AirMapPanel } from './AirMapPanel';
import { MapLayout, MapSkeleton } from '../MapLayout';

export function AirMapScreen(): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const airText = useAirText();
  const palette = usePalette();
  const now = useNow();
  const myCity = useMyCity();
  const cities = useQuery(citiesQuery);
  const air = useQuery(currentAirQuery);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);

  function renderContent(): ReactElement {
    if (hasLoadFailed(cities, air)) return <ErrorView refresh={refresh} />;
    if (!cities.data || !air.data) return <MapSkeleton />;

    const cityReadings = listMonitoredCities(cities.data, air.data, now);
    const myCityReading = myCity && {
      city: myCity,
      current: findCurrentReading(air.data, myCity.id, now),
    };
    const map = {
      markers: createAirMarkers(cityReadings, palette, now, airText),
      highlightedId: myCity?.id,
      onSelect: (cityId: string): void => router.navigate(`/city/${cityId}`),
    };
    return (
      <MapLayout map={map}>
        <FreshnessBanner feed="air" query={air} isStale={areAllReadingsStale(air.data, now)} />
        <AirMapPanel myCityReading={myCityReading} now={now} />
      </MapLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('air.title')}
      subtitle={
        air.data &&
        t('common:lastUpdated', { timestamp: airText.formatTimestamp(air.dataUpdatedAt, now) })
      }
      trailing={
        <RoundIconButton
          icon="list-outline"
          label={t('air.showList')}
          onPress={() => router.navigate('/ranking')}
        />
      }
      scrollable={false}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
