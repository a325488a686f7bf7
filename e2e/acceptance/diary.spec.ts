import { expect, test } from '@playwright/test';

import { createDiaryRows, createEntry, MARKUP_NOTE } from '../../apps/mobile/test/diary-fixtures';
import { openApp, recordRequests } from '../support/app';
import { pickFile, readSharedFile } from '../support/diary';
import { API_URL, APP_URL } from '../support/environment';

const EMPTY_TEXT = 'No entries yet. Log how you feel today.';
const NOON = new Date('2026-08-28T12:00:00+02:00');

const getButton = (page, name) => page.getByRole('button', { name }).last();

test('acceptance 8: diary changes survive a restart and never reach the network', async ({
  page,
}) => {
  const requestLines = recordRequests(page);
  const listServerRequests = () =>
    requestLines.filter((line) => !line.startsWith(`GET ${APP_URL}/`));

  async function saveAndRestart(scoreName, symptomName) {
    await page.getByRole('radio', { name: scoreName }).click();
    await page.getByRole('checkbox', { name: symptomName }).click();
    await getButton(page, 'Save entry').click();
    await expect(page).toHaveURL('/diary');
    await page.reload();
  }

  await page.clock.setFixedTime(NOON);
  await openApp(page, { path: '/diary' });
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await expect
    .poll(() => requestLines.join('\n'))
    .toContain(`${API_URL}/air/history?cityId=zagreb&days=30`);
  await page.waitForLoadState('networkidle');
  const emptyDiaryRequests = new Set(listServerRequests());

  await getButton(page, 'Friday, 28 August').click();
  await saveAndRestart('3, Moderate symptoms', 'Sneezing');
  await expect(page.getByText('Moderate symptoms')).toBeVisible();
  await expect(page.getByText('Sneezing', { exact: true })).toBeVisible();

  await getButton(page, 'Edit today’s entry').click();
  await saveAndRestart('4, Severe symptoms', 'Cough');
  await expect(page.getByText('Severe symptoms')).toBeVisible();
  await expect(page.getByText('Sneezing, cough')).toBeVisible();

  await getButton(page, 'Edit today’s entry').click();
  await getButton(page, 'Delete entry').click();
  await getButton(page, /^Delete$/).click();
  await expect(page).toHaveURL('/diary');
  await page.reload();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  expect(new Set(listServerRequests())).toEqual(emptyDiaryRequests);
  expect(requestLines.join('\n')).not.toMatch(/sneezing|cough|score/i);
});

test('an entry saved at 00:30 keeps its date in another time zone', async ({ page, browser }) => {
  const now = new Date('2026-09-01T00:30:00+02:00');
  await page.clock.setFixedTime(now);
  await openApp(page, { path: '/diary' });
  await page.getByRole('radio', { name: '2, Mild symptoms' }).click();
  await expect(getButton(page, 'Tuesday, 1 September: Mild symptoms')).toBeVisible();

  const storageState = await page.context().storageState();
  const newYorkPage = await browser.newPage({ storageState, timezoneId: 'America/New_York' });
  await newYorkPage.clock.setFixedTime(now);
  await openApp(newYorkPage, { path: '/diary' });
  await expect(newYorkPage.getByText('Today, 31 August')).toBeVisible();
  await expect(getButton(newYorkPage, 'Monday, 31 August: No entry')).toBeVisible();
  await getButton(newYorkPage, 'Next month').click();
  await expect(getButton(newYorkPage, 'Tuesday, 1 September: Mild symptoms')).toBeEnabled();
  await newYorkPage.close();
});

test('a note with markup moves to another phone and stays text in the report', async ({
  page,
  browser,
}) => {
  const storage = createDiaryRows([createEntry('2026-08-20', { note: MARKUP_NOTE })]);
  await openApp(page, { path: '/diary-export', storage });
  const backupText = await readSharedFile(page, getButton(page, 'Save a backup'));

  const secondPage = await browser.newPage();
  await secondPage.clock.setFixedTime(NOON);
  await openApp(secondPage, { path: '/diary-export' });
  await pickFile(secondPage, getButton(secondPage, 'Import a backup'), backupText);
  await getButton(secondPage, /^Import$/).click();
  await secondPage.getByRole('switch', { name: 'Include my notes' }).click();
  const reportHtml = await readSharedFile(secondPage, getButton(secondPage, 'Share PDF report'));
  await secondPage.close();

  await page.goto('about:blank');
  await page.setContent(reportHtml);
  await expect(page.getByText(MARKUP_NOTE)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});
