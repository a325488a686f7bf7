import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';

import { citiesQuery } from './city-queries';

/** Returns one line that says where the air of `city` is measured. */
export function useStationDescription(city: City): string {
  const { t } = useTranslation('cities');
  const airCity = useQuery(citiesQuery).data?.find(({ id }) => id === city.airCityId);
  if (city.monitored) return t('station.own');
  return airCity ? t('station.nearby', { city: airCity.name }) : t('station.none');
}
