import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { API_URL } from '../support/environment';

/** Tests share one server, and no other test reads this city. */
const CITY_ID = 'bjelovar';

const zagrebDateFormat = new Intl.DateTimeFormat('en', { timeZone: 'Europe/Zagreb' });

test('acceptance 9: a rise to Poor gives one notification, and a second rise none', async ({
  page,
  request,
}) => {
  const setPoorAir = (poor) =>
    request.post(`${API_URL}/dev/air-level`, {
      data: { cityId: CITY_ID, poor },
      failOnStatusCode: true,
    });
  const startDate = zagrebDateFormat.format();
  await openApp(page, {
    path: '/alerts',
    preferences: { cityId: CITY_ID, quietFrom: '00:00', quietTo: '00:00' },
  });
  const subscribed = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.status() === 204,
  );
  await page.getByRole('switch', { name: 'Air alerts' }).click();
  const { pushToken } = (await subscribed).request().postDataJSON();

  try {
    await page.getByRole('button', { name: 'Sample data' }).click();
    await page.getByRole('button', { name: 'Raise Bjelovar to Poor' }).click();
    await page
      .getByRole('button', { name: 'Bjelovar · Air quality: Poor' })
      .click({ timeout: 45_000 });
    await expect(page).toHaveURL('/');
    await expect(
      page.getByText('Poor', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();

    await setPoorAir(false);
    await setPoorAir(true);
    test.skip(zagrebDateFormat.format() !== startDate, 'The daily limit reset during the test.');
    const sends = await request.get(`${API_URL}/dev/notifications`, {
      params: { token: pushToken },
    });
    expect(await sends.json()).toMatchObject([
      {
        body: expect.stringMatching(
          /^Main pollutant: [^:]+\. Measured at \d\d:00\. Tap for advice\.$/,
        ),
      },
    ]);
  } finally {
    await setPoorAir(false);
  }
});

test('acceptance 10: a denied permission is explained, and the toggle stays off', async ({
  page,
}) => {
  await openApp(page, { path: '/alerts', storage: { 'dev/notification-permission': 'denied' } });
  const toggle = page.getByRole('switch', { name: 'Air alerts' });
  await toggle.click();

  await expect(page.getByText('Notifications aren’t allowed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(toggle).not.toBeChecked();
});
