import { expect, test } from '@playwright/test';

import { enableAirplaneMode, openApp, recordRequests, transformResponse } from '../support/app';
import { API_URL } from '../support/environment';

const HOUR_MS = 3_600_000;

const getCard = (page) => page.getByRole('link', { name: 'Sponsored' });

test('acceptance 12: Air shows no sponsor card once the cached one has expired', async ({
  page,
}) => {
  const validTo = new Date(Date.now() + HOUR_MS).toISOString();
  await transformResponse(page, '/sponsors', (cards) =>
    cards.map((card) => ({ ...card, validTo })),
  );
  await openApp(page);
  await expect(getCard(page)).toContainText('Sample partner: city bikes');

  await enableAirplaneMode(page);
  await page.reload();
  await expect(getCard(page)).toBeVisible();

  await page.clock.setSystemTime(validTo);
  await page.reload();
  await expect(page.getByText('Pollutants', { exact: true })).toBeVisible();
  await expect(getCard(page)).toHaveCount(0);
});

test('a sponsor card makes no request to the sponsor', async ({ page }) => {
  const requestLines = recordRequests(page);
  const imageResponse = page.waitForResponse(`${API_URL}/sponsors/images/sample-glasses.png`);
  await openApp(page, { path: '/pollen' });

  await expect(getCard(page)).toContainText('Sample partner: sunglasses');
  await getCard(page).scrollIntoViewIfNeeded();
  expect((await imageResponse).status()).toBe(200);
  expect(requestLines.filter((line) => line.includes('example.com'))).toEqual([]);
});
