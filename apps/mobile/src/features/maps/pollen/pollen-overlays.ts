import type { TFunction } from 'i18next';

import type { MapMarker, MapRegion } from '@/adapters/map/map-view';
import type { City } from '@/api/generated';
import { getPollenLevelName } from '@/features/pollen/pollen-level';
import { joinPhrases } from '@/i18n/phrases';
import type { Palette } from '@/theme/palette';

import { FOOTNOTE_MARK, type LegendItem } from '../legend-item';
import type { RegionPollen } from './region-pollen';

type Translate = TFunction<['maps', 'common']>;

/** An undefined `level` is missing data. Its badge is unfilled, because level 0 is grey. */
export function describePollenLevel(
  level: number | undefined,
  palette: Palette,
  t: Translate,
): LegendItem {
  if (level === undefined) {
    const colors = { fill: palette.card, onFill: palette.text, outline: palette.controlBorder };
    return { text: '–', colors, label: t('pollen.noData') };
  }
  const name = getPollenLevelName(level);
  return {
    text: String(level),
    colors: palette.pollen[name],
    label: t(`common:pollenLevel.${name}`),
  };
}

export function createShadedRegion(
  { region, highestLevel }: RegionPollen,
  palette: Palette,
): MapRegion {
  const fill =
    highestLevel === undefined ? undefined : palette.pollen[getPollenLevelName(highestLevel)].fill;
  return { id: region.id, polygon: region.polygon, fill };
}

/** Returns a marker at each region's station, which repeats the region's shade as a digit. */
export function createStationMarkers(
  summaries: readonly RegionPollen[],
  cities: readonly City[],
  palette: Palette,
  t: Translate,
): MapMarker[] {
  return summaries.flatMap(({ region, highestLevel, source }) => {
    const station = cities.find((city) => city.id === region.stationCityId);
    if (!station) return [];

    const { text, colors, label } = describePollenLevel(highestLevel, palette, t);
    const isForecast = source === 'forecast';
    return {
      id: region.id,
      lat: station.lat,
      lon: station.lon,
      name: region.stationName,
      text: isForecast ? text + FOOTNOTE_MARK : text,
      colors,
      accessibilityLabel: joinPhrases(
        [region.name, label, isForecast && t('pollen.forecast')],
        ', ',
      ),
    };
  });
}
