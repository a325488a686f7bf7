import type { FeedClient } from './feed-client.js';

/** The national air portal. Measurements and forecasts share its rate limit, hence one client. */
export interface AirPortal {
  client: FeedClient;
  baseUrl: string;
}

export function buildPortalUrl(
  { baseUrl }: AirPortal,
  path: string,
  query: Record<string, string>,
): string {
  return `${baseUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query).toString()}`;
}

/** Converts YYYY-MM-DD to DD.MM.YYYY. The portal answers an ISO date with an empty 204. */
export function formatPortalDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** NFKC makes the micro sign equal to the Greek mu, and ³ equal to 3. */
export function isConcentrationUnit(unit: string): boolean {
  return unit.normalize('NFKC') === 'μg/m3';
}
