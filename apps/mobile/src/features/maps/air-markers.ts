import type { TFunction } from 'i18next';

import type { MapMarker } from '@/adapters/map/map-view';
import type { CityAir } from '@/features/ranking/monitored-cities';
import type { Palette } from '@/theme/palette';
import { formatZagrebTime } from '@/time/zagreb-time';

import { FOOTNOTE_MARK } from './legend-item';

type Translate = TFunction<['maps', 'common']>;

/** Returns the phrases that describe the reading of `cityAir`, or why there is none to show. */
export function describeCityAir(cityAir: CityAir, t: Translate): string[] {
  if (!cityAir.city.monitored) return [t('air.noStation')];
  if (cityAir.status === 'missing') return [t('common:noCurrentReading')];
  if (cityAir.status === 'stale') return [t('common:outOfDate')];

  const { band, time, partial } = cityAir.reading;
  const summary = t('air.measuredAt', {
    band: t(`common:band.${band}`),
    time: formatZagrebTime(time),
  });
  return partial ? [summary, t('common:particlesNotMeasured')] : [summary];
}

function getAppearance(cityAir: CityAir, palette: Palette): Pick<MapMarker, 'text' | 'colors'> {
  if (cityAir.status !== 'fresh') return { text: '–', colors: palette.neutral };
  const { eaqi, band, partial } = cityAir.reading;
  return { text: `${eaqi}${partial ? FOOTNOTE_MARK : ''}`, colors: palette.air[band] };
}

/** Returns a marker for each of `cities`, the largest city first. */
export function createAirMarkers(
  cities: readonly CityAir[],
  palette: Palette,
  t: Translate,
): MapMarker[] {
  return [...cities]
    .sort((left, right) => right.city.population - left.city.population)
    .map((cityAir) => {
      const { id, name, lat, lon } = cityAir.city;
      const accessibilityLabel = [name, ...describeCityAir(cityAir, t)].join(', ');
      return { id, name, lat, lon, accessibilityLabel, ...getAppearance(cityAir, palette) };
    });
}
