import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ErrorView } from '@/components/ErrorView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';
import { isPollenStale } from '@/features/pollen/pollen-freshness';
import {
  allergensQuery,
  nationalPollenQuery,
  pollenRegionsQuery,
} from '@/features/pollen/pollen-queries';
import { usePalette } from '@/theme/theme';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { MapBanner } from './MapBanner';
import { MapLayout, MapSkeleton } from './MapLayout';
import { MapLegend } from './MapLegend';
import { createShadedRegion, createStationMarkers, describePollenLevel } from './pollen-overlays';
import { summarizeRegion } from './region-pollen';
import { RegionDetails } from './RegionDetails';

const LEGEND_LEVELS = [0, 1, 2, 3, undefined];

function PollenMapContent(): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const palette = usePalette();
  const now = useNow();
  const myCity = useMyCity();
  const [tappedRegionId, setTappedRegionId] = useState<string>();
  const cities = useQuery(citiesQuery);
  const regions = useQuery(pollenRegionsQuery);
  const allergens = useQuery(allergensQuery);
  const levels = useQuery(nationalPollenQuery);
  const refresh = useRefresh(['pollen', 'regions', 'allergens', 'cities', 'status']);

  if (hasLoadFailed(cities, regions, allergens, levels)) return <ErrorView refresh={refresh} />;
  if (!cities.data || !regions.data || !allergens.data || !levels.data) return <MapSkeleton />;

  const summaries = regions.data.map((region) => summarizeRegion(region, levels.data, now));
  const selectedRegionId = tappedRegionId ?? myCity?.regionId;
  const selection = summaries.find(({ region }) => region.id === selectedRegionId);
  const hasForecast = summaries.some(({ source }) => source === 'forecast');
  const isFeedStale = isPollenStale(levels.data, now);
  const map = {
    markers: createStationMarkers(summaries, cities.data, palette, t),
    regions: summaries.map((summary) => createShadedRegion(summary, palette)),
    highlightedId: selectedRegionId,
    onSelect: setTappedRegionId,
  };

  return (
    <>
      <MapBanner feed="pollen" query={levels} isStale={isFeedStale} />
      <MapLayout map={map}>
        <MapLegend
          layout="inline"
          items={LEGEND_LEVELS.map((level) => describePollenLevel(level, palette, t))}
          footnote={hasForecast ? t('pollen.forecastOnly') : undefined}
        />
        {selection && (
          <RegionDetails
            summary={selection}
            allergens={allergens.data}
            today={getZagrebDate(now)}
            isFeedStale={isFeedStale}
          />
        )}
      </MapLayout>
    </>
  );
}

export function PollenMapScreen(): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <ScreenLayout title={t('pollen.title')} subtitle={t('pollen.subtitle')} scrollable={false}>
      <PollenMapContent />
    </ScreenLayout>
  );
}
