import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createRun, createRunEntry } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { pressButton, renderHome } from '../../../test/screenHelpers';
import { createSignedInDevice, createSignedOutDevice } from '../../../test/server/device';
import type { AppStore } from '../../store/createAppStore';
import { addRun } from '../../store/runs/thunks';

const OFFLINE_TEXT = 'Offline – showing saved forecast';

async function logRun(store: AppStore) {
  await act(async () => {
    await store.dispatch(addRun(createRunEntry({ durationS: 2900 })));
    await jest.advanceTimersByTimeAsync(0);
  });
}

function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => {
    for (const [event, listener] of calls) if (event === 'change') listener(appState);
  });
}

beforeEach(() => jest.useFakeTimers());

test('offline without an account, it shows no count', async () => {
  const { adapters } = await renderHome((await createSignedOutDevice()).adapters);
  act(() => adapters.network.setOnline(false));
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/not synced/)).toBeNull();
});

test('offline, it counts the unsynced changes until the phone reconnects', async () => {
  const { adapters, store } = await renderHome((await createSignedInDevice()).adapters);
  act(() => adapters.network.setOnline(false));
  await logRun(store);
  expect(screen.getByText('1 change not synced')).toBeOnTheScreen();

  await act(async () => adapters.network.setOnline(true));

  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('Home opens while the server never answers', async () => {
  const { adapters } = await createSignedInDevice();
  adapters.network.connectBackend(() => new Promise(() => {}));
  await renderHome(adapters);
  expect(screen.getByText('10.0 km in 50:00 on 3 Mar')).toBeOnTheScreen();
});

test('an unreachable server shows the offline text with a retry', async () => {
  const { adapters, server } = await createSignedInDevice();
  const { store } = await renderHome(adapters);
  server.failOnce('POST /sync', 503, 'service_unavailable');
  await logRun(store);
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  pressButton('Retry');
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('a rejected record is counted', async () => {
  const { adapters, server } = await createSignedInDevice();
  const { store } = await renderHome(adapters);
  server.state.isChangeInvalid = ({ type }) => type === 'run';

  await logRun(store);

  expect(screen.getByText('Saved on this phone only')).toBeOnTheScreen();
  expect(screen.getByText('1 change not synced')).toBeOnTheScreen();
});

test('an expired session leads back to Sign-in', async () => {
  const { adapters, server } = await createSignedInDevice();
  server.revokeSessions();
  renderApp(adapters);
  await screen.findByText('Session expired');
  pressButton('Not now');
  await screen.findByText('Your session expired');

  pressButton('Sign in');

  expect(await screen.findByText('Session expired')).toBeOnTheScreen();
});

test('the socket closes in the background, and the app syncs when it returns', async () => {
  const { adapters, server, accountId } = await createSignedInDevice();
  await renderHome(adapters);
  await changeAppState('background');
  expect(adapters.network.sockets.map(({ readyState }) => readyState)).toEqual([3]);
  server.writeRecords(accountId, [{ type: 'run', record: createRun({ durationS: 2900 }) }]);

  await changeAppState('active');

  await waitFor(() => expect(screen.getByText('10.0 km in 48:20 on 3 Mar')).toBeOnTheScreen());
});
