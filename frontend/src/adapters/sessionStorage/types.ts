/** Holds the serialised session outside the database, in the platform's secure storage. */
export interface SessionStorage {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  deleteSession(): Promise<void>;
}
