import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { ErrorView } from '@/components/ErrorView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { citiesQuery } from '@/features/cities/city-queries';
import { isPollenStale } from '@/features/pollen/pollen-freshness';
import { nationalPollenQuery } from '@/features/pollen/pollen-queries';
import { usePollenCatalog } from '@/features/pollen/use-pollen-catalog';
import { FreshnessBanner } from '@/features/status/FreshnessBanner';
import { usePalette } from '@/theme/theme';
import { useIsCompact } from '@/theme/use-is-compact';
import { useNow } from '@/time/use-now';
import { getZagrebDate } from '@/time/zagreb-time';

import { MapLayout, MapSkeleton } from '../MapLayout';
import { MapLegend } from '../MapLegend';
import { createShadedRegion, createStationMarkers, describePollenLevel } from './pollen-overlays';
import { summarizeRegion } from './region-pollen';
import { RegionDetails } from './RegionDetails';

const LEGEND_LEVELS = [0, 1, 2, 3, undefined];

function PollenMapContent(): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const palette = usePalette();
  const isCompact = useIsCompact();
  const now = useNow();
  const [tappedRegionId, setTappedRegionId] = useState<string>();
  const cities = useQuery(citiesQuery);
  const levels = useQuery(nationalPollenQuery);
  const { catalog, hasFailed, refresh } = usePollenCatalog();

  if (hasFailed || hasLoadFailed(levels)) return <ErrorView refresh={refresh} />;
  if (!catalog || !cities.data || !levels.data) return <MapSkeleton />;

  const summaries = catalog.regions.map((region) => summarizeRegion(region, levels.data, now));
  const selectedRegionId = tappedRegionId ?? catalog.myRegion?.id;
  const selection = summaries.find(({ region }) => region.id === selectedRegionId);
  const hasForecast = summaries.some(({ source }) => source === 'forecast');
  const isFeedStale = isPollenStale(levels.data, now);
  const map = {
    markers: createStationMarkers(summaries, cities.data, palette, t),
    regions: summaries.map((summary) => createShadedRegion(summary, palette)),
    highlightedId: selectedRegionId,
    onSelect: setTappedRegionId,
  };
  const legend = (
    <MapLegend
      layout="inline"
      items={LEGEND_LEVELS.map((level) => describePollenLevel(level, palette, t))}
      footnote={hasForecast ? t('pollen.forecastOnly') : undefined}
    />
  );

  return (
    <MapLayout map={map}>
      <FreshnessBanner feed="pollen" query={levels} isStale={isFeedStale} />
      {!isCompact && legend}
      {selection && (
        <RegionDetails
          summary={selection}
          allergens={catalog.allergens}
          today={getZagrebDate(now)}
          isFeedStale={isFeedStale}
        />
      )}
      {/* In a small panel the legend would push the tapped region's allergens out of view. */}
      {isCompact && legend}
    </MapLayout>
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
