import { expect, test } from '@playwright/test';

import { enableAirplaneMode, openApp } from '../support/app';
import { API_URL } from '../support/environment';

const MAX_FIRST_SCREEN_BYTES = 12_000;
const TWO_DAYS_MS = 48 * 3_600_000;
const SWIPE_STEP_COUNT = 8;

/** Sends a touch swipe from the centre of `locator`; Playwright's own touchscreen only taps. */
async function swipeFromCenter(locator, { deltaX = 0, deltaY = 0 }) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const box = await locator.boundingBox();
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const x = box.x + box.width / 2 + (deltaX * step) / SWIPE_STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / SWIPE_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openHourlyChart(page) {
  await openApp(page, { path: '/city/osijek' });
  await expect(page.getByRole('slider')).toHaveCount(2);
  const chart = page.getByRole('slider').first();
  return { chart, initialValue: await chart.getAttribute('aria-valuetext') };
}

test('acceptance 11: airplane mode shows cached values, their timestamp and the stale banner', async ({
  page,
}) => {
  await openApp(page);
  const particlesRow = page.getByRole('button', { name: /^PM2\.5.*µg\/m³/ });
  const onlineLabel = await particlesRow.getAttribute('aria-label');
  const [clockTime] = (await page.getByText(/^Measured /).innerText()).match(/\d\d:\d\d/);

  await enableAirplaneMode(page);
  await page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);
  await page.reload();

  await expect(particlesRow).toHaveAttribute('aria-label', onlineLabel);
  await expect(page.getByText(/^Measured /)).toContainText(clockTime);
  await expect(page.getByText('Data may be out of date')).toBeVisible();
  await expect(page.getByText(/You’re offline\. Last updated/)).toBeVisible();
  await expect(page.getByText(/more than 3 hours old/)).toBeVisible();
});

test('the responses behind a first Air screen total under 12 kB gzipped', async ({ page }) => {
  const apiRequests = [];
  page.on('request', (request) => request.url().startsWith(API_URL) && apiRequests.push(request));
  await openApp(page);
  await expect(page.getByRole('slider')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const transfers = await Promise.all(
    apiRequests.map(async (request) => [request.url(), (await request.sizes()).responseBodySize]),
  );
  const totalBytes = transfers.reduce((sum, [, byteCount]) => sum + byteCount, 0);
  expect(totalBytes).toBeGreaterThan(0);
  expect(totalBytes, transfers.join('\n')).toBeLessThan(MAX_FIRST_SCREEN_BYTES);
});

test('a horizontal drag on a chart reads another hour', async ({ page }) => {
  const { chart, initialValue } = await openHourlyChart(page);
  await swipeFromCenter(chart, { deltaX: -100 });
  await expect(chart).not.toHaveAttribute('aria-valuetext', initialValue);
});

test('a vertical swipe on a chart scrolls the screen and keeps the selection', async ({ page }) => {
  const { chart, initialValue } = await openHourlyChart(page);
  const getChartTop = async () => (await chart.boundingBox()).y;
  const initialTop = await getChartTop();
  await swipeFromCenter(chart, { deltaY: -160 });
  await expect.poll(getChartTop).toBeLessThan(initialTop - 80);
  await expect(chart).toHaveAttribute('aria-valuetext', initialValue);
});
