import { act, fireEvent, screen } from '@testing-library/react-native';

import * as appTextModule from '../src/components/AppText';
import { purchasePlan } from '../src/store/billing/thunks';
import type { OnboardingAnswers } from '../src/store/settings/thunks';
import type { TestAdapters } from './adapters';
import { createOnboardedRunner } from './factories';
import { renderApp } from './renderApp';

export async function createProRunner(answers: Partial<OnboardingAnswers> = {}) {
  const runner = await createOnboardedRunner(answers);
  await runner.store.dispatch(purchasePlan('yearly'));
  return runner;
}

/** Starts the app on Home, and lets its start-up refresh finish. Requires fake timers. */
export async function renderHome(adapters: TestAdapters) {
  const app = renderApp(adapters);
  await screen.findByLabelText('Home');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

export async function openTab(title: string) {
  fireEvent.press(screen.getByLabelText(title));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Call it before rendering. The returned function lists the texts that `action` re-renders. */
export function spyOnTextRenders() {
  const spy = jest.spyOn(appTextModule, 'AppText');
  return (action: () => void) => {
    spy.mockClear();
    action();
    return spy.mock.calls.map(([props]) => props.children);
  };
}

/** The returned function counts the calls on the SQL connection since this call. */
export function spyOnDatabase({ database }: TestAdapters) {
  const methodNames = Object.keys(database) as (keyof typeof database)[];
  const spies = methodNames.map((methodName) => jest.spyOn(database, methodName));
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}
