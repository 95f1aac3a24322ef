import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../../../test/adapters';
import { fillFields, openSourceStep, pressAndFlush } from '../../../test/flowHelpers';
import { pressButton } from '../../../test/screenHelpers';
import { selectUser } from '../../store/data/selectors';

jest.useFakeTimers();

const TEN_KM_WORKOUT = { startedAt: '2027-03-01T07:00:00Z', distanceM: 10000, durationS: 3000 };

async function importWorkouts(...workouts: (typeof TEN_KM_WORKOUT)[]) {
  const adapters = createTestAdapters();
  workouts.forEach((workout) => adapters.health.addWorkout(workout));
  const app = await openSourceStep(adapters);
  await pressAndFlush(/Import from Health/);
  return app;
}

it.each([
  ['denied', 'Health access is denied'],
  ['empty', 'No runs found'],
  ['unavailable', "Health isn't available"],
  ['failing', "Couldn't import from Health"],
] as const)('offers the run form when Health is %s', async (mode, expectedTitle) => {
  const { adapters } = await openSourceStep();
  adapters.health.setMode(mode);

  await pressAndFlush(/Import from Health/);
  expect(screen.getByText(expectedTitle)).toBeVisible();
  pressButton('Enter a run instead');

  expect(screen.getByLabelText('Distance')).toBeVisible();
});

it('does not continue when no imported run can be a baseline', async () => {
  await importWorkouts({ ...TEN_KM_WORKOUT, distanceM: 800, durationS: 240 });

  expect(screen.getByText('No run to forecast from')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('counts the imported and the skipped workouts, and shows the best run', async () => {
  await importWorkouts(TEN_KM_WORKOUT, {
    startedAt: '2027-02-27T07:00:00Z',
    distanceM: 0,
    durationS: 1800,
  });

  expect(screen.getByText('Imported 1 run')).toBeVisible();
  expect(screen.getByText(/Skipped 1 workout/)).toBeVisible();
  expect(screen.getByText('10.0 km in 50:00')).toBeVisible();
});

it('follows the imports when the prefilled average is accepted', async () => {
  const { store } = await importWorkouts(TEN_KM_WORKOUT);
  pressButton('Continue');

  expect(screen.getByLabelText('Weekly mileage')).toHaveDisplayValue('2.5');
  await pressAndFlush('Calculate');

  expect(selectUser(store.getState())).toMatchObject({ weeklyKm: 2.5, weeklyKmSource: 'auto' });
});

it('uses the typed mileage when the prefilled average is edited', async () => {
  const { store } = await importWorkouts(TEN_KM_WORKOUT);
  pressButton('Continue');

  fillFields({ 'Weekly mileage': '30' });
  await pressAndFlush('Calculate');

  expect(selectUser(store.getState())).toMatchObject({ weeklyKm: 30, weeklyKmSource: 'manual' });
});
