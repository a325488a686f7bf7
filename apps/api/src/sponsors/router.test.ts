import { fileURLToPath } from 'node:url';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildTestServer } from '../../test/test-context.js';
import { createResponseCache } from '../http/response-cache.js';
import { loadSponsors } from './load-sponsors.js';
import { createSponsorsRouter } from './router.js';
import { sponsorCardSchema } from './schemas.js';

const sampleSponsors = loadSponsors(fileURLToPath(new URL('../../dev/sponsors', import.meta.url)));

function sendRequest(url: string, now = '2027-01-15T10:00:00Z') {
  const context = { responseCache: createResponseCache(), getNow: () => new Date(now) };
  return request(buildTestServer([createSponsorsRouter(context, sampleSponsors)])).get(url);
}

describe('GET /sponsors', () => {
  it('responds with the cards of the screen in the language of the request', async () => {
    const response = await sendRequest('/sponsors?screen=pollen').set('Accept-Language', 'hr');
    expect(response.body).toEqual([
      {
        id: 'sample-glasses',
        screen: 'pollen',
        title: 'Ogledni partner: sunčane naočale',
        imageUrl: '/sponsors/images/sample-glasses.png',
        targetUrl: 'https://example.com/sunglasses',
        validFrom: '2019-12-31T23:00:00.000Z',
        validTo: '2099-12-31T23:00:00.000Z',
      },
    ]);
  });

  it.each([
    [
      'includes the next card before it starts',
      '2019-12-31T22:59:59Z',
      ['sample-expired', 'sample-bicycle'],
    ],
    ['omits a card from its validTo on', '2019-12-31T23:00:00Z', ['sample-bicycle']],
  ])('%s', async (_name, now, expectedIds) => {
    const response = await sendRequest('/sponsors?screen=air', now);
    const cards = sponsorCardSchema.array().parse(response.body);
    expect(cards.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each(['', '?screen=diary', '?screen=air&screen=pollen'])(
    'responds 400 to the query "%s"',
    async (query) => {
      const response = await sendRequest(`/sponsors${query}`);
      expect(response.body).toMatchObject({ status: 400, parameter: 'screen' });
    },
  );
});

describe('GET /sponsors/images', () => {
  it('serves the image of a card', async () => {
    const response = await sendRequest('/sponsors/images/sample-glasses.png');
    expect(response).toMatchObject({ status: 200, type: 'image/png' });
  });

  it.each(['', 'missing.png', '..%2Fcards.yaml'])('responds 404 to the name "%s"', async (name) => {
    const response = await sendRequest(`/sponsors/images/${name}`);
    expect(response).toMatchObject({ status: 404, type: 'application/problem+json' });
  });
});
