import { closeSheet, openTab, pressButtons } from '../support/controls';
import { runDevAction } from '../support/device';
import {
  failApi,
  rejectPushedChanges,
  reportLostAccount,
  suspendAdapterMethod,
  suspendApi,
} from '../support/faults';
import { addRun, signInFromSettings } from '../support/flows';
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
    name: 'exporting without an account',
    states: [
      {
        name: 'sign-in-for-export',
        text: 'Sign in to export',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'free');
          await openTab(page, 'Settings');
          await pressButtons(page, /Export my data/);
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
        enter: (page) => pressButtons(page, /Export my data/),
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
        name: 'sign-in-keep-data',
        text: 'Keep your data?',
        async enter(page) {
          await closeSheet(page);
          await reportLostAccount(page);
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
    name: 'sync failures and pending requests',
    usesBackend: true,
    states: [
      {
        name: 'home-sync-rejected',
        text: 'Saved on this phone only',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'free');
          await signInFromSettings(page);
          await openTab(page, 'Home');
          await rejectPushedChanges(page);
          await addRun(page, profile.answers.run);
        },
      },
      {
        name: 'home-sync-failed',
        text: "Couldn't sync",
        async enter(page) {
          await failApi(page, 422, 'invalid_request');
          await pressButtons(page, 'Retry');
        },
      },
      {
        name: 'settings-sync-failed',
        text: "Couldn't prepare your export",
        async enter(page) {
          await openTab(page, 'Settings');
          await pressButtons(page, /Export my data/);
        },
      },
      {
        name: 'settings-export-pending',
        text: 'Preparing your export',
        async enter(page) {
          await suspendApi(page);
          await pressButtons(page, /Export my data/);
        },
      },
      {
        name: 'settings-delete-pending',
        text: 'Deleting your account',
        enter: (page) => pressButtons(page, /Delete account/, 'Delete everything'),
      },
    ],
  },
];
