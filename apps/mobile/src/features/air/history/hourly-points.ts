import { millisecondsInHour } from 'date-fns/constants';

import type { AirReading } from '@/api/generated';
import { formatZagrebTime, getZagrebDate } from '@/time/zagreb-time';

import type { AirText } from '../air-text';
import { isParticulate, POLLUTANT_MESSAGE_KEYS } from '../pollutants';
import type { HistoryPoint, HistoryValues, Measure } from './history-point';

const HOURS_PER_DAY = 24;

function getHourValues(reading: AirReading, measure: Measure, text: AirText): HistoryValues {
  const { t, formatNumber } = text;
  if (measure === 'index') {
    return {
      measurement: { value: reading.eaqi, band: reading.band },
      isPartial: reading.partial,
      detail: reading.partial
        ? t('common:particlesNotMeasured')
        : t(`${POLLUTANT_MESSAGE_KEYS[reading.mainPollutant]}.main`),
    };
  }
  // `pollutants` can carry a value over from an earlier hour; `lastHour` never does.
  const measurement = reading.lastHour[measure];
  const runningMean = isParticulate(measure) ? reading.pollutants[measure]?.value : undefined;
  if (runningMean === undefined) return { measurement };
  const detail = t('history.runningMeanValue', { value: formatNumber(runningMean) });
  return { measurement, runningMean, detail };
}

/** Returns the date and clock times of the hour that ends at `endTime`. */
function formatHourPeriod(endTime: number, now: number, text: AirText): string {
  const startTime = endTime - millisecondsInHour;
  const startClockTime = formatZagrebTime(startTime);
  const endClockTime = formatZagrebTime(endTime);
  const hours = `${startClockTime}–${endClockTime}`;
  const isClockChange =
    (Number.parseInt(startClockTime, 10) + 1) % HOURS_PER_DAY !== Number.parseInt(endClockTime, 10);
  const date = text.formatRelativeDate(getZagrebDate(startTime), now, 'short');
  return `${date}, ${isClockChange ? text.t('history.clockChange', { hours }) : hours}`;
}

/** Returns one point for each of the 24 hours that end at the last of the ascending `readings`. */
export function createHourlyChartPoints(
  readings: readonly AirReading[],
  measure: Measure,
  now: number,
  text: AirText,
): HistoryPoint[] {
  const newestReading = readings.at(-1);
  if (!newestReading) return [];
  const firstEndTime = Date.parse(newestReading.time) - (HOURS_PER_DAY - 1) * millisecondsInHour;
  return Array.from({ length: HOURS_PER_DAY }, (_, index) => {
    const endTime = firstEndTime + index * millisecondsInHour;
    const reading = readings.find(({ time }) => Date.parse(time) === endTime);
    return {
      key: String(endTime),
      axisLabel: formatZagrebTime(endTime),
      periodLabel: formatHourPeriod(endTime, now, text),
      ...(reading && getHourValues(reading, measure, text)),
    };
  });
}
