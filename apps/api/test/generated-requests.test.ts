import fc from 'fast-check';
import request from 'supertest';
import { expect, it } from 'vitest';
import { problemSchema } from '../src/http/problem.js';
import { generateOpenApiDocument } from '../src/openapi.js';
import { createApiRouters } from '../src/routers.js';
import { loadSponsors } from '../src/sponsors/load-sponsors.js';
import { buildSubscription } from './alert-fixtures.js';
import { buildTestServer, setUpTestContext } from './test-context.js';

const context = await setUpTestContext();
const app = buildTestServer(
  createApiRouters(context, { sponsors: loadSponsors(), pushSender: null }),
);

const documentedPath = fc.constantFrom(...Object.keys(generateOpenApiDocument().paths ?? {}));
const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary-ascii' }),
  fc.string({ unit: 'binary' }),
);

const SUBSCRIPTION = buildSubscription();

function generateFieldChange(valid: object) {
  const value = fc.oneof(
    text,
    text.map((token) => `ios:${token}`),
    fc.array(text),
    fc.jsonValue(),
  );
  return fc
    .tuple(fc.constantFrom(...Object.keys(valid)), value)
    .map(([key, changed]) => ({ ...valid, [key]: changed }));
}

/** Asserts that each generated request gets a success or a 4xx problem document. */
function assertNoServerError<T>(input: fc.Arbitrary<T>, sendRequest: (value: T) => request.Test) {
  const property = fc.asyncProperty(input, async (value) => {
    const response = await sendRequest(value);
    expect(response.status).toBeLessThan(500);
    if (response.status >= 400) {
      expect(problemSchema.parse(response.body).status).toBe(response.status);
    }
  });
  return fc.assert(property, { seed: 7, numRuns: 200 });
}

it('no generated query gets a 500', async () => {
  const name = fc.constantFrom('cityId', 'regionId', 'hours', 'days', 'screen', 'cityId[a]');
  const value = fc.oneof(
    fc.constantFrom('zagreb', 'central', '24', '7', 'air', 'constructor'),
    text,
  );
  const query = fc.array(fc.tuple(name, value), { maxLength: 3 });
  await assertNoServerError(fc.tuple(documentedPath, query), ([path, entries]) =>
    request(app).get(path).query(new URLSearchParams(entries).toString()),
  );
});

it('no generated path or method gets a 500', async () => {
  const method = fc.constantFrom('get', 'post', 'put', 'patch', 'delete');
  const prefix = fc.oneof(documentedPath, fc.constant('/sponsors/images'));
  const suffix = fc.oneof(
    fc.webPath(),
    fc.constantFrom('/%', '/%00', '/%c0', `/${'a'.repeat(300)}`),
  );
  await assertNoServerError(fc.tuple(method, prefix, suffix), ([name, ...parts]) =>
    request(app)[name](parts.join('')),
  );
});

it('no generated header gets a 500', async () => {
  const name = fc.constantFrom(
    'Accept-Encoding',
    'Accept-Language',
    'Content-Encoding',
    'Content-Type',
    'If-None-Match',
    'X-Install-Id',
  );
  const input = fc.tuple(
    fc.constantFrom('get', 'post', 'delete'),
    documentedPath,
    fc.dictionary(name, fc.string()),
  );
  await assertNoServerError(input, ([method, path, headers]) =>
    request(app)[method](path).set(headers),
  );
});

it('no generated subscription gets a 500', async () => {
  const changedThresholds = generateFieldChange(SUBSCRIPTION.thresholds).map((thresholds) => ({
    ...SUBSCRIPTION,
    thresholds,
  }));
  const changedBody = fc
    .oneof(generateFieldChange(SUBSCRIPTION), changedThresholds)
    .map((body) => JSON.stringify(body));
  await assertNoServerError(
    fc.oneof({ arbitrary: changedBody, weight: 6 }, fc.json(), text),
    (body) => request(app).post('/subscriptions').type('json').send(body),
  );
});
