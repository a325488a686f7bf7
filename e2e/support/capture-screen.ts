import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { resources } from '../../apps/mobile/src/i18n/resources';
import { openApp } from './app';
import { scaleFonts } from './scale-fonts';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screens');
const MAX_IMAGE_HEIGHT = 2600;
const SETTLE_DELAY_MS = 400;

const VARIANTS = {
  'light-en-390': { colorScheme: 'light', language: 'en', width: 390, height: 844 },
  'dark-hr-320': { colorScheme: 'dark', language: 'hr', width: 320, height: 640 },
  'dark-en-390': { colorScheme: 'dark', language: 'en', width: 390, height: 844 },
  'large-hr-320': { colorScheme: 'light', language: 'hr', width: 320, height: 640, fontScale: 1.4 },
};

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
function measureOverflow() {
  const root = document.querySelector('[aria-modal="true"]') ?? document;
  const scrollViews = [...root.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function findSeriousViolations(page) {
  // Keyboard access to scroll views is a browser concern that the phone app does not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/**
 * Captures one state in every variant at its full scroll height, and checks its accessibility.
 * `prepare` runs before the app opens. `show` brings the state on screen and waits for it.
 * Both receive `{ page, text }`, where `text` holds the messages of the variant's language.
 */
export function captureScreen(name, { prepare, show, preferences, ...appOptions }) {
  for (const [variantName, { colorScheme, language, width, height, fontScale }] of Object.entries(
    VARIANTS,
  )) {
    test(`${name} @${variantName}`, async ({ page }) => {
      const pageErrors = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      const context = { page, text: resources[language] };
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      await prepare?.(context);
      await openApp(page, { ...appOptions, preferences: { language, ...preferences } });
      await show(context);
      await page.waitForTimeout(SETTLE_DELAY_MS);

      if (fontScale) await page.evaluate(scaleFonts, fontScale);
      const fullHeight = Math.min(
        MAX_IMAGE_HEIGHT,
        height + (await page.evaluate(measureOverflow)),
      );
      await page.setViewportSize({ width, height: fullHeight });
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`) });

      expect(await findSeriousViolations(page)).toEqual([]);
      expect(pageErrors).toEqual([]);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
