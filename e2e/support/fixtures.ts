import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { TestAccount } from '../../frontend/dev/fakes/identity';
import { openApp, runDevAction, type SafeAreaInsets } from './device';
import { API_URL } from './stack';

interface Fixtures {
  /** Unique to the test, and selected on each of its devices. */
  account: TestAccount;
  /** Opens the app on one more phone. `page` is the first. */
  openDevice: () => Promise<Page>;
  isMenuHidden: boolean;
  /** `real` is for tests that sign in, because the backend's clock cannot be set. */
  clock: 'fixed' | 'real';
  insets: SafeAreaInsets | undefined;
}

/** A Wednesday. The fixed clock starts here, and then runs at normal speed. */
const START_TIME_MS = Date.parse('2027-03-03T08:12:00Z');

export const test = baseTest.extend<Fixtures>({
  isMenuHidden: [true, { option: true }],
  clock: ['fixed', { option: true }],
  insets: [undefined, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  account: async ({}, provide) => {
    const subject = randomUUID();
    await provide({ subject, email: `runner-${subject.slice(0, 8)}@example.com` });
  },

  openDevice: async ({ browser, account, isMenuHidden, clock, insets }, provide) => {
    const systemTimeOffsetMs = clock === 'fixed' ? START_TIME_MS - Date.now() : 0;
    const options = { apiUrl: API_URL, isMenuHidden, systemTimeOffsetMs };
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const page = await openApp(context, options, insets);
      await runDevAction(page, 'selectAccount', account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  page: async ({ openDevice }, provide) => {
    await provide(await openDevice());
  },
});

export { expect };
