import { expect, test } from './support/fixtures';

test.use({ isMenuHidden: false });

test('a sample runner stays after a reload, until the app is reset', async ({ page }) => {
  const menuHandle = page.getByRole('button', { name: 'Developer menu' });
  await menuHandle.click();
  await page.getByRole('button', { name: 'Load beginner' }).click();
  await expect(page.getByText('Done: Load beginner')).toBeVisible();

  await page.reload();
  await expect(page.getByText('31:40', { exact: true })).toBeVisible();

  await menuHandle.click();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Reset the app' }).click(),
  ]);
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
