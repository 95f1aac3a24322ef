import * as fc from 'fast-check';

import { setBaseline } from '../../src/store/forecast/thunks';
import { addRun, deleteManualRun, editManualRun } from '../../src/store/runs/thunks';
import { saveScenario } from '../../src/store/scenarios/thunks';
import { setWeeklyKm } from '../../src/store/settings/thunks';
import { type Device, getSnapshot } from '../server/device';
import { createTodayEntry } from './simulatedDevice';

const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'baseline', 'mileage', 'scenario'),
  runIndex: fc.nat(1000),
  amount: fc.integer({ min: 1, max: 30 }),
});

const faultArbitrary = fc.constantFrom('none', 'none', 'none', 'dropRequest', 'dropResponse');

export function generateEdits(seed: number, count: number) {
  return fc.sample(editArbitrary, { seed, numRuns: count, unbiased: true });
}

/** Commits `edit` through the app's own thunks. Resolves to false if it was not saved. */
export function applyEdit(device: Device, edit: ReturnType<typeof generateEdits>[number]) {
  const { dispatch } = device.store;
  const runs = getSnapshot(device).runs.filter(({ source }) => source === 'manual');
  const run = runs[edit.runIndex % runs.length];
  const entry = createTodayEntry(device, 2400 + edit.amount * 20);
  if (!run) return dispatch(addRun(entry));
  switch (edit.kind) {
    case 'add':
      return dispatch(addRun(entry));
    case 'edit':
      return dispatch(editManualRun(run.id, entry));
    case 'delete':
      return dispatch(deleteManualRun(run.id));
    case 'baseline':
      return dispatch(setBaseline(run.id));
    case 'mileage':
      return dispatch(setWeeklyKm(edit.amount));
    case 'scenario':
      return dispatch(saveScenario({ extraWeeklyKm: edit.amount, week12S: 2850 }));
  }
}

/** Drops some of the device's next `requestCount` requests and responses. */
export function injectFaults({ adapters }: Device, seed: number, requestCount: number) {
  const faults = fc.sample(faultArbitrary, { seed, numRuns: requestCount, unbiased: true });
  const dropCounts = { dropRequest: 0, dropResponse: 0 };
  adapters.network.connectBackend(async (request) => {
    const fault = faults.pop() ?? 'none';
    if (fault === 'none') return fetch(request);
    if (fault === 'dropResponse') await (await fetch(request)).arrayBuffer();
    dropCounts[fault] += 1;
    throw new TypeError(`Injected fault: ${fault}`);
  });
  return { dropCounts, stop: () => void faults.splice(0) };
}
