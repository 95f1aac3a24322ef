import { createOnboardedRunner, startStore } from '../../../test/factories';
import { selectSnapshot } from '../data/selectors';
import { getNextRefreshDelay, refreshApp } from '../lifecycle';
import { saveScenario } from '../scenarios/thunks';
import { selectIsPro, selectSubscription } from './selectors';
import { purchasePlan, restorePurchases } from './thunks';

async function createSubscriber() {
  const runner = await createOnboardedRunner();
  await runner.store.dispatch(purchasePlan('weekly'));
  return runner;
}

test('a purchase unlocks Pro at once, with no account', async () => {
  const { store } = await createSubscriber();
  expect(selectIsPro(store.getState())).toBe(true);
});

test.each([
  ['refuse', 'refused'],
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
] as const)('a store that answers "%s" unlocks nothing', async (storeOutcome, expectedOutcome) => {
  const { adapters, store } = await createOnboardedRunner();
  adapters.billing.setOutcome(storeOutcome);
  const outcome = await store.dispatch(purchasePlan('yearly'));
  expect([outcome, selectIsPro(store.getState())]).toEqual([expectedOutcome, false]);
});

test('Pro is there from the first screen after a restart', async () => {
  const store = await startStore((await createSubscriber()).adapters);
  expect(selectIsPro(store.getState())).toBe(true);
});

test('Pro stays after a restart while the store is unreachable', async () => {
  const { adapters } = await createSubscriber();
  jest.spyOn(adapters.billing, 'currentEntitlement').mockRejectedValue(new Error('offline'));
  const store = await startStore(adapters);
  await store.dispatch(refreshApp());
  expect(selectIsPro(store.getState())).toBe(true);
});

test('a subscription lapses when its period ends', async () => {
  const { adapters, store } = await createSubscriber();
  adapters.clock.advanceDays(7);
  await store.dispatch(refreshApp());
  expect(selectSubscription(store.getState()).status).toBe('lapsed');
});

test('a lapse deletes nothing', async () => {
  const { adapters, store } = await createSubscriber();
  await store.dispatch(saveScenario({ extraWeeklyKm: 10, week12S: 2820 }));
  const { user, runs, forecasts, scenarios } = selectSnapshot(store.getState());
  adapters.billing.expireSubscription();
  await store.dispatch(refreshApp());
  expect(selectSnapshot(store.getState())).toMatchObject({ user, runs, forecasts, scenarios });
});

test('a renewal never shows as a lapse', async () => {
  const { adapters, store } = await createSubscriber();
  const observedValues = new Set<boolean>();
  store.subscribe(() => observedValues.add(selectIsPro(store.getState())));
  adapters.billing.renewSubscription();
  adapters.clock.advanceDays(7);
  await store.dispatch(refreshApp());
  expect([...observedValues]).toEqual([true]);
});

test('an open app refreshes at the moment of expiry', async () => {
  const { adapters, store } = await createSubscriber();
  adapters.clock.setTime('2027-03-10T08:11:00.000Z');
  await store.dispatch(refreshApp());
  expect(store.dispatch(getNextRefreshDelay())).toBe(60_000);
});

test('a purchase that the store no longer reports leaves no transfer pending', async () => {
  const { adapters, store } = await createSubscriber();
  adapters.billing.deleteSubscription();
  await store.dispatch(refreshApp());
  expect(selectSnapshot(store.getState()).device.shouldTransferReceipt).toBe(false);
});

test('restoring with no purchase finds nothing', async () => {
  const { store } = await createOnboardedRunner();
  expect(await store.dispatch(restorePurchases())).toBe('notFound');
});
