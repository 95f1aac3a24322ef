import { act, screen } from '@testing-library/react-native';
import * as reanimated from 'react-native-reanimated';

import { fillFields, openMileageStep, pressAndFlush } from '../../../test/flowHelpers';
import { renderHome, spyOnDatabase } from '../../../test/screenHelpers';
import * as appTextModule from '../../components/AppText';
import * as haptics from '../../components/haptics';
import * as countdownTimeModule from './CountdownTime';

jest.useFakeTimers();
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.mocked(reanimated.useReducedMotion).mockReturnValue(false));

async function openReveal() {
  const app = await openMileageStep();
  fillFields({ 'Weekly mileage': '30' });
  await pressAndFlush('Calculate');
  return app;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getCountdownText = () =>
  screen.getByTestId('reveal-countdown', { includeHiddenElements: true }).props.jestAnimatedProps
    .value.text;

describe('the countdown', () => {
  it('ends on the 12-week time, with one success haptic', async () => {
    const playSuccessHaptic = jest.spyOn(haptics, 'playSuccessHaptic');
    await openReveal();
    expect(playSuccessHaptic).not.toHaveBeenCalled();

    await advanceTime(3100);

    expect(screen.getByTestId('reveal-time')).toHaveTextContent('47:30');
    expect(screen.getByText("2:30 faster than today's 50:00")).toBeVisible();
    expect(screen.getByText('Estimate, not a guarantee')).toBeVisible();
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('counts with no database call and no React render', async () => {
    const renderSpies = [
      jest.spyOn(countdownTimeModule, 'CountdownTime'),
      jest.spyOn(appTextModule, 'AppText'),
    ];
    const { adapters } = await openReveal();
    const countDatabaseCalls = spyOnDatabase(adapters);
    for (const renderSpy of renderSpies) {
      expect(renderSpy).toHaveBeenCalled();
      renderSpy.mockClear();
    }

    await advanceTime(1500);

    expect(getCountdownText()).toMatch(/^4[78]:\d\d$/);
    for (const renderSpy of renderSpies) expect(renderSpy).not.toHaveBeenCalled();
    expect(countDatabaseCalls()).toBe(0);
  });

  it('is skipped by a tap', async () => {
    await openReveal();

    await pressAndFlush('Skip the countdown');

    expect(screen.getByTestId('reveal-time')).toHaveTextContent('47:30');
  });

  it('is left out under reduced motion', async () => {
    jest.mocked(reanimated.useReducedMotion).mockReturnValue(true);

    await openReveal();

    expect(screen.getByTestId('reveal-time')).toHaveTextContent('47:30');
  });

  it('does not return after a restart', async () => {
    const { adapters, unmount } = await openReveal();

    unmount();
    await renderHome(adapters);

    expect(screen.getByTestId('week-12-time')).toHaveTextContent('47:30');
  });
});

describe('the offers', () => {
  async function openOffers() {
    const app = await openReveal();
    await pressAndFlush('See my forecast');
    return app;
  }

  it('can both be skipped, with no permission prompt', async () => {
    const { adapters } = await openOffers();

    await pressAndFlush('Not now');
    await pressAndFlush('Not now');

    expect(screen.getByTestId('week-12-time')).toHaveTextContent('47:30');
    expect(adapters.notifier.getPermissionRequestCount()).toBe(0);
  });

  it('schedule the Monday report, then offer sign-in', async () => {
    const { adapters } = await openOffers();

    await pressAndFlush('Turn on Monday report');

    expect(adapters.notifier.getScheduledNotifications()[0]?.deliverAt).toBe(
      '2027-03-08T08:00:00.000Z',
    );
    expect(screen.getByText('Keep your forecast safe')).toBeVisible();
  });

  it('say how to allow notifications after a refusal', async () => {
    const { adapters } = await openOffers();
    adapters.notifier.setPermission('refused');

    await pressAndFlush('Turn on Monday report');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  });

  it('end on Home when the Sign-in screen closes', async () => {
    await openOffers();
    await pressAndFlush('Not now');

    await pressAndFlush('Sign in');
    await pressAndFlush(/^(Back|Close)$/);

    expect(screen.getByTestId('week-12-time')).toHaveTextContent('47:30');
  });
});
