import type { AirReading, Band, PollutantCode } from '../air/schemas.js';
import { getCity } from '../cities/catalog.js';
import type { Language } from '../http/language.js';
import { getAllergen, getLocalizedName, getRegion } from '../pollen/catalog.js';
import type { PollenLevel } from '../pollen/schemas.js';
import { formatZagrebTime } from '../time/zagreb-time.js';

export interface AlertMessage {
  title: string;
  body: string;
}

interface MessageTexts {
  airQuality: string;
  bands: Record<Band, string>;
  pollutants: Record<PollutantCode, string>;
  mainPollutant: string;
  particlesNotMeasured: string;
  measuredAt: string;
  nearestStation: string;
  airAction: string;
  pollenMeasured: string;
  pollenForecast: string;
  pollenStation: string;
  /** Indexed by level. */
  pollenLevels: string[];
}

const TEXTS: Record<Language, MessageTexts> = {
  en: {
    airQuality: 'Air quality',
    bands: {
      good: 'Good',
      fair: 'Fair',
      moderate: 'Moderate',
      poor: 'Poor',
      very_poor: 'Very poor',
      extremely_poor: 'Extremely poor',
    },
    pollutants: {
      'PM2.5': 'fine particles (PM2.5)',
      PM10: 'coarse particles (PM10)',
      NO2: 'nitrogen dioxide',
      O3: 'ozone',
      SO2: 'sulphur dioxide',
    },
    mainPollutant: 'Main pollutant',
    particlesNotMeasured: 'Particles not measured.',
    measuredAt: 'Measured at',
    nearestStation: 'This is the nearest place with a station.',
    airAction: 'Tap for advice.',
    pollenMeasured: 'Pollen today',
    pollenForecast: 'Pollen forecast for today',
    pollenStation: 'Station',
    pollenLevels: ['None', 'Low', 'Moderate', 'High'],
  },
  hr: {
    airQuality: 'Kvaliteta zraka',
    bands: {
      good: 'Dobro',
      fair: 'Prihvatljivo',
      moderate: 'Umjereno',
      poor: 'Loše',
      very_poor: 'Vrlo loše',
      extremely_poor: 'Izuzetno loše',
    },
    pollutants: {
      'PM2.5': 'sitne čestice (PM2.5)',
      PM10: 'krupne čestice (PM10)',
      NO2: 'dušikov dioksid',
      O3: 'ozon',
      SO2: 'sumporov dioksid',
    },
    mainPollutant: 'Glavna onečišćujuća tvar',
    particlesNotMeasured: 'Čestice nisu izmjerene.',
    measuredAt: 'Izmjereno u',
    nearestStation: 'To je najbliže mjesto s mjernom postajom.',
    airAction: 'Dodirnite za savjete.',
    pollenMeasured: 'Pelud danas',
    pollenForecast: 'Peludna prognoza za danas',
    pollenStation: 'Mjerna postaja',
    pollenLevels: ['Nema peludi', 'Niska razina', 'Umjerena razina', 'Visoka razina'],
  },
};

export function getBandLabel(band: Band, language: Language): string {
  return TEXTS[language].bands[band];
}

/** `subscribedCityId` differs from the reading's city if the subscriber's city has no station. */
export function buildAirMessage(
  reading: AirReading,
  subscribedCityId: string,
  language: Language,
): AlertMessage {
  const texts = TEXTS[language];
  const sentences = [
    ...(reading.cityId === subscribedCityId ? [] : [texts.nearestStation]),
    `${texts.mainPollutant}: ${texts.pollutants[reading.mainPollutant]}.`,
    ...(reading.partial ? [texts.particlesNotMeasured] : []),
    `${texts.measuredAt} ${formatZagrebTime(Date.parse(reading.time))}.`,
    texts.airAction,
  ];
  return {
    title: `${getCity(reading.cityId).name} · ${texts.airQuality}: ${getBandLabel(reading.band, language)}`,
    body: sentences.join(' '),
  };
}

/** Names every allergen of `levels`, grouped by level in the order given. */
export function buildPollenMessage(
  levels: readonly PollenLevel[],
  regionId: string,
  language: Language,
): AlertMessage {
  const texts = TEXTS[language];
  const sentences = [...new Set(levels.map(({ level }) => level))].map((level) => {
    const names = levels
      .filter((row) => row.level === level)
      .map((row) => getLocalizedName(getAllergen(row.allergenId), language));
    return `${texts.pollenLevels[level] ?? level}: ${names.join(', ')}.`;
  });
  return {
    title: levels.every(({ measured }) => measured) ? texts.pollenMeasured : texts.pollenForecast,
    body: [...sentences, `${texts.pollenStation}: ${getRegion(regionId).stationName}.`].join(' '),
  };
}
