export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Like `requestPermission`, but never prompts. */
  hasPermission(): Promise<boolean>;
  /** Schedules one notification, replacing any other with the same `deliverAt`. */
  scheduleMonday(text: string, deliverAt: Date): Promise<void>;
  /** Cancels every pending notification, or with `after` only those due later than it. */
  cancel(after?: Date): Promise<void>;
  /** Calls `listener` when a notification is tapped. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
}
