import type { BrowserContext, Page } from '@playwright/test';

import type { DevActions } from '../../frontend/dev/actions';
import type { DevOptions } from '../../frontend/dev/options';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** Opens the app in `context`. A new context is a fresh install on another phone. */
export async function openApp(
  context: BrowserContext,
  options: DevOptions,
  insets?: SafeAreaInsets,
): Promise<Page> {
  await context.addInitScript((devOptions) => {
    globalThis.twelveOutDevOptions = devOptions;
  }, options);
  const page = await context.newPage();
  if (insets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await page.goto('/');
  return page;
}

/** Runs one of the developer menu's actions in the page. */
export async function runDevAction<Name extends keyof DevActions>(
  page: Page,
  name: Name,
  ...parameters: Parameters<DevActions[Name]>
): Promise<Awaited<ReturnType<DevActions[Name]>>> {
  await page.waitForFunction(() => 'twelveOutDev' in globalThis);
  return page.evaluate(
    (call) => Reflect.apply(twelveOutDev.actions[call.name], undefined, call.parameters),
    { name: name as keyof DevActions, parameters: parameters as unknown[] },
  );
}
