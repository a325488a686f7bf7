import type { PollutantCode } from '@/api/generated';

export const POLLUTANT_SYMBOLS: Record<PollutantCode, string> = {
  'PM2.5': 'PM2.5',
  PM10: 'PM10',
  NO2: 'NO₂',
  O3: 'O₃',
  SO2: 'SO₂',
};
