import { formatDate } from 'date-fns/format';

import type { DevActions, FakeStatus } from '../actions';
import { TEST_ACCOUNTS } from '../fakes/identity';
import { SAMPLE_RUNNERS } from '../sampleRunners';

export interface MenuItem {
  label: string;
  runAction: () => void | Promise<void>;
  /** Defined for an option, and undefined for a command. */
  isSelected?: boolean;
}

export interface MenuSection {
  title: string;
  notes?: string[];
  items: MenuItem[];
}

const LOGGED_RUNS = [
  { label: '10 km in 46:00', distanceM: 10_000, durationS: 2760 },
  { label: '8 km in 48:00', distanceM: 8000, durationS: 2880 },
];

function formatTimestamp(timestamp: string): string {
  return formatDate(timestamp, 'EEE d MMM yyyy, HH:mm');
}

function createOptions<Value extends string>(
  values: Value[],
  selectedValue: Value,
  selectValue: (value: Value) => void,
): MenuItem[] {
  return values.map((value) => ({
    label: value,
    isSelected: value === selectedValue,
    runAction: () => selectValue(value),
  }));
}

function createRunCommands(logRun: DevActions['logHealthRun']): MenuItem[] {
  return LOGGED_RUNS.map(({ label, ...run }) => ({
    label: `Log ${label}`,
    runAction: () => logRun(run),
  }));
}

export function createMenuSections(actions: DevActions, status: FakeStatus): MenuSection[] {
  return [
    {
      title: 'Sample runner',
      items: Object.entries(SAMPLE_RUNNERS).map(([name, runner]) => ({
        label: `Load ${name}`,
        runAction: () => actions.loadRunner(runner),
      })),
    },
    {
      title: 'Billing',
      items: [
        ...createOptions(
          ['grant', 'refuse', 'cancel', 'fail'],
          status.billingOutcome,
          actions.setBillingOutcome,
        ),
        { label: 'Renew subscription', runAction: actions.renewSubscription },
        { label: 'Expire subscription', runAction: actions.expireSubscription },
      ],
    },
    {
      title: 'Clock',
      notes: [formatTimestamp(status.currentTime)],
      items: [
        { label: '+1 day', runAction: () => actions.advanceDays(1) },
        { label: '+1 week', runAction: () => actions.advanceDays(7) },
        { label: '+12 weeks', runAction: () => actions.advanceDays(84) },
        { label: 'Real time', runAction: actions.resetTime },
      ],
    },
    {
      title: 'Health',
      items: [
        ...createOptions(
          ['runs', 'denied', 'empty', 'unavailable', 'failing'],
          status.healthMode,
          actions.setHealthMode,
        ),
        ...createRunCommands(actions.logHealthRun),
      ],
    },
    { title: 'Activity service', items: createRunCommands(actions.logActivityRun) },
    {
      title: 'Notifications',
      notes: status.scheduledNotifications.map(
        ({ deliverAt, text }) => `${formatTimestamp(deliverAt)}: ${text}`,
      ),
      items: [
        ...createOptions(
          ['allowed', 'refused'],
          status.notificationPermission,
          actions.setNotificationPermission,
        ),
        { label: 'Tap a notification', runAction: actions.pressNotification },
      ],
    },
    {
      title: 'Test account',
      items: TEST_ACCOUNTS.map((account) => ({
        label: account.subject,
        isSelected: account.subject === status.account.subject,
        runAction: () => actions.selectAccount(account),
      })),
    },
    {
      title: 'Sign-in',
      items: createOptions(
        ['succeed', 'cancel', 'fail'],
        status.signInOutcome,
        actions.setSignInOutcome,
      ),
    },
    {
      title: 'App',
      items: [
        { label: 'Run the background refresh', runAction: actions.runBackgroundRefresh },
        { label: 'Reset the app', runAction: actions.resetApp },
      ],
    },
  ];
}
