import type { PollutantCode } from '@/api/generated';
import { zPollutantCode } from '@/api/generated/zod.gen';

export const POLLUTANT_CODES: readonly PollutantCode[] = zPollutantCode.options;

export const CONCENTRATION_UNIT = 'µg/m³';

export const POLLUTANT_SYMBOLS: Record<PollutantCode, string> = {
  'PM2.5': 'PM2.5',
  PM10: 'PM10',
  NO2: 'NO₂',
  O3: 'O₃',
  SO2: 'SO₂',
};

/** The codes cannot be message keys, because i18next splits a key at the dot of PM2.5. */
export const POLLUTANT_MESSAGE_KEYS = {
  'PM2.5': 'pollutant.fineParticles',
  PM10: 'pollutant.coarseParticles',
  NO2: 'pollutant.nitrogenDioxide',
  O3: 'pollutant.ozone',
  SO2: 'pollutant.sulphurDioxide',
} as const satisfies Record<PollutantCode, string>;

/** The index uses the 24-hour mean of a particulate, and the hourly value of a gas. */
export function isParticulate(code: PollutantCode): boolean {
  return code === 'PM2.5' || code === 'PM10';
}
