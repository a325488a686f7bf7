import { Router } from 'express';
import type { ServerContext } from '../context.js';
import { negotiateLanguage } from '../http/language.js';
import { parseInput } from '../http/parse-input.js';
import { formatZagrebDate, shiftDate } from '../time/zagreb-time.js';
import { getRegion, listAllergens, listRegions } from './catalog.js';
import { listPollenLevels, type PollenLevelFilter } from './repository.js';
import { pollenLevelsQuerySchema } from './schemas.js';

/** Both history lengths include today. */
const REGION_HISTORY_DAY_COUNT = 35;
const COUNTRY_HISTORY_DAY_COUNT = 7;
const MAX_FORECAST_DAY_COUNT = 7;

function buildLevelFilter(today: string, regionId?: string): PollenLevelFilter {
  const dayCount = regionId ? REGION_HISTORY_DAY_COUNT : COUNTRY_HISTORY_DAY_COUNT;
  return {
    startDate: shiftDate(today, 1 - dayCount),
    endDate: shiftDate(today, MAX_FORECAST_DAY_COUNT),
    regionId,
  };
}

export function createPollenRouter({ database, responseCache, getNow }: ServerContext): Router {
  const router = Router();

  router.get('/allergens', (request, response) => {
    const language = negotiateLanguage(request, response);
    return responseCache.send(response, `allergens/${language}`, () => listAllergens(language));
  });

  router.get('/pollen/regions', (request, response) => {
    const language = negotiateLanguage(request, response);
    return responseCache.send(response, `pollen/regions/${language}`, () => listRegions(language));
  });

  router.get('/pollen/levels', (request, response) => {
    const query = parseInput(pollenLevelsQuerySchema, request.query);
    const regionId = query.regionId && getRegion(query.regionId).id;
    return responseCache.send(response, `pollen/levels/${regionId ?? 'all'}`, () =>
      listPollenLevels(database, buildLevelFilter(formatZagrebDate(getNow()), regionId)),
    );
  });

  return router;
}
