import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { WidgetLayout } from '@/adapters/widgets/widget-layout';
import type { WidgetTimeline, WidgetTimelines } from '@/adapters/widgets/widget-publisher';
import { getPollenStaleInstant } from '@/features/pollen/pollen-freshness';
import { shiftDate } from '@/time/calendar-date';
import { getZagrebDate, getZagrebInstant } from '@/time/zagreb-time';

import { MAX_COLORED_AGE_HOURS } from './air-widget-content';
import { buildAirWidgetLayout } from './air-widget-layout';
import { buildPollenWidgetLayout } from './pollen-widget-layout';
import type { WidgetData } from './widget-data';

/** Longer than any forecast, so the entry that stays on screen last holds no pollen level. */
const TIMELINE_DAY_COUNT = 7;

/** Returns the first minute after each full hour of the age of the widget's reading. */
function listReadingAgeInstants({ city, readings }: WidgetData): number[] {
  const reading = readings?.find(({ cityId }) => cityId === city?.airCityId);
  if (!reading) return [];
  return Array.from(
    { length: MAX_COLORED_AGE_HOURS },
    (_, index) =>
      Date.parse(reading.time) + (index + 1) * millisecondsInHour + millisecondsInMinute,
  );
}

/** Returns the entry for `now`, and one for each later instant at which the layout changes. */
function buildTimeline(
  buildLayout: (instant: number) => WidgetLayout,
  now: number,
  instants: number[],
): WidgetTimeline {
  const timeline: WidgetTimeline = [{ startsAt: now, layout: buildLayout(now) }];
  const futureInstants = instants.filter((instant) => instant > now);
  let previousJson = JSON.stringify(timeline[0].layout);
  for (const startsAt of futureInstants.sort((left, right) => left - right)) {
    const layout = buildLayout(startsAt);
    const json = JSON.stringify(layout);
    if (json !== previousJson) timeline.push({ startsAt, layout });
    previousJson = json;
  }
  return timeline;
}

export function buildWidgetTimelines(data: WidgetData, now: number): WidgetTimelines {
  const today = getZagrebDate(now);
  const midnights = Array.from({ length: TIMELINE_DAY_COUNT }, (_, index) =>
    getZagrebInstant(shiftDate(today, index + 1), 0),
  );
  const airInstants = [...midnights, ...listReadingAgeInstants(data)];
  const pollenInstants = [...midnights, getPollenStaleInstant(data.pollenLevels ?? []) ?? now];
  return {
    AirWidget: buildTimeline((instant) => buildAirWidgetLayout(data, instant), now, airInstants),
    PollenWidget: buildTimeline(
      (instant) => buildPollenWidgetLayout(data, instant),
      now,
      pollenInstants,
    ),
  };
}
