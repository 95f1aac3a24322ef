import { subSeconds } from 'date-fns/subSeconds';
import { reloadAppAsync } from 'expo';

import { clearDatabase } from '../src/database/database';
import type { Performance, Timestamp } from '../src/domain/records';
import { selectAccount } from '../src/store/account/selectors';
import type { AppStore } from '../src/store/createAppStore';
import { updateDatabase } from '../src/store/data/transactions';
import { loadStoredData, refreshApp, refreshInBackground } from '../src/store/lifecycle';
import type { DevAdapters } from './adapters';
import type { BillingOutcome } from './fakes/billing';
import { postToDevBackend } from './fakes/devBackend';
import type { HealthMode } from './fakes/healthStore';
import type { SignInOutcome, TestAccount } from './fakes/identity';
import type { NotificationPermission, ScheduledNotification } from './fakes/notifier';
import { replaySampleRunner, type SampleRunner, type SampleRunnerName } from './sampleRunners';

/** Without `startedAt`, the run has just ended. Runs that overlap in time count as one. */
type LoggedRun = Performance & { startedAt?: Timestamp };

export interface FakeStatus {
  currentTime: Timestamp;
  billingOutcome: BillingOutcome;
  healthMode: HealthMode;
  notificationPermission: NotificationPermission;
  scheduledNotifications: ScheduledNotification[];
  account: TestAccount;
  signInOutcome: SignInOutcome;
}

/** What the developer menu and Playwright can do. Arguments and results are plain JSON. */
export interface DevActions {
  getFakeStatus(): FakeStatus;
  /** Replaces the data on this device. Rejects while signed in. */
  loadRunner(runner: SampleRunner): Promise<void>;
  setBillingOutcome(outcome: BillingOutcome): void;
  renewSubscription(): Promise<void>;
  expireSubscription(): Promise<void>;
  setTime(time: Timestamp): Promise<void>;
  advanceDays(dayCount: number): Promise<void>;
  resetTime(): Promise<void>;
  setHealthMode(mode: HealthMode): void;
  /** The app sees the workout at its next read. */
  logHealthRun(run: LoggedRun): void;
  /** Adds an activity for the selected account, and sends its webhook. */
  logActivityRun(run: LoggedRun): Promise<void>;
  setNotificationPermission(permission: NotificationPermission): void;
  pressNotification(): void;
  selectAccount(account: TestAccount): void;
  setSignInOutcome(outcome: SignInOutcome): void;
  runBackgroundRefresh(): Promise<void>;
  /** Returns to a fresh install. The backend keeps its data. */
  resetApp(): Promise<void>;
}

declare global {
  var twelveOutDev: {
    actions: DevActions;
    adapters: DevAdapters;
    store: AppStore;
    sampleRunners: Record<SampleRunnerName, SampleRunner>;
  };
}

export function createDevActions(store: AppStore, adapters: DevAdapters): DevActions {
  const { billing, clock, health, identity, network, notifier } = adapters;

  /** Has the effect of bringing the app to the foreground after `change`. */
  function changeAndRefresh(change: () => void): Promise<void> {
    change();
    return store.dispatch(refreshApp());
  }

  return {
    getFakeStatus: () => ({
      currentTime: clock.getCurrentTime().toISOString(),
      billingOutcome: billing.getOutcome(),
      healthMode: health.getMode(),
      notificationPermission: notifier.getPermission(),
      scheduledNotifications: notifier.getScheduledNotifications(),
      account: identity.getAccount(),
      signInOutcome: identity.getOutcome(),
    }),
    async loadRunner(runner) {
      await store.dispatch(loadStoredData());
      if (selectAccount(store.getState())) throw new Error('Sign out before loading a runner');
      await store.dispatch(updateDatabase(clearDatabase));
      billing.deleteSubscription();
      billing.setOutcome('grant');
      await store.dispatch(replaySampleRunner(runner, clock));
    },
    setBillingOutcome: billing.setOutcome,
    renewSubscription: () => changeAndRefresh(billing.renewSubscription),
    expireSubscription: () => changeAndRefresh(billing.expireSubscription),
    setTime: (time) => changeAndRefresh(() => clock.setTime(time)),
    advanceDays: (dayCount) => changeAndRefresh(() => clock.advanceDays(dayCount)),
    resetTime: () => changeAndRefresh(clock.resetTime),
    setHealthMode: health.setMode,
    logHealthRun(run) {
      const startedAt = subSeconds(clock.getCurrentTime(), run.durationS).toISOString();
      health.addWorkout({ startedAt, ...run });
    },
    async logActivityRun(run) {
      const { subject } = identity.getAccount();
      await postToDevBackend(network, '/dev/activity/runs', { subject, ...run });
    },
    setNotificationPermission: notifier.setPermission,
    pressNotification: notifier.pressNotification,
    selectAccount: identity.selectAccount,
    setSignInOutcome: identity.setOutcome,
    runBackgroundRefresh: () => store.dispatch(refreshInBackground()),
    async resetApp() {
      await adapters.sessionStorage.deleteSession();
      await store.dispatch(updateDatabase(clearDatabase));
      localStorage.clear();
      await reloadAppAsync();
    },
  };
}
