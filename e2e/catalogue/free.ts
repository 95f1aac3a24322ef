import { getButton, openTab, pressButtons } from '../support/controls';
import { runDevAction } from '../support/device';
import { causeRenderError, setStartupStatus, suspendAdapterMethod } from '../support/faults';
import { loadHistory } from './profiles';
import type { StateGroup } from './types';

export const FREE_GROUPS: StateGroup[] = [
  {
    name: 'the free tier',
    states: [
      {
        name: 'home-free',
        text: 'Week 1 starts Monday',
        enter: (page, profile) => loadHistory(page, profile, 'beforeWeek1', 'free'),
      },
      {
        name: 'explanation',
        text: 'How this is calculated',
        enter: (page) => pressButtons(page, 'How this is calculated'),
      },
      {
        name: 'plan-locked',
        text: 'Twelve Out Pro',
        async enter(page) {
          await pressButtons(page, 'Close');
          await openTab(page, 'Plan');
        },
      },
      {
        name: 'paywall',
        text: 'Twelve Out Pro',
        async enter(page) {
          await openTab(page, 'Home');
          await pressButtons(page, 'Unlock');
        },
      },
      {
        name: 'paywall-refused',
        text: 'The store declined',
        async enter(page) {
          await runDevAction(page, 'setBillingOutcome', 'refuse');
          await pressButtons(page, /^Subscribe for/);
        },
      },
      {
        name: 'paywall-error',
        text: "Couldn't reach the store",
        async enter(page) {
          await runDevAction(page, 'setBillingOutcome', 'fail');
          await pressButtons(page, 'Close', 'Unlock');
        },
      },
      {
        name: 'paywall-loading',
        text: 'Loading plans',
        async enter(page) {
          await suspendAdapterMethod(page, 'billing', 'getPlans');
          await pressButtons(page, 'Try again');
        },
      },
      {
        name: 'paywall-unavailable',
        text: 'Subscriptions are not available',
        async enter(page) {
          await page.evaluate(() => {
            twelveOutDev.adapters.billing.getPlans = async () => [];
          });
          await pressButtons(page, 'Close', 'Unlock');
        },
      },
      { name: 'terms', text: 'In short', enter: (page) => pressButtons(page, 'Terms') },
      { name: 'privacy', text: 'In short', enter: (page) => pressButtons(page, 'Back', 'Privacy') },
    ],
  },
  {
    name: 'a lapsed subscription',
    states: [
      {
        name: 'what-if-lapsed',
        text: 'Your subscription has ended',
        async enter(page, profile) {
          await loadHistory(page, profile, 'inWeek5', 'pro');
          await runDevAction(page, 'expireSubscription');
          await openTab(page, 'What-if');
        },
      },
      { name: 'home-lapsed', text: 'Pro has ended', enter: (page) => openTab(page, 'Home') },
      {
        name: 'settings-lapsed',
        text: 'Pro has ended',
        enter: (page) => openTab(page, 'Settings'),
      },
    ],
  },
  {
    name: 'start-up and crashes',
    states: [
      {
        name: 'startup-loading',
        text: 'Loading your forecast',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'free');
          await setStartupStatus(page, 'loading');
        },
      },
      {
        name: 'startup-failed',
        text: "Couldn't open your data",
        enter: (page) => setStartupStatus(page, 'failed'),
      },
      {
        name: 'crash-recovery',
        text: 'Something went wrong',
        async enter(page) {
          await page.reload();
          await getButton(page, 'Add run').waitFor();
          await causeRenderError(page);
        },
      },
    ],
  },
];
