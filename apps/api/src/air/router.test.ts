import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildReading } from '../../test/air-fixtures.js';
import { buildTestServer, setUpTestContext } from '../../test/test-context.js';
import { saveReadings } from './reading-repository.js';
import { createAirRouter } from './router.js';

const context = await setUpTestContext();
const app = buildTestServer([createAirRouter(context)]);

async function storeReadings(cityId: string, ...times: string[]) {
  const readings = times.map((time) => buildReading(cityId, time, { PM10: 18 }));
  await saveReadings(context.database, readings);
  return readings;
}

describe('GET /air/current', () => {
  it('is empty before the first ingest', async () => {
    await request(app).get('/air/current').expect(200, []);
  });

  it("returns each city's newest reading", async () => {
    const [zagreb] = await storeReadings('zagreb', '2027-01-15T09:00:00Z', '2027-01-15T08:00:00Z');
    const [split] = await storeReadings('split', '2027-01-14T09:00:00Z');
    await request(app).get('/air/current').expect(200, [split, zagreb]);
  });

  it('drops a city more than 24 hours behind the newest', async () => {
    const expected = await storeReadings('zagreb', '2027-01-15T09:00:00Z');
    await storeReadings('split', '2027-01-14T08:00:00Z');
    await request(app).get('/air/current').expect(200, expected);
  });

  it('keeps the last readings through a feed outage of a week', async () => {
    const expected = await storeReadings('zagreb', '2027-01-08T09:00:00Z');
    await request(app).get('/air/current').expect(200, expected);
  });
});

describe('GET /air/history', () => {
  it("returns the 24 hours that end at the city's newest reading, oldest first", async () => {
    const [newest, oldest] = await storeReadings(
      'split',
      '2027-01-14T09:00:00Z',
      '2027-01-13T10:00:00Z',
      '2027-01-13T09:00:00Z',
    );
    await storeReadings('zagreb', '2027-01-15T09:00:00Z');
    await request(app).get('/air/history?cityId=split&hours=24').expect(200, [oldest, newest]);
  });

  it.each([
    [7, '2027-07-09'],
    [30, '2027-06-16'],
  ])('returns %d Zagreb dates, from %s to today', async (days, startDate) => {
    context.setNow('2027-07-15T10:00:00Z');
    await storeReadings(
      'zagreb',
      `${startDate}T00:00:00+02:00`,
      `${startDate}T01:00:00+02:00`,
      '2027-07-15T08:00:00Z',
    );
    const response = await request(app).get('/air/history').query({ cityId: 'zagreb', days });
    expect(response.body).toMatchObject([{ date: startDate }, { date: '2027-07-15' }]);
  });

  it.each(['hours=24', 'days=7'])(
    'is empty with %s for a city without a station',
    async (range) => {
      await request(app).get(`/air/history?cityId=cakovec&${range}`).expect(200, []);
    },
  );

  it.each([
    ['hours=24', 400, 'cityId'],
    ['cityId=zagreb', 400, 'hours'],
    ['cityId=zagreb&hours=48', 400, 'hours'],
    ['cityId=zagreb&days=14', 400, 'days'],
    ['cityId=zagreb&hours=24&days=7', 400, 'hours'],
    ['cityId=zagreb&days=7&days=7', 400, 'days'],
    ['cityId=zagreb&cityId=split&days=7', 400, 'cityId'],
    ['cityId=atlantis&days=7', 404, 'cityId'],
  ])('answers %s with %d and names %s', async (query, status, parameter) => {
    const response = await request(app).get(`/air/history?${query}`).expect(status);
    expect(response.body).toMatchObject({ status, parameter });
  });
});

it('GET /air/scale lists the band limits', async () => {
  const response = await request(app).get('/air/scale');
  expect(response.body).toContainEqual({
    code: 'PM2.5',
    unit: 'µg/m³',
    upperLimits: [10, 20, 25, 50, 75],
  });
});
