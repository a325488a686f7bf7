import { calculateMean, getNewestPublishedTime, type Series } from '../../src/air/measurement.js';
import { isParticulate, POLLUTANT_SCALES } from '../../src/air/scale.js';
import type { PollutantCode } from '../../src/air/schemas.js';
import { STATIONS } from '../../src/air/stations.js';
import { getCity } from '../../src/cities/catalog.js';
import { DAY_MS, HOUR_MS } from '../../src/time/zagreb-time.js';
import type { MeasurementSource } from './measurement-stand-in.js';
import { generateHourlyValue } from './sample-concentration.js';

const ALL_POLLUTANTS: PollutantCode[] = ['NO2', 'O3', 'SO2', 'PM10', 'PM2.5'];

/** The cities that do not measure all five. `setPoor` raises a city's first pollutant. */
const CITY_POLLUTANTS: Partial<Record<string, PollutantCode[]>> = {
  pula: ['NO2', 'O3'],
  varazdin: ['NO2', 'O3'],
  karlovac: ['NO2', 'O3'],
  cabar: ['O3'],
  komiza: ['O3'],
  sisak: ['PM10', 'PM2.5'],
  koprivnica: ['PM10', 'PM2.5'],
  visnjan: ['PM10', 'PM2.5'],
  polaca: ['PM10', 'PM2.5'],
  zadar: ['PM10', 'PM2.5'],
  bakar: ['PM10'],
  ploce: ['PM10'],
};

/** Zadar is stale, and Ploče is listed in the catalogue but never reports. */
const REPORTING_DELAYS_MS: Partial<Record<string, number>> = {
  zadar: 5 * HOUR_MS,
  ploce: Infinity,
};

export interface SampleNetwork extends MeasurementSource {
  /** Makes the city's newest and later readings Poor, or returns them to their usual values. */
  setPoor: (cityId: string, isPoor: boolean) => void;
}

function listCityPollutants(cityId: string): PollutantCode[] {
  return CITY_POLLUTANTS[cityId] ?? ALL_POLLUTANTS;
}

/** Returns the middle of the pollutant's Poor band. */
function getPoorConcentration(pollutant: PollutantCode): number {
  const scales = POLLUTANT_SCALES.filter(({ code }) => code === pollutant);
  return calculateMean(scales.flatMap(({ upperLimits }) => upperLimits.slice(2, 4)));
}

/** Returns our stations with generated values, published as late as the portal's. */
export function createSampleNetwork(getNow: () => Date): SampleNetwork {
  const startTime = getNow().getTime();
  const poorStartTimes = new Map<string, number>();

  function isRaised({ station: { cityId }, pollutant }: Series, time: number): boolean {
    const poorStartTime = poorStartTimes.get(cityId) ?? Infinity;
    const averagingMs = isParticulate(pollutant) ? DAY_MS : 0;
    return pollutant === listCityPollutants(cityId)[0] && time >= poorStartTime - averagingMs;
  }

  return {
    series: STATIONS.flatMap((station) =>
      listCityPollutants(station.cityId).map((pollutant) => ({ station, pollutant })),
    ),

    getValue(series, time) {
      const { station, pollutant } = series;
      const delayMs = REPORTING_DELAYS_MS[station.cityId] ?? 0;
      if (time > getNewestPublishedTime(getNow()) - delayMs) return undefined;
      if (isRaised(series, time)) return getPoorConcentration(pollutant);
      const city = getCity(station.cityId);
      return generateHourlyValue({ city, pollutant, time }, station.id, startTime);
    },

    setPoor(cityId, isPoor) {
      if (isPoor) poorStartTimes.set(cityId, getNewestPublishedTime(getNow()));
      else poorStartTimes.delete(cityId);
    },
  };
}
