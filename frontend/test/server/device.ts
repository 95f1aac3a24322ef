import type { IdentityProvider } from '../../src/adapters/identity/types';
import { queryChanges } from '../../src/database/recordQueries';
import { authenticateWithProvider, completeSignIn } from '../../src/store/account/signIn';
import type { AppStore } from '../../src/store/createAppStore';
import { selectRuns, selectSnapshot } from '../../src/store/data/selectors';
import { revealFinished } from '../../src/store/onboarding/slice';
import { syncNow } from '../../src/store/sync/thunks';
import { createTestAdapters, type TestAdapters } from '../adapters';
import { createOnboardedRunner, startStore } from '../factories';
import { createMockServer, type MockServer } from './mockServer';

export interface Device {
  adapters: TestAdapters;
  store: AppStore;
}

/** The first step of a sign-in, as the identity adapter's selected account. */
export async function requestSession(store: AppStore, provider: IdentityProvider = 'google') {
  const outcome = await store.dispatch(authenticateWithProvider(provider));
  if (outcome.status !== 'authenticated')
    throw new Error(`authenticateWithProvider: ${outcome.status}`);
  return outcome;
}

/** Signs in without a sync. Resolves to the account's id. */
export async function startSession(store: AppStore, provider?: IdentityProvider) {
  const { response } = await requestSession(store, provider);
  const status = await store.dispatch(completeSignIn(response));
  if (status !== 'signedIn') throw new Error(`completeSignIn: ${status}`);
  return response.account.id;
}

/** Signs in and syncs. Resolves to the account's id. */
export async function signIn(store: AppStore, provider?: IdentityProvider) {
  const accountId = await startSession(store, provider);
  await store.dispatch(syncNow());
  return accountId;
}

export function createConnectedAdapters(server: MockServer) {
  const adapters = createTestAdapters();
  adapters.network.connectBackend(server.fetch);
  return adapters;
}

/** A runner with one run, a 10K in 50:00, and no account. */
export async function createSignedOutDevice(server = createMockServer()) {
  const device = await createOnboardedRunner({}, createConnectedAdapters(server));
  device.store.dispatch(revealFinished());
  return { ...device, server, runId: selectRuns(device.store.getState())[0]!.id };
}

/** The same runner, signed in and synced. */
export async function createSignedInDevice(server = createMockServer()) {
  const device = await createSignedOutDevice(server);
  return { ...device, accountId: await signIn(device.store) };
}

/** A fresh install that has signed in to the default account. */
export async function createSecondDevice(server: MockServer): Promise<Device> {
  const adapters = createConnectedAdapters(server);
  const store = await startStore(adapters);
  await signIn(store);
  return { adapters, store };
}

export async function syncInOrder(...devices: Device[]) {
  for (const { store } of devices) await store.dispatch(syncNow());
}

export function getSnapshot({ store }: Device) {
  return selectSnapshot(store.getState());
}

export function getRunDurations(device: Device) {
  return getSnapshot(device)
    .runs.map(({ durationS }) => durationS)
    .sort((first, second) => first - second);
}

/** Every stored record, tombstones included, in an order that all devices share. */
export async function readStoredChanges({ adapters }: Device) {
  return queryChanges(adapters.database, 'SELECT type, body FROM records ORDER BY type, key', []);
}
