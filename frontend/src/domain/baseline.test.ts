import * as fc from 'fast-check';

import { createRun, TODAY } from '../../test/factories';
import { chooseBaseline } from './baseline';
import { addLocalDays } from './dates';
import { deduplicateRuns } from './deduplication';
import type { Run } from './records';

// The rules that the server shares are in test-vectors/.

function chooseAutomatically(runs: Run[]) {
  return chooseBaseline(deduplicateRuns(runs, []), null, TODAY);
}

test('the only run, of 2 km, is a baseline that is marked as short', () => {
  const run = createRun({ distanceM: 2000, durationS: 540 });
  expect(chooseAutomatically([run])).toMatchObject({ isShort: true, isOld: false });
});

test('the only run, five months old, is a baseline that is marked as old', () => {
  const run = createRun({ localDate: '2026-10-03' });
  expect(chooseAutomatically([run])).toMatchObject({ isShort: false, isOld: true });
});

test('the order of runs never changes the baseline', () => {
  // Few distinct values, so that ties and copies are common.
  const runValuesArbitrary = fc.record({
    source: fc.constantFrom('manual', 'health', 'activity'),
    kind: fc.constantFrom('race', 'hard', 'easy'),
    distanceM: fc.constantFrom(2000, 9900, 10000, 10100),
    durationS: fc.constantFrom(600, 2990, 3000, 3020),
    localDate: fc.constantFrom(0, -1, -90, -91).map((offset) => addLocalDays(TODAY, offset)),
  });
  const permutationsArbitrary = fc
    .array(runValuesArbitrary, { minLength: 1, maxLength: 12 })
    .map((list) => list.map((values, index) => createRun({ ...values, id: `run-${index}` })))
    .chain((runs) =>
      fc.tuple(fc.constant(runs), fc.shuffledSubarray(runs, { minLength: runs.length })),
    );
  fc.assert(
    fc.property(permutationsArbitrary, ([runs, shuffledRuns]) => {
      expect(chooseAutomatically(shuffledRuns)).toEqual(chooseAutomatically(runs));
    }),
    { seed: 1 },
  );
});
