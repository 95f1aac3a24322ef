/** Puts the app into states that the developer menu's fakes cannot produce. */
import type { Page } from '@playwright/test';

import type { Adapters } from '../../frontend/src/adapters/types';
import { API_URL } from './stack';

/** Makes an adapter's method stay pending until the page is reloaded. */
export async function suspendAdapterMethod<Name extends keyof Adapters>(
  page: Page,
  adapterName: Name,
  methodName: keyof Adapters[Name] & string,
): Promise<void> {
  await page.evaluate(
    ([adapter, method]) => {
      Reflect.set(Reflect.get(twelveOutDev.adapters, adapter), method, () => new Promise(() => {}));
    },
    [adapterName, methodName],
  );
}

/** Makes every database task reject until the page is reloaded. */
export async function failDatabase(page: Page): Promise<void> {
  await page.evaluate(() =>
    twelveOutDev.store.dispatch((_dispatch, _getState, { database }) => {
      database.runExclusive = () => Promise.reject(new Error('The disk is full'));
    }),
  );
}

export async function setStartupStatus(page: Page, status: 'loading' | 'failed'): Promise<void> {
  await page.evaluate(
    (payload) => twelveOutDev.store.dispatch({ type: 'data/startupStatusChanged', payload }),
    status,
  );
}

/** Stores an invalid current time, which makes the next render throw. */
export async function causeRenderError(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { snapshot } = twelveOutDev.store.getState().data;
    twelveOutDev.store.dispatch({ type: 'data/snapshotLoaded', payload: { snapshot, now: '' } });
  });
}

/** Makes the server appear to reject every pushed change. Pulls still reach it. */
export async function rejectPushedChanges(page: Page): Promise<void> {
  await page.route(`${API_URL}/sync`, (route) => {
    const { changes }: { changes: unknown[] } = route.request().postDataJSON();
    const results = changes.map(() => ({ status: 'rejected', reason: 'invalid' }));
    return route.fulfill({ json: { results } });
  });
}

/** Makes a Google sign-in report that the server has lost the phone's previous account. */
export async function reportLostAccount(page: Page): Promise<void> {
  await page.route(`${API_URL}/auth/google`, async (route) => {
    const response = await route.fetch();
    const lostAccountId: string = route.request().postDataJSON().previousAccountId;
    await route.fulfill({ response, json: { ...(await response.json()), lostAccountId } });
  });
}

/** Leaves every API request unanswered. */
export async function suspendApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, () => {});
}

/** Answers every API request with `status` and the error `code`. */
export async function failApi(page: Page, status: number, code: string): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status, json: { code } }));
}
