import type { TFunction } from 'i18next';

import type { MapMarker } from '@/adapters/map/map-view';
import { getBandTone } from '@/features/air/bands';
import type { CityReading } from '@/features/ranking/monitored-cities';
import type { Palette } from '@/theme/palette';
import { formatZagrebTime } from '@/time/zagreb-time';

import { FOOTNOTE_MARK } from './legend-item';

type Translate = TFunction<['maps', 'common']>;

/** Returns the phrases that describe the reading of `cityReading`, or why there is none to show. */
export function describeCityReading(cityReading: CityReading, t: Translate): string[] {
  if (!cityReading.city.monitored) return [t('air.noStation')];
  if (cityReading.status === 'missing') return [t('common:noCurrentReading')];

  const { band, time, partial } = cityReading.reading;
  const summary = t(`air.summary.${cityReading.status}`, {
    band: t(`common:band.${band}`),
    time: formatZagrebTime(time),
  });
  return partial ? [summary, t('common:particlesNotMeasured')] : [summary];
}

function getAppearance(
  cityReading: CityReading,
  palette: Palette,
): Pick<MapMarker, 'text' | 'colors'> {
  if (cityReading.status === 'missing') return { text: '–', colors: palette.neutral };
  const { eaqi, band, partial } = cityReading.reading;
  return {
    text: `${eaqi}${partial ? FOOTNOTE_MARK : ''}`,
    colors: getBandTone(palette, band, cityReading.status === 'stale'),
  };
}

/** Returns a marker for each of `cities`, the largest city first. */
export function createAirMarkers(
  cities: readonly CityReading[],
  palette: Palette,
  t: Translate,
): MapMarker[] {
  return [...cities]
    .sort((left, right) => right.city.population - left.city.population)
    .map((cityReading) => {
      const { id, name, lat, lon } = cityReading.city;
      const accessibilityLabel = [name, ...describeCityReading(cityReading, t)].join(', ');
      return { id, name, lat, lon, accessibilityLabel, ...getAppearance(cityReading, palette) };
    });
}
