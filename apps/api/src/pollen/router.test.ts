import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildPollenLevel } from '../../test/pollen-fixtures.js';
import { buildTestServer, setUpTestContext } from '../../test/test-context.js';
import { savePollenLevels } from './repository.js';
import { createPollenRouter } from './router.js';
import { allergenSchema, pollenLevelSchema, pollenRegionSchema } from './schemas.js';

const context = await setUpTestContext();
const server = buildTestServer([createPollenRouter(context)]);

async function fetchLevelDates(query: string) {
  const response = await request(server).get(`/pollen/levels${query}`).expect(200);
  return pollenLevelSchema
    .array()
    .parse(response.body)
    .map(({ date }) => date);
}

function saveDates(regionId: string, dates: string[]) {
  return savePollenLevels(
    context.database,
    dates.map((date) => buildPollenLevel({ regionId, date })),
  );
}

it('lists 25 allergens', async () => {
  const response = await request(server).get('/allergens');
  expect(allergenSchema.strict().array().parse(response.body)).toHaveLength(25);
});

it('lists 7 regions with their outlines', async () => {
  const response = await request(server).get('/pollen/regions');
  expect(pollenRegionSchema.strict().array().parse(response.body)).toHaveLength(7);
});

it.each([
  ['/allergens', 'hr-HR', 'Ambrozija'],
  ['/allergens', 'de', 'Ragweed'],
  ['/pollen/regions', 'hr', 'Istra i Kvarner'],
  ['/pollen/regions', 'en', 'Istria and Kvarner'],
])('%s with Accept-Language %s has the name %s', async (path, language, name) => {
  const response = await request(server).get(path).set('Accept-Language', language);
  expect(response.body).toContainEqual(expect.objectContaining({ name }));
});

describe('GET /pollen/levels', () => {
  it("returns one region's last 35 Zagreb dates and its forecast, oldest first", async () => {
    context.setNow('2027-01-14T23:30:00Z');
    await saveDates('central', ['2027-01-17', '2026-12-11', '2026-12-12']);
    await saveDates('slavonia', ['2027-01-15']);
    expect(await fetchLevelDates('?regionId=central')).toEqual(['2026-12-12', '2027-01-17']);
  });

  it("returns every region's last 7 days and forecast without regionId", async () => {
    await saveDates('central', ['2027-01-08', '2027-01-09']);
    await saveDates('slavonia', ['2027-01-17']);
    expect(await fetchLevelDates('')).toEqual(['2027-01-09', '2027-01-17']);
  });

  it.each([
    ['regionId=atlantis', 404],
    ['regionId=', 400],
    ['regionId=central&regionId=slavonia', 400],
  ])('answers ?%s with %i and names the parameter', async (query, status) => {
    const response = await request(server).get(`/pollen/levels?${query}`);
    expect(response.body).toMatchObject({ status, parameter: 'regionId' });
  });
});
