import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestAdapters } from '../../../test/adapters';
import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import {
  createProRunner,
  openTab,
  pressButton,
  renderHome,
  spyOnDatabase,
  spyOnTextRenders,
} from '../../../test/screenHelpers';
import { selectRuns } from '../../store/data/selectors';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import { addRun, deleteManualRun } from '../../store/runs/thunks';
import { saveScenario } from '../../store/scenarios/thunks';
import * as goalTimeCardModule from '../goalTime/GoalTimeCard';

jest.useFakeTimers();

async function renderWhatIf(adapters: TestAdapters) {
  const app = await renderHome(adapters);
  await openTab('What-if');
  return app;
}

function moveSlider(value: number) {
  fireEvent(screen.getByLabelText('Extra each week'), 'valueChange', value);
}

async function createRunnerWithScenario() {
  const runner = await createProRunner();
  await runner.store.dispatch(saveScenario({ extraWeeklyKm: 20, week12S: 2790 }));
  return runner;
}

it('shows a free runner the Paywall', async () => {
  await renderWhatIf((await createOnboardedRunner()).adapters);

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeVisible();
  expect(screen.queryByLabelText('Extra each week')).toBeNull();
});

it('asks for a run when there is none', async () => {
  const { adapters, store } = await createProRunner();
  await store.dispatch(deleteManualRun(selectRuns(store.getState())[0]!.id));
  await renderWhatIf(adapters);

  expect(screen.getByText('Add one recent run to try a scenario')).toBeVisible();
});

describe('the slider', () => {
  it('updates the time and its difference from the base forecast', async () => {
    await renderWhatIf((await createProRunner()).adapters);

    moveSlider(10);

    expect(screen.getByTestId('what-if-time')).toHaveTextContent('47:00');
    expect(screen.getByText('30 s faster')).toBeVisible();
  });

  it('steps by whole miles', async () => {
    await renderWhatIf((await createProRunner({ units: 'mi' })).adapters);

    moveSlider(5);

    expect(screen.getByLabelText('Extra each week').props).toMatchObject({
      step: 1,
      maximumValue: 18,
    });
    expect(screen.getByText('+5 mi')).toBeVisible();
    expect(screen.getByTestId('what-if-time')).toHaveTextContent('47:06');
  });

  it('says why more distance changes nothing at 90 km a week', async () => {
    await renderWhatIf((await createProRunner({ weeklyKm: 90 })).adapters);

    moveSlider(10);

    expect(screen.getByTestId('what-if-time')).toHaveTextContent('45:00');
    expect(screen.getByText('No change')).toBeVisible();
    expect(screen.getByText(/largest gain at 80 km a week/)).toBeVisible();
  });

  it('cautions only above half of the current distance', async () => {
    await renderWhatIf((await createProRunner()).adapters);

    moveSlider(15);
    expect(screen.queryByText(/Build up gradually/)).toBeNull();
    moveSlider(16);
    expect(screen.getByText(/Build up gradually/)).toBeVisible();
  });

  it('makes no database call and re-renders only the editor', async () => {
    const listRenderedTexts = spyOnTextRenders();
    const goalTimeSpy = jest.spyOn(goalTimeCardModule, 'GoalTimeCard');
    const { adapters } = await renderWhatIf((await createRunnerWithScenario()).adapters);
    const countDatabaseCalls = spyOnDatabase(adapters);
    expect(goalTimeSpy).toHaveBeenCalled();
    goalTimeSpy.mockClear();

    const renderedTexts = listRenderedTexts(() => moveSlider(10));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(renderedTexts).toEqual([
      '12-week forecast',
      '30 s faster',
      '47:00',
      'Extra each week',
      '+10 km',
      '0',
      '+30 km',
      'Save scenario',
    ]);
    expect(goalTimeSpy).not.toHaveBeenCalled();
    expect(countDatabaseCalls()).toBe(0);
  });
});

describe('a scenario', () => {
  it('cannot be saved with no extra distance', async () => {
    await renderWhatIf((await createProRunner()).adapters);

    expect(screen.getByRole('button', { name: 'Save scenario' })).toBeDisabled();
  });

  it('is still listed after a restart', async () => {
    const { adapters, unmount } = await renderWhatIf((await createProRunner()).adapters);
    moveSlider(10);
    pressButton('Save scenario');
    await screen.findByRole('button', { name: 'Scenario saved' });

    unmount();
    await renderWhatIf(adapters);

    expect(screen.getByText('+10 km a week')).toBeVisible();
  });

  it('shows its time for the current baseline', async () => {
    const { adapters, store } = await createRunnerWithScenario();
    await store.dispatch(addRun(createRunEntry({ durationS: 2700 })));
    await renderWhatIf(adapters);

    expect(screen.getByText('41:51')).toBeVisible();
  });

  it('can be deleted', async () => {
    await renderWhatIf((await createRunnerWithScenario()).adapters);

    pressButton('Delete +20 km a week');

    await waitFor(() => expect(screen.queryByText('+20 km a week')).toBeNull());
  });

  it('can be saved again after a failed write, which is shown', async () => {
    const { adapters } = await renderWhatIf((await createProRunner()).adapters);
    jest.spyOn(adapters.database, 'runAsync').mockRejectedValue(new Error('disk full'));
    moveSlider(10);

    pressButton('Save scenario');

    expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save scenario' })).toBeEnabled();
  });
});
