import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { pressButton, renderHome } from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { connectHealth } from '../../store/health/thunks';
import { deleteManualRun } from '../../store/runs/thunks';

jest.useFakeTimers();

const WORKOUT = { startedAt: '2027-03-02T06:00:00Z', distanceM: 10000, durationS: 2880 };

describe('with no runs', () => {
  async function renderEmptyHome() {
    const { adapters, store } = await createOnboardedRunner();
    await store.dispatch(deleteManualRun(selectRuns(store.getState())[0]!.id));
    return renderHome(adapters);
  }

  it('asks for one run', async () => {
    await renderEmptyHome();

    expect(screen.getByText('Add one recent run to get your forecast')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter a run' })).toBeVisible();
  });

  it('forecasts from an imported run', async () => {
    const { adapters } = await renderEmptyHome();
    adapters.health.addWorkout(WORKOUT);

    pressButton('Import from Health');

    expect(await screen.findByTestId('today-time')).toHaveTextContent('48:00');
  });

  it('offers the form when Health is denied', async () => {
    const { adapters } = await renderEmptyHome();
    adapters.health.setMode('denied');

    pressButton('Import from Health');

    expect(await screen.findByRole('button', { name: 'Enter a run instead' })).toBeVisible();
  });
});

describe('with Health connected', () => {
  async function renderConnectedHome() {
    const { adapters, store } = await createOnboardedRunner();
    await store.dispatch(connectHealth());
    return renderHome(adapters);
  }

  function pullToRefresh() {
    return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  }

  it('imports a new run on pull to refresh', async () => {
    const { adapters } = await renderConnectedHome();
    adapters.health.addWorkout(WORKOUT);

    await pullToRefresh();

    expect(screen.getByTestId('today-time')).toHaveTextContent('48:00');
    expect(screen.getByText('1 new run from Health.')).toBeVisible();
  });

  it('says so when pull to refresh cannot read Health', async () => {
    const { adapters } = await renderConnectedHome();
    adapters.health.setMode('failing');

    await pullToRefresh();

    expect(screen.getByText(/Couldn't read Health/)).toBeVisible();
  });

  it('imports a new run from the link', async () => {
    const { adapters } = await renderConnectedHome();
    adapters.health.addWorkout(WORKOUT);

    pressButton('Import from Health');

    expect(await screen.findByText('10.0 km in 48:00 on 2 Mar')).toBeVisible();
  });
});
