import { act, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { createRun } from '../../../test/factories';
import { TEST_API_URL } from '../../../test/network';
import { openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import {
  addActivityService,
  APPROVED_URL,
  AUTHORIZE_URL,
} from '../../../test/server/activityService';
import {
  createSignedInDevice,
  createSignedOutDevice,
  type Device,
} from '../../../test/server/device';
import type { Connection } from '../../domain/records';
import { purchasePlan } from '../../store/billing/thunks';
import { selectRuns, selectUser } from '../../store/data/selectors';
import { refreshApp } from '../../store/lifecycle';
import { syncNow } from '../../store/sync/thunks';

const IMPORTED_RUN = createRun({
  id: 'activity:1',
  source: 'activity',
  externalId: '1',
  localDate: '2027-03-01',
});

async function openSettings({ adapters }: Device) {
  const app = await renderHome(adapters);
  await openTab('Settings');
  return app;
}

/** A signed-in Pro runner who approves in the browser. */
async function createRunner(connection?: Partial<Connection>) {
  const device = await createSignedInDevice();
  const service = addActivityService(device.server);
  device.adapters.browser.authSessionResult = APPROVED_URL;
  await device.store.dispatch(purchasePlan('weekly'));
  if (connection) service.writeConnection(connection);
  await device.store.dispatch(syncNow());
  return { ...device, service };
}

async function openProSettings(connection?: Partial<Connection>) {
  const runner = await createRunner(connection);
  return { ...runner, ...(await openSettings(runner)) };
}

async function pressAndWait(name: string) {
  pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => jest.useFakeTimers());

describe('availability', () => {
  test('the row is hidden when the server has no service', async () => {
    const runner = await createRunner({ status: 'revoked' });
    runner.server.use(
      http.get(`${TEST_API_URL}/activity/service`, () => HttpResponse.json({ displayName: null })),
    );
    await openSettings(runner);
    expect(screen.queryByRole('button', { name: /^Connect / })).toBeNull();
  });

  test('after an offline start, the row appears on reconnect', async () => {
    const runner = await createRunner();
    runner.adapters.network.setOnline(false);
    await openSettings(runner);
    expect(screen.queryByText('Test Tracker')).toBeNull();

    await act(async () => runner.adapters.network.setOnline(true));

    expect(await screen.findByText('Test Tracker')).toBeOnTheScreen();
  });

  test('after an offline start, a connection shows its last import', async () => {
    const runner = await createRunner({ lastSyncAt: '2027-03-02T18:30:00.000Z' });
    runner.adapters.network.setOnline(false);
    await openSettings(runner);
    expect(screen.getByText('Last import 2 Mar, 18:30')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  test('a free runner gets the Paywall', async () => {
    const device = await createSignedOutDevice();
    addActivityService(device.server);
    await openSettings(device);
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  test('a signed-out Pro runner gets Sign-in', async () => {
    const device = await createSignedOutDevice();
    addActivityService(device.server);
    await device.store.dispatch(purchasePlan('yearly'));
    await openSettings(device);
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test("approval in the browser completes the connection with the app's session", async () => {
    const { adapters, service } = await openProSettings();
    await pressAndWait('Connect Test Tracker');
    expect(adapters.browser.openedUrls).toEqual([AUTHORIZE_URL]);
    expect(service.grants).toEqual([
      { code: 'code-1', state: 'state-1', scope: 'read,activity:read_all' },
    ]);
    expect(screen.getByText('Connected · no runs yet')).toBeOnTheScreen();
  });

  test('the row shows progress, and no button, while the browser is open', async () => {
    const { adapters } = await openProSettings();
    jest.spyOn(adapters.browser, 'openAuthSession').mockReturnValue(new Promise(() => {}));
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect Test Tracker' })).toBeNull();
  });

  test.each([null, 'twelveout://activity?state=state-1&error=access_denied'])(
    'cancelling (%s) changes nothing and shows no error',
    async (redirectUrl) => {
      const { adapters, service } = await openProSettings();
      adapters.browser.authSessionResult = redirectUrl;
      await pressAndWait('Connect Test Tracker');
      expect(service.grants).toEqual([]);
      expect(screen.getByRole('button', { name: 'Connect Test Tracker' })).toBeOnTheScreen();
      expect(screen.queryByText(/Try again/)).toBeNull();
    },
  );

  test('offline, the row says so and opens no browser', async () => {
    const { adapters } = await openProSettings();
    await act(async () => adapters.network.setOnline(false));
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByText(/You're offline. Try again/)).toBeOnTheScreen();
    expect(adapters.browser.openedUrls).toEqual([]);
  });

  test.each([
    [422, 'scope_missing', /leave that box ticked/],
    [422, 'authorization_invalid', /That request has expired/],
    [403, 'pro_required', /Tap Restore purchases/],
    [503, 'service_unavailable', /Couldn't reach the service/],
    [404, 'not_found', /Something went wrong/],
  ] as const)('%i %s says what to do next', async (status, code, message) => {
    const { server } = await openProSettings();
    server.failOnce('POST /activity/connection', status, code);
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a lost response still ends connected', async () => {
    const { server } = await openProSettings();
    server.dropResponseOnce('POST /activity/connection');
    await pressAndWait('Connect Test Tracker');
    expect(screen.getByText('Connected · no runs yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test('the first connection offers the imported mileage once runs arrive', async () => {
    const { service, store } = await openProSettings();
    await pressAndWait('Connect Test Tracker');
    expect(screen.queryByText('Use your real mileage?')).toBeNull();

    service.importRun(IMPORTED_RUN);
    await act(() => store.dispatch(syncNow()));
    await pressAndWait('Use my imported runs');

    expect(selectUser(store.getState())?.weeklyKmSource).toBe('auto');
  });
});

describe('connected', () => {
  test('skipped runs are counted', async () => {
    const runner = await createRunner({});
    runner.service.summary.skippedCount = 2;
    await openSettings(runner);
    expect(await screen.findByText(/Skipped 2 runs/)).toBeOnTheScreen();
  });

  test('Reconnect clears an error, and does not repeat the mileage offer', async () => {
    await openProSettings({ status: 'error', lastSyncAt: '2027-03-03T07:00:00.000Z' });
    expect(screen.getByText('Not importing')).toBeOnTheScreen();
    await pressAndWait('Reconnect');
    expect(screen.getByText('Last import 07:00')).toBeOnTheScreen();
    expect(screen.queryByText('Use your real mileage?')).toBeNull();
  });

  test('a lapse pauses the connection and offers a renewal', async () => {
    const { adapters, store } = await openProSettings({});
    adapters.clock.advanceDays(8);
    await act(() => store.dispatch(refreshApp()));
    expect(screen.getByText('Paused: Pro has ended')).toBeOnTheScreen();

    await pressAndWait('Renew Pro');

    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });
});

describe('disconnecting', () => {
  test('confirming disconnects and keeps the imported runs', async () => {
    const runner = await createRunner();
    runner.service.importRun(IMPORTED_RUN);
    const { store } = await openSettings(runner);
    await pressAndWait('Disconnect Test Tracker');
    await pressAndWait('Yes, disconnect');
    expect(screen.getByRole('button', { name: 'Connect Test Tracker' })).toBeOnTheScreen();
    expect(selectRuns(store.getState()).map((run) => run.id)).toContain('activity:1');
  });

  test('cancelling sends no request', async () => {
    const { server } = await openProSettings({});
    await pressAndWait('Disconnect Test Tracker');
    await pressAndWait('Cancel');
    expect(server.requestedRoutes).not.toContain('DELETE /activity/connection');
  });

  test('a failure keeps the connection and says why', async () => {
    const { server } = await openProSettings({});
    server.failOnce('DELETE /activity/connection', 503, 'service_unavailable');
    await pressAndWait('Disconnect Test Tracker');
    await pressAndWait('Yes, disconnect');
    expect(screen.getByText(/Couldn't reach the service/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Disconnect Test Tracker' })).toBeOnTheScreen();
  });
});
