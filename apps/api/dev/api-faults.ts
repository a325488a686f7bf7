import { Router } from 'express';
import { ProblemError } from '../src/http/problem.js';
import type { ServiceMode } from './scenario.js';

/** Longer than the app's request timeout. */
const SLOW_RESPONSE_DELAY_MS = 30_000;

/** The lists that can be empty in production. The catalogues never are. */
const EMPTY_LIST_PATHS = [
  '/air/current',
  '/air/history',
  '/air/forecast',
  '/pollen/levels',
  '/articles',
  '/sponsors',
];

/** Makes the API behind it slow, unavailable or empty. `/health` is never affected. */
export function createApiFaultRouter(getMode: () => ServiceMode): Router {
  return Router().use((request, response, next) => {
    const mode = request.path === '/health' ? 'normal' : getMode();
    if (mode === 'unavailable') {
      next(new ProblemError(503, 'The dev scenario api is "unavailable".'));
    } else if (mode === 'slow') {
      const timer = setTimeout(next, SLOW_RESPONSE_DELAY_MS);
      response.on('close', () => clearTimeout(timer));
    } else if (mode === 'empty' && EMPTY_LIST_PATHS.includes(request.path)) {
      response.json([]);
    } else {
      next();
    }
  });
}
