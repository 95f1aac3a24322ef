import { closeSheet, pressButtons } from '../support/controls';
import { runDevAction } from '../support/device';
import { failApi, suspendAdapterMethod } from '../support/faults';
import { signInFromSettings } from '../support/flows';
import { API_URL } from '../support/stack';
import { loadHistory } from './profiles';
import type { ScreenState, StateGroup } from './types';

const openSettingsAsSubscriber: ScreenState['enter'] = async (page, profile) => {
  await loadHistory(page, profile, 'beforeWeek1', 'pro');
  await signInFromSettings(page);
};

export const ACTIVITY_GROUPS: StateGroup[] = [
  {
    name: 'the activity service',
    usesBackend: true,
    states: [
      {
        name: 'activity-connected',
        text: 'no runs yet',
        async enter(page, profile, account) {
          await openSettingsAsSubscriber(page, profile, account);
          await pressButtons(page, 'Connect Test Tracker');
        },
      },
      {
        name: 'activity-mileage-offer',
        text: /^Keep \d/,
        enter: (page, profile) => runDevAction(page, 'logActivityRun', profile.race),
      },
      {
        name: 'activity-disconnect',
        text: 'Disconnect Test Tracker?',
        enter: (page) => pressButtons(page, /^Keep /, 'Disconnect Test Tracker'),
      },
      {
        name: 'activity-error',
        text: 'has refused access',
        async enter(page, profile, account) {
          await closeSheet(page);
          await page.request.post(`${API_URL}/dev/activity/deauthorizations`, {
            data: { subject: account.subject, sendEvent: false },
          });
          await runDevAction(page, 'logActivityRun', profile.race);
        },
      },
      {
        name: 'activity-paused',
        text: 'Renew Pro to import',
        async enter(page) {
          await runDevAction(page, 'advanceDays', 400);
          await runDevAction(page, 'expireSubscription');
        },
      },
    ],
  },
  {
    name: 'connecting the activity service',
    usesBackend: true,
    states: [
      {
        name: 'activity-connect-failed',
        text: /Try again/i,
        async enter(page, profile, account) {
          await openSettingsAsSubscriber(page, profile, account);
          await failApi(page, 503, 'service_unavailable');
          await pressButtons(page, 'Connect Test Tracker');
        },
      },
      {
        name: 'activity-connecting',
        text: 'Connecting…',
        async enter(page) {
          await page.unrouteAll();
          await suspendAdapterMethod(page, 'browser', 'openAuthSession');
          await pressButtons(page, 'Connect Test Tracker');
        },
      },
    ],
  },
];
