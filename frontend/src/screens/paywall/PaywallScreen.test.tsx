import { screen } from '@testing-library/react-native';

import type { TestAdapters } from '../../../test/adapters';
import { createOnboardedRunner } from '../../../test/factories';
import { pressAndFlush } from '../../../test/flowHelpers';
import { createProRunner, renderHome } from '../../../test/screenHelpers';
import { selectIsPro, selectSubscription } from '../../store/billing/selectors';

jest.useFakeTimers();

async function openPaywall(prepare?: (adapters: TestAdapters) => unknown) {
  const app = await renderHome((await createOnboardedRunner()).adapters);
  await prepare?.(app.adapters);
  await pressAndFlush('Unlock');
  return app;
}

it('shows the price, the period and the renewal before a purchase', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Yearly.*Best value.*\$0\.77 a week.*\$39\.99 \/ year/,
  );
  expect(screen.getByText(/Renews automatically every year until you cancel/)).toBeVisible();
});

it.each([/progress/, /paces and splits/, /goal time/])('lists the feature %s', async (feature) => {
  await openPaywall();

  expect(screen.getByText(feature)).toBeVisible();
});

it('buys the selected plan, and closes', async () => {
  const { store } = await openPaywall();

  await pressAndFlush(/Weekly/, 'radio');
  await pressAndFlush('Subscribe for $2.99 a week');

  expect(selectSubscription(store.getState())).toMatchObject({ status: 'active', plan: 'weekly' });
  expect(screen.getByTestId('week-12-time')).toBeVisible();
});

it.each([
  ['refuse', /declined the purchase/],
  ['cancel', /haven't been charged/],
  ['fail', /Couldn't reach the store/],
] as const)('stays open when the outcome is %s', async (outcome, expectedMessage) => {
  const { adapters, store } = await openPaywall();
  adapters.billing.setOutcome(outcome);

  await pressAndFlush(/^Subscribe for/);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeEnabled();
  expect(selectIsPro(store.getState())).toBe(false);
});

it('shows progress while the plans load', async () => {
  await openPaywall(({ billing }) =>
    jest.spyOn(billing, 'getPlans').mockReturnValue(new Promise(() => {})),
  );

  expect(screen.getByText('Loading plans…')).toBeVisible();
});

it('loads the plans on a retry after the store was unreachable', async () => {
  const { adapters } = await openPaywall(({ billing }) => billing.setOutcome('fail'));
  adapters.billing.setOutcome('grant');

  await pressAndFlush('Try again');

  expect(screen.getByRole('button', { name: 'Subscribe for $39.99 a year' })).toBeVisible();
});

it('says that subscriptions are not available when the store has no plans', async () => {
  await openPaywall(({ billing }) => jest.spyOn(billing, 'getPlans').mockResolvedValue([]));

  expect(screen.getByText('Subscriptions are not available')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

it('restores a purchase that the app has not seen', async () => {
  const { store } = await openPaywall(({ billing }) => billing.purchase('yearly'));

  await pressAndFlush('Restore purchases');

  expect(screen.getByText('Your Pro subscription is restored.')).toBeVisible();
  expect(selectIsPro(store.getState())).toBe(true);
});

it('tells a lapsed runner that nothing was deleted', async () => {
  const { adapters } = await createProRunner();
  adapters.billing.expireSubscription();
  await renderHome(adapters);

  await pressAndFlush('Unlock');

  expect(screen.getByText(/Your runs and scenarios are still here/)).toBeVisible();
});

it.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('opens the %s page', async (link, expectedTitle) => {
  await openPaywall();

  await pressAndFlush(link);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});
