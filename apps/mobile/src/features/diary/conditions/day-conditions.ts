import { z } from 'zod';

import type { AirTrendDay, City, PollenLevel } from '@/api/generated';
import { zBand } from '@/api/generated/zod.gen';
import { MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';

// These limits keep an imported month far below Android's 2 MB row limit.
const MAX_ALLERGEN_COUNT = 64;
const shortTextSchema = z.string().min(1).max(64);

const pollenCopySchema = z.object({
  allergenId: shortTextSchema,
  level: z.int().min(0).max(MAX_POLLEN_LEVEL),
  measured: z.boolean(),
});

const airCopySchema = z.object({
  /** The city of the station, which is a neighbour when the entry's city has none. */
  cityId: shortTextSchema,
  cityName: shortTextSchema,
  /** The day's highest hourly index. */
  eaqi: z.int().min(1).max(6),
  band: zBand,
  hourCount: z.int().min(0),
  /** True when particles were not measured. */
  partial: z.boolean(),
});

/** An entry's own copy of its day. `cityName` and `regionId` are null until the city list loads. */
export const dayConditionsSchema = z.object({
  cityId: shortTextSchema.nullable(),
  cityName: shortTextSchema.nullable(),
  regionId: shortTextSchema.nullable(),
  pollen: z.array(pollenCopySchema).max(MAX_ALLERGEN_COUNT),
  air: airCopySchema.nullable(),
});

export type PollenCopy = z.infer<typeof pollenCopySchema>;
export type AirCopy = z.infer<typeof airCopySchema>;
export type DayConditions = z.infer<typeof dayConditionsSchema>;

/** The server data that every installation holds for its city, `cityId`. */
export interface ConditionSources {
  cityId: string | null;
  cities: readonly City[];
  pollenLevels: readonly PollenLevel[];
  /** The city of `airTrend`. */
  airCity: City | undefined;
  airTrend: readonly AirTrendDay[];
}

const MIN_FULL_DAY_HOUR_COUNT = 18;

export function coversFullDay(air: AirCopy): boolean {
  return air.hourCount >= MIN_FULL_DAY_HOUR_COUNT;
}

function mergePollen(copies: PollenCopy[], dayLevels: readonly PollenLevel[]): PollenCopy[] {
  if (dayLevels.length === 0) return copies;
  const measuredCopies = copies.filter((copy) => copy.measured);
  const newCopies = dayLevels
    .filter(({ allergenId }) => !measuredCopies.some((copy) => copy.allergenId === allergenId))
    .map(({ allergenId, level, measured }) => ({ allergenId, level, measured }));
  return [...measuredCopies, ...newCopies];
}

/** A sensor that reports late can raise the index or add particles without adding an hour. */
function isSuperseded(copy: AirCopy, day: AirTrendDay): boolean {
  if (day.hourCount !== copy.hourCount) return day.hourCount > copy.hourCount;
  return day.eaqi > copy.eaqi || copy.partial;
}

function mergeAir(copy: AirCopy | null, city: City, day: AirTrendDay | undefined): AirCopy | null {
  if (!day || (copy && !isSuperseded(copy, day))) return copy;
  const { eaqi, band, hourCount, pollutants } = day;
  const partial = !pollutants['PM2.5'] && !pollutants.PM10;
  return { cityId: city.id, cityName: city.name, eaqi, band, hourCount, partial };
}

/**
 * Replaces the missing, forecast and part-day copies of `conditions` with the data of `sources` for
 * `date`. Data from another region or station city is ignored.
 */
export function completeConditions(
  conditions: DayConditions,
  date: string,
  { cities, pollenLevels, airCity, airTrend }: ConditionSources,
): DayConditions {
  const city = cities.find(({ id }) => id === conditions.cityId);
  const regionId = conditions.regionId ?? city?.regionId ?? null;
  const airCityId = conditions.air?.cityId ?? city?.airCityId;
  const dayLevels = pollenLevels.filter((row) => row.date === date && row.regionId === regionId);
  const airDay = airTrend.find((day) => day.date === date);
  const isOwnAirCity = airCity !== undefined && airCity.id === airCityId;
  return {
    cityId: conditions.cityId,
    cityName: conditions.cityName ?? city?.name ?? null,
    regionId,
    pollen: mergePollen(conditions.pollen, dayLevels),
    air: isOwnAirCity ? mergeAir(conditions.air, airCity, airDay) : conditions.air,
  };
}

/** Returns the conditions of a new entry for `date`, in the user's current city. */
export function createConditions(date: string, sources: ConditionSources): DayConditions {
  const { cityId } = sources;
  const conditions = { cityId, cityName: null, regionId: null, pollen: [], air: null };
  return completeConditions(conditions, date, sources);
}
