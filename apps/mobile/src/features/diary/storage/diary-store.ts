import pLimit from 'p-limit';
import { create } from 'zustand';

import type { DiaryEntry } from '../diary-entry';
import {
  listStoredMonths,
  listUnreadableMonths,
  quarantineText,
  readMonthRow,
  removeAllRows,
  writeMonthRows,
  type MonthRow,
} from './month-storage';

interface DiaryState {
  /** The months that have a row, ascending. */
  storedMonths: string[];
  /** True when the storage keys could not be listed, so `storedMonths` is unknown. */
  hasListingFailed: boolean;
  /** The months that a screen has requested. Writes never start from this cache. */
  rowsByMonth: Record<string, MonthRow>;
}

export const useDiaryStore = create<DiaryState>(() => ({
  storedMonths: [],
  hasListingFailed: false,
  rowsByMonth: {},
}));

/** Serialises storage access, so that two read-modify-write cycles cannot interleave. */
const runExclusively = pLimit(1);

async function cacheMonths(months: readonly string[]): Promise<void> {
  const [storedMonths, rows] = await Promise.all([
    listStoredMonths().catch(() => undefined),
    Promise.all(months.map(readMonthRow)),
  ]);
  useDiaryStore.setState(({ rowsByMonth }) => ({
    storedMonths: storedMonths ?? [],
    hasListingFailed: storedMonths === undefined,
    rowsByMonth: { ...rowsByMonth, ...Object.fromEntries(rows.map((row) => [row.month, row])) },
  }));
}

function listCachedMonths(): string[] {
  return Object.keys(useDiaryStore.getState().rowsByMonth);
}

/** Reads `months` into the store, for screens. */
export function loadMonths(months: readonly string[]): Promise<void> {
  return runExclusively(() => cacheMonths(months));
}

/** Reads `months`, by default the whole diary, without keeping them in memory. */
export function readMonths(months?: readonly string[]): Promise<MonthRow[]> {
  return runExclusively(async () =>
    Promise.all((months ?? (await listStoredMonths())).map(readMonthRow)),
  );
}

/**
 * Replaces the entries of each of `months` with the result of `updateEntries`. A month whose read
 * failed or is corrupt is not written; the skipped months are returned.
 */
export function updateMonths(
  months: readonly string[],
  updateEntries: (entries: DiaryEntry[], month: string) => DiaryEntry[],
): Promise<{ skippedMonths: string[] }> {
  return runExclusively(async () => {
    const rows = await Promise.all(months.map(readMonthRow));
    const changedRows = rows
      .filter((row) => row.status === 'loaded')
      .flatMap((row) => {
        const entries = updateEntries(row.entries, row.month);
        return JSON.stringify(entries) === JSON.stringify(row.entries) ? [] : { ...row, entries };
      });

    if (changedRows.length > 0) {
      const staleMonths = listCachedMonths().filter((month) => months.includes(month));
      // A failed batch may be partly written on iOS, so the cache is refreshed in both cases.
      await writeMonthRows(changedRows).finally(() => cacheMonths(staleMonths));
    }
    return { skippedMonths: listUnreadableMonths(rows) };
  });
}

/** Makes a corrupt month writable again: moves its text to quarantine and keeps its valid entries. */
export function repairMonth(month: string): Promise<void> {
  return runExclusively(async () => {
    const row = await readMonthRow(month);
    if (row.status === 'failed') throw new Error(`Failed to read the diary row of month ${month}.`);
    if (row.status === 'corrupt') {
      await quarantineText(row);
      await writeMonthRows([row]);
    }
    await cacheMonths([month]);
  });
}

export function eraseDiary(): Promise<void> {
  return runExclusively(() => removeAllRows().finally(() => cacheMonths(listCachedMonths())));
}
