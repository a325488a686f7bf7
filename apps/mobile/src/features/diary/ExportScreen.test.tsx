import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createBackupText, createEntry, getMonthKey } from '@test/diary-fixtures';
import { readStoredEntries, storeEntries } from '@test/diary-storage';
import { pressLabel, pressText } from '@test/press';
import { renderApp } from '@test/render-app';

import { MAX_BACKUP_BYTE_COUNT } from './backup/backup-format';

const storedEntries = [
  createEntry('2026-08-03', { note: 'Private note' }),
  createEntry('2026-08-20'),
];

let files;

beforeEach(async () => {
  await storeEntries(storedEntries);
  ({ files } = await renderApp({ url: '/diary-export' }));
});

describe('report', () => {
  it('includes notes only after the user chooses them', async () => {
    await pressLabel('Share PDF report');
    await pressText('Include my notes');
    await pressLabel('Share PDF report');
    expect(files.sharePdf.mock.calls.map(([, html]) => html.includes('Private note'))).toEqual([
      false,
      true,
    ]);
  });

  it('covers only the chosen dates', async () => {
    await pressText('Last day');
    await pressLabel(/^Monday, 3 August/);
    await pressLabel('Share PDF report');
    const [fileName, html] = files.sharePdf.mock.lastCall;
    expect(fileName).toBe('lahor-report-2026-07-30-2026-08-03.pdf');
    expect(html.match(/<td>\d+ Aug 2026/g)).toEqual(['<td>3 Aug 2026']);
  });

  it('says that a period has no entries', async () => {
    await pressText('First day');
    await pressLabel('Next month');
    await pressLabel(/^Friday, 21 August/);
    await pressLabel('Share PDF report');
    expect(screen.getByText('There are no entries in this period.')).toBeOnTheScreen();
  });

  it('says that printing failed', async () => {
    files.sharePdf.mockRejectedValue(new Error('Print failed'));
    await pressLabel('Share PDF report');
    expect(screen.getByText(/Couldn’t create the report/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  it('shares every entry in a versioned file', async () => {
    await pressText('Save a backup');
    const [fileName, json] = files.shareJson.mock.lastCall;
    expect(fileName).toBe('lahor-diary-2026-08-28.json');
    expect(JSON.parse(json)).toMatchObject({
      format: 'lahor-diary',
      version: 1,
      entries: storedEntries,
    });
  });

  it('names a corrupt month before it shares', async () => {
    await AsyncStorage.setItem(getMonthKey('2025-03'), '[{"id":');
    await pressText('Save a backup');
    expect(screen.getByText('Some entries couldn’t be read: March 2025')).toBeOnTheScreen();
    await pressText('Save it anyway');
    expect(files.shareJson).toHaveBeenCalledTimes(1);
  });
});

describe('import', () => {
  const backupEntries = [
    createEntry('2026-05-01'),
    createEntry('2026-05-02'),
    createEntry('2026-08-03', { score: 5, updatedAt: '2026-08-04T10:00:00Z' }),
  ];

  async function pickFile(content) {
    files.selectFile(content);
    await pressText('Import a backup');
  }

  it('says what it will add and replace before it changes anything', async () => {
    await pickFile(createBackupText(backupEntries));
    expect(screen.getByLabelText('New entries to add: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Older entries to replace: 1')).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual(storedEntries);
  });

  it('merges the backup after confirmation', async () => {
    await pickFile(createBackupText(backupEntries));
    await pressLabel('Import');
    expect(screen.getByText('3 entries imported')).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual([...backupEntries, storedEntries[1]]);
  });

  it.each([
    [
      'The file is larger than 25 MB.',
      () => createBackupText(backupEntries).padEnd(MAX_BACKUP_BYTE_COUNT + 1),
    ],
    [
      'Entry 4 has a missing or invalid value in “score”.',
      () => createBackupText([...backupEntries, createEntry('2026-08-05', { score: 7 })]),
    ],
  ])('changes nothing and says: %s', async (expectedText, createContent) => {
    await pickFile(createContent());
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual(storedEntries);
  });
});
