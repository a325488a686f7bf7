import type { PollutantCode } from '../../src/air/schemas.js';
import type { City } from '../../src/cities/schemas.js';
import { DAY_MS, HOUR_MS } from '../../src/time/zagreb-time.js';

const INLAND_REGION_IDS = ['central', 'podravina', 'slavonia'];

/** PM2.5 in µg/m³ on a day without an episode, where it differs from the region's. */
const TYPICAL_PM25: Partial<Record<string, number>> = {
  zagreb: 13,
  'slavonski-brod': 56,
  kutina: 33,
  osijek: 28,
  sisak: 20.5,
  koprivnica: 20.5,
  desinic: 7,
};

/** Smog (positive amplitude) and wind or rain, in days from the stand-in's start. */
const EPISODES = [
  { day: -27, widthDays: 1.5, amplitude: -0.45 },
  { day: -22, widthDays: 1.6, amplitude: 1.3 },
  { day: -18, widthDays: 1.4, amplitude: -0.5 },
  { day: -13, widthDays: 1.7, amplitude: 3.3 },
  { day: -8, widthDays: 1.5, amplitude: -0.5 },
  { day: -5, widthDays: 0.8, amplitude: 1.4 },
  { day: -1.5, widthDays: 0.55, amplitude: 0.95 },
  { day: 2, widthDays: 0.7, amplitude: 0.7 },
];

/** Each pollutant's daily cycle: its peak hour in UTC, period and relative amplitude. */
const DAILY_CYCLES = {
  'PM2.5': { peakHour: 20, periodHours: 24, amplitude: 0.3 },
  PM10: { peakHour: 19, periodHours: 24, amplitude: 0.25 },
  NO2: { peakHour: 6, periodHours: 12, amplitude: 0.45 },
  O3: { peakHour: 13, periodHours: 24, amplitude: 0.35 },
  SO2: { peakHour: 10, periodHours: 24, amplitude: 0.25 },
} satisfies Record<PollutantCode, object>;

const NOISE_AMPLITUDE = 0.1;

interface SamplePoint {
  city: City;
  pollutant: PollutantCode;
  time: number;
}

function getTypicalConcentration(city: City, pollutant: PollutantCode, isInland: boolean): number {
  const sizeFactor = Math.log10(city.population + 1000) / 5;
  const pm25 = TYPICAL_PM25[city.id] ?? (isInland ? 16 : 7) * sizeFactor;
  return {
    'PM2.5': pm25,
    PM10: 1.3 * pm25 + 4,
    NO2: 17 * sizeFactor ** 2,
    O3: isInland ? 28 : 33,
    SO2: 5,
  }[pollutant];
}

/** Returns a repeatable pseudo-random number from -1 to 1. */
function generateNoise(seed: number): number {
  return (Math.sin(seed) * 43_758.5453) % 1;
}

/**
 * Returns the concentration without its daily cycle. Episodes are placed relative to `startTime`,
 * so the sample has the same history and current bands whenever it starts.
 */
export function generateDailyLevel(
  { city, pollutant, time }: SamplePoint,
  startTime: number,
): number {
  const isInland = INLAND_REGION_IDS.includes(city.regionId);
  const elapsedDays = (time - startTime) / DAY_MS;
  const episodeStrength = EPISODES.reduce(
    (sum, { day, widthDays, amplitude }) =>
      sum + amplitude * Math.exp(-(((elapsedDays - day) / widthDays) ** 2)),
    0,
  );
  const sensitivity = { 'PM2.5': 1, PM10: 0.9, NO2: 0.4, O3: -0.15, SO2: 0.3 }[pollutant];
  const episodeFactor = 1 + episodeStrength * sensitivity * (isInland ? 1 : 0.5);
  return getTypicalConcentration(city, pollutant, isInland) * episodeFactor;
}

export function generateHourlyValue(
  point: SamplePoint,
  stationId: number,
  startTime: number,
): number {
  const hour = point.time / HOUR_MS;
  const { peakHour, periodHours, amplitude } = DAILY_CYCLES[point.pollutant];
  const cycleFactor = 1 + amplitude * Math.cos((2 * Math.PI * (hour - peakHour)) / periodHours);
  const noiseFactor = 1 + NOISE_AMPLITUDE * generateNoise(hour + stationId * peakHour);
  return Number((generateDailyLevel(point, startTime) * cycleFactor * noiseFactor).toFixed(1));
}
