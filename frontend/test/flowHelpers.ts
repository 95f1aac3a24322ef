import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestAdapters, type TestAdapters } from './adapters';
import { createOnboardedRunner } from './factories';
import { renderApp } from './renderApp';
import { openTab, pressButton, renderHome } from './screenHelpers';

/** Lets pending writes and navigation finish. Requires fake timers. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function pressAndFlush(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Types into each field, by its label. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function failNextWrite({ database }: TestAdapters) {
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
}

/** Starts a fresh install, and opens the first onboarding step. */
export async function startOnboarding(adapters = createTestAdapters()) {
  const app = renderApp(adapters);
  await screen.findByText('Get started');
  await pressAndFlush('Get started');
  return app;
}

/** Accepts the default units and goal, which opens the third step. */
export async function openSourceStep(adapters = createTestAdapters()) {
  const app = await startOnboarding(adapters);
  pressButton('Continue');
  pressButton('Continue');
  return app;
}

/** Enters 10 km in 50:00, which opens the last step. */
export async function openMileageStep(adapters = createTestAdapters()) {
  const app = await openSourceStep(adapters);
  pressButton(/Enter a run/);
  fillFields({ Distance: '10', Minutes: '50' });
  pressButton('Continue');
  return app;
}

/** Starts the app on Settings, by default for a free runner. */
export async function openSettings(adapters?: TestAdapters) {
  const app = await renderHome(adapters ?? (await createOnboardedRunner()).adapters);
  await openTab('Settings');
  return app;
}
