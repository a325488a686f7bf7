import type { AirReading } from '../air/schemas.js';
import { findCity } from '../cities/catalog.js';
import type { PollenLevel } from '../pollen/schemas.js';
import { formatZagrebDate, formatZagrebTime, MINUTE_MS } from '../time/zagreb-time.js';
import { createEpisode, findAlertReading, hasEpisodeEnded, type AirEpisode } from './air-rules.js';
import { buildAirMessage, buildPollenMessage, type AlertMessage } from './messages.js';
import { findAlertLevels } from './pollen-rules.js';
import type { AlertKind } from './push-sender.js';
import { countMinutesUntilQuietTime, isQuietTime } from './quiet-hours.js';
import type { StoredSubscription } from './tables.js';

const MAX_DELIVERY_DELAY_MINUTES = 60;

export interface Conditions {
  /** Each monitored city's recent readings, oldest first. */
  readingsByCityId: ReadonlyMap<string, readonly AirReading[]>;
  pollenLevels: readonly PollenLevel[];
}

interface AlertContent extends AlertMessage {
  kind: AlertKind;
  /** The episode that an air alert opens. */
  airEpisode?: AirEpisode;
}

export interface Alert extends AlertContent {
  /** The AlertLog key. */
  key: string;
  installId: string;
  pushToken: string;
  expiresAt: Date;
}

interface AlertPlan {
  /** The installations whose air episode is over, so that the next rise alerts them again. */
  endedEpisodeInstallIds: string[];
  /** The alerts whose condition holds. The daily limit applies later, when they are claimed. */
  alerts: Alert[];
}

function planAirAlert(
  { cityId, airBand, airEpisode, language }: StoredSubscription,
  { readingsByCityId }: Conditions,
  now: Date,
): { episodeEnded: boolean; content?: AlertContent } {
  const airCityId = findCity(cityId)?.airCityId;
  if (!airBand || !airCityId) return { episodeEnded: airEpisode !== null };

  const cityReadings = readingsByCityId.get(airCityId) ?? [];
  const isInEpisode =
    airEpisode?.cityId === airCityId && !hasEpisodeEnded(airEpisode, cityReadings, airBand);
  if (isInEpisode) return { episodeEnded: false };

  const reading = findAlertReading(cityReadings, airBand, now);
  return {
    episodeEnded: airEpisode !== null,
    content: reading && {
      kind: 'air',
      airEpisode: createEpisode(reading, airBand),
      ...buildAirMessage(reading, cityId, language),
    },
  };
}

function planPollenAlert(
  subscription: StoredSubscription,
  todayLevels: readonly PollenLevel[],
  clockTime: string,
): AlertContent | undefined {
  const levels = findAlertLevels(subscription, todayLevels, clockTime);
  if (levels.length === 0) return undefined;
  return {
    kind: 'pollen',
    ...buildPollenMessage(levels, subscription.regionId, subscription.language),
  };
}

/** A delayed message must not arrive during the quiet hours either. */
function calculateExpiry(subscription: StoredSubscription, now: Date, clockTime: string): Date {
  const minuteCount = Math.min(
    MAX_DELIVERY_DELAY_MINUTES,
    countMinutesUntilQuietTime(subscription, clockTime),
  );
  return new Date((Math.floor(now.getTime() / MINUTE_MS) + minuteCount) * MINUTE_MS);
}

/** Decides, without I/O, what a check at `now` does for `subscriptions`. */
export function planAlerts(
  subscriptions: readonly StoredSubscription[],
  conditions: Conditions,
  now: Date,
): AlertPlan {
  const today = formatZagrebDate(now);
  const clockTime = formatZagrebTime(now);
  const todayLevels = conditions.pollenLevels.filter(({ date }) => date === today);
  const plan: AlertPlan = { endedEpisodeInstallIds: [], alerts: [] };

  for (const subscription of subscriptions) {
    const { installId, pushToken } = subscription;
    const air = planAirAlert(subscription, conditions, now);
    if (air.episodeEnded) plan.endedEpisodeInstallIds.push(installId);
    if (isQuietTime(subscription, clockTime)) continue;

    const expiresAt = calculateExpiry(subscription, now, clockTime);
    for (const content of [air.content, planPollenAlert(subscription, todayLevels, clockTime)]) {
      if (!content) continue;
      plan.alerts.push({
        ...content,
        key: `${today}/${content.kind}/${installId}`,
        installId,
        pushToken,
        expiresAt,
      });
    }
  }
  return plan;
}
