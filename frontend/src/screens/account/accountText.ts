import type { IdentityProvider } from '../../adapters/identity/types';
import { formatCount } from '../../domain/format';

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: 'Apple',
  google: 'Google',
};

/** Such as "2 changes not synced". */
export function describeUnsyncedChanges(unsyncedCount: number): string {
  return `${formatCount(unsyncedCount, 'change')} not synced`;
}

/** The warning before an action that clears the phone's queue. */
export function describeLostChanges(unsyncedCount: number): string {
  const verb = unsyncedCount === 1 ? "hasn't" : "haven't";
  return `${formatCount(unsyncedCount, 'change')} ${verb} synced and will be lost.`;
}
