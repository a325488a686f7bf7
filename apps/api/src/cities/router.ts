import { Router } from 'express';
import type { ServerContext } from '../context.js';
import { CITIES } from './catalog.js';

export function createCitiesRouter({ responseCache }: ServerContext): Router {
  return Router().get('/cities', (_request, response) =>
    responseCache.send(response, 'cities', () => CITIES),
  );
}
