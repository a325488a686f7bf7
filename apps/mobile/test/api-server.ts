import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import * as fixtures from './fixtures';

export const API_URL = 'http://127.0.0.1:4999';

/** `body` is a JSON value, or a function of the query parameters that returns one or a Response. */
function createGetHandler(path, body) {
  return http.get(API_URL + path, async ({ request }) => {
    const query = Object.fromEntries(new URL(request.url).searchParams);
    const result = typeof body === 'function' ? await body(query, request) : body;
    return result instanceof Response ? result : HttpResponse.json(result);
  });
}

const defaultBodies = {
  '/cities': fixtures.cities,
  '/air/current': fixtures.currentReadings,
  '/air/history': ({ cityId, hours }) =>
    hours ? fixtures.currentReadings.filter((reading) => reading.cityId === cityId) : [],
  '/air/forecast': [],
  '/air/scale': fixtures.pollutantScales,
  '/allergens': fixtures.allergens,
  '/pollen/regions': fixtures.pollenRegions,
  '/pollen/levels': ({ regionId }) =>
    fixtures.pollenLevels.filter((level) => !regionId || level.regionId === regionId),
  '/articles': [],
  '/sponsors': [],
  '/status': fixtures.createStatus(),
};

export const apiServer = setupServer(
  ...Object.entries(defaultBodies).map(([path, body]) => createGetHandler(path, body)),
  http.all(`${API_URL}/subscriptions`, () => new HttpResponse(null, { status: 204 })),
);

/** Clones of the requests of the running test. */
export const requestLog = [];

/** Replaces the response of `GET path` until the test ends. */
export function mockResponse(path, body) {
  apiServer.use(createGetHandler(path, body));
}

/** Answers every request to `path` (`/*` for all) with `status`. Returns a function that undoes it. */
export function mockFailure(path, status = 503) {
  let isActive = true;
  const createResponse = () =>
    status === 'network' ? HttpResponse.error() : new HttpResponse(null, { status });
  apiServer.use(http.all(API_URL + path, () => (isActive ? createResponse() : undefined)));
  return () => {
    isActive = false;
  };
}

beforeAll(() => {
  apiServer.events.on('request:start', ({ request }) => requestLog.push(request.clone()));
  apiServer.listen({ onUnhandledRequest: 'error' });
});

beforeEach(() => {
  apiServer.resetHandlers();
  requestLog.length = 0;
});

afterAll(() => apiServer.close());
