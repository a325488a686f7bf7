import { getMeasurementDate, type Series } from '../air/measurement.js';
import { shiftDate } from '../time/zagreb-time.js';
import {
  parseSeriesCatalog,
  parseSeriesExport,
  POLLUTANT_IDS,
  RAW_HOURLY_TYPE_ID,
  type ParsedExport,
} from './air-parser.js';
import { buildPortalUrl, formatPortalDate, type AirPortal } from './air-portal.js';

/** The portal silently cuts a response to its oldest 1,000 rows. */
const MAX_DAYS_PER_REQUEST = 40;

export async function fetchSeriesCatalog(portal: AirPortal): Promise<Series[]> {
  const url = buildPortalUrl(portal, '/rs/podatak/frm/gg', { t: 'false', i: 'false' });
  return parseSeriesCatalog(await portal.client.fetchText(url));
}

/** Returns the series' valid values from `startTime` to `endTime`, both inclusive. */
export async function fetchSeriesValues(
  portal: AirPortal,
  { station, pollutant }: Series,
  startTime: number,
  endTime: number,
): Promise<ParsedExport> {
  const result: ParsedExport = { values: new Map(), skippedRowCount: 0 };
  const endDate = getMeasurementDate(endTime);
  let firstDate = getMeasurementDate(startTime);
  while (firstDate <= endDate) {
    const lastDate = shiftDate(firstDate, MAX_DAYS_PER_REQUEST - 1);
    const url = buildPortalUrl(portal, '/rs/podatak/export/json', {
      postaja: String(station.id),
      polutant: String(POLLUTANT_IDS[pollutant]),
      tipPodatka: String(RAW_HOURLY_TYPE_ID),
      vrijemeOd: formatPortalDate(firstDate),
      vrijemeDo: formatPortalDate(lastDate < endDate ? lastDate : endDate),
    });
    const { values, skippedRowCount } = parseSeriesExport(await portal.client.fetchText(url));
    // A row dated in the future would become the newest reading and never turn stale.
    for (const [time, value] of values) {
      if (time >= startTime && time <= endTime) result.values.set(time, value);
    }
    result.skippedRowCount += skippedRowCount;
    firstDate = shiftDate(lastDate, 1);
  }
  return result;
}
