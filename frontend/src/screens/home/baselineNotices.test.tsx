import { screen, waitFor } from '@testing-library/react-native';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { pressButton, renderHome } from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { setBaseline } from '../../store/forecast/thunks';
import { connectHealth } from '../../store/health/thunks';
import { addRun } from '../../store/runs/thunks';

jest.useFakeTimers();

function waitForTodayTime(expectedTime: string) {
  return waitFor(() => expect(screen.getByTestId('today-time')).toHaveTextContent(expectedTime));
}

it.each([
  ['shorter than 3.0 km', { distanceM: 2000, durationS: 540 }, '49:34'],
  ['over 90 days old', { localDate: '2026-10-03' }, '50:00'],
])('forecasts from a run that is %s, and says so', async (reason, values, expectedTime) => {
  await renderHome((await createOnboardedRunner({ run: createRunEntry(values) })).adapters);

  expect(screen.getByTestId('today-time')).toHaveTextContent(expectedTime);
  expect(screen.getByText(new RegExp(`${reason}, so the forecast is less certain`))).toBeVisible();
});

describe('a faster race after the runner chose a run', () => {
  beforeEach(async () => {
    const { adapters, store } = await createOnboardedRunner();
    await store.dispatch(setBaseline(selectRuns(store.getState())[0]!.id));
    adapters.clock.advanceDays(1);
    await store.dispatch(addRun(createRunEntry({ durationS: 2820, localDate: '2027-03-04' })));
    await renderHome(adapters);
  });

  it('is offered while the choice stays', () => {
    expect(screen.getByTestId('today-time')).toHaveTextContent('50:00');
    expect(screen.getByText(/10.0 km in 47:00 on 4 Mar predicts a faster time/)).toBeVisible();
  });

  it('becomes the baseline in one tap', async () => {
    pressButton('Use this run');

    await waitForTodayTime('47:00');
  });
});

describe('a baseline race that turns 91 days old', () => {
  beforeEach(async () => {
    const run = createRunEntry({ localDate: '2026-12-03' });
    const { adapters, store } = await createOnboardedRunner({ run });
    await store.dispatch(addRun(createRunEntry({ durationS: 3600, kind: 'easy' })));
    adapters.clock.advanceDays(1);
    await renderHome(adapters);
  });

  it('is named as the reason for the slower time', () => {
    expect(screen.getByTestId('today-time')).toHaveTextContent('1:00:00');
    expect(screen.getByText(/50:00 on 3 Dec 2026 is over 90 days old/)).toBeVisible();
  });

  it('can be kept', async () => {
    pressButton('Keep using this run');

    await waitForTodayTime('50:00');
  });
});

it('offers a race that was old from the start when a jog replaces it', async () => {
  const run = createRunEntry({ localDate: '2026-10-03' });
  const { adapters, store } = await createOnboardedRunner({ run });
  adapters.clock.advanceDays(1);
  await store.dispatch(addRun(createRunEntry({ durationS: 3600, kind: 'easy' })));
  await renderHome(adapters);

  expect(screen.getByText(/50:00 on 3 Oct 2026 is over 90 days old, so your/)).toBeVisible();
});

describe('an imported baseline', () => {
  async function renderAfterImport(durationS: number) {
    const { adapters, store } = await createOnboardedRunner();
    adapters.clock.advanceDays(1);
    adapters.health.addWorkout({ startedAt: '2027-03-04T06:00:00Z', distanceM: 10000, durationS });
    await store.dispatch(connectHealth());
    return renderHome(adapters);
  }

  it('gets the type that the runner answers', async () => {
    const { store } = await renderAfterImport(2880);

    pressButton('Hard run');

    await waitFor(() => expect(screen.queryByText('Race, hard or easy?')).toBeNull());
    expect(selectRuns(store.getState()).find((run) => run.source === 'health')?.kind).toBe('hard');
  });

  it('is used but questioned when it is over 10% faster', async () => {
    await renderAfterImport(2400);

    expect(screen.getByTestId('today-time')).toHaveTextContent('40:00');
    expect(screen.getByText('Does this run look right?')).toBeVisible();
  });

  it('gives way to the previous run when excluded', async () => {
    await renderAfterImport(2400);

    pressButton('Exclude');

    await waitForTodayTime('50:00');
  });

  it('stays when the runner confirms it', async () => {
    await renderAfterImport(2400);

    pressButton('Looks right');

    await waitFor(() => expect(screen.queryByText('Does this run look right?')).toBeNull());
    expect(screen.getByTestId('today-time')).toHaveTextContent('40:00');
  });
});
