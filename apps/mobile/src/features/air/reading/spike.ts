import type { AirReading, HourlyValue, PollutantCode } from '@/api/generated';

import { getEaqi } from '../bands';
import { POLLUTANT_CODES } from '../pollutants';

const MIN_SPIKE_EAQI = getEaqi('poor');
const MIN_BANDS_ABOVE_INDEX = 2;

interface Spike extends HourlyValue {
  code: PollutantCode;
}

/**
 * Returns the worst value of the last hour if it is poor or worse and at least two bands above the
 * index, which lags because it uses the 24-hour mean of particles.
 */
export function findSpike({ eaqi, lastHour }: AirReading): Spike | undefined {
  const minEaqi = Math.max(MIN_SPIKE_EAQI, eaqi + MIN_BANDS_ABOVE_INDEX);
  return POLLUTANT_CODES.flatMap((code) => {
    const hourlyValue = lastHour[code];
    return hourlyValue && getEaqi(hourlyValue.band) >= minEaqi ? { ...hourlyValue, code } : [];
  })
    .sort((left, right) => getEaqi(right.band) - getEaqi(left.band))
    .at(0);
}
