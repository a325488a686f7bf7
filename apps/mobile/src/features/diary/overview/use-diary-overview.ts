import { useState } from 'react';

import { getMonth, listMonths } from '../diary-dates';
import type { DiaryEntry } from '../diary-entry';
import { useDiaryStore } from '../storage/diary-store';
import { listRowEntries, type MonthRow } from '../storage/month-storage';
import { useMonthRows } from '../storage/use-month-rows';
import { useToday } from '../use-today';

export interface DiaryOverview {
  today: string;
  calendarMonth: string;
  /** The months on screen. */
  rows: MonthRow[];
  /** Undefined until it has been read. */
  currentRow: MonthRow | undefined;
  /** The entries of the calendar's month and of the earlier months on screen, newest first. */
  listedEntries: DiaryEntry[];
  isEmpty: boolean;
  hasEarlierEntries: boolean;
  showMonth: (month: string) => void;
  showEarlierEntries: () => void;
}

/** The state of the Diary screen. It reads only the months that the screen shows. */
export function useDiaryOverview(): DiaryOverview {
  const today = useToday();
  const storedMonths = useDiaryStore((state) => state.storedMonths);
  const currentMonth = getMonth(today);
  const currentRow = useDiaryStore((state) => state.rowsByMonth[currentMonth]);
  // Undefined follows the current month, also when that changes on a mounted screen.
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [requestedMonthCount, setRequestedMonthCount] = useState(0);

  // Without the previous stored month, the list would be empty at the start of every month.
  const needsPreviousMonth =
    !selectedMonth && currentRow?.entries.every((entry) => entry.date === today);
  const earlierMonthCount = Math.max(requestedMonthCount, needsPreviousMonth ? 1 : 0);
  const calendarMonth = selectedMonth ?? currentMonth;
  const earlierMonths = storedMonths.filter((month) => month < calendarMonth).reverse();
  const listedMonths = [calendarMonth, ...earlierMonths.slice(0, earlierMonthCount)];
  const { rows } = useMonthRows(listMonths([today, ...listedMonths]));

  return {
    today,
    calendarMonth,
    rows,
    currentRow,
    listedEntries: listRowEntries(rows.filter((row) => listedMonths.includes(row.month)))
      .filter((entry) => entry.date !== today)
      .reverse(),
    isEmpty: storedMonths.length === 0,
    hasEarlierEntries: earlierMonths.length > earlierMonthCount,
    showMonth: (month) => {
      setSelectedMonth(month === currentMonth ? undefined : month);
      setRequestedMonthCount(0);
    },
    showEarlierEntries: () => setRequestedMonthCount(earlierMonthCount + 1),
  };
}
