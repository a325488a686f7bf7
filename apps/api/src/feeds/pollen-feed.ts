import { REGIONS } from '../pollen/catalog.js';
import type { FeedClient } from './feed-client.js';
import { parsePollenPage, parseStationIds, type PollenPage } from './pollen-parser.js';

type StationResult = { regionId: string } & (PollenPage | { error: unknown });

export interface PollenFeed {
  /** Returns one result for each region. Rejects only if the station selector cannot be read. */
  fetchStations: (today: string) => Promise<StationResult[]>;
}

export function createPollenFeed(feedUrl: string, client: FeedClient): PollenFeed {
  async function fetchPage(
    stationName: string,
    stationId: string | undefined,
    today: string,
  ): Promise<PollenPage> {
    if (!stationId) throw new Error(`Pollen page: select[name=title] has no option ${stationName}`);
    const url = new URL(feedUrl);
    url.searchParams.set('title', stationId);
    return parsePollenPage(await client.fetchText(url), stationName, today);
  }

  return {
    async fetchStations(today) {
      // The ids shift whenever the institute adds a city, so every run reads them again.
      const stationNames = REGIONS.map(({ stationName }) => stationName);
      const stationIds = parseStationIds(await client.fetchText(feedUrl), stationNames);
      return Promise.all(
        REGIONS.map(({ id: regionId, stationName }) =>
          fetchPage(stationName, stationIds.get(stationName), today).then(
            (page) => ({ regionId, ...page }),
            (error: unknown) => ({ regionId, error }),
          ),
        ),
      );
    },
  };
}
