import { getButton, getScreen, pressButtons } from './support/controls';
import { failDatabase } from './support/faults';
import { expect, test } from './support/fixtures';
import { completeOnboarding, fillRun } from './support/flows';

test('a toast blocks neither the footer nor the top bar', async ({ page }) => {
  await completeOnboarding(page);
  await pressButtons(page, 'Add run');
  await fillRun(page, { distance: 10, time: '48:00' });
  await failDatabase(page);
  await pressButtons(page, 'Save run');
  const dismissButton = getScreen(page).getByRole('button', { name: 'Dismiss message' });
  await expect(dismissButton).toBeVisible();

  // A trial click fails when another element would receive the tap.
  await getButton(page, 'Save run').click({ trial: true });
  await getButton(page, 'Close').click({ trial: true });

  await expect(dismissButton).toBeVisible();
});
