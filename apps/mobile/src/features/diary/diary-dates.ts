import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { listDatesEndingAt, shiftDate } from '@/time/calendar-date';

export const MIN_ENTRY_DATE = '1900-01-01';

/** Inclusive dates as YYYY-MM-DD. */
export interface Period {
  startDate: string;
  endDate: string;
}

/** Returns the calendar date of `now` in the phone's time zone, as YYYY-MM-DD. */
export function getLocalDate(now: number): string {
  return format(now, 'yyyy-MM-dd');
}

/** Returns the month of `date` as YYYY-MM. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the distinct months of `dates`, ascending. */
export function listMonths(dates: readonly string[]): string[] {
  return [...new Set(dates.map(getMonth))].sort();
}

export function createPeriod(endDate: string, dayCount: number): Period {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function listPeriodDates({ startDate, endDate }: Period): string[] {
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  return listDatesEndingAt(endDate, dayCount);
}

export function listPeriodMonths(period: Period): string[] {
  return listMonths(listPeriodDates(period));
}
