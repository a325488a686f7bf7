import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { getCenter, getMarker, zoomTowardsMarker } from '../support/outline-map';

const MONITORED_CITY_COUNT = 29;

/** Returns the digit and the fill colour of the badge inside `locator`. */
function readBadge(locator) {
  return locator.getByText(/^\d$/).evaluate((digit) => ({
    text: digit.textContent,
    color: getComputedStyle(digit.parentElement).backgroundColor,
  }));
}

async function listRowLabels(page) {
  const rows = page.getByTestId('ranking-row');
  await expect(rows).toHaveCount(MONITORED_CITY_COUNT);
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('acceptance 3: a marker opens City detail with the same index and colour', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Map', exact: true }).tap();
  const marker = getMarker(page, 'Osijek');
  const markerBadge = await readBadge(marker);

  await marker.tap();

  await expect(page.getByRole('heading', { name: 'Osijek' })).toBeVisible();
  expect(await readBadge(page.getByRole('img', { name: /of 6/ }))).toEqual(markerBadge);
});

test('acceptance 4: the toggle reverses the ranking and stale cities stay at the end', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Ranking' }).tap();
  const labels = await listRowLabels(page);
  const rankedLabels = labels.filter((label) => label.includes(', rank '));
  const unrankedLabels = labels.slice(rankedLabels.length);
  expect(rankedLabels.length).toBeGreaterThan(1);
  expect(unrankedLabels[0]).toMatch(/^Zadar, index \d, Last measured/);

  await page.getByRole('radio', { name: 'Worst first' }).tap();

  await expect
    .poll(() => listRowLabels(page))
    .toEqual([...rankedLabels.reverse(), ...unrankedLabels]);
});

test('panning and zooming reach a city that a larger one covers', async ({ page }) => {
  await openApp(page, { path: '/air-map' });
  await zoomTowardsMarker(page, 'Split', 4);

  await getMarker(page, 'Kaštela').tap();

  await expect(page.getByRole('heading', { name: 'Kaštela' })).toBeVisible();
});

test('a tap on a pollen region shows that region', async ({ page }) => {
  await openApp(page, { path: '/pollen-map' });
  const station = await getCenter(getMarker(page, 'Northern Dalmatia and Lika'));

  await page.touchscreen.tap(station.x + 10, station.y - 40);

  await expect(page.getByRole('heading', { name: 'Northern Dalmatia and Lika' })).toBeVisible();
});
