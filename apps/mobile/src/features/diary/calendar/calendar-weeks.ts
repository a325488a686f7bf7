import { getISODay } from 'date-fns/getISODay';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';
import { daysInWeek } from 'date-fns/constants';

import { listDatesEndingAt, shiftDate } from '@/time/calendar-date';

/** Returns the dates of the Monday-to-Sunday weeks that cover `month` (YYYY-MM). */
export function listCalendarWeeks(month: string): string[][] {
  const firstDay = parseISO(month);
  const firstSunday = shiftDate(`${month}-01`, daysInWeek - getISODay(firstDay));
  return Array.from({ length: getWeeksInMonth(firstDay, { weekStartsOn: 1 }) }, (_, weekIndex) =>
    listDatesEndingAt(shiftDate(firstSunday, weekIndex * daysInWeek), daysInWeek),
  );
}
