import { screen } from '@testing-library/react-native';

import { createOnboardedRunner, createRun, createRunEntry } from '../../../test/factories';
import { failNextWrite, pressAndFlush } from '../../../test/flowHelpers';
import { renderHome } from '../../../test/screenHelpers';
import { addActivityService } from '../../../test/server/activityService';
import { createSignedInDevice } from '../../../test/server/device';
import type { RunEntry } from '../../domain/runForm';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import { selectForecast } from '../../store/forecast/selectors';
import { addRun } from '../../store/runs/thunks';

jest.useFakeTimers();

const SLOWER_RUN = { durationS: 3300, localDate: '2027-02-20' };

async function renderHomeWithRuns(...runs: Partial<RunEntry>[]) {
  const { adapters, store } = await createOnboardedRunner();
  for (const run of runs) await store.dispatch(addRun(createRunEntry(run)));
  return renderHome(adapters);
}

async function openPicker(...runs: Partial<RunEntry>[]) {
  const app = await renderHomeWithRuns(...runs);
  await pressAndFlush(/^Change/);
  return app;
}

it('marks the best run, with its pace', async () => {
  await openPicker(SLOWER_RUN);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /10.0 km in 50:00.*5:00.\/km.*Best run/,
  );
});

it('returns to Home with the times of the chosen run', async () => {
  await openPicker(SLOWER_RUN);

  await pressAndFlush(/10.0 km in 55:00/, 'radio');

  expect(screen.getByText('10.0 km in 55:00 on 20 Feb')).toBeVisible();
  expect(screen.getByTestId('week-12-time')).toHaveTextContent('52:15');
});

it('returns to the best run when the automatic choice is turned on', async () => {
  await openPicker(SLOWER_RUN);
  await pressAndFlush(/10.0 km in 55:00/, 'radio');
  await pressAndFlush(/^Change/);

  await pressAndFlush('Choose automatically', 'switch');

  expect(screen.getByRole('radio', { name: /10.0 km in 50:00/ })).toBeChecked();
});

it('keeps the current run when the automatic choice is turned off', async () => {
  const { store } = await openPicker(SLOWER_RUN);

  await pressAndFlush('Choose automatically', 'switch');

  expect(selectForecast(store.getState())).toMatchObject({
    todayS: 3000,
    baseline: { chosenBy: 'user' },
  });
});

it('lets an older race be chosen', async () => {
  await openPicker({ durationS: 2820, localDate: '2026-06-01' });
  expect(screen.getByText('Older races')).toBeVisible();

  await pressAndFlush(/10.0 km in 47:00/, 'radio');

  expect(screen.getByTestId('today-time')).toHaveTextContent('47:00');
});

it('lets an older manual run be edited', async () => {
  await openPicker({ durationS: 3600, localDate: '2026-06-01', kind: 'easy' });

  await pressAndFlush('Edit 10.0 km in 1:00:00 on 1 Jun 2026');

  expect(screen.getByText('Edit run')).toBeVisible();
});

it('stays open after a failed save', async () => {
  const { adapters } = await openPicker(SLOWER_RUN);
  failNextWrite(adapters);

  await pressAndFlush(/10.0 km in 55:00/, 'radio');

  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  expect(screen.getByRole('radio', { name: /10.0 km in 50:00/ })).toBeChecked();
});

it('offers a retry when the older runs cannot be read', async () => {
  const { adapters } = await renderHomeWithRuns({ localDate: '2026-06-01' });
  jest.spyOn(adapters.database, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressAndFlush(/^Change/);
  await pressAndFlush('Try again');

  expect(screen.getByText('Older races')).toBeVisible();
});

it('renders only part of a long list at first', async () => {
  const runCount = 60;
  await openPicker(
    ...Array.from({ length: runCount }, (_, index) => ({ durationS: 3100 + index })),
  );

  expect(screen.getAllByLabelText(/^Edit /).length).toBeLessThan(runCount);
});

it('names the activity service that a run came from', async () => {
  const { adapters, server } = await createSignedInDevice();
  addActivityService(server, 'Test Tracker').importRun(
    createRun({ id: 'activity:1', source: 'activity', externalId: '1', ...SLOWER_RUN }),
  );
  await renderHome(adapters);

  await pressAndFlush(/^Change/);

  expect(await screen.findByText('Test Tracker · elapsed time')).toBeVisible();
});
