import { act, screen } from '@testing-library/react-native';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { failNextWrite, fillFields, pressAndFlush } from '../../../test/flowHelpers';
import { pressButton, renderHome } from '../../../test/screenHelpers';
import type { AppStore } from '../../store/createAppStore';
import { selectRuns } from '../../store/data/selectors';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import type { OnboardingAnswers } from '../../store/settings/thunks';
import { setUnits } from '../../store/settings/thunks';

jest.useFakeTimers();

async function openPicker(answers: Partial<OnboardingAnswers> = {}) {
  const app = await renderHome((await createOnboardedRunner(answers)).adapters);
  await pressAndFlush(/^Change/);
  return app;
}

async function openRunForm(buttonName: string | RegExp = 'Add run') {
  const app = await openPicker();
  await pressAndFlush(buttonName);
  return app;
}

const getRuns = (store: AppStore) => selectRuns(store.getState());

describe('adding a run', () => {
  it('shows 5 km in 24:58 as 5:00 /km while it is typed', async () => {
    await openRunForm();

    fillFields({ Distance: '5', Minutes: '24', Seconds: '58' });

    expect(screen.getByText('Pace 5:00 /km')).toBeVisible();
  });

  it('stores a distance of "4,3" as 4300 m, and lists the run', async () => {
    const { store } = await openRunForm();

    fillFields({ Distance: '4,3', Minutes: '25' });
    await pressAndFlush('Save run');

    expect(getRuns(store)).toContainEqual(expect.objectContaining({ distanceM: 4300 }));
    expect(screen.getByText('4.3 km in 25:00')).toBeVisible();
  });

  it('stores the exact distance of the half preset in miles', async () => {
    const { store } = await openPicker({ units: 'mi' });
    await pressAndFlush('Add run');

    await pressAndFlush('Half', 'radio');
    fillFields({ Hours: '1', Minutes: '52' });
    await pressAndFlush('Save run');

    expect(getRuns(store)).toContainEqual(expect.objectContaining({ distanceM: 21097.5 }));
  });

  it('stores the date and the type that were picked', async () => {
    const { store } = await openRunForm();
    fillFields({ Distance: '8', Minutes: '48' });

    pressButton('Date, Today, 3 Mar');
    fillFields({ 'Date picker': '2027-02-20' });
    await pressAndFlush('Easy run', 'radio');
    await pressAndFlush('Save run');

    expect(getRuns(store).at(-1)).toMatchObject({ localDate: '2027-02-20', kind: 'easy' });
  });

  it('blocks 5 km in 10:00 with a pace error', async () => {
    const { store } = await openRunForm();

    fillFields({ Distance: '5', Minutes: '10' });
    await pressAndFlush('Save run');

    expect(screen.getByText(/That's a pace of 2:00 \/km/)).toBeVisible();
    expect(getRuns(store)).toHaveLength(1);
  });

  it('clears each error when its field is corrected', async () => {
    await openRunForm();
    await pressAndFlush('Save run');
    expect(screen.getByText('Enter the distance.')).toBeVisible();

    fillFields({ Distance: '5' });

    expect(screen.queryByText('Enter the distance.')).toBeNull();
    expect(screen.getByText('Enter a time.')).toBeVisible();
  });

  it('stores one run when Save is tapped twice before a render', async () => {
    const { store } = await openRunForm();
    fillFields({ Distance: '5', Minutes: '25' });

    await act(async () => {
      pressButton('Save run');
      pressButton('Save run');
      await jest.advanceTimersByTimeAsync(100);
    });

    expect(getRuns(store)).toHaveLength(2);
  });

  it('keeps the typed run after a failed save', async () => {
    const { adapters } = await openRunForm();
    fillFields({ Distance: '5', Minutes: '25' });
    failNextWrite(adapters);

    await pressAndFlush('Save run');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
    await pressAndFlush('Save run');

    expect(screen.getByText('5.0 km in 25:00')).toBeVisible();
  });
});

describe('closing the form', () => {
  it('asks nothing when nothing was typed', async () => {
    await openRunForm();

    await pressAndFlush('Close');

    expect(screen.getByText('Choose your run')).toBeVisible();
  });

  it('keeps the typed text when the runner keeps editing', async () => {
    await openRunForm();
    fillFields({ Distance: '5' });

    await pressAndFlush('Close');
    await pressAndFlush('Keep editing');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('5');
  });

  it('stores nothing when the runner discards', async () => {
    const { store } = await openRunForm();
    fillFields({ Distance: '5', Minutes: '25' });

    await pressAndFlush('Close');
    await pressAndFlush('Discard');

    expect(screen.getByText('Choose your run')).toBeVisible();
    expect(getRuns(store)).toHaveLength(1);
  });
});

describe('editing a run', () => {
  it('replaces its time', async () => {
    const { store } = await openRunForm(/^Edit/);

    fillFields({ Minutes: '48', Seconds: '30' });
    await pressAndFlush('Save run');

    expect(getRuns(store)).toMatchObject([{ durationS: 2910 }]);
  });

  it('keeps 6 mi at 9656.064 m through ten saves in km', async () => {
    const run = createRunEntry({ distanceM: 9656.064, durationS: 3600 });
    const { store } = await openPicker({ units: 'mi', run });
    await act(() => store.dispatch(setUnits('km')));

    for (let saveCount = 0; saveCount < 10; saveCount += 1) {
      await pressAndFlush(/^Edit/);
      await pressAndFlush('Save run');
    }

    expect(getRuns(store)).toMatchObject([{ distanceM: 9656.064, durationS: 3600 }]);
  });

  it('shows a time of 3599.6 s as 1:00:00', async () => {
    await openPicker({ run: createRunEntry({ durationS: 3599.6 }) });

    await pressAndFlush(/^Edit 10.0 km in 1:00:00/);

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('00');
  });

  it('deletes it only after a confirmation', async () => {
    const { store } = await openRunForm(/^Edit/);

    await pressAndFlush('Delete run');
    expect(getRuns(store)).toHaveLength(1);
    await pressAndFlush('Delete');

    expect(screen.getByText('No runs to choose from')).toBeVisible();
  });

  it('keeps it after a failed deletion', async () => {
    const { adapters, store } = await openRunForm(/^Edit/);
    await pressAndFlush('Delete run');
    failNextWrite(adapters);

    await pressAndFlush('Delete');

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
    expect(getRuns(store)).toHaveLength(1);
  });
});
