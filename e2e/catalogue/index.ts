/** Every screen and sheet in every state. The accessibility test and the screenshots share it. */
import { expect, type Page } from '@playwright/test';

import { getScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { ACCOUNT_GROUPS } from './account';
import { ACTIVITY_GROUPS } from './activity';
import { FREE_GROUPS } from './free';
import { ONBOARDING_GROUPS } from './onboarding';
import { PRO_GROUPS } from './pro';
import type { RunnerProfile } from './profiles';
import { RUN_GROUPS } from './runs';
import { SETTINGS_GROUPS } from './settings';
import type { ScreenState } from './types';

const GROUPS = [
  ...ONBOARDING_GROUPS,
  ...FREE_GROUPS,
  ...RUN_GROUPS,
  ...PRO_GROUPS,
  ...SETTINGS_GROUPS,
  ...ACCOUNT_GROUPS,
  ...ACTIVITY_GROUPS,
];

async function waitForState(page: Page, { text }: ScreenState): Promise<void> {
  const layers = getScreen(page).or(page.getByRole('dialog')).or(page.getByRole('alert'));
  const element = layers.getByText(text).last();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  // Sheets fade in. Only spinners animate forever.
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => animation.effect?.getTiming().iterations !== 1),
  );
}

/** Declares one test for each group, which calls `inspectState` in each of its states. */
export function declareCatalogueTests(
  profile: RunnerProfile,
  inspectState: (page: Page, stateName: string) => Promise<void>,
): void {
  for (const group of GROUPS) {
    test.describe(() => {
      test.use({ clock: group.usesBackend ? 'real' : 'fixed', reducedMotion: 'reduce' });

      test(group.name, async ({ page, account }) => {
        for (const state of group.states) {
          await test.step(state.name, async () => {
            await state.enter(page, profile, account);
            await waitForState(page, state);
            await inspectState(page, state.name);
          });
        }
      });
    });
  }
}
