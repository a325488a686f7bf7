import { Router } from 'express';
import { getCity } from '../cities/catalog.js';
import { cityQuerySchema } from '../cities/schemas.js';
import type { ServerContext } from '../context.js';
import { parseInput } from '../http/parse-input.js';
import { formatZagrebDate } from '../time/zagreb-time.js';
import { calculateForecastDays } from './forecast-days.js';
import { listForecastValues } from './repository.js';

export function createAirForecastRouter({
  database,
  responseCache,
  getNow,
}: ServerContext): Router {
  return Router().get('/air/forecast', (request, response) => {
    const { id } = getCity(parseInput(cityQuerySchema, request.query).cityId);
    return responseCache.send(response, `air/forecast/${id}`, async () => {
      const values = await listForecastValues(database, id, formatZagrebDate(getNow()));
      return calculateForecastDays(id, values);
    });
  });
}
