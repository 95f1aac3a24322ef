import { readFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { colors } from '../../frontend/src/theme/colors';
import { SCREENSHOT_DIRECTORY } from './phones';

const STATE_NAMES = ['reveal', 'home-pro', 'plan', 'what-if', 'progress'];

const STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; }
  img { border: 2px solid ${colors.border}; border-radius: 44px; }
`;

test("the README's picture", async ({ page }) => {
  const images = STATE_NAMES.map((name) => {
    const data = readFileSync(`${SCREENSHOT_DIRECTORY}/390x844-5k-km/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${data}">`;
  });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: 'docs/images/screens.png', omitBackground: true });
});
