import { createRun, TODAY } from '../../test/factories';
import { groupBaselineCandidates } from './baselineCandidates';
import { deduplicateRuns } from './deduplication';
import type { Run } from './records';

function listGroups(runs: Run[], baselineRunId?: string) {
  return groupBaselineCandidates(deduplicateRuns(runs, []), TODAY, baselineRunId).map(
    ({ key, data }) => [key, ...data.map((run) => run.id)],
  );
}

const OLD_IMPORT = createRun({
  id: 'old',
  source: 'health',
  kind: 'easy',
  localDate: '2026-06-01',
});

it('lists the fastest run first', () => {
  const runs = [createRun({ id: 'slow' }), createRun({ id: 'fast', durationS: 2900 })];

  expect(listGroups(runs)).toEqual([['recent', 'fast', 'slow']]);
});

it('counts day 90 as recent, and day 91 as older', () => {
  const runs = [
    createRun({ id: 'day-90', localDate: '2026-12-03' }),
    createRun({ id: 'day-91', localDate: '2026-12-02' }),
  ];

  expect(listGroups(runs)).toEqual([
    ['recent', 'day-90'],
    ['olderRaces', 'day-91'],
  ]);
});

it('leaves out an old imported easy run', () => {
  expect(listGroups([OLD_IMPORT])).toEqual([]);
});

it('lists an old imported easy run while it is the baseline', () => {
  expect(listGroups([OLD_IMPORT], 'old')).toEqual([['olderRuns', 'old']]);
});
