import { selectAccount } from '../../src/store/account/selectors';
import { deleteAccount, exportData } from '../../src/store/account/thunks';
import { selectIsPro } from '../../src/store/billing/selectors';
import { purchasePlan, restorePurchases } from '../../src/store/billing/thunks';
import { selectRuns, selectUser } from '../../src/store/data/selectors';
import { commitEdit } from '../../src/store/data/transactions';
import { refreshApp } from '../../src/store/lifecycle';
import { addRun } from '../../src/store/runs/thunks';
import { startAutomaticSync } from '../../src/store/sync/automaticSync';
import { createRun } from '../factories';
import { type Device, getSnapshot, readStoredChanges, signIn, syncInOrder } from '../server/device';
import {
  createSimulatedDevice,
  createSimulatedRunner,
  createTodayEntry,
  createUniqueAccount,
  waitForState,
} from './simulatedDevice';
import { API_URL } from './stack';

const stopFunctions: (() => void)[] = [];

async function createDevices() {
  const { account, devices } = await createSimulatedRunner(API_URL, 3);
  const [first, second, third] = devices as [Device, Device, Device];
  return { account, first, second, third };
}

/** Resolves after the server's `ready`, so that only `changed` can start a later pull. */
async function startLiveUpdates(device: Device) {
  const socketSpy = jest.spyOn(device.adapters.network, 'openWebSocket');
  stopFunctions.push(device.store.dispatch(startAutomaticSync()));
  await new Promise((resolve) => socketSpy.mock.results[0]!.value.once('message', resolve));
  await syncInOrder(device);
}

function addOldRuns({ store }: Device, idPrefix: string, count: number) {
  const changes = Array.from({ length: count }, (_, index) => ({
    type: 'run' as const,
    record: createRun({ id: `${idPrefix}-${index}`, localDate: '2020-01-01' }),
  }));
  return store.dispatch(commitEdit(() => ({ changes })));
}

afterEach(() => {
  for (const stopSync of stopFunctions.splice(0)) stopSync();
});

test('a run reaches another device through its socket', async () => {
  const { first, second } = await createDevices();
  await Promise.all([startLiveUpdates(first), startLiveUpdates(second)]);

  await first.store.dispatch(addRun(createTodayEntry(first, 2900)));
  await waitForState(second.store, (state) => selectRuns(state).length === 2);

  expect(getSnapshot(second).runs).toEqual(getSnapshot(first).runs);
});

test('two pushes commit concurrently while a third device pulls', async () => {
  const { first, second, third } = await createDevices();
  await Promise.all([addOldRuns(first, 'first', 1100), addOldRuns(second, 'second', 1100)]);

  let isPushing = true;
  const pushes = Promise.all([syncInOrder(first), syncInOrder(second)]).finally(() => {
    isPushing = false;
  });
  while (isPushing) await syncInOrder(third);
  await pushes;
  await syncInOrder(third);

  const changes = await readStoredChanges(third);
  expect(changes.filter(({ type }) => type === 'run')).toHaveLength(2201);
});

test('a record that the server refuses blocks no other', async () => {
  const { first, second } = await createDevices();
  const record = createRun({ id: 'manual:invalid', localDate: '2020-01-01' });
  await first.store.dispatch(commitEdit(() => ({ changes: [{ type: 'run', record }] })));
  await first.store.dispatch(addRun(createTodayEntry(first, 2900)));

  await syncInOrder(first, second);

  expect(getSnapshot(first).rejectedCount).toBe(1);
  expect(getSnapshot(second).runs).toHaveLength(2);
});

test('deleting the account clears a connected device, and the next sign-in is empty', async () => {
  const { first, second } = await createDevices();
  await startLiveUpdates(second);

  await first.store.dispatch(deleteAccount());
  await waitForState(second.store, (state) => selectUser(state) === null);
  expect(selectAccount(second.store.getState())).toBeNull();

  await signIn(first.store);
  expect(await readStoredChanges(first)).toEqual([]);
});

test('Pro follows the account, and Restore moves it to another', async () => {
  const { first, second } = await createDevices();
  await first.store.dispatch(purchasePlan('yearly'));
  await syncInOrder(first, second);
  expect(selectIsPro(second.store.getState())).toBe(true);

  const other = await createSimulatedDevice(API_URL, createUniqueAccount());
  other.adapters.billing = first.adapters.billing;
  await other.store.dispatch(restorePurchases());
  await syncInOrder(other, second);

  expect(getSnapshot(other).entitlement?.pro).toBe(true);
  expect(selectIsPro(second.store.getState())).toBe(false);
});

test("another account's sign-in leaves the subscription where it is", async () => {
  const { first } = await createDevices();
  await first.store.dispatch(purchasePlan('yearly'));
  await syncInOrder(first);
  const other = await createSimulatedDevice(API_URL, createUniqueAccount());
  other.adapters.billing = first.adapters.billing;

  await other.store.dispatch(refreshApp());
  await syncInOrder(other, first);

  expect([first, other].map(({ store }) => selectIsPro(store.getState()))).toEqual([true, false]);
});

test("an export's link serves a zip file", async () => {
  const { first } = await createDevices();

  expect(await first.store.dispatch(exportData(new AbortController().signal))).toBe('opened');

  const response = await fetch(first.adapters.browser.openedUrls[0]!);
  expect(await response.text()).toMatch(/^PK.*runs\.csv/s);
});
