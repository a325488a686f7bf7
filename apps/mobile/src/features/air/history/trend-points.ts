import type { AirTrendDay } from '@/api/generated';
import { listDatesEndingAt } from '@/time/calendar-date';
import { getZagrebDate } from '@/time/zagreb-time';

import type { AirText } from '../air-text';
import { isParticulate, POLLUTANT_CODES } from '../pollutants';
import type { HistoryPoint, HistoryValues, Measure } from './history-point';

export const WEEK_DAY_COUNT = 7;
export const MONTH_DAY_COUNT = 30;

function getDayValues(day: AirTrendDay, measure: Measure, text: AirText): HistoryValues {
  const { t, formatNumber } = text;
  if (measure === 'index') {
    const hasParticles = POLLUTANT_CODES.some(
      (code) => isParticulate(code) && day.pollutants[code],
    );
    return {
      measurement: { value: day.eaqi, band: day.band },
      isPartial: !hasParticles,
      detail: hasParticles
        ? t('history.hourCount', { count: day.hourCount })
        : t('common:particlesNotMeasured'),
    };
  }
  const pollutant = day.pollutants[measure];
  if (!pollutant) return {};
  return {
    measurement: { value: pollutant.mean, band: pollutant.band },
    maximum: { value: pollutant.max, band: pollutant.maxBand },
    detail: t('history.highestHourValue', { value: formatNumber(pollutant.max) }),
  };
}

/** Returns one point for each of the `dayCount` Zagreb dates that end today. */
export function createTrendChartPoints(
  days: readonly AirTrendDay[],
  { measure, dayCount }: { measure: Measure; dayCount: number },
  now: number,
  text: AirText,
): HistoryPoint[] {
  return listDatesEndingAt(getZagrebDate(now), dayCount).map((date) => {
    const day = days.find((candidate) => candidate.date === date);
    const dateLabel = text.formatRelativeDate(date, now, 'long');
    return {
      key: date,
      axisLabel: text.formatDate(date, dayCount === WEEK_DAY_COUNT ? 'weekdayShort' : 'short'),
      periodLabel:
        measure === 'index' ? dateLabel : text.t('history.meanOfDate', { date: dateLabel }),
      ...(day && getDayValues(day, measure, text)),
    };
  });
}
