import { getScreen, openTab, pressButtons, selectOption, dragSlider } from './support/controls';
import { expect, test } from './support/fixtures';
import { addRun, completeOnboarding, expectForecast, fillRun, subscribe } from './support/flows';

const SLOWER_RUN = { distance: 10, time: '55:00' };

test.beforeEach(({ page }) => completeOnboarding(page));

test('choosing the slower of two runs bases the forecast on it', async ({ page }) => {
  await addRun(page, SLOWER_RUN);
  await expectForecast(page, '50:00', '47:30');

  await pressButtons(page, 'Change');
  await selectOption(page, /10.0 km in 55:00/);

  await expect(getScreen(page)).toContainText(/Based on:\s*10.0 km in 55:00 on 3 Mar/);
  await expectForecast(page, '55:00', '52:15');
});

test('5 km in 10:00 is refused with a pace error', async ({ page }) => {
  await pressButtons(page, 'Add run');
  await fillRun(page, { distance: 5, time: '10:00' });

  await pressButtons(page, 'Save run');

  await expect(page.getByRole('alert')).toContainText('a pace of 2:00 /km');
  await pressButtons(page, 'Close', 'Discard', 'Change');
  await expect(page.getByRole('radio')).toHaveText([/10.0 km in 50:00/]);
});

test('runs, choices, scenarios and Pro are still there after a restart', async ({ page }) => {
  await subscribe(page);
  await addRun(page, SLOWER_RUN);
  await pressButtons(page, 'Change');
  await selectOption(page, /10.0 km in 55:00/);
  await openTab(page, 'Settings');
  await selectOption(page, 'mi');
  await openTab(page, 'What-if');
  await dragSlider(page, 6);
  await pressButtons(page, 'Save scenario');
  await expect(getScreen(page)).toContainText('Scenario saved');

  await page.reload();

  await expectForecast(page, '55:00', '52:15');
  await openTab(page, 'What-if');
  await expect(getScreen(page)).toContainText('+6 mi a week');
  await openTab(page, 'Home');
  await pressButtons(page, 'Change');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect(page.getByRole('radio', { checked: true })).toContainText('6.2 mi in 55:00');
});
