import { screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { failNextWrite, pressAndFlush } from '../../../test/flowHelpers';
import { renderHome } from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import { connectHealth } from '../../store/health/thunks';

jest.useFakeTimers();

async function openPickerWithImport(performance = { distanceM: 10000, durationS: 2880 }) {
  const { adapters, store } = await createOnboardedRunner();
  adapters.health.addWorkout({ startedAt: '2027-03-01T07:00:00Z', ...performance });
  await store.dispatch(connectHealth());
  const app = await renderHome(adapters);
  await pressAndFlush(/^Change/);
  return app;
}

const openEditor = () => pressAndFlush(/^Edit .* on 1 Mar/);

async function toggleExclusion() {
  await openEditor();
  await pressAndFlush('Exclude this run', 'switch');
  await pressAndFlush('Save changes');
}

it('labels an imported time as elapsed', async () => {
  await openPickerWithImport();

  expect(screen.getByText('Health · elapsed time')).toBeVisible();
});

it('changes the type', async () => {
  const { store } = await openPickerWithImport();
  await openEditor();

  await pressAndFlush('Race', 'radio');
  await pressAndFlush('Save changes');

  expect(selectRuns(store.getState()).at(-1)).toMatchObject({ source: 'health', kind: 'race' });
});

it('replaces the baseline when it is excluded', async () => {
  await openPickerWithImport();

  await toggleExclusion();

  expect(screen.getByText('Excluded from your forecast and your mileage.')).toBeVisible();
  expect(screen.getByRole('radio', { name: /10.0 km in 50:00/ })).toBeChecked();
});

it('includes an excluded run again', async () => {
  await openPickerWithImport();
  await toggleExclusion();

  await toggleExclusion();

  expect(screen.getByRole('radio', { name: /10.0 km in 48:00/ })).toBeChecked();
});

it.each([
  ['short', { distanceM: 800, durationS: 240 }],
  ['long', { distanceM: 55000, durationS: 21600 }],
  ['slow', { distanceM: 5000, durationS: 6000 }],
])('says that a run is too %s to be a baseline', async (fault, performance) => {
  await openPickerWithImport(performance);

  expect(screen.getByText(new RegExp(`^Too ${fault} to forecast from`))).toBeVisible();
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('keeps the changes after a failed save', async () => {
  const { adapters } = await openPickerWithImport();
  failNextWrite(adapters);

  await toggleExclusion();

  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Exclude this run' })).toBeChecked();
});
