import { beforeEach, describe, expect, it } from 'vitest';
import { INSTALL_ID, POOR_AIR, setUpAlertTest } from '../../test/alert-fixtures.js';
import { runAlertCheck } from './alert-check.js';
import { claimAlerts } from './alert-log-repository.js';
import type { Alert } from './alert-plan.js';
import { deleteExpiredAlertData } from './cleanup.js';
import { alertLogs, subscriptions } from './tables.js';

const { context, storeSubscription, saveAirReading, runCheckAt, checkAirAt } =
  await setUpAlertTest();
const { database } = context;
const CHECK_TIME = '2027-01-15T12:00+01:00';

beforeEach(async () => {
  await storeSubscription();
  await saveAirReading(CHECK_TIME, POOR_AIR);
});

describe('delivery', () => {
  it('retries a failed send at the next check', async () => {
    await runCheckAt(CHECK_TIME, 'failed');
    expect(await runCheckAt('2027-01-15T13:00+01:00')).toHaveLength(1);
    expect(await database.$count(alertLogs)).toBe(1);
  });

  it('removes the subscription of an unregistered token', async () => {
    await runCheckAt(CHECK_TIME, 'unregistered');
    expect(await database.$count(subscriptions)).toBe(0);
  });

  it('alerts a token that replaced the unregistered one during the send', async () => {
    await runAlertCheck(context, {
      async send() {
        await storeSubscription({ pushToken: 'android:new-token' });
        return 'unregistered';
      },
    });
    expect(await runCheckAt(CHECK_TIME)).toMatchObject([{ token: 'android:new-token' }]);
  });

  it('grants one of two concurrent claims of an alert', async () => {
    const now = context.getNow();
    const alert: Alert = {
      key: 'key',
      kind: 'pollen',
      installId: INSTALL_ID,
      pushToken: 'ios:token',
      title: '',
      body: '',
      expiresAt: now,
    };
    const claims = await Promise.all([
      claimAlerts(database, [alert], now),
      claimAlerts(database, [alert], now),
    ]);
    expect(claims.flat()).toEqual([alert]);
  });
});

describe('deleteExpiredAlertData', () => {
  function deleteExpiredAt(time: string) {
    context.setNow(time);
    return deleteExpiredAlertData(context);
  }

  it.each([
    ['2028-01-14', 1],
    ['2028-01-16', 0],
  ])('on %s, keeps %i subscriptions last seen on 2027-01-15', async (date, expectedCount) => {
    await deleteExpiredAt(date);
    expect(await database.$count(subscriptions)).toBe(expectedCount);
  });

  it('counts a delivered alert as seen', async () => {
    await checkAirAt('2027-06-01T12:00+02:00', POOR_AIR);
    await deleteExpiredAt('2028-01-16');
    expect(await database.$count(subscriptions)).toBe(1);
  });

  it.each([
    ['2027-01-22', 1],
    ['2027-01-23', 0],
  ])('on %s, keeps %i AlertLog rows of 2027-01-15', async (date, expectedCount) => {
    await runCheckAt(CHECK_TIME);
    await deleteExpiredAt(date);
    expect(await database.$count(alertLogs)).toBe(expectedCount);
  });
});
