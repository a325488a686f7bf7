import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';

import { useLocalPollenCatalog } from '../use-pollen-catalog';
import { PollenReport } from './PollenReport';
import { PollenSkeleton } from './PollenSkeleton';

export function PollenScreen(): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const { catalog, hasFailed, refresh } = useLocalPollenCatalog();
  const city = catalog?.myCity;
  const region = catalog?.myRegion;

  function formatSubtitle(station: string): string {
    return region ? t('subtitle', { region: region.name, station }) : t('station', { station });
  }

  function renderContent(): ReactElement {
    if (!catalog) return hasFailed ? <ErrorView refresh={refresh} /> : <PollenSkeleton />;
    if (city) {
      return (
        <PollenReport
          regionId={city.regionId}
          climate={region?.climate}
          allergens={catalog.allergens}
          refresh={refresh}
        />
      );
    }
    return (
      <EmptyView
        icon="location-outline"
        title={t('unknownCity.title')}
        action={{ label: t('unknownCity.action'), onPress: () => router.navigate('/cities') }}
      />
    );
  }

  return (
    <ScreenLayout
      navigation="tab"
      title={t('common:tab.pollen')}
      subtitle={city && formatSubtitle(city.pollenStationName)}
      refresh={refresh}
      trailing={
        <RoundIconButton
          icon="calendar-outline"
          label={t('calendar.title')}
          onPress={() => router.navigate('/pollen-calendar')}
        />
      }
    >
      {renderContent()}
    </ScreenLayout>
  );
}
