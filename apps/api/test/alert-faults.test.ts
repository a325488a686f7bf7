import { expect, it } from 'vitest';
import { startAlertCheckProcess } from '../dev/alert-check-process.js';
import { createFakePushSender } from '../dev/fake-push-sender.js';
import { countDistinctTokens, createRelayStandIn } from '../dev/relay-stand-in.js';
import { insertSampleSubscriptions } from '../dev/sample-subscriptions.js';
import { runAlertCheck, SUBSCRIPTION_PAGE_SIZE } from '../src/alerts/alert-check.js';
import type { PushSender } from '../src/alerts/push-sender.js';
import { MODERATE_AIR, POOR_AIR, setUpAlertTest, VERY_POOR_AIR } from './alert-fixtures.js';
import { startStubServer } from './stub-server.js';

const { context, storeSubscription, saveAirReading, runCheckAt, checkAirAt } =
  await setUpAlertTest();
const CHECK_TIME = '2027-01-15T11:00+01:00';
const SUBSCRIPTION_COUNT = 3 * SUBSCRIPTION_PAGE_SIZE;

async function prepareDueAlerts() {
  await insertSampleSubscriptions(context.database, SUBSCRIPTION_COUNT);
  await saveAirReading(CHECK_TIME, POOR_AIR);
}

/** Runs a check in each of two new processes at once, and returns what the relay received. */
async function runTwoInstances() {
  const relay = createRelayStandIn();
  const relayUrl = await startStubServer(relay.handler);
  const runInstance = () =>
    startAlertCheckProcess(context.databaseUrl, relayUrl, CHECK_TIME).completion;
  await Promise.all([runInstance(), runInstance()]);
  return relay.notifications;
}

it('sends one notification for bands 3, 4, 4, 3, 5 with a restart and two overlapping checks', async () => {
  await storeSubscription();
  const sends: unknown[] = await checkAirAt('2027-01-15T10:00+01:00', MODERATE_AIR);
  await saveAirReading(CHECK_TIME, POOR_AIR);
  sends.push(...(await runTwoInstances()));
  sends.push(...(await checkAirAt('2027-01-15T12:00+01:00', POOR_AIR)));
  sends.push(...(await checkAirAt('2027-01-15T13:00+01:00', MODERATE_AIR)));
  sends.push(...(await checkAirAt('2027-01-15T14:00+01:00', VERY_POOR_AIR)));
  expect(sends).toMatchObject([{ message: expect.stringContaining('Measured at 11:00') }]);
});

it('sends each alert once when two instances check at the same time', async () => {
  await prepareDueAlerts();
  const notifications = await runTwoInstances();
  expect(notifications).toHaveLength(SUBSCRIPTION_COUNT);
  expect(countDistinctTokens(notifications)).toBe(SUBSCRIPTION_COUNT);
});

it('duplicates no alert and loses at most one page when killed during a send', async () => {
  await prepareDueAlerts();
  const relay = createRelayStandIn({ onRequest: async () => instance.kill() });
  const instance = startAlertCheckProcess(
    context.databaseUrl,
    await startStubServer(relay.handler),
    CHECK_TIME,
  );
  await expect(instance.completion).rejects.toThrow('SIGKILL');

  const laterSends = await runCheckAt(CHECK_TIME);
  expect(laterSends).toHaveLength(SUBSCRIPTION_COUNT - SUBSCRIPTION_PAGE_SIZE);
  const earlierTokens = new Set(relay.notifications.map(({ tokens: [token] }) => token));
  expect(laterSends.filter(({ token }) => earlierTokens.has(token.replace(/^\w+:/, '')))).toEqual(
    [],
  );
});

it('loses no alert when a shutdown interrupts the check', async () => {
  await prepareDueAlerts();
  const shutdown = new AbortController();
  const recorder = createFakePushSender();
  const sender: PushSender = {
    send(...message) {
      shutdown.abort();
      return recorder.send(...message);
    },
  };
  await runAlertCheck(context, sender, shutdown.signal);
  expect(recorder.sends).toHaveLength(SUBSCRIPTION_PAGE_SIZE);
  expect(await runCheckAt(CHECK_TIME)).toHaveLength(SUBSCRIPTION_COUNT - SUBSCRIPTION_PAGE_SIZE);
});
