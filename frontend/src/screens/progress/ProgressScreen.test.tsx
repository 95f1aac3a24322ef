import { act, screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { addRunInWeek, advanceToWeek } from '../../../test/planHelpers';
import { createProRunner, pressButton, renderHome } from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { setBaseline } from '../../store/forecast/thunks';
import { refreshApp } from '../../store/lifecycle';
import { deleteManualRun } from '../../store/runs/thunks';

beforeEach(() => jest.useFakeTimers());

async function openProgress({ adapters }) {
  const app = await renderHome(adapters);
  pressButton(/Progress/);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

it('sends a free runner to the Paywall', async () => {
  await openProgress(await createOnboardedRunner());

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

it('puts the status on Home', async () => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 3, { durationS: 2900 });
  await renderHome(runner.adapters);

  expect(screen.getByText('35 s ahead of plan')).toBeOnTheScreen();
});

it('waits for week 1', async () => {
  await openProgress(await createProRunner());

  expect(screen.getByText('Starts Monday')).toBeOnTheScreen();
  expect(screen.getByText('No changes yet')).toBeOnTheScreen();
});

it.each([
  [2900, 'Ahead of plan', '35 s faster than your starting forecast for week 3'],
  [2935, 'On track', 'Level with your starting forecast for week 3'],
  [2975, 'Behind plan', '40 s slower than your starting forecast for week 3'],
])('shows %i s in week 3 as "%s"', async (durationS, title, summary) => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 3, { durationS });
  await openProgress(runner);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

it.each([
  ['km', '10.0 km', '0 km; week 2, 10 km'],
  ['mi', '6.2 mi', '0 mi; week 2, 6.2 mi'],
])('shows the charts and the reason for a change in %s', async (units, distanceText, barsText) => {
  const runner = await createProRunner({ units });
  await addRunInWeek(runner, 2, { durationS: 2910 });
  await openProgress(runner);

  expect(screen.getByRole('img', { name: /48 minutes 30 seconds from week 2/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: `Distance run: week 1, ${barsText}.` })).toBeOnTheScreen();
  expect(screen.getByText(`New best run: ${distanceText} in 48:30`)).toBeOnTheScreen();
});

it('asks for a hard effort after four weeks without one, and opens the run form', async () => {
  const runner = await createProRunner();
  await advanceToWeek(runner, 6);
  await openProgress(runner);
  expect(screen.queryByText(/behind/i)).toBeNull();

  pressButton('Add a hard run');

  expect(screen.getByRole('button', { name: 'Save run' })).toBeOnTheScreen();
});

it('shows the time of the effort that it judges when another run is the baseline', async () => {
  const runner = await createProRunner();
  await runner.store.dispatch(setBaseline(selectRuns(runner.store.getState())[0].id));
  await addRunInWeek(runner, 6, { durationS: 2820 });
  await openProgress(runner);

  expect(screen.getByText('Effort')).toBeOnTheScreen();
  expect(screen.getByText('47:00')).toBeOnTheScreen();
});

it('asks for no effort once the 12-week forecast is met', async () => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 6, { durationS: 2845 });
  await advanceToWeek(runner, 13);
  await openProgress(runner);

  expect(screen.getByText('5 s faster than your starting forecast for week 12')).toBeOnTheScreen();
  expect(screen.queryByText('Add a hard run')).toBeNull();
});

it('shows the result after week 12', async () => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 13, { durationS: 2820 });
  await openProgress(runner);

  expect(screen.getByText('10K · Plan complete')).toBeOnTheScreen();
  expect(screen.getByText('30 s faster than your starting forecast for week 12')).toBeOnTheScreen();
});

it('asks for a run when the last one is deleted', async () => {
  const { store } = await openProgress(await createProRunner());

  await act(() => store.dispatch(deleteManualRun(selectRuns(store.getState())[0].id)));

  expect(screen.getByText('Add one recent run to track your progress')).toBeOnTheScreen();
});

it('locks when Pro lapses', async () => {
  const { adapters, store } = await openProgress(await createProRunner());

  adapters.billing.expireSubscription();
  await act(() => store.dispatch(refreshApp()));

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  expect(screen.queryByText('Your progress')).toBeNull();
});
