import type {
  Identity,
  IdentityCredential,
  IdentityProvider,
} from '../../src/adapters/identity/types';
import { createPersistentState, type KeyValueStorage } from './persistentState';

export type SignInOutcome = 'succeed' | 'cancel' | 'fail';

export interface TestAccount {
  subject: string;
  /** Null when the provider withholds the address. */
  email: string | null;
}

export const TEST_ACCOUNTS = [
  { subject: 'runner-a', email: 'runner-a@example.com' },
  { subject: 'runner-b', email: 'runner-b@example.com' },
  { subject: 'runner-c', email: null },
] as const satisfies TestAccount[];

export type CredentialIssuer = (
  provider: IdentityProvider,
  account: TestAccount,
) => Promise<IdentityCredential>;

export interface FakeIdentity extends Identity {
  getAccount(): TestAccount;
  /** Selects the account of the next sign-in. */
  selectAccount(account: TestAccount): void;
  getOutcome(): SignInOutcome;
  setOutcome(outcome: SignInOutcome): void;
}

export function createFakeIdentity(
  storage: KeyValueStorage,
  issueCredential: CredentialIssuer,
): FakeIdentity {
  const state = createPersistentState<{ account: TestAccount; outcome: SignInOutcome }>(
    storage,
    'identity',
    { account: TEST_ACCOUNTS[0], outcome: 'succeed' },
  );

  return {
    async requestCredential(provider) {
      const { account, outcome } = state.get();
      if (outcome === 'fail') throw new Error('The sign-in outcome is "fail"');
      return outcome === 'cancel' ? null : issueCredential(provider, account);
    },
    getAccount: () => state.get().account,
    selectAccount: (account) => state.update({ account }),
    getOutcome: () => state.get().outcome,
    setOutcome: (outcome) => state.update({ outcome }),
  };
}
