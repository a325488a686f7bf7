import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { navigateBack } from '@/components/TitleBar';
import { updatePreferences } from '@/store/preferences';

import { useMyCity } from './city-queries';
import { CityList } from './CityList';
import type { NearestCitiesResult } from './nearest-cities';
import { useCityLocator } from './use-city-locator';

function switchCity(city: City): void {
  updatePreferences({ cityId: city.id });
  navigateBack();
}

export function CitySwitcherScreen(): ReactElement {
  const { t } = useTranslation(['cities', 'common']);
  const myCity = useMyCity();
  const { isLocating, locateCities } = useCityLocator();
  const [locationResult, setLocationResult] = useState<NearestCitiesResult>();

  return (
    <ScreenLayout
      title={t('common:myCity')}
      subtitle={isLocating ? t('locating') : t('switcherSubtitle')}
      scrollable={false}
      trailing={
        <RoundIconButton
          icon="navigate-outline"
          label={t('useLocation')}
          disabled={isLocating}
          onPress={() => void locateCities().then(setLocationResult)}
        />
      }
    >
      {/* The key resets the search and the scroll offset, so that a new result is in view. */}
      <CityList
        key={locationResult?.status}
        selectedCityId={myCity?.id}
        locationResult={locationResult}
        onSelect={switchCity}
      />
    </ScreenLayout>
  );
}
