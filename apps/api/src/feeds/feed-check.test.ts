import { expect, it, onTestFinished } from 'vitest';
import { startFeedStandIn } from '../../dev/feed-stand-in.js';
import { DEFAULT_SCENARIO, type Scenario } from '../../dev/scenario.js';
import { ZAGREB_1 } from '../../test/air-fixtures.js';
import { createTestConfig } from '../../test/test-context.js';
import { checkFeeds } from './feed-check.js';
import { createFeedSources } from './feed-sources.js';

const NOW = new Date('2027-01-15T10:35:00Z');

async function collectResults(scenario: Partial<Scenario> = {}) {
  const source = { series: [{ station: ZAGREB_1, pollutant: 'NO2' as const }], getValue: () => 30 };
  const feeds = await startFeedStandIn(source, { ...DEFAULT_SCENARIO, ...scenario }, () => NOW);
  onTestFinished(feeds.close);
  const config = createTestConfig(feeds.urls);
  const results = [];
  for await (const result of checkFeeds(createFeedSources(config), NOW)) results.push(result);
  return results;
}

it('reports the catalogue, each series, 12 forecast files and 7 pollen stations as parsed', async () => {
  const results = await collectResults();
  expect(results.map(({ parsed }) => parsed)).toEqual(Array(1 + 1 + 12 + 7).fill(true));
});

it('reports an unavailable feed with its cause and still checks the others', async () => {
  const results = await collectResults({ airFeed: 'unavailable' });
  expect(results[0]?.detail).toContain('status 503');
  expect(results.filter(({ parsed }) => parsed)).toHaveLength(7);
});

it('reports a portal without any value as a failure', async () => {
  const results = await collectResults({ airFeed: 'empty' });
  expect(results.find(({ subject }) => subject === 'air')).toMatchObject({ parsed: false });
});
