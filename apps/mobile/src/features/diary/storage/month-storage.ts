import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { getMonth, type Period } from '../diary-dates';
import { diaryEntrySchema, type DiaryEntry } from '../diary-entry';

const DIARY_KEY_PREFIX = 'diary/';
/** One row per month, because Android cannot read a row above 2 MB. */
const MONTH_KEY_PREFIX = `${DIARY_KEY_PREFIX}v1/`;
const QUARANTINE_KEY_PREFIX = `${DIARY_KEY_PREFIX}quarantine/`;

/** The `entries` of a corrupt month are those that are still valid. */
export type MonthRow = { month: string; entries: DiaryEntry[] } & (
  { status: 'loaded' | 'failed' } | { status: 'corrupt'; text: string }
);

interface CorruptText {
  month: string;
  text: string;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/** Returns the months that have a row, ascending, without reading any row. */
export async function listStoredMonths(): Promise<string[]> {
  return (await listKeys(MONTH_KEY_PREFIX)).map((key) => key.slice(MONTH_KEY_PREFIX.length));
}

function parseJsonArray(text: string): unknown[] | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function parseMonthRow(month: string, text: string): MonthRow {
  const items = parseJsonArray(text);
  const entries = (items ?? [])
    .flatMap((item) => diaryEntrySchema.safeParse(item).data ?? [])
    .filter((entry) => getMonth(entry.date) === month);
  if (entries.length === items?.length) return { month, entries, status: 'loaded' };
  return { month, entries, status: 'corrupt', text };
}

/** Never rejects, so that one unreadable month does not hide the others. */
export function readMonthRow(month: string): Promise<MonthRow> {
  return AsyncStorage.getItem(MONTH_KEY_PREFIX + month).then(
    (text) => parseMonthRow(month, text ?? '[]'),
    () => ({ month, entries: [], status: 'failed' }),
  );
}

/** Validates `entries`, so that a row is never written which a later read would reject. */
function serializeEntries(entries: DiaryEntry[]): string {
  const validEntries = entries.map((entry) => diaryEntrySchema.parse(entry));
  return JSON.stringify(validEntries.sort((left, right) => (left.date < right.date ? -1 : 1)));
}

/** Writes `rows` in one batch, and removes the row of a month without entries. */
export async function writeMonthRows(rows: readonly MonthRow[]): Promise<void> {
  const keyValuePairs = rows
    .filter((row) => row.entries.length > 0)
    .map((row): [string, string] => [MONTH_KEY_PREFIX + row.month, serializeEntries(row.entries)]);
  const emptyKeys = rows
    .filter((row) => row.entries.length === 0)
    .map((row) => MONTH_KEY_PREFIX + row.month);
  if (keyValuePairs.length > 0) await AsyncStorage.multiSet(keyValuePairs);
  if (emptyKeys.length > 0) await AsyncStorage.multiRemove(emptyKeys);
}

export async function quarantineText({ month, text }: CorruptText): Promise<void> {
  await AsyncStorage.setItem(`${QUARANTINE_KEY_PREFIX}${month}/${randomUUID()}`, text);
}

export async function readQuarantinedTexts(): Promise<CorruptText[]> {
  const keys = await listKeys(QUARANTINE_KEY_PREFIX);
  return Promise.all(
    keys.map(async (key) => ({
      month: getMonth(key.slice(QUARANTINE_KEY_PREFIX.length)),
      text: (await AsyncStorage.getItem(key)) ?? '',
    })),
  );
}

export async function removeAllRows(): Promise<void> {
  const keys = await listKeys(DIARY_KEY_PREFIX);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function listRowEntries(rows: readonly MonthRow[]): DiaryEntry[] {
  return rows.flatMap((row) => row.entries);
}

export function listPeriodEntries(rows: readonly MonthRow[], period: Period): DiaryEntry[] {
  return listRowEntries(rows).filter(
    ({ date }) => date >= period.startDate && date <= period.endDate,
  );
}

export function listUnreadableMonths(rows: readonly MonthRow[]): string[] {
  return rows.filter((row) => row.status !== 'loaded').map((row) => row.month);
}
