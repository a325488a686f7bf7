import { expect, test } from '@playwright/test';

import { openApp, transformResponse } from '../support/app';

const TEXT_COLOR = 'rgb(44, 53, 49)';
const DIMMED_COLOR = 'rgb(95, 113, 107)';

async function openPollenPreview(page, followedAllergenIds) {
  // The forecast days become measurements, so that a run across midnight still has today's.
  await transformResponse(page, '/pollen/levels', (levels) =>
    levels
      .filter(({ allergenId }) => ['ragweed', 'nettle', 'grasses'].includes(allergenId))
      .map((level) => ({ ...level, measured: true })),
  );
  await openApp(page, { path: '/widgets', preferences: { followedAllergenIds } });
  return page.getByRole('img', { name: /Ragweed:/ });
}

test('acceptance 6: one measured followed allergen is shown with dimmed others', async ({
  page,
}) => {
  const preview = await openPollenPreview(page, ['grasses', 'birch']);

  await expect(preview).toHaveAccessibleName(/^Pollen today\. Grasses:/);
  await expect(preview.getByText('Grasses')).toHaveCSS('color', TEXT_COLOR);
  await expect(preview.getByText('Ragweed')).toHaveCSS('color', DIMMED_COLOR);
  await expect(preview.getByText('Nettle family')).toHaveCSS('color', DIMMED_COLOR);
});

test('acceptance 7: no measured followed allergen gives "Strongest today"', async ({ page }) => {
  const preview = await openPollenPreview(page, ['birch']);

  await expect(preview.getByText('Strongest today')).toBeVisible();
  await expect(preview.getByText('None of your allergens measured today')).toBeVisible();
});
