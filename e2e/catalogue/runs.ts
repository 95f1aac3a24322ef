import { closeSheet, getButton, openTab, pressButtons, toggleSwitch } from '../support/controls';
import { runDevAction } from '../support/device';
import { failDatabase } from '../support/faults';
import { addRun, fillRun } from '../support/flows';
import { loadHistory } from './profiles';
import type { StateGroup } from './types';

export const RUN_GROUPS: StateGroup[] = [
  {
    name: 'the run form and the picker',
    states: [
      {
        name: 'baseline-picker',
        text: 'Choose your run',
        async enter(page, profile) {
          await loadHistory(page, profile, 'inWeek5', 'free');
          await pressButtons(page, 'Change');
        },
      },
      { name: 'run-form-empty', text: 'Add run', enter: (page) => pressButtons(page, 'Add run') },
      {
        name: 'run-form-error',
        text: "That's a pace of",
        async enter(page) {
          await fillRun(page, { distance: 5, time: '10:00' });
          await pressButtons(page, 'Save run');
        },
      },
      { name: 'run-form-date', text: 'Done', enter: (page) => pressButtons(page, /^Date,/) },
      {
        name: 'run-form-discard',
        text: 'Discard your changes?',
        async enter(page) {
          await closeSheet(page);
          await pressButtons(page, 'Close');
        },
      },
      {
        name: 'run-form-edit',
        text: 'Edit run',
        async enter(page) {
          await pressButtons(page, 'Discard');
          await getButton(page, /^Edit .* on 2 Mar/).click();
        },
      },
      {
        name: 'run-form-delete',
        text: 'Delete this run?',
        enter: (page) => pressButtons(page, 'Delete run'),
      },
      {
        name: 'run-form-save-failed',
        text: "Couldn't save that",
        async enter(page) {
          await failDatabase(page);
          await pressButtons(page, 'Delete');
        },
      },
      {
        name: 'baseline-picker-error',
        text: "Couldn't load your older runs",
        enter: (page) => pressButtons(page, 'Dismiss message', 'Close', 'Back', 'Change'),
      },
    ],
  },
  {
    name: 'notices about the baseline',
    states: [
      {
        name: 'home-expired-baseline',
        text: 'Why your time changed',
        enter: (page, profile) => loadHistory(page, profile, 'expiredRace', 'free'),
      },
      {
        name: 'home-old-baseline',
        text: 'the forecast is less certain',
        enter: (page, profile) => loadHistory(page, profile, 'oldRace', 'free'),
      },
      {
        name: 'home-faster-run',
        text: 'You have a faster run',
        async enter(page) {
          await pressButtons(page, 'Change');
          await toggleSwitch(page, 'Choose automatically');
          await pressButtons(page, 'Back');
          await addRun(page, { distance: 5, time: '24:00' });
        },
      },
    ],
  },
  {
    name: 'no runs, then an import',
    states: [
      {
        name: 'baseline-picker-empty',
        text: 'No runs to choose from',
        async enter(page, profile) {
          await loadHistory(page, profile, 'beforeWeek1', 'pro');
          await pressButtons(page, 'Change', /^Edit /, 'Delete run', 'Delete', 'Dismiss message');
        },
      },
      {
        name: 'plan-empty',
        text: 'to get your plan',
        async enter(page) {
          await pressButtons(page, 'Back');
          await openTab(page, 'Plan');
        },
      },
      {
        name: 'what-if-empty',
        text: 'to try a scenario',
        enter: (page) => openTab(page, 'What-if'),
      },
      { name: 'home-empty', text: 'to get your forecast', enter: (page) => openTab(page, 'Home') },
      {
        name: 'home-empty-offline',
        text: 'Offline – showing saved forecast',
        enter: (page) => page.context().setOffline(true),
      },
      {
        name: 'imported-mileage-offer',
        text: 'Use your real mileage?',
        async enter(page) {
          await page.context().setOffline(false);
          await pressButtons(page, 'Import from Health');
        },
      },
      {
        name: 'home-suspicious-import',
        text: 'Does this run look right?',
        async enter(page) {
          await pressButtons(page, /^Keep \d/);
          await runDevAction(page, 'logHealthRun', { distanceM: 10_000, durationS: 1900 });
          await runDevAction(page, 'runBackgroundRefresh');
        },
      },
      {
        name: 'imported-run',
        text: 'Imported run',
        enter: (page) => pressButtons(page, 'Change', /^Edit .* in 31:40/),
      },
      {
        name: 'baseline-picker-imported',
        text: 'Choose your run',
        async enter(page) {
          await toggleSwitch(page, 'Exclude this run');
          await pressButtons(page, 'Save changes');
        },
      },
    ],
  },
];
