import { getMonth, listMonths } from '../diary-dates';
import { indexEntriesByDate, type DiaryEntry } from '../diary-entry';
import { readMonths, updateMonths } from '../storage/diary-store';
import { listRowEntries, listUnreadableMonths } from '../storage/month-storage';
import type { Backup } from './backup-format';

export interface ImportPlan {
  addedEntries: DiaryEntry[];
  replacingEntries: DiaryEntry[];
  /** The number of dates whose stored entry is as new as the backup's, or newer. */
  keptCount: number;
  /** The backup's months that are unreadable on this device, and so are not written. */
  skippedMonths: string[];
  /** The months that were unreadable when the backup was made. */
  incompleteMonths: string[];
  /** The backup's dates after today, ascending. Their entries are not written. */
  futureDates: string[];
}

function isNewerEntry(candidate: DiaryEntry, entry: DiaryEntry | undefined): boolean {
  return !entry || Date.parse(candidate.updatedAt) > Date.parse(entry.updatedAt);
}

/** Returns the entry with the latest `updatedAt` of each date. The first one wins a tie. */
function selectNewestEntries(entries: readonly DiaryEntry[]): DiaryEntry[] {
  const entriesByDate = new Map<string, DiaryEntry>();
  for (const entry of entries) {
    if (isNewerEntry(entry, entriesByDate.get(entry.date))) entriesByDate.set(entry.date, entry);
  }
  return [...entriesByDate.values()];
}

/** Returns what an import of `backup` would change. It writes nothing. */
export async function planImport(backup: Backup, today: string): Promise<ImportPlan> {
  const rows = await readMonths(listMonths(backup.entries.map((entry) => entry.date)));
  const storedEntries = indexEntriesByDate(listRowEntries(rows));
  const skippedMonths = listUnreadableMonths(rows);
  const backupEntries = selectNewestEntries(backup.entries);
  const candidates = backupEntries.filter(
    ({ date }) => date <= today && !skippedMonths.includes(getMonth(date)),
  );
  const newerEntries = candidates.filter((entry) =>
    isNewerEntry(entry, storedEntries.get(entry.date)),
  );
  return {
    addedEntries: newerEntries.filter((entry) => !storedEntries.has(entry.date)),
    replacingEntries: newerEntries.filter((entry) => storedEntries.has(entry.date)),
    keptCount: candidates.length - newerEntries.length,
    skippedMonths,
    incompleteMonths: listMonths(backup.unreadableMonths.map(({ month }) => month)),
    futureDates: backupEntries
      .map(({ date }) => date)
      .filter((date) => date > today)
      .sort(),
  };
}

export function countImportedEntries(plan: ImportPlan): number {
  return plan.addedEntries.length + plan.replacingEntries.length;
}

/** Merges against a fresh read, so an entry saved after `plan` was made is not replaced. */
export async function applyImport(plan: ImportPlan): Promise<void> {
  const entriesByMonth: Record<string, DiaryEntry[]> = {};
  for (const entry of [...plan.addedEntries, ...plan.replacingEntries]) {
    (entriesByMonth[getMonth(entry.date)] ??= []).push(entry);
  }
  const { skippedMonths } = await updateMonths(Object.keys(entriesByMonth), (entries, month) =>
    selectNewestEntries(entries.concat(entriesByMonth[month] ?? [])),
  );
  if (skippedMonths.length > 0) {
    throw new Error(`The diary rows of months ${skippedMonths.join(', ')} became unreadable.`);
  }
}
