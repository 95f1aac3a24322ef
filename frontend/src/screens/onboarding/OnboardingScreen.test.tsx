import { screen } from '@testing-library/react-native';

import {
  failNextWrite,
  fillFields,
  openMileageStep,
  openSourceStep,
  pressAndFlush,
  startOnboarding,
} from '../../../test/flowHelpers';
import { pressButton } from '../../../test/screenHelpers';
import { selectRuns, selectUser } from '../../store/data/selectors';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import { selectForecast } from '../../store/forecast/selectors';

jest.useFakeTimers();

async function goBack(stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) await pressAndFlush('Back');
}

it('stores the units and the goal that were chosen', async () => {
  const { store } = await startOnboarding();

  await pressAndFlush(/Miles/, 'radio');
  pressButton('Continue');
  await pressAndFlush(/Half marathon/, 'radio');
  pressButton('Continue');
  pressButton(/Enter a run/);
  await pressAndFlush('Half', 'radio');
  fillFields({ Hours: '1', Minutes: '52' });
  pressButton('Continue');
  fillFields({ 'Weekly mileage': '20' });
  await pressAndFlush('Calculate');

  expect(selectUser(store.getState())).toMatchObject({ units: 'mi', goalDistance: 'half' });
  expect(selectForecast(store.getState())?.todayS).toBe(6720);
});

it('reads a weekly mileage of "32,5" as 32.5 km', async () => {
  const { store } = await openMileageStep();

  fillFields({ 'Weekly mileage': '32,5' });
  await pressAndFlush('Calculate');

  expect(selectUser(store.getState())).toMatchObject({ weeklyKm: 32.5, weeklyKmSource: 'manual' });
});

it('asks for a weekly mileage that was left empty', async () => {
  const { store } = await openMileageStep();

  await pressAndFlush('Calculate');

  expect(screen.getByText('Enter your weekly distance. 0 is fine.')).toBeVisible();
  expect(selectUser(store.getState())).toBeNull();
});

it('does not offer an easy run as the starting run', async () => {
  await openSourceStep();

  pressButton(/Enter a run/);

  expect(screen.getByRole('radio', { name: 'Hard run' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Easy run' })).toBeNull();
});

describe('going back', () => {
  it('keeps the answers', async () => {
    await openMileageStep();
    fillFields({ 'Weekly mileage': '30' });

    await goBack(3);
    expect(screen.getByText('2 of 4')).toBeVisible();
    pressButton('Continue');
    pressButton(/Enter a run/);
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('50');
    pressButton('Continue');

    expect(screen.getByLabelText('Weekly mileage')).toHaveDisplayValue('30');
  });

  it('converts the typed distances when the units change', async () => {
    await openMileageStep();
    fillFields({ 'Weekly mileage': '30' });

    await goBack(4);
    await pressAndFlush(/Miles/, 'radio');
    pressButton('Continue');
    pressButton('Continue');
    pressButton(/Enter a run/);
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('6.21');
    pressButton('Continue');

    expect(screen.getByLabelText('Weekly mileage')).toHaveDisplayValue('18.6');
  });

  it('asks before a typed run is lost', async () => {
    await openMileageStep();

    await goBack(5);

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('returns to Welcome when nothing was typed', async () => {
    await startOnboarding();

    await goBack(1);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

it('keeps the answers after a failed save', async () => {
  const { adapters } = await openMileageStep();
  fillFields({ 'Weekly mileage': '30' });
  failNextWrite(adapters);

  await pressAndFlush('Calculate');
  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  await pressAndFlush('Calculate');

  expect(screen.getByText('Your 10K in 12 weeks')).toBeVisible();
});

it('stores one run when Calculate is tapped twice', async () => {
  const { store } = await openMileageStep();
  fillFields({ 'Weekly mileage': '30' });

  pressButton('Calculate');
  await pressAndFlush('Calculate');

  expect(selectRuns(store.getState())).toHaveLength(1);
});
