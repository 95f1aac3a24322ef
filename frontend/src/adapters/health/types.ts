import type { Workout } from '../../domain/healthImport';

/** iOS does not report a refused read: there it is `granted`, and reads return nothing. */
export type HealthPermission = 'granted' | 'denied' | 'unavailable';

export type HealthReadResult =
  | {
      status: 'read';
      /** Every running workout that started at or after `since`. */
      workouts: Workout[];
      /** Workouts that the store reports as deleted after `changeToken` was issued. */
      deletedExternalIds: string[];
      changeToken: string | null;
    }
  /** The phone is locked, or does not allow a read in the background. A later read can succeed. */
  | { status: 'deferred' }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** Read-only access to the phone's health store. Each method rejects when the store fails. */
export interface HealthStore {
  /** Shows the system prompt, where the platform still allows one. */
  requestPermission(): Promise<HealthPermission>;
  /** Never prompts. `changeToken` is the previous result's, or null on the first read. */
  readWorkouts(since: Date, changeToken: string | null): Promise<HealthReadResult>;
}
