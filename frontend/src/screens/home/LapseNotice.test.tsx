import { act, screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { pressAndFlush } from '../../../test/flowHelpers';
import { createProRunner, renderHome } from '../../../test/screenHelpers';
import { purchasePlan } from '../../store/billing/thunks';
import { refreshApp } from '../../store/lifecycle';

jest.useFakeTimers();

async function expireSubscription({ adapters, store }) {
  adapters.clock.advanceDays(1);
  adapters.billing.expireSubscription();
  await act(() => store.dispatch(refreshApp()));
}

async function renderLapsedHome() {
  const app = await renderHome((await createProRunner()).adapters);
  await expireSubscription(app);
  return app;
}

it('says that automatic imports have stopped', async () => {
  await renderLapsedHome();

  expect(screen.getByText(/^Automatic imports have stopped/)).toBeVisible();
});

it('stays dismissed after a restart', async () => {
  const { adapters, unmount } = await renderLapsedHome();

  await pressAndFlush('Dismiss');
  unmount();
  await renderHome(adapters);

  expect(screen.queryByText('Pro has ended')).toBeNull();
});

it('returns after a second lapse', async () => {
  const app = await renderLapsedHome();
  await pressAndFlush('Dismiss');

  await act(() => app.store.dispatch(purchasePlan('weekly')));
  await expireSubscription(app);

  expect(screen.getByText('Pro has ended')).toBeVisible();
});

it('is absent for a runner who never subscribed', async () => {
  await renderHome((await createOnboardedRunner()).adapters);

  expect(screen.queryByText('Pro has ended')).toBeNull();
});
