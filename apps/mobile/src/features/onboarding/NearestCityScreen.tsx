import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ListCard } from '@/components/ListCard';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { citiesQuery } from '@/features/cities/city-queries';
import { selectCities } from '@/features/cities/city-sections';
import { CityRow } from '@/features/cities/CityRow';

import { confirmCity } from './confirm-city';
import { NearestCityCard } from './NearestCityCard';

export function NearestCityScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { cityIds = '' } = useLocalSearchParams();
  const { data: cities = [] } = useQuery(citiesQuery);
  const [nearestCity, ...otherCities] = selectCities(cities, String(cityIds).split(','));
  if (!nearestCity) return <Redirect href="/onboarding/city" />;

  return (
    <ScreenLayout
      title={t('nearest.title')}
      subtitle={t('step', { number: 1 })}
      footer={
        <ActionButton label={t('nearest.confirm')} onPress={() => confirmCity(nearestCity)} />
      }
    >
      <NearestCityCard city={nearestCity} />
      <Section title={t('nearest.alternatives')}>
        <ListCard>
          {otherCities.map((city) => (
            <CityRow key={city.id} city={city} onSelect={confirmCity} />
          ))}
        </ListCard>
      </Section>
      <ActionButton
        variant="tonal"
        icon="search-outline"
        label={t('nearest.pickAnother')}
        onPress={() => router.navigate('/onboarding/city')}
      />
    </ScreenLayout>
  );
}
