import { z } from 'zod';
import { cityQuerySchema } from '../cities/schemas.js';

/** Ordered from best to worst: the EAQI of a band is its array index plus 1. */
export const BANDS = ['good', 'fair', 'moderate', 'poor', 'very_poor', 'extremely_poor'] as const;
export const POLLUTANT_CODES = ['PM2.5', 'PM10', 'NO2', 'O3', 'SO2'] as const;
export const CONCENTRATION_UNIT = 'µg/m³';

export const bandSchema = z.enum(BANDS).meta({ id: 'Band' });
const pollutantCodeSchema = z.enum(POLLUTANT_CODES).meta({ id: 'PollutantCode' });
const unitSchema = z.literal(CONCENTRATION_UNIT);
const eaqiSchema = z.int().min(1).max(BANDS.length);

export type Band = z.infer<typeof bandSchema>;
export type PollutantCode = z.infer<typeof pollutantCodeSchema>;

function createPollutantMapSchema<T extends z.ZodType>(
  valueSchema: T,
): z.ZodObject<Record<PollutantCode, z.ZodOptional<T>>> {
  const value = valueSchema.optional();
  return z.object({ 'PM2.5': value, PM10: value, NO2: value, O3: value, SO2: value });
}

const pollutantReadingSchema = z
  .object({
    value: z.number().describe('The 24-hour mean for particles, the hourly value for gases.'),
    unit: unitSchema,
    band: bandSchema,
    stationName: z.string().describe("The city's station with the highest value."),
  })
  .meta({ id: 'PollutantReading' });

const hourlyValueSchema = z
  .object({ value: z.number(), band: bandSchema })
  .meta({ id: 'HourlyValue' });

export const airReadingSchema = z
  .object({
    cityId: z.string(),
    time: z.iso.datetime().describe('The end of the measured hour.'),
    eaqi: eaqiSchema,
    band: bandSchema,
    pollutants: createPollutantMapSchema(pollutantReadingSchema),
    lastHour: createPollutantMapSchema(hourlyValueSchema).describe(
      "Each pollutant's highest hourly value at `time`.",
    ),
    mainPollutant: pollutantCodeSchema,
    bandPosition: z
      .number()
      .describe(
        'Position of `mainPollutant` within its band, from 0 at the lower limit to 1 at the upper limit. It can exceed 1 in band 6, which has no upper limit.',
      ),
    partial: z.boolean().describe('True when `pollutants` has neither PM2.5 nor PM10.'),
    stationCount: z.int().describe('The number of stations that contribute to the reading.'),
  })
  .meta({ id: 'AirReading' });

const pollutantTrendSchema = z
  .object({
    mean: z.number(),
    max: z.number(),
    unit: unitSchema,
    band: bandSchema,
    maxBand: bandSchema,
  })
  .meta({
    id: 'PollutantTrend',
    description: "A day's hourly values: `band` is that of `mean`, `maxBand` that of `max`.",
  });

export const airTrendDaySchema = z
  .object({
    date: z.iso.date(),
    eaqi: eaqiSchema.describe("The day's highest hourly index."),
    band: bandSchema,
    hourCount: z.int().describe('The number of hours with a reading.'),
    pollutants: createPollutantMapSchema(pollutantTrendSchema),
  })
  .meta({ id: 'AirTrendDay' });

export const airForecastDaySchema = z
  .object({
    cityId: z.string(),
    date: z.iso.date(),
    eaqiBand: bandSchema,
    maxEaqi: eaqiSchema,
    mainPollutant: pollutantCodeSchema,
  })
  .meta({ id: 'AirForecastDay' });

export const pollutantScaleSchema = z
  .object({
    code: pollutantCodeSchema,
    unit: unitSchema,
    upperLimits: z
      .array(z.number())
      .describe('The five inclusive upper limits of bands 1 to 5. Above the last is band 6.'),
  })
  .meta({ id: 'PollutantScale' });

export const airHistoryQuerySchema = cityQuerySchema
  .extend({
    hours: z
      .literal('24')
      .transform(Number)
      .optional()
      .meta({ type: 'integer', enum: [24] }),
    days: z
      .enum(['7', '30'])
      .transform(Number)
      .optional()
      .meta({ type: 'integer', enum: [7, 30] }),
  })
  .refine(({ hours, days }) => (hours === undefined) !== (days === undefined), {
    path: ['hours'],
    error: 'expected exactly one of hours=24, days=7 and days=30',
  });

export type AirReading = z.infer<typeof airReadingSchema>;
export type AirTrendDay = z.infer<typeof airTrendDaySchema>;
export type AirForecastDay = z.infer<typeof airForecastDaySchema>;
export type PollutantScale = z.infer<typeof pollutantScaleSchema>;
