import { screen, within } from '@testing-library/react-native';

import type { TestAdapters } from '../../../test/adapters';
import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { createProRunner, openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { addRun, deleteManualRun } from '../../store/runs/thunks';
import { colors } from '../../theme';

jest.useFakeTimers();

async function renderPlan(adapters: TestAdapters) {
  await renderHome(adapters);
  await openTab('Plan');
}

function getRow(week: number) {
  return screen.getByRole('button', { name: new RegExp(`^Week ${week},`) });
}

async function createRunnerWithRace(localDate: string, durationS: number) {
  const { adapters, store } = await createProRunner();
  adapters.clock.setTime(`${localDate}T18:00:00Z`);
  await store.dispatch(addRun(createRunEntry({ localDate, durationS })));
  return adapters;
}

it('shows a free runner the Paywall', async () => {
  await renderPlan((await createOnboardedRunner()).adapters);

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeVisible();
  expect(screen.queryByText('49:35')).toBeNull();
});

it('asks for a run when there is none', async () => {
  const { adapters, store } = await createProRunner();
  await store.dispatch(deleteManualRun(selectRuns(store.getState())[0]!.id));
  await renderPlan(adapters);

  expect(screen.getByText('Add one recent run to get your plan')).toBeVisible();
});

it('lists the 12 targets', async () => {
  await renderPlan((await createProRunner()).adapters);

  const rows = screen.getAllByRole('button', { name: /^Week \d+,/ });
  const targets = rows.map((row) => within(row).getByText(/^\d+:\d\d$/).props.children);
  expect(targets.join(' ')).toBe(
    '49:35 49:13 48:55 48:39 48:25 48:13 48:03 47:54 47:47 47:40 47:35 47:30',
  );
});

it.each([
  ['km', '4:45 /km'],
  ['mi', '7:39 /mi'],
] as const)('shows the same time with the pace per %s', async (units, expectedPace) => {
  await renderPlan((await createProRunner({ units })).adapters);

  expect(getRow(12)).toHaveTextContent(`1224 May47:30${expectedPace}`);
});

it('says when week 1 has not started', async () => {
  await renderPlan((await createProRunner()).adapters);

  expect(screen.getByText(/^Starts Monday/)).toBeVisible();
  expect(screen.queryByText('Now')).toBeNull();
});

it('marks the current week', async () => {
  const { adapters } = await createProRunner();
  adapters.clock.setTime('2027-03-24T09:00:00Z');
  await renderPlan(adapters);

  expect(within(getRow(3)).getByText('Now')).toBeVisible();
  expect(getRow(3)).toHaveAccessibleName(
    'Week 3, this week, 22 Mar, target 48 minutes 55 seconds, 4 minutes 53 seconds per kilometre',
  );
});

it('adjusts the targets from the week of a mid-plan race', async () => {
  await renderPlan(await createRunnerWithRace('2027-03-24', 2900));

  expect(getRow(2)).not.toHaveTextContent(/Adjusted/);
  expect(getRow(3)).toHaveTextContent(/47:17Adjusted 48:20/);
  expect(getRow(12)).toHaveTextContent(/45:55Adjusted 46:564:42 \/km/);
  expect(screen.getByText(/based on a run in week 3. Adjusted targets count only/)).toBeVisible();
});

it('colours a pace like the adjusted target that it belongs to', async () => {
  await renderPlan(await createRunnerWithRace('2027-03-24', 2900));

  const row = within(getRow(12));
  expect(row.getByText('Adjusted 46:56')).toHaveStyle({ color: colors.link });
  expect(row.getByText('4:42 /km')).toHaveStyle({ color: colors.link });
});

describe('after week 12', () => {
  it.each([
    [2820, 'You beat your forecast by 30 s.'],
    [2850, 'You matched your forecast.'],
    [2855, 'You finished within 5 s of your forecast.'],
    [2925, 'You finished 1:15 short of your forecast.'],
  ])(
    'compares a last race of %i s with the reference forecast',
    async (durationS, expectedText) => {
      const adapters = await createRunnerWithRace('2027-05-30', durationS);
      adapters.clock.advanceDays(1);
      await renderPlan(adapters);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('asks for a race when the baseline predates the plan', async () => {
    const { adapters } = await createProRunner();
    adapters.clock.setTime('2027-06-01T09:00:00Z');
    await renderPlan(adapters);

    expect(screen.getByText('Add a race or a hard run to see how far you came.')).toBeVisible();
  });

  it('credits a mid-plan race that met the forecast', async () => {
    const adapters = await createRunnerWithRace('2027-04-14', 2845);
    adapters.clock.setTime('2027-06-01T09:00:00Z');
    await renderPlan(adapters);

    expect(screen.getByText('You beat your forecast by 5 s.')).toBeVisible();
  });

  it('does not judge the result by an easy run', async () => {
    const { adapters, store } = await createProRunner();
    adapters.clock.setTime('2027-06-05T09:00:00Z');
    await store.dispatch(
      addRun(createRunEntry({ localDate: '2027-06-05', durationS: 3600, kind: 'easy' })),
    );
    await renderPlan(adapters);

    expect(screen.getByText('Add a race or a hard run to see how far you came.')).toBeVisible();
  });

  it('starts a new plan from Home, for a free runner too', async () => {
    const { adapters } = await createOnboardedRunner();
    adapters.clock.setTime('2027-06-01T09:00:00Z');
    await renderHome(adapters);

    pressButton('Start a new 12 weeks');

    expect(await screen.findByText('Week 1 starts Monday')).toBeVisible();
  });
});
