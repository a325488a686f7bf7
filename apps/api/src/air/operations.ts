import { z } from 'zod';
import { cityQuerySchema } from '../cities/schemas.js';
import { describeReadOperation } from '../http/operation.js';
import {
  airForecastDaySchema,
  airHistoryQuerySchema,
  airReadingSchema,
  airTrendDaySchema,
  pollutantScaleSchema,
} from './schemas.js';

export const airOperations = [
  describeReadOperation({
    operationId: 'listCurrentAir',
    path: '/air/current',
    summary: "Each reporting city's newest reading",
    response: airReadingSchema.array(),
  }),
  describeReadOperation({
    operationId: 'getAirHistory',
    path: '/air/history',
    summary: "A city's hourly readings (hours=24) or daily trend (days=7 or 30), oldest first",
    query: airHistoryQuerySchema,
    response: z.union([airReadingSchema.array(), airTrendDaySchema.array()]),
  }),
  describeReadOperation({
    operationId: 'getAirForecast',
    path: '/air/forecast',
    summary:
      "A city's modelled index from today on; a day that lacks a pollutant is left out unless it is poor or worse",
    query: cityQuerySchema,
    response: airForecastDaySchema.array(),
  }),
  describeReadOperation({
    operationId: 'listPollutantScales',
    path: '/air/scale',
    summary: 'The band limits of each pollutant',
    response: pollutantScaleSchema.array(),
  }),
];
