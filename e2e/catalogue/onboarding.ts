import type { Page } from '@playwright/test';

import type { HealthMode } from '../../frontend/dev/fakes/healthStore';
import { fillField, pressButtons, selectOption } from '../support/controls';
import { runDevAction } from '../support/device';
import { fillRun, leaveReveal, openSourceStep } from '../support/flows';
import type { StateGroup } from './types';

async function importInMode(page: Page, mode: HealthMode): Promise<void> {
  await runDevAction(page, 'setHealthMode', mode);
  await pressButtons(page, /Import from Health/);
}

export const ONBOARDING_GROUPS: StateGroup[] = [
  {
    name: 'onboarding with a typed run',
    states: [
      { name: 'welcome', text: 'How fast could you be', enter: (page) => page.waitForLoadState() },
      {
        name: 'onboarding-units',
        text: 'How do you measure',
        async enter(page, profile) {
          await pressButtons(page, 'Get started');
          await selectOption(page, profile.answers.units);
        },
      },
      {
        name: 'onboarding-goal',
        text: 'What are you training for?',
        async enter(page, profile) {
          await pressButtons(page, 'Continue');
          await selectOption(page, profile.answers.goal);
        },
      },
      {
        name: 'onboarding-source',
        text: 'Start from a recent run',
        enter: (page) => pressButtons(page, 'Continue'),
      },
      {
        name: 'onboarding-run',
        text: 'Enter your run',
        async enter(page, profile) {
          await pressButtons(page, /Enter a run/);
          await fillRun(page, profile.answers.run);
        },
      },
      {
        name: 'onboarding-mileage',
        text: 'How far do you run',
        enter: (page) => pressButtons(page, 'Continue'),
      },
      {
        name: 'onboarding-mileage-error',
        text: 'Enter your weekly distance',
        enter: (page) => pressButtons(page, 'Calculate'),
      },
      {
        name: 'reveal',
        text: 'faster than today',
        async enter(page, profile) {
          await fillField(page, 'Weekly mileage', profile.answers.weeklyDistance);
          await pressButtons(page, 'Calculate');
        },
      },
      {
        name: 'offer-report',
        text: 'See your weekly gain',
        enter: (page) => pressButtons(page, 'See my forecast'),
      },
      {
        name: 'offer-report-refused',
        text: 'Notifications are off',
        async enter(page) {
          await runDevAction(page, 'setNotificationPermission', 'refused');
          await pressButtons(page, 'Turn on Monday report');
        },
      },
      {
        name: 'offer-sign-in',
        text: 'Keep your forecast safe',
        enter: (page) => pressButtons(page, 'Not now'),
      },
    ],
  },
  {
    name: 'onboarding with Health',
    states: [
      {
        name: 'health-denied',
        text: 'Health access is denied',
        async enter(page, { answers }) {
          await openSourceStep(page, answers.goal, answers.units);
          await importInMode(page, 'denied');
        },
      },
      { name: 'health-empty', text: 'No runs found', enter: (page) => importInMode(page, 'empty') },
      {
        name: 'health-unavailable',
        text: "Health isn't available",
        enter: (page) => importInMode(page, 'unavailable'),
      },
      {
        name: 'health-failed',
        text: "Couldn't import from Health",
        enter: (page) => importInMode(page, 'failing'),
      },
      {
        name: 'health-imported',
        text: 'Imported 24 runs',
        enter: (page) => importInMode(page, 'runs'),
      },
      {
        name: 'onboarding-mileage-imported',
        text: 'Your 4-week average',
        enter: (page) => pressButtons(page, 'Continue'),
      },
      {
        name: 'home-unknown-kind',
        text: 'Race, hard or easy?',
        async enter(page) {
          await pressButtons(page, 'Calculate');
          await leaveReveal(page);
        },
      },
    ],
  },
];
