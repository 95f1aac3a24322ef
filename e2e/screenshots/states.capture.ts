import type { Page } from '@playwright/test';

import { declareCatalogueTests } from '../catalogue';
import { PROFILES } from '../catalogue/profiles';
import { getScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { PHONES, SCREENSHOT_DIRECTORY } from './phones';

/** A screen that scrolls further than this gets a second picture, of its end. */
const MIN_SCROLL_DISTANCE = 24;

async function captureState(page: Page, pathPrefix: string): Promise<void> {
  await page.screenshot({ path: `${pathPrefix}.png` });

  const topLayer = getScreen(page).or(page.getByRole('dialog')).last();
  const scrollView = await topLayer.evaluateHandle((layer) =>
    [...layer.querySelectorAll('div')].findLast(
      (div) => getComputedStyle(div).overflowY === 'auto',
    ),
  );
  const scrollDistance = await scrollView.evaluate((element) => {
    if (!element) return 0;
    const initialOffset = element.scrollTop;
    element.scrollTop = element.scrollHeight;
    return element.scrollTop - initialOffset;
  });
  if (scrollDistance > MIN_SCROLL_DISTANCE) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.screenshot({ path: `${pathPrefix}.end.png` });
  }
  await scrollView.evaluate((element, distance) => {
    if (element) element.scrollTop -= distance;
  }, scrollDistance);
}

for (const [phoneName, phone] of Object.entries(PHONES)) {
  for (const [profileName, profile] of Object.entries(PROFILES)) {
    const variantName = `${phoneName}-${profileName}`;

    test.describe(variantName, () => {
      test.use(phone);

      declareCatalogueTests(profile, (page, stateName) =>
        captureState(page, `${SCREENSHOT_DIRECTORY}/${variantName}/${stateName}`),
      );
    });
  }
}
