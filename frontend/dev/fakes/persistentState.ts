/** The part of `localStorage` that the fakes use. */
export type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem'>;

interface PersistentState<State> {
  get(): State;
  update(changes: Partial<State>): void;
}

/** Keeps a fake's state as JSON under `key`, so that it survives a reload of the app. */
export function createPersistentState<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: State,
): PersistentState<State> {
  let state: State = { ...defaults, ...JSON.parse(storage.getItem(key) ?? '{}') };
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      storage.setItem(key, JSON.stringify(state));
    },
  };
}
