import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { pressAndFlush } from '../../../test/flowHelpers';
import { addRunInWeek } from '../../../test/planHelpers';
import {
  createProRunner,
  pressButton,
  renderHome,
  spyOnDatabase,
  spyOnTextRenders,
} from '../../../test/screenHelpers';
import * as gradientCurveModule from '../../components/chart/GradientCurve';
import { selectUser } from '../../store/data/selectors';
import { refreshApp } from '../../store/lifecycle';
import { addRun } from '../../store/runs/thunks';

jest.useFakeTimers();

const getChart = () => screen.getByRole('img', { name: /^Weekly targets/ });

describe('a free runner', () => {
  it('sees both times, the improvement and the baseline', async () => {
    await renderHome((await createOnboardedRunner()).adapters);

    expect(screen.getByTestId('today-time')).toHaveTextContent('50:00');
    expect(screen.getByTestId('week-12-time')).toHaveTextContent('47:30');
    expect(screen.getByText('2:30')).toBeVisible();
    expect(screen.getByText('5.0%')).toBeVisible();
    expect(screen.getByText('10.0 km in 50:00 on 3 Mar')).toBeVisible();
    expect(screen.getByText('Updated 08:12')).toBeVisible();
  });

  it('sees an improvement under a minute once', async () => {
    await renderHome((await createOnboardedRunner({ goalDistance: '5k', weeklyKm: 20 })).adapters);

    expect(screen.getByText('0:58')).toBeVisible();
    expect(screen.queryByText('58 s', { includeHiddenElements: true })).toBeNull();
  });

  it('hears the forecast in words', async () => {
    await renderHome((await createOnboardedRunner()).adapters);

    expect(screen.getByTestId('week-12-time')).toHaveAccessibleName('47 minutes 30 seconds');
  });

  it('sees a half marathon in miles as the time that was entered', async () => {
    const run = createRunEntry({ distanceM: 21097.5, durationS: 6720 });
    await renderHome(
      (await createOnboardedRunner({ units: 'mi', goalDistance: 'half', run })).adapters,
    );

    expect(screen.getByTestId('today-time')).toHaveTextContent('1:52:00');
  });

  it('has no real targets behind the blur', async () => {
    await renderHome((await createOnboardedRunner()).adapters);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
    expect(screen.queryByLabelText(/^Weekly targets/, { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ['button', 'Unlock'],
    ['radio', 'Marathon, locked'],
  ])('opens the Paywall from the %s "%s"', async (role, name) => {
    await renderHome((await createOnboardedRunner()).adapters);

    fireEvent.press(screen.getByRole(role, { name }));

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeVisible();
  });
});

describe('a Pro runner', () => {
  it('views another distance without changing the goal', async () => {
    const { store } = await renderHome((await createProRunner()).adapters);

    fireEvent.press(screen.getByRole('radio', { name: 'Half' }));

    expect(screen.getByTestId('today-time')).toHaveTextContent('1:50:19');
    expect(selectUser(store.getState())?.goalDistance).toBe('10k');
  });

  it('makes the viewed distance the goal in one tap', async () => {
    const { store } = await renderHome((await createProRunner()).adapters);
    fireEvent.press(screen.getByRole('radio', { name: 'Half' }));
    expect(screen.getByText('Your goal: 10K')).toBeVisible();

    await pressAndFlush('Make this my goal');

    expect(selectUser(store.getState())?.goalDistance).toBe('half');
    expect(screen.queryByText('Make this my goal')).toBeNull();
  });

  it('sees the adjusted target on the chart after a mid-plan race', async () => {
    const runner = await createProRunner();
    await addRunInWeek(runner, 3, { durationS: 2900 });
    await renderHome(runner.adapters);

    expect(screen.getByText('Week 3 · 47:17')).toBeVisible();
    expect(screen.getByText('Adjusted 48:20')).toBeVisible();
  });

  it('returns to the goal distance when the subscription lapses', async () => {
    const { adapters, store } = await renderHome((await createProRunner()).adapters);
    fireEvent.press(screen.getByRole('radio', { name: 'Half' }));

    adapters.billing.expireSubscription();
    await act(() => store.dispatch(refreshApp()));

    expect(screen.getByTestId('today-time')).toHaveTextContent('50:00');
    expect(screen.getByRole('radio', { name: 'Half, locked' })).toBeVisible();
  });

  it('gets a text summary of the chart', async () => {
    await renderHome((await createProRunner()).adapters);

    expect(getChart()).toHaveAccessibleName(
      'Weekly targets fall from 50 minutes today to 47 minutes 30 seconds in week 12.',
    );
  });

  it('sees the current week marked on the chart', async () => {
    const { adapters } = await createProRunner();
    adapters.clock.setTime('2027-03-24T09:00:00Z');
    await renderHome(adapters);

    expect(screen.getByText('Week 3 of 12')).toBeVisible();
    expect(screen.getByText('Week 3 · 48:55')).toBeVisible();
  });

  it('drags the chart with no database call, re-rendering only the tooltip', async () => {
    const listRenderedTexts = spyOnTextRenders();
    const curveSpy = jest.spyOn(gradientCurveModule, 'GradientCurve');
    const { adapters } = await renderHome((await createProRunner()).adapters);
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 294 } } });
    const countDatabaseCalls = spyOnDatabase(adapters);
    expect(curveSpy).toHaveBeenCalled();
    curveSpy.mockClear();

    const renderedTexts = listRenderedTexts(() => {
      for (const locationX of [-20, 162, 165, 400]) {
        fireEvent(screen.getByTestId('chart-cursor'), 'responderMove', {
          nativeEvent: { locationX },
        });
      }
    });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(renderedTexts).toEqual(['Today · 50:00', 'Week 6 · 48:13', 'Week 12 · 47:30']);
    expect(curveSpy).not.toHaveBeenCalled();
    expect(countDatabaseCalls()).toBe(0);
  });
});

it('shows the saved forecast under a banner when offline', async () => {
  const { adapters } = await renderHome((await createOnboardedRunner()).adapters);

  act(() => adapters.network.setOnline(false));

  expect(await screen.findByText('Offline – showing saved forecast')).toBeVisible();
  expect(screen.getByTestId('week-12-time')).toHaveTextContent('47:30');
});

describe('the Monday report', () => {
  async function renderMondayAfterRun() {
    const { adapters, store } = await createOnboardedRunner();
    adapters.clock.setTime('2027-03-14T18:00:00Z');
    await store.dispatch(addRun(createRunEntry({ durationS: 2910, localDate: '2027-03-14' })));
    adapters.clock.setTime('2027-03-15T08:00:00Z');
    return renderHome(adapters);
  }

  it("shows what last week's training gained", async () => {
    await renderMondayAfterRun();

    expect(
      screen.getByText('Last week: 10 km. Your 10K forecast moved from 47:30 to 46:05.'),
    ).toBeVisible();
  });

  it('stays dismissed after a restart', async () => {
    const { adapters, unmount } = await renderMondayAfterRun();

    await act(async () => pressButton('Dismiss'));
    unmount();
    await renderHome(adapters);

    expect(screen.queryByText('Monday report')).toBeNull();
  });
});
