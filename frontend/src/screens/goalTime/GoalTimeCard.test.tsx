import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { addRunInWeek } from '../../../test/planHelpers';
import { createProRunner, openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import { setGoalDistance } from '../../store/settings/thunks';

beforeEach(() => jest.useFakeTimers());

async function submitGoalMinutes(minutes, runner?) {
  const app = await renderHome((runner ?? (await createProRunner())).adapters);
  await openTab('What-if');
  pressButton('Enter a goal time');
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  pressButton('See what it takes');
  return app;
}

it.each([
  ['km', '40 km', 'That is 10 km a week more than now, and forecasts 47:00.'],
  ['mi', '25 mi', 'That is 6.4 mi a week more than now, and forecasts 46:59.'],
])('shows the weekly distance that a goal needs in %s', async (units, weeklyText, detailText) => {
  await submitGoalMinutes('47', await createProRunner({ units }));

  expect(screen.getByText(weeklyText)).toBeOnTheScreen();
  expect(screen.getByText(detailText)).toBeOnTheScreen();
});

it.each([
  ['40', '12 weeks is not enough for that. The best forecast is 45:00, on 80 km a week.'],
  ['46', /adds more than half of what you run now/],
  ['48', "You're on course. Your 30 km a week forecasts 47:30."],
  ['55', /^You could run that today/],
])('assesses a goal of %s minutes', async (minutes, expectedText) => {
  await submitGoalMinutes(minutes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['47', /^You're on course/],
  ['46', /^Within reach, but after this plan ends/],
])('assesses %s minutes against an adjusted target of 46:56', async (minutes, expectedText) => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 3, { durationS: 2900 });
  await submitGoalMinutes(minutes, runner);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/at an adjusted target of 46:56/)).toBeOnTheScreen();
});

it('suggests minutes for a goal typed as hours', async () => {
  await submitGoalMinutes('');
  fireEvent.changeText(screen.getByLabelText('Hours'), '47');
  pressButton('See what it takes');

  expect(screen.getByText(/Did you mean 47:00\?/)).toBeOnTheScreen();
});

it('keeps the sheet open with an error for an impossible time', async () => {
  await submitGoalMinutes('4');

  expect(screen.getByText(/That's a pace of 0:24 \/km/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('4');
});

it('clears the goal time when the goal distance changes', async () => {
  const { store } = await submitGoalMinutes('47');

  await act(() => store.dispatch(setGoalDistance('half')));

  expect(screen.getByRole('button', { name: 'Enter a goal time' })).toBeOnTheScreen();
});

it('is locked for a free runner', async () => {
  await renderHome((await createOnboardedRunner()).adapters);

  await openTab('What-if');

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enter a goal time' })).toBeNull();
});
