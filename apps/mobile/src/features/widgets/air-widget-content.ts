import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { AirReading, Band } from '@/api/generated';
import { POLLUTANT_CODES, POLLUTANT_SYMBOLS } from '@/features/air/pollutants';
import { findCurrentReading, type CurrentReading } from '@/features/air/reading/current-reading';
import { findSpike } from '@/features/air/reading/spike';
import { formatters } from '@/i18n/formatter';
import { i18n, type Language } from '@/i18n/i18n';
import { formatZagrebTime, getZagrebDate } from '@/time/zagreb-time';

import type { WidgetData } from './widget-data';

/** Twice the stale limit, because a healthy reading can be 3 hours old when the widget redraws. */
export const MAX_COLORED_AGE_HOURS = 6;

interface AirWidgetPollutant {
  symbol: string;
  valueText: string;
  band?: Band;
}

export interface AirWidgetReading {
  eaqi: number;
  band: Band;
  isColored: boolean;
  pollutants: AirWidgetPollutant[];
}

export interface AirWidgetSpike {
  text: string;
  band: Band;
}

export interface AirWidgetContent {
  title: string;
  /** Set when `title` is another city than the user's. */
  subtitle?: string;
  reading?: AirWidgetReading;
  /** The band's name, or the reason why there is no reading. */
  status: string;
  /** Set when the last hour is much worse than the index. */
  spike?: AirWidgetSpike;
  warnings: string[];
  footer: string;
}

function listPollutants(reading: AirReading, language: Language): AirWidgetPollutant[] {
  return POLLUTANT_CODES.map((code) => {
    const pollutant = reading.pollutants[code];
    return {
      symbol: POLLUTANT_SYMBOLS[code],
      valueText: pollutant ? formatters[language].formatNumber(pollutant.value) : '—',
      band: pollutant?.band,
    };
  });
}

function listWarnings({ reading, isStale }: CurrentReading, language: Language): string[] {
  const t = i18n.getFixedT(language, 'common');
  const warnings = reading.partial ? [t('particlesNotMeasured')] : [];
  return isStale ? [...warnings, t('outOfDate')] : warnings;
}

function describeSpike(
  { reading, isStale }: CurrentReading,
  language: Language,
): AirWidgetSpike | undefined {
  const t = i18n.getFixedT(language, ['widgets', 'common']);
  const band = findSpike(reading)?.band;
  if (!band || isStale) return undefined;
  return { band, text: t('air.lastHour', { band: t(`common:band.${band}`).toLowerCase() }) };
}

/** Decides what the air widget shows at `now`, on both platforms. */
export function getAirWidgetContent(data: WidgetData, now: number): AirWidgetContent {
  const { city, cities, readings, language } = data;
  const t = i18n.getFixedT(language, ['widgets', 'common']);
  const { formatDate } = formatters[language];
  const emptyContent = { warnings: [], footer: formatDate(getZagrebDate(now), 'short') };
  if (!city) return { ...emptyContent, title: t('air.title'), status: t('chooseCity') };

  const airCity = cities?.find(({ id }) => id === city.airCityId);
  if (!airCity) return { ...emptyContent, title: city.name, status: t('air.noStation') };

  const heading = {
    title: airCity.name,
    subtitle: airCity.id === city.id ? undefined : t('air.nearestStation'),
  };
  const current = readings && findCurrentReading(readings, airCity.id, now);
  if (!current) return { ...emptyContent, ...heading, status: t('common:noCurrentReading') };

  const { reading } = current;
  return {
    ...heading,
    reading: {
      eaqi: reading.eaqi,
      band: reading.band,
      isColored: differenceInMinutes(now, Date.parse(reading.time)) <= MAX_COLORED_AGE_HOURS * 60,
      pollutants: listPollutants(reading, language),
    },
    status: t(`common:band.${reading.band}`),
    spike: describeSpike(current, language),
    warnings: listWarnings(current, language),
    // An absolute date stays true however late the system redraws the widget.
    footer: t('air.measured', {
      date: formatDate(getZagrebDate(reading.time), 'short'),
      time: formatZagrebTime(reading.time),
    }),
  };
}
