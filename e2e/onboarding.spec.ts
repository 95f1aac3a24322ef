import { getScreen, openTab, pressButtons } from './support/controls';
import { runDevAction } from './support/device';
import { expect, test } from './support/fixtures';
import {
  completeOnboarding,
  expectForecast,
  leaveReveal,
  openSourceStep,
  submitFirstRun,
} from './support/flows';

test('10 km in 50:00 at 30 km a week counts down from 50:00 to 47:30', async ({ page }) => {
  await openSourceStep(page);
  await pressButtons(page, /Enter a run/);
  const recording = await page.evaluateHandle(() => {
    const times = new Set<string>();
    requestAnimationFrame(function recordFrame() {
      const input = document.querySelector<HTMLInputElement>('[data-testid="reveal-countdown"]');
      if (input) times.add(input.value);
      requestAnimationFrame(recordFrame);
    });
    return times;
  });

  await submitFirstRun(page);

  await expect(page.getByTestId('reveal-time')).toHaveText('47:30');
  const shownTimes = await recording.evaluate((times) => [...times]);
  expect(shownTimes).toEqual([...shownTimes].sort().reverse());
  expect(shownTimes.filter((time) => time < '47:30' || time > '50:00')).toEqual([]);
  expect(shownTimes.length).toBeGreaterThan(2);
  await expect(getScreen(page)).toContainText("2:30 faster than today's 50:00");
  await expect(getScreen(page)).toContainText('Estimate, not a guarantee');
  await leaveReveal(page);
  await expectForecast(page, '50:00', '47:30');
});

test('the same run predicts a half marathon of 1:50:19 today', async ({ page }) => {
  await completeOnboarding(page, /^Half marathon/);

  // The formula gives 3000 s × 2.10975^1.06 = 6619.2 s, which is 1:50:19.
  await expect(page.getByTestId('today-time')).toHaveText('1:50:19');
});

test('denied Health access offers the run form, and shows in Settings', async ({ page }) => {
  await runDevAction(page, 'setHealthMode', 'denied');
  await openSourceStep(page);

  await pressButtons(page, /Import from Health/, 'Enter a run instead');
  await submitFirstRun(page);
  await leaveReveal(page);

  await openTab(page, 'Settings');
  await expect(getScreen(page)).toContainText(/Health\s*Denied/);
});

test('a Health import supplies the run and the weekly mileage', async ({ page }) => {
  await openSourceStep(page);

  await pressButtons(page, /Import from Health/, 'Continue');
  await expect(page.getByRole('textbox')).toHaveValue('30');
  await pressButtons(page, 'Calculate');
  await leaveReveal(page);

  await expect(getScreen(page)).toContainText('8.0 km in 40:00 on 28 Feb');
  await expectForecast(page, '50:40', '48:08');
});
