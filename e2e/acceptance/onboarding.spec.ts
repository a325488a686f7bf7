import { expect, test } from '@playwright/test';

import { FRESH_INSTALL, openApp, recordRequests } from '../support/app';
import { API_URL } from '../support/environment';

const NEAR_SPLIT = { latitude: 43.50213, longitude: 16.40823 };

/** Answers the location prompt with a refusal. Returns an object that counts the prompts. */
async function denyLocation(page) {
  const prompts = { count: 0 };
  await page.exposeFunction('recordLocationPrompt', () => prompts.count++);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = async (_onSuccess, onError) => {
      await globalThis.recordLocationPrompt();
      onError({ code: 1, PERMISSION_DENIED: 1 });
    };
  });
  return prompts;
}

test('acceptance 1: with location denied, picking Zagreb shows its index without another prompt', async ({
  page,
  request,
}) => {
  const prompts = await denyLocation(page);
  await openApp(page, { preferences: FRESH_INSTALL });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location isn’t allowed')).toBeVisible();
  await page.getByRole('button', { name: /^Zagreb,/ }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  const readings = await (await request.get(`${API_URL}/air/current`)).json();
  const { eaqi } = readings.find((reading) => reading.cityId === 'zagreb');
  const gauge = page.getByRole('img', { name: `Index ${eaqi} of 6` });
  await expect(page.getByRole('heading', { name: 'Zagreb' })).toBeVisible();
  await expect(gauge).toBeVisible();

  await page.reload();
  await expect(gauge).toBeVisible();
  expect(prompts.count).toBe(1);
});

test('acceptance 2: near Split, Split is suggested and no coordinates are sent or stored', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(NEAR_SPLIT);
  const requestLines = recordRequests(page);
  await openApp(page, { preferences: FRESH_INSTALL });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('heading', { name: 'Split' })).toBeVisible();
  await page.getByRole('button', { name: 'Yes, that’s my city' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await expect(page.getByRole('img', { name: /^Index \d of 6/ })).toBeVisible();

  await expect.poll(() => requestLines.join('\n')).toContain('cityId=split');
  expect(requestLines.join('\n')).not.toMatch(/43\.5|16\.4/);

  // This pattern must not match the cached coordinates of cities or the seconds of a timestamp.
  const storageText = await page.evaluate(() => Object.entries(localStorage).join('\n'));
  expect(storageText).toContain('"isOnboarded":true,"cityId":"split"');
  expect(storageText.match(/(43\.502|16\.408)(?!Z)/g)).toBeNull();
});
