import { getEaqi } from '../air/scale.js';
import { POLLUTANT_CODES, type AirReading, type Band, type PollutantCode } from '../air/schemas.js';
import { isAirStale } from '../air/staleness.js';

/** The reading that caused an installation's last air alert. */
export interface AirEpisode {
  cityId: string;
  time: string;
  /** The pollutants that were at or above the threshold. */
  pollutants: PollutantCode[];
}

function reachesThreshold(band: Band | undefined, threshold: Band): boolean {
  return band !== undefined && getEaqi(band) >= getEaqi(threshold);
}

/** Returns the newest of the ascending `cityReadings` if it is fresh and reaches `threshold`. */
export function findAlertReading(
  cityReadings: readonly AirReading[],
  threshold: Band,
  now: Date,
): AirReading | undefined {
  const newest = cityReadings.at(-1);
  return newest && !isAirStale(newest.time, now) && reachesThreshold(newest.band, threshold)
    ? newest
    : undefined;
}

export function createEpisode(
  { cityId, time, pollutants }: AirReading,
  threshold: Band,
): AirEpisode {
  return {
    cityId,
    time,
    pollutants: POLLUTANT_CODES.filter((code) =>
      reachesThreshold(pollutants[code]?.band, threshold),
    ),
  };
}

/**
 * Returns whether one of `cityReadings` has measured the city below `threshold` since `episode`
 * began. A reading that lacks one of the episode's pollutants may only reflect a failed sensor.
 * A pollutant absent from all `cityReadings` is not required, or a removed sensor would suppress
 * every later alert.
 */
export function hasEpisodeEnded(
  episode: AirEpisode,
  cityReadings: readonly AirReading[],
  threshold: Band,
): boolean {
  const requiredPollutants = episode.pollutants.filter((code) =>
    cityReadings.some((reading) => reading.pollutants[code]),
  );
  return cityReadings.some(
    (reading) =>
      !reachesThreshold(reading.band, threshold) &&
      Date.parse(reading.time) >= Date.parse(episode.time) &&
      requiredPollutants.every((code) => reading.pollutants[code]),
  );
}
