import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';

import { usePollenCatalog } from '../use-pollen-catalog';
import { PollenReport } from './PollenReport';
import { PollenSkeleton } from './PollenSkeleton';

export function PollenScreen(): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const { catalog, hasFailed, refresh } = usePollenCatalog();
  const region = catalog?.myRegion;

  function renderContent(): ReactElement {
    if (!catalog) return hasFailed ? <ErrorView refresh={refresh} /> : <PollenSkeleton />;
    if (region)
      return <PollenReport region={region} allergens={catalog.allergens} refresh={refresh} />;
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
      subtitle={region && t('subtitle', { region: region.name, station: region.stationName })}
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
