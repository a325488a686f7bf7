import type { MapMarker } from '@/adapters/map/map-view';
import type { AirText } from '@/features/air/air-text';
import { getBandTone } from '@/features/air/bands';
import type { CityReading } from '@/features/air/city/monitored-cities';
import { summarizeReading } from '@/features/air/reading/reading-summary';
import type { Palette } from '@/theme/palette';

import { FOOTNOTE_MARK } from '../legend-item';

/** Returns the summary of the city's reading, or why there is none. */
export function describeCityReading(
  { city, current }: CityReading,
  now: number,
  text: AirText,
): string {
  if (current) return summarizeReading(current, now, text);
  return text.t(city.monitored ? 'common:noCurrentReading' : 'missingReading.noStation.subtitle');
}

function formatBadgeText({ current }: CityReading): string {
  if (!current) return '–';
  return `${current.reading.eaqi}${current.reading.partial ? FOOTNOTE_MARK : ''}`;
}

/** Returns a marker for each of `cityReadings`, the largest city first. */
export function createAirMarkers(
  cityReadings: readonly CityReading[],
  palette: Palette,
  now: number,
  text: AirText,
): MapMarker[] {
  return [...cityReadings]
    .sort((left, right) => right.city.population - left.city.population)
    .map((cityReading) => {
      const { city, current } = cityReading;
      return {
        id: city.id,
        name: city.name,
        lat: city.lat,
        lon: city.lon,
        text: formatBadgeText(cityReading),
        colors: getBandTone(palette, current?.reading.band, current?.isStale),
        accessibilityLabel: `${city.name}, ${describeCityReading(cityReading, now, text)}`,
      };
    });
}
