import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useRefresh } from '@/api/use-refresh';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { LoadingView } from '@/components/LoadingView';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';

import { AIR_SCREEN_RESOURCES, currentAirQuery } from '../air-queries';
import { useAirText } from '../air-text';
import { hasStaleReading, type CityAir } from './city-air';
import { MissingReadingHero } from './MissingReadingHero';
import { NearbyReadings } from './NearbyReadings';

interface CityAirStatusProps {
  cityAir: CityAir;
  now: number;
  skeleton: ReactNode;
}

/** The top of both air screens: why the reading is absent or may be out of date, if it is. */
export function CityAirStatus({ cityAir, now, skeleton }: CityAirStatusProps): ReactElement {
  const { t } = useAirText();
  const readings = useQuery(currentAirQuery);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);

  if (cityAir.status === 'loading') return <LoadingView>{skeleton}</LoadingView>;
  if (cityAir.status === 'failed') return <ErrorView refresh={refresh} />;
  if (cityAir.status === 'unknownCity') {
    return (
      <EmptyView
        icon="location-outline"
        title={t('unknownCity.title')}
        message={t('unknownCity.message')}
        action={{ label: t('unknownCity.action'), onPress: () => router.navigate('/cities') }}
      />
    );
  }
  return (
    <>
      <FreshnessBanner feed="air" query={readings} isStale={hasStaleReading(cityAir)} />
      {cityAir.status === 'missing' && (
        <>
          <MissingReadingHero cause={cityAir.cause} />
          <NearbyReadings nearbyReadings={cityAir.nearbyReadings} now={now} />
        </>
      )}
    </>
  );
}
