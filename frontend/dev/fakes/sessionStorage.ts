import type { SessionStorage } from '../../src/adapters/sessionStorage/types';
import { createPersistentState, type KeyValueStorage } from './persistentState';

export function createFakeSessionStorage(storage: KeyValueStorage): SessionStorage {
  const state = createPersistentState<{ session: string | null }>(storage, 'session', {
    session: null,
  });
  return {
    readSession: async () => state.get().session,
    writeSession: async (session) => state.update({ session }),
    deleteSession: async () => state.update({ session: null }),
  };
}
