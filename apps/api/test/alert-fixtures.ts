import { createFakePushSender } from '../dev/fake-push-sender.js';
import { saveReadings } from '../src/air/reading-repository.js';
import type { PollutantCode } from '../src/air/schemas.js';
import { runAlertCheck } from '../src/alerts/alert-check.js';
import type { SendResult } from '../src/alerts/push-sender.js';
import type { Subscription } from '../src/alerts/schemas.js';
import { saveSubscription } from '../src/alerts/subscription-repository.js';
import type { Language } from '../src/http/language.js';
import { buildReading } from './air-fixtures.js';
import { setUpTestContext } from './test-context.js';

export const INSTALL_ID = '3f2b8c1e-5d4a-4c7b-9e6f-0a1b2c3d4e5f';

export const MODERATE_AIR = { PM10: 45 };
export const POOR_AIR = { PM10: 60 };
export const VERY_POOR_AIR = { PM10: 120 };

type Concentrations = Partial<Record<PollutantCode, number>>;
type SubscriptionOverrides = Partial<Omit<Subscription, 'thresholds'>> & {
  thresholds?: Partial<Subscription['thresholds']>;
};

export function buildSubscription({
  thresholds,
  ...overrides
}: SubscriptionOverrides = {}): Subscription {
  return {
    installId: INSTALL_ID,
    pushToken: 'android:device-token',
    cityId: 'zagreb',
    regionId: 'central',
    followedAllergenIds: ['ragweed'],
    thresholds: {
      airBand: 'poor',
      pollenLevel: 2,
      quietFrom: '22:00',
      quietTo: '07:00',
      ...thresholds,
    },
    ...overrides,
  };
}

/** Returns a test context with the steps that alert tests share. Await it at the top level. */
export async function setUpAlertTest() {
  const context = await setUpTestContext();

  function storeSubscription(overrides?: SubscriptionOverrides, language: Language = 'en') {
    return saveSubscription(
      context.database,
      buildSubscription(overrides),
      language,
      context.getNow(),
    );
  }

  function saveAirReading(time: string, concentrations: Concentrations, cityId = 'zagreb') {
    return saveReadings(context.database, [buildReading(cityId, time, concentrations)]);
  }

  /** Runs a check at `time` with a new sender, and returns the delivered messages. */
  async function runCheckAt(time: string, sendResult?: SendResult) {
    const sender = createFakePushSender(sendResult);
    context.setNow(time);
    await runAlertCheck(context, sender);
    return sender.sends;
  }

  /** Stores a Zagreb reading of `time`, runs a check then, and returns the delivered messages. */
  async function checkAirAt(time: string, concentrations: Concentrations) {
    await saveAirReading(time, concentrations);
    return runCheckAt(time);
  }

  return { context, storeSubscription, saveAirReading, runCheckAt, checkAirAt };
}
