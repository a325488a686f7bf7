import { beforeEach, describe, expect, it } from 'vitest';
import {
  INSTALL_ID,
  MODERATE_AIR,
  POOR_AIR,
  setUpAlertTest,
  VERY_POOR_AIR,
} from '../../test/alert-fixtures.js';
import { deleteSubscription } from './subscription-repository.js';

const { context, storeSubscription, saveAirReading, runCheckAt, checkAirAt } =
  await setUpAlertTest();

beforeEach(() => storeSubscription());

it('acceptance 9: a rise to Poor sends one notification, and a second rise that day none', async () => {
  const sends = [
    ...(await checkAirAt('2027-01-15T09:00+01:00', MODERATE_AIR)),
    ...(await checkAirAt('2027-01-15T10:00+01:00', POOR_AIR)),
    ...(await checkAirAt('2027-01-15T11:00+01:00', MODERATE_AIR)),
    ...(await checkAirAt('2027-01-15T12:00+01:00', POOR_AIR)),
  ];
  expect(sends).toMatchObject([
    {
      token: 'android:device-token',
      kind: 'air',
      title: 'Zagreb · Air quality: Poor',
      body: 'Main pollutant: coarse particles (PM10). Measured at 10:00. Tap for advice.',
    },
  ]);
});

it("writes the message in the subscriber's language", async () => {
  await storeSubscription({}, 'hr');
  expect(await checkAirAt('2027-01-15T10:00+01:00', VERY_POOR_AIR)).toMatchObject([
    { title: 'Zagreb · Kvaliteta zraka: Vrlo loše' },
  ]);
});

it.each([
  ['13:00', 1],
  ['13:01', 0],
])('a 10:00 reading checked at %s sends %i alerts', async (clockTime, expectedCount) => {
  await saveAirReading('2027-01-15T10:00+01:00', POOR_AIR);
  expect(await runCheckAt(`2027-01-15T${clockTime}+01:00`)).toHaveLength(expectedCount);
});

it.each(['very_poor', null] as const)(
  'sends nothing for Poor with the threshold %s',
  async (airBand) => {
    await storeSubscription({ thresholds: { airBand } });
    expect(await checkAirAt('2027-01-15T10:00+01:00', POOR_AIR)).toEqual([]);
  },
);

it('names the nearest monitored city for a city without a station', async () => {
  await storeSubscription({ cityId: 'samobor' });
  expect(await checkAirAt('2027-01-15T10:00+01:00', POOR_AIR)).toMatchObject([
    {
      title: 'Zagreb · Air quality: Poor',
      body: expect.stringContaining('nearest place with a station'),
    },
  ]);
});

it('says that a partial reading has no particles', async () => {
  expect(await checkAirAt('2027-01-15T10:00+01:00', { O3: 150 })).toMatchObject([
    { body: 'Main pollutant: ozone. Particles not measured. Measured at 10:00. Tap for advice.' },
  ]);
});

describe('after an alert on 15 January', () => {
  beforeEach(async () => {
    expect(await checkAirAt('2027-01-15T10:00+01:00', POOR_AIR)).toHaveLength(1);
  });

  it('sends nothing the next day after a gap in the readings', async () => {
    await runCheckAt('2027-01-15T20:00+01:00');
    expect(await checkAirAt('2027-01-16T10:00+01:00', POOR_AIR)).toEqual([]);
  });

  it('sends nothing the next day after the triggering pollutant disappeared', async () => {
    await checkAirAt('2027-01-15T20:00+01:00', { NO2: 10 });
    expect(await checkAirAt('2027-01-16T10:00+01:00', POOR_AIR)).toEqual([]);
  });

  it('sends for another pollutant once the triggering one has been absent for 7 days', async () => {
    await checkAirAt('2027-01-22T11:00+01:00', { NO2: 10 });
    expect(await checkAirAt('2027-01-22T12:00+01:00', { NO2: 150 })).toHaveLength(1);
  });

  it('sends nothing after a gap of more than 7 days in the readings', async () => {
    expect(await checkAirAt('2027-01-25T10:00+01:00', POOR_AIR)).toEqual([]);
  });

  it('sends nothing the next day after the app renewed its subscription', async () => {
    await storeSubscription();
    expect(await checkAirAt('2027-01-16T10:00+01:00', POOR_AIR)).toEqual([]);
  });

  it('sends the next day after a reading below the threshold that no check saw', async () => {
    await saveAirReading('2027-01-15T20:00+01:00', MODERATE_AIR);
    expect(await checkAirAt('2027-01-16T10:00+01:00', POOR_AIR)).toHaveLength(1);
  });

  it('defers a second rise until the Zagreb date changes', async () => {
    await storeSubscription({ thresholds: { quietFrom: '00:00', quietTo: '00:00' } });
    await checkAirAt('2027-01-15T20:00+01:00', MODERATE_AIR);
    expect(await checkAirAt('2027-01-15T23:00+01:00', POOR_AIR)).toEqual([]);
    expect(await runCheckAt('2027-01-16T00:00+01:00')).toHaveLength(1);
  });

  it('keeps the daily limit after resubscribing', async () => {
    await deleteSubscription(context.database, INSTALL_ID);
    await storeSubscription({ pushToken: 'android:new-token' });
    expect(await checkAirAt('2027-01-15T11:00+01:00', POOR_AIR)).toEqual([]);
  });

  it.each([
    ['2027-01-15', 0],
    ['2027-01-16', 1],
  ])(
    'after a change of city, Poor air there on %s sends %i alerts',
    async (date, expectedCount) => {
      await storeSubscription({ cityId: 'osijek', regionId: 'slavonia' });
      await saveAirReading(`${date}T11:00+01:00`, POOR_AIR, 'osijek');
      expect(await runCheckAt(`${date}T11:00+01:00`)).toHaveLength(expectedCount);
    },
  );
});

describe('with quiet hours from 22:00 to 07:00', () => {
  it.each([
    ['21:59', 1],
    ['22:00', 0],
    ['00:30', 0],
    ['06:59', 0],
    ['07:00', 1],
  ])('a check at %s Zagreb time sends %i alerts', async (clockTime, expectedCount) => {
    expect(await checkAirAt(`2027-07-15T${clockTime}+02:00`, POOR_AIR)).toHaveLength(expectedCount);
  });

  it.each([
    ['sends a 23:00 crossing at 07:00 if it still holds', POOR_AIR, 1],
    ['drops a 23:00 crossing that has ended by 07:00', MODERATE_AIR, 0],
  ])('%s', async (_title, morningAir, expectedCount) => {
    await checkAirAt('2027-01-15T23:00+01:00', POOR_AIR);
    expect(await checkAirAt('2027-01-16T07:00+01:00', morningAir)).toHaveLength(expectedCount);
  });

  it.each([
    ['10:00', '11:00'],
    ['21:40', '22:00'],
  ])('a message sent at %s expires at %s', async (sendTime, expiryTime) => {
    expect(await checkAirAt(`2027-01-15T${sendTime}+01:00`, POOR_AIR)).toMatchObject([
      { expiresAt: new Date(`2027-01-15T${expiryTime}+01:00`) },
    ]);
  });
});
