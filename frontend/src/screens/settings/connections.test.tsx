import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openSettings, pressAndFlush } from '../../../test/flowHelpers';
import { selectRuns } from '../../store/data/selectors';

jest.useFakeTimers();

const WORKOUT = { startedAt: '2027-03-01T07:00:00Z', distanceM: 14000, durationS: 5000 };

describe('Health', () => {
  async function connectHealth() {
    const app = await openSettings();
    app.adapters.health.addWorkout(WORKOUT);
    await pressAndFlush('Health', 'switch');
    return app;
  }

  it('shows Denied after a refusal', async () => {
    const { adapters } = await openSettings();
    adapters.health.setMode('denied');

    await pressAndFlush('Health', 'switch');

    expect(screen.getByText('Denied')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Health' })).not.toBeChecked();
  });

  it('uses the imported mileage when the offer is accepted', async () => {
    await connectHealth();

    await pressAndFlush('Use my imported runs');

    expect(screen.getByText('6 km')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Use my imported runs' })).toBeChecked();
  });

  it('keeps the typed mileage when the offer is declined', async () => {
    await connectHealth();

    await pressAndFlush('Keep 30 km');

    expect(screen.getByText('Connected · 08:12')).toBeVisible();
    expect(screen.getByText('30 km')).toBeVisible();
  });

  it('returns to the typed mileage when the switch is turned off', async () => {
    await connectHealth();
    await pressAndFlush('Use my imported runs');

    await pressAndFlush('Use my imported runs', 'switch');

    expect(screen.getByText('30 km')).toBeVisible();
  });

  it('imports on request without repeating the offer', async () => {
    const { adapters } = await connectHealth();
    await pressAndFlush('Keep 30 km');
    adapters.health.addWorkout({ ...WORKOUT, startedAt: '2027-03-02T07:00:00Z' });

    await pressAndFlush('Import from Health');

    expect(screen.getByText(/Found 2 runs/)).toBeVisible();
    expect(screen.queryByText('Use your real mileage?')).toBeNull();
  });

  it('keeps the imported runs when it is turned off', async () => {
    const { store } = await connectHealth();
    await pressAndFlush('Keep 30 km');

    await pressAndFlush('Health', 'switch');

    expect(screen.getByRole('switch', { name: 'Health' })).not.toBeChecked();
    expect(selectRuns(store.getState())).toHaveLength(2);
  });
});

describe('the Monday report', () => {
  it('is scheduled only while it is on', async () => {
    const { adapters } = await openSettings();

    await pressAndFlush('Monday report', 'switch');
    expect(adapters.notifier.getScheduledNotifications()).not.toEqual([]);
    await pressAndFlush('Monday report', 'switch');

    expect(adapters.notifier.getScheduledNotifications()).toEqual([]);
  });

  it("stays off after a refusal, and links to the phone's settings", async () => {
    const { adapters } = await openSettings();
    adapters.notifier.setPermission('refused');

    await pressAndFlush('Monday report', 'switch');
    await pressAndFlush('Open phone settings');

    expect(screen.getByRole('switch', { name: 'Monday report' })).not.toBeChecked();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
