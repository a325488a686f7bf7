import { randomUUID } from 'expo-crypto';

import {
  completeConditions,
  createConditions,
  type ConditionSources,
} from '../conditions/day-conditions';
import { getLocalDate, getMonth, listMonths } from '../diary-dates';
import { DEFAULT_ENTRY_DETAILS, type DiaryEntry, type EntryFields } from '../diary-entry';
import { updateMonths } from './diary-store';

/** Omitted fields keep their stored value. */
type EntryChanges = Pick<EntryFields, 'score'> & Partial<EntryFields>;

function createEntry(date: string, changes: EntryChanges, sources: ConditionSources): DiaryEntry {
  const today = getLocalDate(Date.now());
  if (date > today) throw new RangeError(`date must not be after ${today}, received ${date}.`);
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    date,
    ...DEFAULT_ENTRY_DETAILS,
    ...changes,
    createdAt: timestamp,
    updatedAt: timestamp,
    conditions: createConditions(date, sources),
  };
}

function editEntry(entry: DiaryEntry, changes: EntryChanges): DiaryEntry {
  const editedEntry = { ...entry, ...changes };
  if (JSON.stringify(editedEntry) === JSON.stringify(entry)) return entry;
  // `updatedAt` increases even after the clock is set back, so an older backup never wins an import.
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(entry.updatedAt) + 1)).toISOString();
  return { ...editedEntry, updatedAt };
}

/** Replaces the entry of `date` with the result of `getReplacement`; undefined deletes it. */
async function replaceEntry(
  date: string,
  getReplacement: (entry: DiaryEntry | undefined) => DiaryEntry | undefined,
): Promise<void> {
  const month = getMonth(date);
  const { skippedMonths } = await updateMonths([month], (entries) => {
    const replacement = getReplacement(entries.find((entry) => entry.date === date));
    return entries.filter((entry) => entry.date !== date).concat(replacement ?? []);
  });
  if (skippedMonths.length > 0) throw new Error(`The diary row of month ${month} is unreadable.`);
}

export function saveEntry(
  date: string,
  changes: EntryChanges,
  sources: ConditionSources,
): Promise<void> {
  return replaceEntry(date, (entry) =>
    entry ? editEntry(entry, changes) : createEntry(date, changes, sources),
  );
}

export function deleteEntry(date: string): Promise<void> {
  return replaceEntry(date, () => undefined);
}

/**
 * Completes the copies of the entries that `sources` cover, without changing `updatedAt`. It never
 * rejects: after a failed write the next call completes the same entries.
 */
export async function completeStoredEntries(sources: ConditionSources): Promise<void> {
  const months = listMonths([...sources.pollenLevels, ...sources.airTrend].map(({ date }) => date));
  try {
    await updateMonths(months, (entries) =>
      entries.map((entry) => ({
        ...entry,
        conditions: completeConditions(entry.conditions, entry.date, sources),
      })),
    );
  } catch (error) {
    console.warn(`Failed to complete the diary entries of months ${months.join(', ')}.`, error);
  }
}
