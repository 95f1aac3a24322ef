import type { Billing } from './billing/types';
import type { Browser } from './browser/types';
import type { CrashReporter } from './crashReporter/types';
import type { HealthStore } from './health/types';
import type { Identity } from './identity/types';
import type { Network } from './network/types';
import type { Notifier } from './notifier/types';
import type { SessionStorage } from './sessionStorage/types';
import type { Sharing } from './sharing/types';
import type { SqlConnection } from './sqlite/types';

/** Everything outside the JavaScript runtime that the store uses. Each entry point builds one. */
export interface Adapters {
  billing: Billing;
  browser: Browser;
  crashReporter: CrashReporter;
  health: HealthStore;
  identity: Identity;
  network: Network;
  notifier: Notifier;
  sessionStorage: SessionStorage;
  sharing: Sharing;
  createId(): string;
  getCurrentTime(): Date;
  openDatabase(): Promise<SqlConnection>;
}
