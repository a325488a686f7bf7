import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createEntry,
  createPollenCopies,
  createSeasonEntries,
  getMonthKey,
} from '@test/diary-fixtures';
import { readDiaryRows, readStoredEntries, storeEntries } from '@test/diary-storage';
import { TODAY } from '@test/fixtures';
import { resetStores } from '@test/resettable-zustand';

import { collectBackup } from '../backup/backup-export';
import { MAX_BACKUP_BYTE_COUNT, serializeBackup } from '../backup/backup-format';
import { listMonths } from '../diary-dates';
import { eraseDiary, readMonths, repairMonth, updateMonths } from './diary-store';
import { readQuarantinedTexts } from './month-storage';

const ANDROID_MAX_ROW_BYTE_COUNT = 2_000_000;
const ANDROID_MAX_DATABASE_BYTE_COUNT = 50_000_000;

const validEntry = createEntry(TODAY);
const corruptText = JSON.stringify([{ date: '2026-08-01' }, validEntry]);

describe('ten years of daily entries with full notes and 25 allergens', () => {
  const levels = Object.fromEntries(
    Array.from({ length: 25 }, (_, index) => [`allergen-${index}`, 3]),
  );
  const entries = createSeasonEntries(TODAY, 3653, {
    note: '🤧'.repeat(500),
    pollen: createPollenCopies(levels),
  });

  beforeEach(() =>
    updateMonths(listMonths(entries.map(({ date }) => date)), (_, month) =>
      entries.filter(({ date }) => date.startsWith(month)),
    ),
  );

  it('survive a restart', async () => {
    resetStores();
    expect(JSON.stringify(await readStoredEntries())).toBe(JSON.stringify(entries));
  });

  it('fit the row limit and the database cap of Android', async () => {
    const byteCounts = Object.values(await readDiaryRows()).map((text) => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_ROW_BYTE_COUNT);
    expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(
      ANDROID_MAX_DATABASE_BYTE_COUNT,
    );
  });

  it('give a backup within the import limit', async () => {
    const backupText = serializeBackup((await collectBackup()).backup, 0);
    expect(Buffer.byteLength(backupText)).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
  });
});

describe('a corrupt month', () => {
  beforeEach(async () => {
    await storeEntries([createEntry('2026-07-01')]);
    await AsyncStorage.setItem(getMonthKey(TODAY), corruptText);
  });

  it('leaves the other months and its own valid entries readable', async () => {
    expect(await readMonths()).toMatchObject([
      { month: '2026-07', status: 'loaded', entries: [{ date: '2026-07-01' }] },
      { month: '2026-08', status: 'corrupt', entries: [validEntry] },
    ]);
  });

  it('keeps its valid entries in a repair', async () => {
    await repairMonth('2026-08');
    expect(await readMonths(['2026-08'])).toMatchObject([
      { status: 'loaded', entries: [validEntry] },
    ]);
  });

  it('is copied to quarantine by a repair', async () => {
    await repairMonth('2026-08');
    expect(await readQuarantinedTexts()).toEqual([{ month: '2026-08', text: corruptText }]);
  });

  it('is unchanged when the copy to quarantine fails', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(repairMonth('2026-08')).rejects.toThrow('Disk full');
    expect(await AsyncStorage.getItem(getMonthKey(TODAY))).toBe(corruptText);
  });
});

it('erases valid, corrupt and quarantined rows, and no others', async () => {
  await AsyncStorage.multiSet([
    [getMonthKey('2026-06'), '['],
    [getMonthKey(TODAY), corruptText],
    ['preferences/v1', '{}'],
  ]);
  await repairMonth('2026-08');
  await eraseDiary();
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences/v1']);
});
