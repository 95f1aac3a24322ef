import { act, screen } from '@testing-library/react-native';

import { createRunEntry } from '../../../test/factories';
import { openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import { createSignedInDevice, createSignedOutDevice } from '../../../test/server/device';
import { EXPORT_URL } from '../../../test/server/handlers';
import { addRun } from '../../store/runs/thunks';

async function openSettings() {
  const device = await createSignedInDevice();
  const app = await renderHome(device.adapters);
  await openTab('Settings');
  return { ...device, ...app };
}

const findWelcome = () => screen.findByRole('button', { name: 'Get started' });

beforeEach(() => jest.useFakeTimers());

test('without an account, "Erase my data" returns to Welcome', async () => {
  await renderHome((await createSignedOutDevice()).adapters);
  await openTab('Settings');
  expect(screen.queryByText('Delete account')).toBeNull();

  pressButton('Erase my data');
  pressButton('Erase everything');

  expect(await findWelcome()).toBeOnTheScreen();
});

test('signing out returns to Welcome', async () => {
  await openSettings();
  pressButton('Sign out');
  pressButton('Yes, sign out');
  expect(await findWelcome()).toBeOnTheScreen();
});

test('the sign-out warning counts the unsynced changes', async () => {
  const { adapters, store } = await openSettings();
  await act(async () => {
    adapters.network.setOnline(false);
    await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
    await store.dispatch(addRun(createRunEntry({ durationS: 2800 })));
  });

  pressButton('Sign out');

  expect(screen.getByText(/2 changes haven't synced and will be lost/)).toBeOnTheScreen();
});

test('the deletion warning says that a subscription continues, and can be declined', async () => {
  const { server } = await openSettings();
  pressButton('Delete account');
  expect(screen.getByText(/doesn't cancel a subscription/)).toBeOnTheScreen();

  pressButton('Cancel');

  expect(screen.queryByText('Delete your account?')).toBeNull();
  expect(server.state.accounts.size).toBe(1);
});

test('deleting the account returns to Welcome with a confirmation', async () => {
  const { server } = await openSettings();
  pressButton('Delete account');
  pressButton('Delete everything');

  await findWelcome();

  expect(screen.getByText('Your account and its data were deleted.')).toBeOnTheScreen();
  expect(server.state.accounts.size).toBe(0);
});

test('deleting offline says that it needs a connection', async () => {
  const { adapters } = await openSettings();
  act(() => adapters.network.setOnline(false));
  pressButton('Delete account');
  pressButton('Delete everything');
  expect(await screen.findByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
});

test('an export shows its progress, then opens its link', async () => {
  const { adapters, server } = await openSettings();
  server.state.exportStatus = 'pending';
  pressButton(/Export my data/);
  await screen.findByText('Preparing your export');

  server.state.exportStatus = 'ready';
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(adapters.browser.openedUrls).toEqual([EXPORT_URL]);
  expect(screen.queryByText('Preparing your export')).toBeNull();
});

test('a failed export says to try again', async () => {
  const { server } = await openSettings();
  server.state.exportStatus = 'failed';
  pressButton(/Export my data/);
  expect(await screen.findByText("Couldn't prepare your export. Try again.")).toBeOnTheScreen();
});

test('reconnecting clears the error of an offline export', async () => {
  const { adapters } = await openSettings();
  act(() => adapters.network.setOnline(false));
  pressButton(/Export my data/);
  await screen.findByText(/Exporting needs a connection/);

  await act(async () => adapters.network.setOnline(true));

  expect(screen.queryByText(/Exporting needs a connection/)).toBeNull();
});

test('without an account, exporting says why it opens Sign-in', async () => {
  await renderHome((await createSignedOutDevice()).adapters);
  await openTab('Settings');

  pressButton(/Export my data/);

  expect(await screen.findByText('Sign in to export')).toBeOnTheScreen();
});
