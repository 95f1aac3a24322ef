import { buffer } from 'node:stream/consumers';

import { getButton, getScreen, openTab, pressButtons } from './support/controls';
import { runDevAction } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addRun,
  completeOnboarding,
  expectForecast,
  openSourceStep,
  signInFromSettings,
  signInFromWelcome,
  subscribe,
} from './support/flows';

test.use({ clock: 'real' });

test('a run added offline reaches a second device after reconnecting', async ({
  page,
  openDevice,
}) => {
  await completeOnboarding(page);
  await signInFromSettings(page);
  await openTab(page, 'Home');
  const secondDevice = await openDevice();
  await signInFromWelcome(secondDevice);

  await page.context().setOffline(true);
  await addRun(page, { distance: 10, time: '48:20' });

  await expect(getScreen(page)).toContainText('Offline – showing saved forecast');
  await expectForecast(page, '48:20', '45:55');
  await expectForecast(secondDevice, '50:00', '47:30');

  await page.context().setOffline(false);

  await expectForecast(secondDevice, '48:20', '45:55');
  await expect(getScreen(secondDevice)).toContainText('10.0 km in 48:20');
  await expect(getScreen(page)).not.toContainText('Offline');
});

test("a run logged at the activity service updates Pro's open Home screen", async ({ page }) => {
  // "Updated" shows whole minutes, so the first forecast has to be from an earlier time.
  await runDevAction(page, 'advanceDays', -2);
  await completeOnboarding(page);
  await runDevAction(page, 'resetTime');
  await subscribe(page);
  await signInFromSettings(page);
  await pressButtons(page, 'Connect Test Tracker');
  await expect(getButton(page, 'Disconnect Test Tracker')).toBeVisible();
  await openTab(page, 'Home');
  const lastUpdated = getScreen(page).getByText(/^Updated /);
  const previousText = await lastUpdated.innerText();

  await runDevAction(page, 'logActivityRun', { distanceM: 10_000, durationS: 2900 });

  await expectForecast(page, '48:20', '45:55');
  await expect(lastUpdated).not.toHaveText(previousText);
});

test('deleting the account clears both devices, and signing in again starts empty', async ({
  page,
  openDevice,
}) => {
  await completeOnboarding(page);
  await signInFromSettings(page);
  const secondDevice = await openDevice();
  await signInFromWelcome(secondDevice);
  await expectForecast(secondDevice, '50:00', '47:30');

  await pressButtons(page, /Delete account/, 'Delete everything');

  await expect(getButton(secondDevice, 'Get started')).toBeVisible();
  await signInFromWelcome(page);
  await expect(getScreen(page)).toContainText('Your forecast will be saved to your account');
  await openSourceStep(page);
  await expect(getScreen(page)).not.toContainText('Your best run');
});

test('exporting downloads an archive of runs and forecasts', async ({ page }) => {
  await completeOnboarding(page);
  await signInFromSettings(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, /Export my data/),
  ]);

  // A zip archive stores its file names uncompressed.
  const archive = (await buffer(await download.createReadStream())).toString('latin1');
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(archive).toContain('runs.csv');
  expect(archive).toContain('forecasts.csv');
});
