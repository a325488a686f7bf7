import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';

test('acceptance 5: ragweed is listed first after following it', async ({ page }) => {
  // In Split the sample data has a plant with a higher level than ragweed.
  await openApp(page, { path: '/pollen', preferences: { cityId: 'split' } });
  const firstRow = page.getByTestId('pollen-row').first();
  await expect(firstRow).toBeVisible();
  await expect(firstRow).not.toContainText('Ragweed');

  await page.getByRole('button', { name: 'Allergens', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Ragweed' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(firstRow).toContainText('Ragweed');

  await page.reload();
  await expect(firstRow).toContainText('Ragweed');
});
