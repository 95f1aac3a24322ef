import type { SqlConnection } from '../adapters/sqlite/types';
import type { Api } from '../api/client';

/** Access to one session's server and data. Each call rejects once that session has ended. */
export interface SessionContext {
  api: Api;
  readDatabase<Result>(query: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction, then updates the store. */
  writeDatabase(task: (connection: SqlConnection) => Promise<void>): Promise<void>;
}

/** The session ended or was replaced, so the result of the work that used it is dropped. */
export class SessionEndedError extends Error {
  override name = 'SessionEndedError';

  constructor() {
    super('The session is not active');
  }
}
