import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { NoticeBanner } from '@/components/NoticeBanner';
import { currentAirQuery } from '@/features/air/air-queries';
import { findCurrentReading } from '@/features/air/reading/current-reading';

interface AirCoverageNoticesProps {
  city: City;
  /** The monitored city that the alerts of `city` use, if there is one. */
  airCity: City | undefined;
}

/** Says what air alerts cannot cover, so that their absence is not taken for clean air. */
export function AirCoverageNotices({ city, airCity }: AirCoverageNoticesProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { data: readings, dataUpdatedAt } = useQuery(currentAirQuery);

  if (!airCity) {
    return (
      <NoticeBanner
        icon="location-outline"
        title={t('air.noStation.title')}
        message={t('air.noStation.message', { city: city.name })}
      />
    );
  }

  // Age is taken at the time of the response: an old cache says nothing about the station.
  const current = readings && findCurrentReading(readings, airCity.id, dataUpdatedAt);
  const lacksFreshReading = readings && (!current || current.isStale);
  return (
    <>
      {airCity.id !== city.id && (
        <NoticeBanner
          severity="info"
          icon="location-outline"
          message={t('air.nearestStation', { city: city.name, airCity: airCity.name })}
        />
      )}
      {current?.reading.partial && (
        <NoticeBanner
          icon="alert-circle-outline"
          title={t('common:particlesNotMeasured')}
          message={t('air.noParticles')}
        />
      )}
      {lacksFreshReading && (
        <NoticeBanner
          icon="time-outline"
          title={t('common:noCurrentReading')}
          message={t('air.noReading')}
        />
      )}
    </>
  );
}
