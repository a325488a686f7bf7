import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { loadMonths, useDiaryStore } from './diary-store';
import type { MonthRow } from './month-storage';

interface MonthRows {
  /** The rows that have been read so far, in the order of `months`. */
  rows: MonthRow[];
  isLoading: boolean;
}

/** Reads `months`, and no others, from device storage and follows their changes. */
export function useMonthRows(months: readonly string[]): MonthRows {
  const rows = useDiaryStore(
    useShallow(({ rowsByMonth }) => months.flatMap((month) => rowsByMonth[month] ?? [])),
  );
  const missingMonths = useDiaryStore(
    useShallow(({ rowsByMonth }) => months.filter((month) => !rowsByMonth[month])),
  );

  useEffect(() => {
    if (missingMonths.length > 0) void loadMonths(missingMonths);
  }, [missingMonths]);

  return { rows, isLoading: missingMonths.length > 0 };
}
