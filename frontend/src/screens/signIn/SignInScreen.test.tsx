import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_ACCOUNTS } from '../../../dev/fakes/identity';
import { createRunEntry } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import {
  createConnectedAdapters,
  createSignedInDevice,
  createSignedOutDevice,
  getSnapshot,
} from '../../../test/server/device';
import { selectAccount } from '../../store/account/selectors';
import { addRun } from '../../store/runs/thunks';

/** A fresh install, whose runner has an account with a 10K in 50:00. */
async function openFromWelcome() {
  const { server } = await createSignedInDevice();
  const app = renderApp(createConnectedAdapters(server));
  await screen.findByRole('button', { name: 'Sign in' });
  pressButton('Sign in');
  await screen.findByText('Welcome back');
  return { ...app, server };
}

beforeEach(() => jest.useFakeTimers());

test.each(['Apple', 'Google'])('%s signs in from Settings, and returns there', async (provider) => {
  await renderHome((await createSignedOutDevice()).adapters);
  await openTab('Settings');
  pressButton(/^Sign in/);

  pressButton(`Continue with ${provider}`);

  expect(await screen.findByText(`${provider} account`)).toBeOnTheScreen();
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a returning runner sees progress, then Home with their forecast', async () => {
  const { server } = await openFromWelcome();
  let finishDownload = () => {};
  server.runBeforeResponse('GET /sync', () => new Promise<void>((done) => (finishDownload = done)));

  pressButton('Continue with Google');
  await screen.findByText('Loading your runs and forecast');
  await act(() => jest.advanceTimersByTimeAsync(0));
  finishDownload();

  expect(await screen.findByText('10.0 km in 50:00 on 3 Mar')).toBeOnTheScreen();
});

test('a new account returns to Welcome, to start onboarding', async () => {
  const { store } = await openFromWelcome();
  pressButton('Continue with Apple');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(selectAccount(store.getState())?.provider).toBe('apple');
});

test("the provider's failure shows an error with a retry", async () => {
  const { adapters } = await openFromWelcome();
  adapters.identity.setOutcome('fail');
  pressButton('Continue with Google');
  await screen.findByText("Couldn't sign in");

  adapters.identity.setOutcome('succeed');
  pressButton('Try again');

  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test('a failed download is retried without asking the provider again', async () => {
  const { adapters, server } = await openFromWelcome();
  const credentialSpy = jest.spyOn(adapters.identity, 'requestCredential');
  server.failOnce('GET /sync', 503, 'service_unavailable');
  pressButton('Continue with Google');
  await screen.findByText(/isn't responding/);

  pressButton('Try again');

  await screen.findByLabelText('Home');
  expect(credentialSpy).toHaveBeenCalledTimes(1);
});

test("cancelling the provider's prompt shows no error", async () => {
  const { adapters } = await openFromWelcome();
  adapters.identity.setOutcome('cancel');

  pressButton('Continue with Google');

  await screen.findByText('Welcome back');
  expect(screen.queryByText("Couldn't sign in")).toBeNull();
});

test('offline, the screen says so and disables the buttons', async () => {
  const { adapters } = await openFromWelcome();
  act(() => adapters.network.setOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeDisabled();
});

test('it can be skipped', async () => {
  await openFromWelcome();
  pressButton('Not now');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('the %s link opens its page', async (label, title) => {
  await openFromWelcome();
  pressButton(label);
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('after a 401', () => {
  async function openWithExpiredSession() {
    const { adapters, store, server } = await createSignedInDevice();
    await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
    server.revokeSessions();
    const app = renderApp(adapters);
    await screen.findByText('Session expired');
    return app;
  }

  async function openSwitchWarning() {
    const app = await openWithExpiredSession();
    app.adapters.identity.selectAccount(TEST_ACCOUNTS[1]);
    pressButton('Continue with Google');
    await screen.findByText(/1 change hasn't synced and will be lost/);
    return app;
  }

  test('it opens by itself and names the account', async () => {
    await openWithExpiredSession();
    expect(screen.getByText('Google account')).toBeOnTheScreen();
    expect(screen.getByText('runner-a@example.com')).toBeOnTheScreen();
  });

  test('the same account returns to Home and sends the queue', async () => {
    const app = await openWithExpiredSession();
    pressButton('Continue with Google');
    await screen.findByLabelText('Home');
    await waitFor(() => expect(getSnapshot(app).unsyncedCount).toBe(0));
  });

  test('declining the warning about another account keeps the queue', async () => {
    const app = await openSwitchWarning();
    pressButton('Cancel');
    expect(screen.queryByText('Switch accounts?')).toBeNull();
    expect(getSnapshot(app).unsyncedCount).toBe(1);
  });

  test('accepting it starts the other account with an empty app', async () => {
    await openSwitchWarning();
    pressButton('Remove and switch');
    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

test('a runner whose account the server has lost keeps their data', async () => {
  const { adapters, server } = await createSignedInDevice();
  server.state.accounts.clear();
  const app = renderApp(adapters);
  await screen.findByText('Session expired');

  pressButton('Continue with Google');
  await screen.findByText('Keep your data?');
  pressButton('Keep my data');

  await screen.findByLabelText('Home');
  const accountId = selectAccount(app.store.getState())!.id;
  await waitFor(() => expect(server.listRecords(accountId, 'run')).toHaveLength(1));
});
