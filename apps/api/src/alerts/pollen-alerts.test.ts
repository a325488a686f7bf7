import { expect, it } from 'vitest';
import { POOR_AIR, setUpAlertTest } from '../../test/alert-fixtures.js';
import { buildPollenLevel } from '../../test/pollen-fixtures.js';
import { savePollenLevels } from '../pollen/repository.js';
import type { PollenLevel } from '../pollen/schemas.js';
import { HOUR_MS } from '../time/zagreb-time.js';

const { context, storeSubscription, runCheckAt, checkAirAt } = await setUpAlertTest();
const ALERT_TIME = '2027-01-15T07:00+01:00';

function saveLevels(...levels: Partial<PollenLevel>[]) {
  return savePollenLevels(context.database, levels.map(buildPollenLevel));
}

it('names all matching allergens in one message, highest first', async () => {
  await storeSubscription({ followedAllergenIds: ['grasses', 'mugwort', 'plantain', 'ragweed'] });
  await saveLevels(
    { allergenId: 'grasses', level: 2 },
    { allergenId: 'mugwort', level: 2 },
    { allergenId: 'plantain', level: 1 },
    { allergenId: 'ragweed', level: 3 },
  );
  expect(await runCheckAt(ALERT_TIME)).toMatchObject([
    {
      kind: 'pollen',
      title: 'Pollen today',
      body: 'High: Ragweed. Moderate: Grasses, Mugwort. Station: Zagreb.',
    },
  ]);
});

it("labels today's forecast as a forecast, in the subscriber's language", async () => {
  await storeSubscription({}, 'hr');
  await saveLevels({ measured: false });
  expect(await runCheckAt(ALERT_TIME)).toMatchObject([
    {
      title: 'Peludna prognoza za danas',
      body: 'Visoka razina: Ambrozija. Mjerna postaja: Zagreb.',
    },
  ]);
});

it.each([
  ['a level below the threshold', { level: 1 }],
  ['an unfollowed allergen', { allergenId: 'birch' }],
  ['another region', { regionId: 'slavonia' }],
  ['yesterday', { date: '2027-01-14' }],
  ['tomorrow', { date: '2027-01-16', measured: false }],
])('sends nothing for %s', async (_description, level) => {
  await storeSubscription();
  await saveLevels(level);
  expect(await runCheckAt(ALERT_TIME)).toEqual([]);
});

it.each([
  ['2027-03-28', '2027-03-28T05:00:00.000Z'],
  ['2027-10-31', '2027-10-31T06:00:00.000Z'],
])('fires once at 07:00 Zagreb time on the clock-change day %s', async (date, expectedTime) => {
  await storeSubscription({ thresholds: { quietFrom: '00:00', quietTo: '00:00' } });
  await saveLevels({ date });
  const sendTimes = [];
  for (let hourOffset = -3; hourOffset < 25; hourOffset += 1) {
    const time = new Date(Date.parse(date) + hourOffset * HOUR_MS).toISOString();
    sendTimes.push(...(await runCheckAt(time)).map(() => time));
  }
  expect(sendTimes).toEqual([expectedTime]);
});

it('waits for the end of longer quiet hours', async () => {
  await storeSubscription({ thresholds: { quietTo: '09:00' } });
  await saveLevels({});
  expect(await runCheckAt(ALERT_TIME)).toEqual([]);
  expect(await runCheckAt('2027-01-15T09:00+01:00')).toHaveLength(1);
});

it('does not carry a failed alert into the next day', async () => {
  await storeSubscription();
  await saveLevels({});
  await runCheckAt(ALERT_TIME, 'failed');
  expect(await runCheckAt('2027-01-16T07:00+01:00')).toEqual([]);
});

it('has a daily limit separate from that of air', async () => {
  await storeSubscription();
  await saveLevels({});
  expect(await checkAirAt(ALERT_TIME, POOR_AIR)).toMatchObject([
    { kind: 'air' },
    { kind: 'pollen' },
  ]);
});
