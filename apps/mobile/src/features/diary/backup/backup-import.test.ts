import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { listDatesEndingAt } from '@/time/calendar-date';
import {
  createBackupText,
  createEntry,
  createSeasonEntries,
  getMonthKey,
  MARKUP_NOTE,
} from '@test/diary-fixtures';
import { readDiaryRows, readStoredEntries, storeEntries } from '@test/diary-storage';
import { TODAY } from '@test/fixtures';

import { eraseDiary, readMonths, repairMonth } from '../storage/diary-store';
import { listUnreadableMonths } from '../storage/month-storage';
import { collectBackup } from './backup-export';
import { parseBackup, serializeBackup } from './backup-format';
import { applyImport, countImportedEntries, planImport } from './backup-import';

const createEditedEntry = (date, hour) =>
  createEntry(date, { updatedAt: `${TODAY}T0${hour}:00:00Z` });
const planEntries = (entries) => planImport({ entries, unreadableMonths: [] }, TODAY);
const importEntries = async (entries) => applyImport(await planEntries(entries));

async function transferDiary() {
  const backupText = serializeBackup((await collectBackup()).backup, 0);
  await eraseDiary();
  await applyImport(await planImport(parseBackup(Buffer.from(backupText)), TODAY));
}

it('round-trips a note with markup, quotes, č and emoji', async () => {
  const entries = createSeasonEntries(TODAY, 40, { note: MARKUP_NOTE });
  await storeEntries(entries);
  await transferDiary();
  expect(await readStoredEntries()).toEqual(entries);
});

it('plans additions, replacements and kept dates without writing', async () => {
  const storedEntries = ['2026-08-01', '2026-08-02', '2026-08-03'].map((date) =>
    createEditedEntry(date, 2),
  );
  await storeEntries(storedEntries);
  const plan = await planEntries(
    [1, 2, 3, 4].map((day) => createEditedEntry(`2026-08-0${day}`, day)),
  );
  expect(plan).toMatchObject({
    keptCount: 2,
    replacingEntries: [{ date: '2026-08-03' }],
    addedEntries: [{ date: '2026-08-04' }],
  });
  expect(await readStoredEntries()).toEqual(storedEntries);
});

it('compares updatedAt as an instant, not as text', async () => {
  await storeEntries([createEditedEntry(TODAY, 5)]);
  const plan = await planEntries([createEntry(TODAY, { updatedAt: `${TODAY}T06:00:00+02:00` })]);
  expect(plan.keptCount).toBe(1);
});

it('keeps an entry that was saved after the plan was made', async () => {
  const plan = await planEntries([createEditedEntry(TODAY, 1)]);
  await storeEntries([createEditedEntry(TODAY, 2)]);
  await applyImport(plan);
  expect(await readStoredEntries()).toEqual([createEditedEntry(TODAY, 2)]);
});

it('rejects when a month becomes unreadable after the plan was made', async () => {
  const plan = await planEntries([createEntry(TODAY)]);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await expect(applyImport(plan)).rejects.toThrow('2026-08');
});

describe('with an entry dated tomorrow', () => {
  const entries = [createEntry(TODAY), createEntry('2026-08-29')];

  it('restores only the other entries', async () => {
    await storeEntries(entries);
    await transferDiary();
    expect(await readStoredEntries()).toEqual([entries[0]]);
  });

  it('names its date in the plan', async () => {
    expect(await planEntries(entries)).toMatchObject({ futureDates: ['2026-08-29'], keptCount: 0 });
  });
});

describe('with a corrupt month', () => {
  const corruptText = '[{"note":"Recoverable by hand';

  beforeEach(() => AsyncStorage.setItem(getMonthKey('2026-07'), corruptText));

  it('imports the other months and names the skipped one', async () => {
    const plan = await planEntries([createEntry('2026-07-01'), createEntry(TODAY)]);
    await applyImport(plan);
    expect(plan.skippedMonths).toEqual(['2026-07']);
    expect(Object.values(await readDiaryRows())).toEqual([
      corruptText,
      JSON.stringify([createEntry(TODAY)]),
    ]);
  });

  it('backs up its raw text and reports the backup as incomplete', async () => {
    expect(await collectBackup()).toMatchObject({
      backup: { unreadableMonths: [{ month: '2026-07', text: corruptText }] },
      incompleteMonths: ['2026-07'],
    });
  });

  it('still backs up its raw text after a repair', async () => {
    await repairMonth('2026-07');
    expect(await collectBackup()).toMatchObject({
      backup: { unreadableMonths: [{ month: '2026-07', text: corruptText }] },
      incompleteMonths: [],
    });
  });

  it('names it when the backup is imported', async () => {
    const { backup } = await collectBackup();
    expect((await planImport(backup, TODAY)).incompleteMonths).toEqual(['2026-07']);
  });
});

describe('properties', () => {
  const dates = listDatesEndingAt('2026-08-04', 8);
  const entryArbitrary = fc
    .record({
      date: fc.constantFrom(...dates),
      hour: fc.integer({ min: 0, max: 3 }),
      score: fc.integer({ min: 0, max: 5 }),
      note: fc.string({ unit: 'binary', maxLength: 500 }),
    })
    .map(({ date, hour, ...fields }) => ({ ...createEditedEntry(date, hour), ...fields }));
  const diaryArbitrary = fc
    .uniqueArray(entryArbitrary, { selector: (entry) => entry.date, maxLength: dates.length })
    .map((entries) => entries.toSorted((left, right) => left.date.localeCompare(right.date)));

  function assertProperty(...propertyArguments) {
    return fc.assert(fc.asyncProperty(...propertyArguments).beforeEach(eraseDiary), {
      seed: 20260828,
    });
  }

  it('restores any diary from its backup', () =>
    assertProperty(diaryArbitrary, async (entries) => {
      await storeEntries(entries);
      await transferDiary();
      expect(await readStoredEntries()).toEqual(entries);
    }));

  it('keeps the newest entry of every date, and the stored one in a tie', () =>
    assertProperty(diaryArbitrary, fc.array(entryArbitrary), async (stored, imported) => {
      await storeEntries(stored);
      await importEntries(imported);
      const newestFirst = [...stored, ...imported].sort((left, right) =>
        right.updatedAt.localeCompare(left.updatedAt),
      );
      const expectedEntries = dates.flatMap(
        (date) => newestFirst.find((entry) => entry.date === date) ?? [],
      );
      expect(await readStoredEntries()).toEqual(expectedEntries);
    }));

  it('has nothing to import the second time', () =>
    assertProperty(diaryArbitrary, fc.array(entryArbitrary), async (stored, imported) => {
      await storeEntries(stored);
      await importEntries(imported);
      expect(countImportedEntries(await planEntries(imported))).toBe(0);
    }));

  it('rejects a file with a changed byte, or imports it into readable rows', () => {
    const backupText = createBackupText(createSeasonEntries(TODAY, 2, { note: MARKUP_NOTE }));
    return assertProperty(fc.nat(backupText.length - 1), fc.nat(255), async (index, byte) => {
      const result = parseBackup(Buffer.from(backupText).fill(byte, index, index + 1));
      if (!result.reason) await applyImport(await planImport(result, TODAY));
      expect(listUnreadableMonths(await readMonths())).toEqual([]);
    });
  });
});
