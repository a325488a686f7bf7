import { Router } from 'express';
import { getCity } from '../cities/catalog.js';
import type { ServerContext } from '../context.js';
import { parseInput } from '../http/parse-input.js';
import { formatZagrebDate, shiftDate } from '../time/zagreb-time.js';
import { listCurrentReadings, listLast24Hours, listReadingsSince } from './reading-repository.js';
import { POLLUTANT_SCALES } from './scale.js';
import { airHistoryQuerySchema, type AirTrendDay } from './schemas.js';
import { calculateTrend } from './trend.js';

export function createAirRouter({ database, responseCache, getNow }: ServerContext): Router {
  async function loadTrend(cityId: string, dayCount: number): Promise<AirTrendDay[]> {
    const startDate = shiftDate(formatZagrebDate(getNow()), 1 - dayCount);
    // A Zagreb date begins on the previous UTC date.
    const startTime = new Date(shiftDate(startDate, -1));
    return calculateTrend(await listReadingsSince(database, startTime, [cityId]), startDate);
  }

  const router = Router();

  router.get('/air/current', (_request, response) =>
    responseCache.send(response, 'air/current', () => listCurrentReadings(database)),
  );

  router.get('/air/history', (request, response) => {
    const { cityId, days } = parseInput(airHistoryQuerySchema, request.query);
    const { id } = getCity(cityId);
    return days === undefined
      ? responseCache.send(response, `air/hours/${id}`, () => listLast24Hours(database, id))
      : responseCache.send(response, `air/trend/${id}/${days}`, () => loadTrend(id, days));
  });

  router.get('/air/scale', (_request, response) =>
    responseCache.send(response, 'air/scale', () => POLLUTANT_SCALES),
  );

  return router;
}
