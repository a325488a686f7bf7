import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { requestLog } from '@test/api-server';
import { createSeasonEntries, MARKUP_NOTE } from '@test/diary-fixtures';
import { readDiaryRows, readStoredEntries, storeEntries } from '@test/diary-storage';
import { TODAY } from '@test/fixtures';
import { pressLabel, pressText } from '@test/press';
import { renderApp, restartApp } from '@test/render-app';

const EMPTY_TEXT = 'No entries yet. Log how you feel today.';
const url = '/diary';

/** Returns the requests that `action` causes, as sorted lines with their headers and bodies. */
async function recordRequests(action) {
  requestLog.length = 0;
  await action();
  const lines = requestLog.map(async (request) =>
    [request.method, request.url, ...request.headers, await request.text()].join(' '),
  );
  return (await Promise.all(lines)).sort();
}

async function pressLabels(...labels) {
  for (const label of labels) await pressLabel(label);
}

it('acceptance 8: adding, editing and deleting an entry each survive a restart and send no request', async () => {
  async function changeAndRestart(...labels) {
    expect(await recordRequests(() => pressLabels(...labels))).toEqual([]);
    await restartApp({ url });
  }

  await renderApp({ url });
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

  await changeAndRestart(
    'Friday, 28 August: No entry',
    '3, Moderate symptoms',
    'Sneezing',
    'Save entry',
  );
  expect(screen.getByText('Moderate symptoms')).toBeOnTheScreen();
  expect(screen.getByText('Sneezing')).toBeOnTheScreen();

  await changeAndRestart('Edit today’s entry', '4, Severe symptoms', 'Cough', 'Save entry');
  expect(screen.getByText('Severe symptoms')).toBeOnTheScreen();
  expect(screen.getByText('Sneezing, cough')).toBeOnTheScreen();

  await changeAndRestart('Edit today’s entry', 'Delete entry', 'Delete');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('sends identical requests at launch with an empty and a full diary', async () => {
  const emptyDiaryRequests = await recordRequests(() => renderApp({ url }));

  await AsyncStorage.clear();
  const conditions = {
    cityId: 'osijek',
    cityName: 'Osijek',
    regionId: 'slavonia',
    pollen: [],
    air: null,
  };
  await storeEntries(createSeasonEntries(TODAY, 400, { conditions }));
  const fullDiaryRequests = await recordRequests(() => renderApp({ url }));

  expect(emptyDiaryRequests).toContainEqual(
    expect.stringContaining('/pollen/levels?regionId=central'),
  );
  expect(fullDiaryRequests).toEqual(emptyDiaryRequests);
});

it('sends no request from any diary screen, even when the cache is out of date', async () => {
  await storeEntries(createSeasonEntries(TODAY, 60));
  await renderApp({ url: '/more' });
  jest.setSystemTime(new Date('2026-08-28T18:00:00Z'));

  const requests = await recordRequests(async () => {
    await pressLabels('Diary', 'Previous month', /^Wednesday, 1 July:/, 'Close');
    await pressText('Your patterns');
    await pressLabels('Back', 'Report and backup', 'Share PDF report');
    await pressText('Save a backup');
  });
  expect(requests).toEqual([]);
});

describe('Erase diary', () => {
  async function openEraseConfirmation() {
    await storeEntries(createSeasonEntries(TODAY, 40, { note: MARKUP_NOTE }));
    const services = await renderApp({ url });
    await pressLabel('More');
    await pressText('Erase diary');
    return services;
  }

  it('removes every entry and temporary export after confirmation', async () => {
    const { files } = await openEraseConfirmation();
    await pressLabels('Erase all entries', 'Diary');
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(await readDiaryRows()).toEqual({});
    expect(files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('removes nothing when canceled', async () => {
    await openEraseConfirmation();
    await pressLabel('Cancel');
    expect(await readStoredEntries()).toHaveLength(40);
  });
});
