import type { Page } from '@playwright/test';

import { getButton, getScreen, openTab, pressButtons } from './support/controls';
import { runDevAction } from './support/device';
import { expect, test } from './support/fixtures';
import { addRun, completeOnboarding, expectForecast, subscribe } from './support/flows';

/** Moves the clock through `weeks`, and checks that Home and Plan follow. */
async function advanceThroughWeeks(page: Page, weeks: number[]): Promise<void> {
  for (const week of weeks) {
    await runDevAction(page, 'advanceDays', 7);
    await openTab(page, 'Plan');
    await expect(getButton(page, /, this week,/)).toHaveAccessibleName(RegExp(`^Week ${week},`));
    await openTab(page, 'Home');
    await expect(getScreen(page)).toContainText(`Week ${week} of 12`);
  }
}

test('a runner follows all 12 weeks, then starts a new plan', async ({ page }) => {
  const progressLink = getButton(page, /Progress/);
  await completeOnboarding(page);
  await subscribe(page);
  await expect(getScreen(page)).toContainText('Week 1 starts Monday');

  await test.step('a race in week 3 is ahead of plan, and adjusts the targets', async () => {
    await advanceThroughWeeks(page, [1, 2, 3]);
    await addRun(page, { distance: 10, time: '48:20' });
    await expect(progressLink).toContainText('35 s ahead of plan');
    await openTab(page, 'Plan');
    await expect(getButton(page, /^Week 12,/)).toContainText(/45:55\s*Adjusted 46:56/);
    await pressButtons(page, /^Week 12,/);
    await expect(page.getByRole('listitem').last()).toContainText('46:56');
    await pressButtons(page, 'Back');
  });

  await test.step('five weeks with no hard effort ask for one', async () => {
    await advanceThroughWeeks(page, [4, 5, 6, 7, 8]);
    await expect(progressLink).toContainText('Time for a hard effort');
  });

  await test.step('the last race is judged against the first forecast', async () => {
    await advanceThroughWeeks(page, [9, 10, 11, 12]);
    await addRun(page, { distance: 10, time: '46:40' });
    await runDevAction(page, 'advanceDays', 7);
    await expect(getScreen(page)).toContainText('You beat your forecast by 50 s.');
  });

  await test.step('the new plan starts from that race', async () => {
    await pressButtons(page, 'Start a new 12 weeks');
    await expect(getScreen(page)).toContainText('Week 1 starts Monday');
    await advanceThroughWeeks(page, [1]);
    await expectForecast(page, '46:40', '44:20');
    await expect(progressLink).toContainText('On track');
  });
});
