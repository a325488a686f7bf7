import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ScreenLayout';
import { CityList } from '@/features/cities/CityList';
import { isLocationFailure } from '@/features/cities/LocationNotice';

import { confirmCity } from './confirm-city';

export function CityStepScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { failure } = useLocalSearchParams();
  return (
    <ScreenLayout title={t('cityListTitle')} subtitle={t('step', { number: 1 })} scrollable={false}>
      <CityList
        locationResult={isLocationFailure(failure) ? { status: failure } : undefined}
        onSelect={confirmCity}
      />
    </ScreenLayout>
  );
}
