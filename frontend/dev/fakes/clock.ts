import { addDays } from 'date-fns/addDays';

import { createPersistentState, type KeyValueStorage } from './persistentState';

export interface FakeClock {
  getCurrentTime(): Date;
  setTime(time: Date | string): void;
  advanceDays(dayCount: number): void;
  resetTime(): void;
}

/** A clock that runs at a settable offset from `getSystemTime`. */
export function createFakeClock(storage: KeyValueStorage, getSystemTime: () => Date): FakeClock {
  const state = createPersistentState(storage, 'clock', { offsetMs: 0 });

  function getCurrentTime(): Date {
    return new Date(getSystemTime().getTime() + state.get().offsetMs);
  }

  function setTime(time: Date | string): void {
    state.update({ offsetMs: new Date(time).getTime() - getSystemTime().getTime() });
  }

  return {
    getCurrentTime,
    setTime,
    advanceDays: (dayCount) => setTime(addDays(getCurrentTime(), dayCount)),
    resetTime: () => state.update({ offsetMs: 0 }),
  };
}
