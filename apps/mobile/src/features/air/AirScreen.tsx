import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRefresh } from '@/api/use-refresh';
import { SkeletonBox, SkeletonRows } from '@/components/LoadingView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SponsorSlot } from '@/features/sponsors/SponsorSlot';
import { joinPhrases } from '@/i18n/phrases';
import { usePreferences } from '@/store/preferences';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { AIR_SCREEN_RESOURCES } from './air-queries';
import { useAirText, type AirText } from './air-text';
import { AirShortcuts, CityDetailLink } from './AirShortcuts';
import type { CityAir } from './city/city-air';
import { CityAirStatus } from './city/CityAirStatus';
import { useCityAir } from './city/use-city-air';
import { ForecastSection } from './forecast/ForecastSection';
import { HourlyChartCard } from './history/HourlyChartCard';
import { IndexExplanation } from './IndexExplanation';
import { PollutantList } from './pollutant-list/PollutantList';
import { POLLUTANT_CODES } from './pollutants';
import { ReadingHero } from './reading/ReadingHero';

function formatSubtitle(cityAir: CityAir, now: number, text: AirText): string | undefined {
  const { t, formatTimestamp } = text;
  if (cityAir.status === 'missing') return t(`missingReading.${cityAir.cause}.subtitle`);
  if (cityAir.status !== 'measured') return undefined;
  return joinPhrases([
    t('measured', { timestamp: formatTimestamp(cityAir.reading.time, now) }),
    t('stationCount', { count: cityAir.reading.stationCount }),
  ]);
}

function AirSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBox height={280} borderRadius={cornerRadius.hero} />
      <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
      <SkeletonRows rowCount={POLLUTANT_CODES.length} />
    </>
  );
}

export function AirScreen(): ReactElement {
  const text = useAirText();
  const now = useNow();
  const cityId = usePreferences((preferences) => preferences.cityId);
  const cityAir = useCityAir(cityId, now);
  const refresh = useRefresh(AIR_SCREEN_RESOURCES);

  return (
    <ScreenLayout
      // Another city starts at the top, where its index and warnings are.
      key={cityId}
      navigation="tab"
      title={cityAir.city?.name ?? text.t('common:tab.air')}
      subtitle={formatSubtitle(cityAir, now, text)}
      titleAction={{ hint: text.t('changeCity'), onPress: () => router.navigate('/cities') }}
      trailing={<IndexExplanation />}
      refresh={refresh}
    >
      <CityAirStatus cityAir={cityAir} now={now} skeleton={<AirSkeleton />} />
      {cityAir.status === 'measured' && (
        <>
          <ReadingHero reading={cityAir.reading} isStale={cityAir.isStale} />
          <AirShortcuts cityId={cityAir.city.id} />
          <PollutantList reading={cityAir.reading} isStale={cityAir.isStale} />
          <HourlyChartCard
            cityId={cityAir.city.id}
            measure="index"
            now={now}
            control={<CityDetailLink cityId={cityAir.city.id} />}
          />
          <ForecastSection cityId={cityAir.city.id} now={now} />
        </>
      )}
      {cityAir.status === 'missing' && (
        <>
          <ForecastSection cityId={cityAir.city.id} now={now} />
          <AirShortcuts cityId={cityAir.city.id} />
        </>
      )}
      {cityAir.status !== 'loading' && <SponsorSlot screen="air" />}
    </ScreenLayout>
  );
}
