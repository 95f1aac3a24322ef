/** Finds and operates controls by their role and label, as a screen reader presents them. */
import { expect, type Locator, type Page } from '@playwright/test';

type Label = string | RegExp;

const THUMB_RADIUS = 10;

/** The focused screen. The other tabs and the screens beneath it stay mounted. */
export function getScreen(page: Page): Locator {
  return page.locator('[data-testid="screen"]:not([aria-hidden="true"] *):visible');
}

export function getButton(page: Page, name: Label): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each button in turn. */
export async function pressButtons(page: Page, ...names: Label[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function selectOption(page: Page, name: Label): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, value: number | string): Promise<void> {
  await page.getByRole('textbox', { name: new RegExp(`^${name}`) }).fill(String(value));
}

export async function openTab(
  page: Page,
  name: 'Home' | 'Plan' | 'What-if' | 'Settings',
): Promise<void> {
  await page.getByRole('tablist').getByLabel(name, { exact: true }).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function dragSlider(page: Page, value: number): Promise<void> {
  const slider = page.getByRole('slider');
  await slider.hover({ position: { x: THUMB_RADIUS, y: THUMB_RADIUS } });
  const maximum = Number(await slider.getAttribute('aria-valuemax'));
  const box = await slider.boundingBox();
  if (!box) throw new Error('The slider is not visible');
  const thumbOffset = THUMB_RADIUS + ((box.width - 2 * THUMB_RADIUS) * value) / maximum;
  await page.mouse.down();
  await page.mouse.move(box.x + thumbOffset, box.y + THUMB_RADIUS, { steps: 4 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}
