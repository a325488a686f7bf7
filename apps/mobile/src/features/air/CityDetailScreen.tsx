import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { City } from '@/api/generated';
import { useRefresh } from '@/api/use-refresh';
import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { SkeletonBox } from '@/components/LoadingView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { AIR_SCREEN_RESOURCES } from './air-queries';
import { useAirText, type AirText } from './air-text';
import type { CityAir } from './city/city-air';
import { CityAirStatus } from './city/CityAirStatus';
import { useCityAir } from './city/use-city-air';
import { ForecastSection } from './forecast/ForecastSection';
import { HistorySection } from './history/HistorySection';
import { PollutantList } from './pollutant-list/PollutantList';
import { AdviceList } from './reading/AdviceList';
import { summarizeReading } from './reading/reading-summary';
import { ReadingBadge } from './reading/ReadingBadge';

function formatSubtitle(cityAir: CityAir, now: number, text: AirText): string | undefined {
  if (cityAir.status === 'missing') return text.t(`missingReading.${cityAir.cause}.subtitle`);
  return cityAir.status === 'measured' ? summarizeReading(cityAir, now, text) : undefined;
}

function CityDetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
      <SkeletonBox height={270} />
      <SkeletonBox height={270} />
    </>
  );
}

function SetMyCityButton({ city }: { city: City }): ReactElement {
  const { t } = useAirText();

  function setMyCity(): void {
    updatePreferences({ cityId: city.id });
    showToast(t('myCitySet', { city: city.name }));
  }

  return <ActionButton icon="home-outline" label={t('setAsMyCity')} onPress={setMyCity} />;
}

export function CityDetailScreen(): ReactElement {
  const text = useAirText();
  const now = useNow();
  const { cityId } = useLocalSearchParams<{ cityId: string }>();
  const isMyCity = usePreferences((preferences) => preferences.cityId === cityId);
  const cityAir = useCityAir(cityId, now);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);
  const isLoaded = cityAir.status === 'measured' || cityAir.status === 'missing';

  return (
    <ScreenLayout
      title={cityAir.city?.name ?? text.t('shortcut.details')}
      subtitle={formatSubtitle(cityAir, now, text)}
      trailing={
        cityAir.status === 'measured' && <ReadingBadge current={cityAir} size={MIN_TOUCH_SIZE} />
      }
      refresh={refresh}
      footer={cityAir.city && !isMyCity && <SetMyCityButton city={cityAir.city} />}
    >
      <CityAirStatus cityAir={cityAir} now={now} skeleton={<CityDetailSkeleton />} />
      {isLoaded && cityAir.city.monitored && <HistorySection cityId={cityId} now={now} />}
      {isLoaded && <ForecastSection cityId={cityId} now={now} />}
      {cityAir.status === 'measured' && (
        <>
          <Section title={text.t('advice.title')}>
            <Card>
              <AdviceList reading={cityAir.reading} isStale={cityAir.isStale} />
            </Card>
          </Section>
          <PollutantList reading={cityAir.reading} isStale={cityAir.isStale} />
        </>
      )}
    </ScreenLayout>
  );
}
