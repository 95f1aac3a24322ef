import {
  dragSlider,
  getButton,
  getScreen,
  openTab,
  pressButtons,
  selectOption,
} from './support/controls';
import { runDevAction } from './support/device';
import { expect, test } from './support/fixtures';
import { completeOnboarding, expectForecast, subscribe } from './support/flows';

const WEEKLY_TARGETS = '49:35 49:13 48:55 48:39 48:25 48:13 48:03 47:54 47:47 47:40 47:35 47:30';

test.beforeEach(({ page }) => completeOnboarding(page));

test('a free runner who taps Marathon gets the Paywall', async ({ page }) => {
  await selectOption(page, 'Marathon, locked');

  await expect(getScreen(page)).toContainText('Twelve Out Pro');
  await expect(getButton(page, 'Subscribe for $39.99 a year')).toBeVisible();
});

test('a purchase unlocks Plan and What-if without a restart', async ({ page }) => {
  for (const tab of ['Plan', 'What-if'] as const) {
    await openTab(page, tab);
    await expect(getScreen(page)).toContainText('Twelve Out Pro');
  }

  await pressButtons(page, 'Subscribe for $39.99 a year');

  await expect(page.getByRole('slider')).toBeVisible();
  await openTab(page, 'Plan');
  await expect(getButton(page, /^Week \d+,/)).toHaveCount(12);
});

test('10 km more each week forecasts 94% of the time today', async ({ page }) => {
  await subscribe(page);
  await openTab(page, 'What-if');

  await dragSlider(page, 10);

  await expect(page.getByTestId('what-if-time')).toHaveText('47:00');
  await expect(getScreen(page)).toContainText('30 s faster');
});

test("the chart follows a drag, and shows that week's target", async ({ page }) => {
  await subscribe(page);

  await getScreen(page)
    .getByText('Week 4', { exact: true })
    .dragTo(getScreen(page).getByText('Week 8', { exact: true }), { force: true });

  await expect(getScreen(page)).toContainText('Week 8 · 47:54');
});

test('switching to miles changes the paces in Plan, and not the times', async ({ page }) => {
  const rows = getButton(page, /^Week \d+,/);
  await subscribe(page);
  await openTab(page, 'Plan');
  await expect(rows).toContainText(WEEKLY_TARGETS.split(' '));
  await expect(rows.last()).toContainText('4:45 /km');

  await openTab(page, 'Settings');
  await selectOption(page, 'mi');
  await openTab(page, 'Plan');

  await expect(rows.last()).toContainText('7:39 /mi');
  await expect(rows.filter({ hasText: '/mi' })).toContainText(WEEKLY_TARGETS.split(' '));
});

test('a lapse locks Pro and deletes nothing', async ({ page }) => {
  await subscribe(page);
  await openTab(page, 'What-if');
  await dragSlider(page, 10);
  await pressButtons(page, 'Save scenario');

  await runDevAction(page, 'expireSubscription');

  for (const tab of ['Plan', 'What-if'] as const) {
    await openTab(page, tab);
    await expect(getScreen(page)).toContainText('Your subscription has ended');
  }
  await openTab(page, 'Home');
  await expect(page.getByRole('radio', { name: 'locked' })).toHaveCount(3);
  await expectForecast(page, '50:00', '47:30');

  await subscribe(page);
  await openTab(page, 'What-if');
  await expect(getScreen(page)).toContainText('+10 km a week');
});
