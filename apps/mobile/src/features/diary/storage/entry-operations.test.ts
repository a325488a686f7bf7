import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEntry, getMonthKey } from '@test/diary-fixtures';
import { createSources, readDiaryRows, readStoredEntries, storeEntries } from '@test/diary-storage';
import { createPollenLevel, NOW, TODAY } from '@test/fixtures';

import { completeStoredEntries, deleteEntry, saveEntry } from './entry-operations';

const sources = createSources({ pollenLevels: [createPollenLevel('ragweed', 3)] });
const readStoredDates = async () => (await readStoredEntries()).map((entry) => entry.date);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('saveEntry', () => {
  it('keeps one entry per date, with its id and createdAt', async () => {
    const entry = createEntry(TODAY, { note: 'Kept' });
    await storeEntries([entry]);
    await saveEntry(TODAY, { score: 5 }, sources);
    expect(await readStoredEntries()).toEqual([
      { ...entry, score: 5, updatedAt: '2026-08-28T07:35:00.000Z' },
    ]);
  });

  it('keeps the city of an entry that is edited after a change of city', async () => {
    await saveEntry(TODAY, { score: 1 }, sources);
    await saveEntry(TODAY, { score: 2 }, createSources({ cityId: 'split' }));
    expect(await readStoredEntries()).toMatchObject([
      { conditions: { cityId: 'zagreb', pollen: [{ level: 3 }] } },
    ]);
  });

  it('increases updatedAt after the clock is set back', async () => {
    await storeEntries([createEntry(TODAY, { updatedAt: '2026-08-28T20:00:00.000Z' })]);
    await saveEntry(TODAY, { score: 5 }, sources);
    expect(await readStoredEntries()).toMatchObject([{ updatedAt: '2026-08-28T20:00:00.001Z' }]);
  });

  it('keeps updatedAt when no field changes', async () => {
    const entry = createEntry(TODAY);
    await storeEntries([entry]);
    await saveEntry(TODAY, { score: entry.score, symptoms: [] }, sources);
    expect(await readStoredEntries()).toEqual([entry]);
  });

  it('persists both of two concurrent saves in one month', async () => {
    await Promise.all([
      saveEntry(TODAY, { score: 1 }, sources),
      saveEntry('2026-08-27', { score: 2 }, sources),
    ]);
    expect(await readStoredDates()).toEqual(['2026-08-27', TODAY]);
  });

  it('persists a save that follows a failed one', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
    await expect(saveEntry('2026-08-27', { score: 1 }, sources)).rejects.toThrow('Disk full');
    await saveEntry(TODAY, { score: 2 }, sources);
    expect(await readStoredDates()).toEqual([TODAY]);
  });

  it.each([
    ['a future date', '2026-08-29', { score: 1 }],
    ['a date that does not exist', '2026-02-30', { score: 1 }],
    ['score 6', TODAY, { score: 6 }],
    ['a note of 501 characters', TODAY, { score: 1, note: 'a'.repeat(501) }],
  ])('rejects %s', async (_, date, changes) => {
    await expect(saveEntry(date, changes, sources)).rejects.toThrow();
    expect(await readDiaryRows()).toEqual({});
  });

  it('accepts a note of 500 emoji', async () => {
    const note = '🤧'.repeat(500);
    await saveEntry(TODAY, { score: 1, note }, sources);
    expect(await readStoredEntries()).toMatchObject([{ note }]);
  });
});

describe('deleteEntry', () => {
  it('keeps the other entries of the month', async () => {
    await storeEntries([createEntry('2026-08-27'), createEntry(TODAY)]);
    await deleteEntry(TODAY);
    expect(await readStoredDates()).toEqual(['2026-08-27']);
  });

  it('removes the row with the last entry of a month', async () => {
    await storeEntries([createEntry(TODAY)]);
    await deleteEntry(TODAY);
    expect(await readDiaryRows()).toEqual({});
  });
});

describe('completeStoredEntries', () => {
  it('completes a copy without changing updatedAt', async () => {
    const entry = createEntry(TODAY);
    await storeEntries([entry]);
    await completeStoredEntries(sources);
    expect(await readStoredEntries()).toMatchObject([
      { updatedAt: entry.updatedAt, conditions: { pollen: [{ level: 3 }] } },
    ]);
  });

  it('writes nothing when every copy is current', async () => {
    await saveEntry(TODAY, { score: 1 }, sources);
    AsyncStorage.multiSet.mockClear();
    await completeStoredEntries(sources);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('does not restore a concurrently deleted entry', async () => {
    await storeEntries([createEntry(TODAY)]);
    await Promise.all([deleteEntry(TODAY), completeStoredEntries(sources)]);
    expect(await readStoredEntries()).toEqual([]);
  });
});

describe.each([
  [
    'saveEntry',
    () => expect(saveEntry(TODAY, { score: 5 }, sources)).rejects.toThrow('unreadable'),
  ],
  ['deleteEntry', () => expect(deleteEntry(TODAY)).rejects.toThrow('unreadable')],
  ['completeStoredEntries', () => completeStoredEntries(sources)],
])('%s never writes over', (_, runOperation) => {
  it('a row whose read failed', async () => {
    await storeEntries([createEntry(TODAY)]);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    await runOperation();
    expect(await readStoredEntries()).toEqual([createEntry(TODAY)]);
  });

  it.each([
    ['truncated JSON', JSON.stringify([createEntry(TODAY)]).slice(0, -9)],
    ['JSON that is not an array', 'null'],
    [
      'a row with one invalid entry',
      JSON.stringify([createEntry('2026-08-01', { score: 9 }), createEntry(TODAY)]),
    ],
  ])('%s', async (_, text) => {
    await AsyncStorage.setItem(getMonthKey(TODAY), text);
    await runOperation();
    expect(await readDiaryRows()).toEqual({ [getMonthKey(TODAY)]: text });
  });
});
