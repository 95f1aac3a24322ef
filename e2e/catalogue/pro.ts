import {
  dragSlider,
  fillField,
  getButton,
  openTab,
  pressButtons,
  selectOption,
} from '../support/controls';
import { runDevAction } from '../support/device';
import { fillDuration } from '../support/flows';
import { loadHistory } from './profiles';
import type { StateGroup } from './types';

export const PRO_GROUPS: StateGroup[] = [
  {
    name: 'Pro before week 1',
    states: [
      {
        name: 'plan-before-week-1',
        text: 'Starts Monday',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'pro');
          await openTab(page, 'Plan');
        },
      },
      {
        name: 'progress-before-week-1',
        text: 'Tracking begins with week 1',
        async enter(page) {
          await openTab(page, 'Home');
          await pressButtons(page, /Progress/);
        },
      },
    ],
  },
  {
    name: 'Pro in week 5',
    states: [
      {
        name: 'home-pro',
        text: 'Week 5 of 12',
        async enter(page, profile) {
          await loadHistory(page, profile, 'inWeek5', 'pro');
          await pressButtons(page, 'Dismiss');
          await getButton(page, 'Dismiss').waitFor({ state: 'hidden' });
        },
      },
      {
        name: 'home-other-distance',
        text: 'Make this my goal',
        enter: (page) => selectOption(page, 'Half'),
      },
      { name: 'progress', text: 'Your progress', enter: (page) => pressButtons(page, /Progress/) },
      {
        name: 'plan',
        text: 'Your 12 weeks',
        async enter(page) {
          await pressButtons(page, 'Back');
          await openTab(page, 'Plan');
        },
      },
      { name: 'week-detail', text: 'Race pace', enter: (page) => pressButtons(page, /^Week 5,/) },
      {
        name: 'what-if-unchanged',
        text: 'No change',
        async enter(page) {
          await pressButtons(page, 'Back');
          await openTab(page, 'What-if');
        },
      },
      {
        name: 'what-if',
        text: 'What if you ran more?',
        enter: (page) => dragSlider(page, 10),
      },
      {
        name: 'what-if-saved',
        text: 'Scenario saved',
        enter: (page) => pressButtons(page, 'Save scenario'),
      },
      {
        name: 'what-if-steep',
        text: 'more than half of what you run now',
        enter: (page) => dragSlider(page, 17),
      },
      {
        name: 'goal-time-sheet',
        text: 'Your goal time',
        async enter(page, profile) {
          await pressButtons(page, 'Enter a goal time');
          await fillDuration(page, profile.goalTimes.reachable);
        },
      },
      {
        name: 'goal-time-reachable',
        text: 'a week more than now',
        enter: (page) => pressButtons(page, 'See what it takes'),
      },
      {
        name: 'goal-time-error',
        text: 'Your goal time',
        async enter(page) {
          await pressButtons(page, 'Change goal time');
          await fillDuration(page, '1:00');
          await pressButtons(page, 'See what it takes');
        },
      },
      {
        name: 'goal-time-out-of-reach',
        text: '12 weeks is not enough',
        async enter(page, profile) {
          await fillDuration(page, profile.goalTimes.outOfReach);
          await pressButtons(page, 'See what it takes');
        },
      },
      {
        name: 'what-if-capped',
        text: 'reaches its largest gain',
        async enter(page) {
          await openTab(page, 'Settings');
          await pressButtons(page, /Weekly mileage/);
          await fillField(page, 'Typical week', 90);
          await pressButtons(page, 'Save');
          await openTab(page, 'What-if');
        },
      },
    ],
  },
  {
    name: 'Pro behind the plan',
    states: [
      {
        name: 'home-monday-report',
        text: 'Monday report',
        enter: (page, profile) => loadHistory(page, profile, 'behindPlan', 'pro'),
      },
      {
        name: 'progress-behind',
        text: 'Behind plan',
        enter: (page) => pressButtons(page, /Progress/),
      },
      {
        name: 'progress-needs-effort',
        text: 'Time for a hard effort',
        enter: (page) => runDevAction(page, 'advanceDays', 28),
      },
    ],
  },
  {
    name: 'Pro after week 12',
    states: [
      {
        name: 'home-after-week-12',
        text: 'Your 12 weeks are done',
        enter: (page, profile) => loadHistory(page, profile, 'afterWeek12', 'pro'),
      },
      {
        name: 'plan-after-week-12',
        text: 'Your 12 weeks are done',
        enter: (page) => openTab(page, 'Plan'),
      },
      {
        name: 'progress-after-week-12',
        text: 'Your progress',
        async enter(page) {
          await openTab(page, 'Home');
          await pressButtons(page, /Progress/);
        },
      },
    ],
  },
];
