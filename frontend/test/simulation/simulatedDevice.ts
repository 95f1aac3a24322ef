import { createHash, randomUUID } from 'node:crypto';

import NodeWebSocket from 'ws';

import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeClock } from '../../dev/fakes/clock';
import { createDevCredentialIssuer } from '../../dev/fakes/devBackend';
import { createFakeIdentity, type TestAccount } from '../../dev/fakes/identity';
import { toLocalDate } from '../../src/domain/dates';
import type { AppStore } from '../../src/store/createAppStore';
import { selectToday } from '../../src/store/data/selectors';
import type { RootState } from '../../src/store/types';
import { createMemoryStorage, createTestAdapters } from '../adapters';
import { createOnboardedRunner, createRunEntry, startStore } from '../factories';
import { createTestNetwork } from '../network';
import { type Device, signIn } from '../server/device';

async function createNonce() {
  const secret = randomUUID();
  return { secret, digest: createHash('sha256').update(secret).digest('hex') };
}

function openWebSocket(url: string) {
  // Without an error listener, `ws` throws where a phone's socket only closes.
  return new NodeWebSocket(url).on('error', () => {}) as unknown as WebSocket;
}

export function createUniqueAccount(): TestAccount {
  return { subject: randomUUID(), email: null };
}

/** A phone in Node, with the real clock, that talks to the dev backend at `apiUrl`. */
export function createSimulatedAdapters(apiUrl: string, account: TestAccount) {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, () => new Date());
  const network = { ...createTestNetwork(apiUrl), openWebSocket };
  network.connectBackend((request) => fetch(request));
  const identity = createFakeIdentity(storage, createDevCredentialIssuer(network, createNonce));
  identity.selectAccount(account);
  const { getCurrentTime } = clock;
  const billing = createFakeBilling(storage, getCurrentTime, randomUUID);
  return createTestAdapters({ billing, clock, getCurrentTime, identity, network });
}

/** Signs in on a fresh install. Dispatch `startAutomaticSync()` for live updates. */
export async function createSimulatedDevice(apiUrl: string, account: TestAccount): Promise<Device> {
  const adapters = createSimulatedAdapters(apiUrl, account);
  const store = await startStore(adapters);
  await signIn(store);
  return { adapters, store };
}

/** `deviceCount` synced devices of a new account whose one run is a 10K in 50:00. */
export async function createSimulatedRunner(apiUrl: string, deviceCount: number) {
  const account = createUniqueAccount();
  const adapters = createSimulatedAdapters(apiUrl, account);
  const run = createRunEntry({ localDate: toLocalDate(adapters.getCurrentTime()) });
  const devices: Device[] = [await createOnboardedRunner({ run }, adapters)];
  await signIn(devices[0]!.store);
  while (devices.length < deviceCount) devices.push(await createSimulatedDevice(apiUrl, account));
  return { account, devices };
}

/** A 10K race on the device's own date. */
export function createTodayEntry({ store }: Device, durationS: number) {
  return createRunEntry({ durationS, localDate: selectToday(store.getState()) });
}

/** Resolves as soon as `predicate` holds for the store's state. */
export function waitForState(store: AppStore, predicate: (state: RootState) => boolean) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
  });
}
