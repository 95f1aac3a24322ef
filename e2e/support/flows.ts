/** Sequences of taps that several tests share. */
import { expect, type Page } from '@playwright/test';

import { fillField, getButton, getScreen, openTab, pressButtons, selectOption } from './controls';

export interface TypedRun {
  /** In the runner's units. */
  distance: number;
  /** `mm:ss` or `h:mm:ss`. */
  time: string;
}

export async function fillDuration(page: Page, time: string): Promise<void> {
  const [seconds, minutes, hours = ''] = time.split(':').reverse();
  await fillField(page, 'Hours', hours);
  await fillField(page, 'Minutes', minutes);
  await fillField(page, 'Seconds', seconds);
}

export async function fillRun(page: Page, { distance, time }: TypedRun): Promise<void> {
  await fillField(page, 'Distance', distance);
  await fillDuration(page, time);
}

/** From Welcome to the step that asks where the first run comes from. */
export async function openSourceStep(
  page: Page,
  goal = /^10K/,
  units = /^Kilometres/,
): Promise<void> {
  await pressButtons(page, 'Get started');
  await selectOption(page, units);
  await pressButtons(page, 'Continue');
  await selectOption(page, goal);
  await pressButtons(page, 'Continue');
}

/** From onboarding's run form to the Reveal: 10 km in 50:00 today, at 30 km a week. */
export async function submitFirstRun(page: Page): Promise<void> {
  await fillRun(page, { distance: 10, time: '50:00' });
  await pressButtons(page, 'Continue');
  await fillField(page, 'Weekly mileage', 30);
  await pressButtons(page, 'Calculate');
}

/** From the Reveal to Home, declining the Monday report and sign-in. */
export async function leaveReveal(page: Page): Promise<void> {
  await pressButtons(page, 'See my forecast', 'Not now');
  await expect(getScreen(page)).toContainText('Keep your forecast safe');
  await pressButtons(page, 'Not now');
  await expect(page.getByTestId('week-12-time')).toBeVisible();
}

/** From Welcome to Home, with the run of `submitFirstRun`. */
export async function completeOnboarding(page: Page, goal?: RegExp): Promise<void> {
  await openSourceStep(page, goal);
  await pressButtons(page, /Enter a run/);
  await submitFirstRun(page);
  await leaveReveal(page);
}

/** Adds a race dated today, from Home. */
export async function addRun(page: Page, run: TypedRun): Promise<void> {
  await pressButtons(page, 'Add run');
  await fillRun(page, run);
  await pressButtons(page, 'Save run', 'Dismiss message');
}

/** Buys the yearly plan, from Home. */
export async function subscribe(page: Page): Promise<void> {
  await pressButtons(page, 'Unlock', /^Subscribe for/, 'Dismiss message');
  await expect(getButton(page, /^Subscribe for/)).toBeHidden();
}

export async function signInFromWelcome(page: Page): Promise<void> {
  await pressButtons(page, 'Sign in', 'Continue with Google', 'Dismiss message');
}

/** Ends on Settings, once everything has been synced. */
export async function signInFromSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, /Back up and sync/, 'Continue with Google', 'Dismiss message');
  await expect(getScreen(page)).toContainText('Up to date');
}

export async function expectForecast(page: Page, today: string, week12: string): Promise<void> {
  await expect(page.getByTestId('today-time')).toHaveText(today);
  await expect(page.getByTestId('week-12-time')).toHaveText(week12);
}
