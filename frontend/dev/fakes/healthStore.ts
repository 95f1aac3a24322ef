import { addSeconds } from 'date-fns/addSeconds';

import type { HealthStore } from '../../src/adapters/health/types';
import type { Workout } from '../../src/domain/healthImport';
import type { Performance, Timestamp } from '../../src/domain/records';
import { createPersistentState, type KeyValueStorage } from './persistentState';

/** `empty` is also how iOS presents a refused read. */
export type HealthMode = 'runs' | 'denied' | 'empty' | 'unavailable' | 'failing';

export interface FakeWorkout extends Performance {
  externalId: string;
  startedAt: Timestamp;
}

export type NewWorkout = Omit<FakeWorkout, 'externalId'> & { externalId?: string };

export interface FakeHealthStore extends HealthStore {
  getMode(): HealthMode;
  setMode(mode: HealthMode): void;
  getWorkouts(): FakeWorkout[];
  /** Returns the workout's `externalId`. */
  addWorkout(workout: NewWorkout): string;
  editWorkout(externalId: string, changes: Partial<NewWorkout>): void;
  deleteWorkout(externalId: string): void;
}

function convertToWorkout({ externalId, startedAt, distanceM, durationS }: FakeWorkout): Workout {
  return {
    externalId,
    distanceM,
    startedAt: new Date(startedAt),
    endedAt: addSeconds(startedAt, durationS),
  };
}

export function createFakeHealthStore(
  storage: KeyValueStorage,
  createId: () => string,
  initialWorkouts: FakeWorkout[] = [],
): FakeHealthStore {
  const state = createPersistentState<{
    mode: HealthMode;
    workouts: FakeWorkout[];
    deletedExternalIds: string[];
  }>(storage, 'health', { mode: 'runs', workouts: initialWorkouts, deletedExternalIds: [] });
  // Stores `initialWorkouts`, so that their dates stay the same after a reload.
  state.update({});

  function getWorkingMode(): Exclude<HealthMode, 'failing'> {
    const { mode } = state.get();
    if (mode === 'failing') throw new Error('The health mode is "failing"');
    return mode;
  }

  return {
    async requestPermission() {
      const mode = getWorkingMode();
      return mode === 'denied' || mode === 'unavailable' ? mode : 'granted';
    },
    // The change token is the number of deletions that have been reported.
    async readWorkouts(since, changeToken) {
      const mode = getWorkingMode();
      if (mode === 'denied' || mode === 'unavailable') return { status: mode };
      if (mode === 'empty') {
        return { status: 'read', workouts: [], deletedExternalIds: [], changeToken };
      }
      const { workouts, deletedExternalIds } = state.get();
      return {
        status: 'read',
        workouts: workouts.map(convertToWorkout).filter((workout) => workout.startedAt >= since),
        deletedExternalIds: changeToken ? deletedExternalIds.slice(Number(changeToken)) : [],
        changeToken: String(deletedExternalIds.length),
      };
    },
    getMode: () => state.get().mode,
    setMode: (mode) => state.update({ mode }),
    getWorkouts: () => state.get().workouts,
    addWorkout({ externalId = createId(), ...workout }) {
      state.update({ workouts: [...state.get().workouts, { ...workout, externalId }] });
      return externalId;
    },
    editWorkout(externalId, changes) {
      const workouts = state
        .get()
        .workouts.map((workout) =>
          workout.externalId === externalId ? { ...workout, ...changes } : workout,
        );
      state.update({ workouts });
    },
    deleteWorkout(externalId) {
      const { workouts, deletedExternalIds } = state.get();
      state.update({
        workouts: workouts.filter((workout) => workout.externalId !== externalId),
        deletedExternalIds: [...deletedExternalIds, externalId],
      });
    },
  };
}
