import { millisecondsInMinute } from 'date-fns/constants';

/** Twice the poll interval: an older response was restored or predates a suspension of the app. */
const MAX_RESPONSE_AGE_MS = 10 * millisecondsInMinute;

export type FreshnessCause = 'offline' | 'server' | 'updating' | 'outage' | 'delayed';

interface FreshnessState {
  isOnline: boolean;
  hasRequestFailed: boolean;
  isFeedFailing: boolean;
  /** True when the shown measurement is older than its feed's limit. */
  isStale: boolean;
  responseAgeMs: number;
}

/** Returns why the shown data may be out of date, or undefined when it is current. */
export function findFreshnessCause(state: FreshnessState): FreshnessCause | undefined {
  if (!state.isOnline) return 'offline';
  if (state.hasRequestFailed) return 'server';
  // An old response says nothing about what the source has published since.
  if (state.responseAgeMs > MAX_RESPONSE_AGE_MS) return state.isStale ? 'updating' : undefined;
  if (state.isFeedFailing) return 'outage';
  return state.isStale ? 'delayed' : undefined;
}
