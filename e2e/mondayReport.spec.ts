import { getScreen, openTab, toggleSwitch } from './support/controls';
import { runDevAction } from './support/device';
import { expect, test } from './support/fixtures';
import { addRun, completeOnboarding } from './support/flows';

const REPORT_TEXT = 'Last week: 10 km. Your 10K forecast moved from 47:30 to 45:55.';
/** 08:00 in New York, on the day after the clocks go forward. */
const DELIVERY_TIME = '2027-03-15T12:00:00.000Z';

test.use({ timezoneId: 'America/New_York' });

test("Monday's 08:00 notification reports the week, and opens Home", async ({ page }) => {
  await completeOnboarding(page);
  await runDevAction(page, 'advanceDays', 7);
  await addRun(page, { distance: 10, time: '48:20' });
  await openTab(page, 'Settings');

  await toggleSwitch(page, 'Monday report');

  await expect
    .poll(async () => (await runDevAction(page, 'getFakeStatus')).scheduledNotifications[0])
    .toEqual({ text: REPORT_TEXT, deliverAt: DELIVERY_TIME });
  await runDevAction(page, 'setTime', DELIVERY_TIME);
  await runDevAction(page, 'pressNotification');
  await expect(getScreen(page)).toContainText(REPORT_TEXT);
});
