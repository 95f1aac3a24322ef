import {
  createSignedInDevice,
  createSecondDevice,
  createSignedOutDevice,
  getSnapshot,
  signIn,
  syncInOrder,
} from '../../test/server/device';
import { signOut } from '../store/account/thunks';
import { selectIsPro, selectSubscription } from '../store/billing/selectors';
import { purchasePlan, restorePurchases } from '../store/billing/thunks';
import { refreshApp } from '../store/lifecycle';

const RECEIPT_ROUTE = 'POST /billing/receipts';

async function createSubscriber() {
  const device = await createSignedInDevice();
  await device.store.dispatch(purchasePlan('weekly'));
  await syncInOrder(device);
  device.server.requestedRoutes.length = 0;
  return device;
}

test('a purchase made without an account follows it to a second device', async () => {
  const { store, server } = await createSignedOutDevice();
  await store.dispatch(purchasePlan('yearly'));
  await signIn(store);

  const second = await createSecondDevice(server);

  expect(selectIsPro(second.store.getState())).toBe(true);
});

test('Pro never lapses while the receipt is submitted', async () => {
  const device = await createSignedInDevice();
  await device.store.dispatch(purchasePlan('yearly'));
  const proStates = new Set<boolean>();
  device.store.subscribe(() => proStates.add(selectIsPro(device.store.getState())));

  await syncInOrder(device);

  expect(getSnapshot(device).entitlement?.pro).toBe(true);
  expect([...proStates]).toEqual([true]);
});

test('an accepted receipt is submitted once', async () => {
  const device = await createSubscriber();
  await syncInOrder(device);
  expect(device.server.requestedRoutes).not.toContain(RECEIPT_ROUTE);
});

test('Restore submits it again', async () => {
  const device = await createSubscriber();
  await device.store.dispatch(restorePurchases());
  await syncInOrder(device);
  expect(device.server.requestedRoutes).toContain(RECEIPT_ROUTE);
});

test("a renewal extends the server's Entitlement", async () => {
  const device = await createSubscriber();
  device.adapters.billing.renewSubscription();
  await device.store.dispatch(refreshApp());
  await syncInOrder(device);
  expect(getSnapshot(device).entitlement?.expiresAt).toBe('2027-03-17T08:12:00.000Z');
});

test('an expired receipt ends Pro on every device', async () => {
  const first = await createSubscriber();
  const second = await createSecondDevice(first.server);
  first.adapters.billing.expireSubscription();
  await first.store.dispatch(refreshApp());

  await syncInOrder(first, second);

  expect(selectSubscription(second.store.getState()).status).toBe('lapsed');
});

test.each([
  ['a rejected receipt ends Pro', 422, 'receipt_rejected', false],
  ['an unavailable verifier leaves Pro on', 503, 'service_unavailable', true],
] as const)('%s', async (_, status, code, expected) => {
  const device = await createSignedInDevice();
  await device.store.dispatch(purchasePlan('yearly'));
  device.server.failOnce(RECEIPT_ROUTE, status, code);

  await syncInOrder(device);

  expect(selectIsPro(device.store.getState())).toBe(expected);
});

describe('Restore after a rejection', () => {
  async function createRejectedSubscriber() {
    const device = await createSignedInDevice();
    await device.store.dispatch(purchasePlan('yearly'));
    device.server.failOnce(RECEIPT_ROUTE, 422, 'receipt_rejected');
    await syncInOrder(device);
    return device;
  }

  test('gives Pro only once the server has accepted the receipt', async () => {
    const { store, server } = await createRejectedSubscriber();
    const proStates: boolean[] = [];
    server.runBeforeResponse(RECEIPT_ROUTE, async () =>
      proStates.push(selectIsPro(store.getState())),
    );

    expect(await store.dispatch(restorePurchases())).toBe('restored');
    expect(proStates).toEqual([false]);
  });

  test.each([
    [422, 'receipt_rejected', 'notFound'],
    [503, 'service_unavailable', 'failed'],
  ] as const)('reports a %i %s as %s', async (status, code, expected) => {
    const { store, server } = await createRejectedSubscriber();
    server.failOnce(RECEIPT_ROUTE, status, code);

    expect(await store.dispatch(restorePurchases())).toBe(expected);
    expect(selectIsPro(store.getState())).toBe(false);
  });
});

describe("another account on the subscriber's phone", () => {
  async function switchAccount() {
    const device = await createSubscriber();
    await device.store.dispatch(signOut());
    await device.store.dispatch(refreshApp());
    const otherAccountId = await signIn(device.store, 'apple');
    const listProAccountIds = () =>
      [device.accountId, otherAccountId].filter(
        (accountId) => device.server.listRecords(accountId, 'entitlement')[0]?.pro,
      );
    return { ...device, otherAccountId, listProAccountIds };
  }

  test('does not take the subscription by signing in', async () => {
    const { store, accountId, listProAccountIds } = await switchAccount();
    expect(listProAccountIds()).toEqual([accountId]);
    expect(selectSubscription(store.getState()).status).toBe('free');
  });

  test('does not take it at a renewal', async () => {
    const device = await switchAccount();
    device.adapters.billing.renewSubscription();
    await device.store.dispatch(refreshApp());
    await syncInOrder(device);
    expect(device.listProAccountIds()).toEqual([device.accountId]);
  });

  test('takes it with Restore', async () => {
    const device = await switchAccount();
    await device.store.dispatch(restorePurchases());
    expect(device.listProAccountIds()).toEqual([device.otherAccountId]);
  });

  test('takes it with a purchase', async () => {
    const device = await switchAccount();
    await device.store.dispatch(purchasePlan('yearly'));
    await syncInOrder(device);
    expect(device.listProAccountIds()).toEqual([device.otherAccountId]);
  });
});
