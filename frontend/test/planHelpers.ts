import { getPlanWeekStart } from '../src/domain/plan';
import type { RunEntry } from '../src/domain/runForm';
import type { AppStore } from '../src/store/createAppStore';
import { refreshApp } from '../src/store/lifecycle';
import { addRun } from '../src/store/runs/thunks';
import type { TestAdapters } from './adapters';
import { createRunEntry, createUser } from './factories';

interface Runner {
  adapters: TestAdapters;
  store: AppStore;
}

/** Opens the app on the Monday of `week`, for a runner who onboarded at the default test time. */
export async function advanceToWeek({ adapters, store }: Runner, week: number) {
  const monday = getPlanWeekStart(createUser().planStartDate, week);
  adapters.clock.setTime(`${monday}T12:00:00Z`);
  await store.dispatch(refreshApp());
  return monday;
}

/** Adds a run, by default a 10 km race in 50:00, on the Monday of `week`. */
export async function addRunInWeek(runner: Runner, week: number, values: Partial<RunEntry>) {
  const localDate = await advanceToWeek(runner, week);
  runner.adapters.clock.setTime(`${localDate}T13:00:00Z`);
  await runner.store.dispatch(addRun(createRunEntry({ localDate, ...values })));
  runner.adapters.clock.setTime(`${localDate}T14:00:00Z`);
}
