import { closeSheet, openTab, pressButtons } from '../support/controls';
import { runDevAction } from '../support/device';
import { failApi, suspendAdapterMethod } from '../support/faults';
import { addRun, signInFromSettings } from '../support/flows';
import { API_URL } from '../support/stack';
import { loadHistory } from './profiles';
import type { StateGroup } from './types';

export const ACCOUNT_GROUPS: StateGroup[] = [
  {
    name: 'signing in',
    states: [
      { name: 'sign-in', text: 'Welcome back', enter: (page) => pressButtons(page, 'Sign in') },
      {
        name: 'sign-in-offline',
        text: "You're offline",
        enter: (page) => page.context().setOffline(true),
      },
      {
        name: 'sign-in-failed',
        text: "Couldn't sign in",
        async enter(page) {
          await page.context().setOffline(false);
          await runDevAction(page, 'setSignInOutcome', 'fail');
          await pressButtons(page, 'Continue with Apple');
        },
      },
      {
        name: 'sign-in-loading',
        text: 'Signing you in',
        async enter(page) {
          await suspendAdapterMethod(page, 'identity', 'requestCredential');
          await pressButtons(page, 'Try again');
        },
      },
    ],
  },
  {
    name: 'an account and its sync',
    usesBackend: true,
    states: [
      {
        name: 'settings-signed-in',
        text: 'Up to date',
        async enter(page, profile) {
          await loadHistory(page, profile, 'inWeek5', 'pro');
          await signInFromSettings(page);
        },
      },
      {
        name: 'settings-delete-account',
        text: 'Delete your account?',
        enter: (page) => pressButtons(page, /Delete account/),
      },
      {
        name: 'settings-delete-offline',
        text: 'needs a connection',
        async enter(page) {
          await page.context().setOffline(true);
          await pressButtons(page, 'Delete everything');
        },
      },
      {
        name: 'settings-export-offline',
        text: 'Exporting needs a connection',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, /Export my data/);
        },
      },
      {
        name: 'home-offline',
        text: 'not synced',
        async enter(page, profile) {
          await openTab(page, 'Home');
          await addRun(page, profile.answers.run);
        },
      },
      {
        name: 'settings-sign-out',
        text: 'will be lost',
        async enter(page) {
          await openTab(page, 'Settings');
          await pressButtons(page, /Sign out/);
        },
      },
      {
        name: 'home-server-unreachable',
        text: 'Retry',
        async enter(page) {
          await closeSheet(page);
          await openTab(page, 'Home');
          await failApi(page, 503, 'service_unavailable');
          await page.context().setOffline(false);
        },
      },
      {
        name: 'sign-in-session-expired',
        text: 'Sign in again',
        async enter(page) {
          await failApi(page, 401, 'unauthorized');
          await runDevAction(page, 'runBackgroundRefresh');
        },
      },
      {
        name: 'sign-in-switch-account',
        text: 'Switch accounts?',
        async enter(page, profile, account) {
          await page.unrouteAll();
          await runDevAction(page, 'selectAccount', {
            subject: `${account.subject}-2`,
            email: null,
          });
          await pressButtons(page, 'Continue with Google');
        },
      },
      {
        name: 'home-session-expired',
        text: 'Your session expired',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, 'Not now');
        },
      },
    ],
  },
  {
    name: 'the activity service',
    usesBackend: true,
    states: [
      {
        name: 'activity-connected',
        text: 'no runs yet',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'pro');
          await signInFromSettings(page);
          await pressButtons(page, 'Connect Test Tracker');
        },
      },
      {
        name: 'activity-disconnect',
        text: 'Disconnect Test Tracker?',
        enter: (page) => pressButtons(page, 'Disconnect Test Tracker'),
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
    ],
  },
];
