import { closeSheet, openTab, pressButtons, toggleSwitch } from '../support/controls';
import { runDevAction } from '../support/device';
import { loadHistory } from './profiles';
import type { StateGroup } from './types';

export const SETTINGS_GROUPS: StateGroup[] = [
  {
    name: 'Settings without an account',
    states: [
      {
        name: 'settings-free',
        text: 'Saved on this phone',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'free');
          await openTab(page, 'Settings');
        },
      },
      {
        name: 'settings-goal',
        text: 'Half marathon',
        enter: (page) => pressButtons(page, /Goal distance/),
      },
      {
        name: 'settings-mileage',
        text: 'Typical week',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, /Weekly mileage/);
        },
      },
      {
        name: 'settings-new-plan',
        text: 'Start a new 12 weeks?',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, /Start a new 12 weeks/);
        },
      },
      {
        name: 'settings-erase',
        text: 'Erase your data?',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, /Erase my data/);
        },
      },
      {
        name: 'settings-health-denied',
        text: 'Health access is denied',
        async enter(page) {
          await closeSheet(page);
          await runDevAction(page, 'setHealthMode', 'denied');
          await toggleSwitch(page, 'Health');
        },
      },
      {
        name: 'settings-health-imported',
        text: /^Keep \d/,
        async enter(page) {
          await runDevAction(page, 'setHealthMode', 'runs');
          await toggleSwitch(page, 'Health');
        },
      },
      {
        name: 'settings-report-refused',
        text: 'Notifications are off',
        async enter(page) {
          await runDevAction(page, 'setNotificationPermission', 'refused');
          await toggleSwitch(page, 'Monday report');
        },
      },
      {
        name: 'settings-restore-not-found',
        text: 'No active subscription found',
        enter: (page) => pressButtons(page, /Restore purchases/),
      },
    ],
  },
];
