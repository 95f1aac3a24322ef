import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeClock } from '../dev/fakes/clock';
import { createFakeHealthStore } from '../dev/fakes/healthStore';
import { createFakeIdentity, type CredentialIssuer } from '../dev/fakes/identity';
import { createFakeNotifier } from '../dev/fakes/notifier';
import type { KeyValueStorage } from '../dev/fakes/persistentState';
import { createFakeSessionStorage } from '../dev/fakes/sessionStorage';
import type { Adapters } from '../src/adapters/types';
import { createTestNetwork } from './network';
import { createSqliteConnection } from './sqlite';

/** A Wednesday. */
export const DEFAULT_TEST_TIME = '2027-03-03T08:12:00.000Z';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
  };
}

/** The identity token is the account's subject, so that a mock backend can tell accounts apart. */
const issueUnsignedCredential: CredentialIssuer = async (provider, { subject }) => {
  const credential = { identityToken: subject, nonce: randomUUID() };
  return provider === 'apple'
    ? { ...credential, provider, authorizationCode: randomUUID() }
    : { ...credential, provider };
};

function createRecordingBrowser() {
  const browser = {
    openedUrls: [] as string[],
    /** What `openAuthSession` resolves to. Null means that the runner cancels. */
    authSessionResult: null as string | null,
    async openUrl(url: string) {
      browser.openedUrls.push(url);
    },
    async openAuthSession(authorizeUrl: string, _returnUrl: string) {
      browser.openedUrls.push(authorizeUrl);
      return browser.authSessionResult;
    },
  };
  return browser;
}

/** One simulated phone. A second store on the same adapters is a restart of the app. */
export function createTestAdapters<Overrides extends Partial<Adapters> = object>(
  overrides?: Overrides,
) {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, () => new Date(DEFAULT_TEST_TIME));
  const database = createSqliteConnection();
  const reportedErrors: unknown[] = [];
  const sharedTexts: string[] = [];

  const adapters = {
    billing: createFakeBilling(storage, clock.getCurrentTime, randomUUID),
    browser: createRecordingBrowser(),
    clock,
    crashReporter: {
      reportedErrors,
      reportError: (error: unknown) => void reportedErrors.push(error),
    },
    database,
    health: createFakeHealthStore(storage, randomUUID),
    identity: createFakeIdentity(storage, issueUnsignedCredential),
    network: createTestNetwork(),
    notifier: createFakeNotifier(storage),
    sessionStorage: createFakeSessionStorage(storage),
    sharing: { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) },
    createId: (): string => randomUUID(),
    getCurrentTime: clock.getCurrentTime,
    openDatabase: async () => database,
  };
  return { ...adapters, ...overrides } as typeof adapters & Overrides;
}

export type TestAdapters = ReturnType<typeof createTestAdapters<object>>;
