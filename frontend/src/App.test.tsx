import { act, screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../test/factories';
import { renderApp } from '../test/renderApp';
import { createProRunner, openTab, pressButton, renderHome } from '../test/screenHelpers';
import * as forecastCardModule from './screens/home/ForecastCard';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

it('opens Welcome on a fresh install', async () => {
  renderApp();

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeVisible();
});

it('shows a loading state until the database opens', async () => {
  const { adapters } = await createOnboardedRunner();
  jest.spyOn(adapters, 'openDatabase').mockReturnValue(new Promise(() => {}));

  renderApp(adapters);

  expect(await screen.findByText('Loading your forecast')).toBeVisible();
});

it('keeps the data when the database fails to open, and retries', async () => {
  const { adapters } = await createOnboardedRunner();
  jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
  renderApp(adapters);
  await screen.findByText("Couldn't open your data");

  pressButton('Try again');

  expect(await screen.findByTestId('week-12-time')).toHaveTextContent('47:30');
});

it('reports a font error, and opens with the system font', async () => {
  const fontError = new Error('font is corrupt');
  jest.spyOn(jest.requireMock('expo-font'), 'useFonts').mockReturnValue([false, fontError]);

  const { adapters } = renderApp();

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeVisible();
  expect(adapters.crashReporter.reportedErrors).toEqual([fontError]);
});

it('reports a render error, and recovers from it', async () => {
  const { adapters } = await createOnboardedRunner();
  const renderError = new Error('render failed');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const cardSpy = jest.spyOn(forecastCardModule, 'ForecastCard').mockImplementation(() => {
    throw renderError;
  });
  renderApp(adapters);
  await screen.findByText('Something went wrong');

  cardSpy.mockRestore();
  pressButton('Reload');

  expect(await screen.findByTestId('week-12-time')).toHaveTextContent('47:30');
  expect(adapters.crashReporter.reportedErrors).toEqual([renderError]);
});

it('opens Home when a notification is tapped', async () => {
  const { adapters } = await renderHome((await createProRunner()).adapters);
  await openTab('Plan');
  expect(screen.queryByText('Your 10K')).toBeNull();

  act(() => adapters.notifier.pressNotification());

  expect(await screen.findByText('Your 10K')).toBeVisible();
});
