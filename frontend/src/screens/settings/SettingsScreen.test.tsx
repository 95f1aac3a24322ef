import { screen } from '@testing-library/react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { failNextWrite, fillFields, openSettings, pressAndFlush } from '../../../test/flowHelpers';
import { createProRunner, openTab } from '../../../test/screenHelpers';
import { selectUser } from '../../store/data/selectors';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';

jest.useFakeTimers();

it('converts the weekly mileage when the units change', async () => {
  await openSettings();

  await pressAndFlush('mi', 'radio');

  expect(screen.getByText('18.6 mi')).toBeVisible();
});

it('keeps the units after a failed save', async () => {
  const { adapters } = await openSettings();
  failNextWrite(adapters);

  await pressAndFlush('mi', 'radio');

  expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
});

it('lets a free runner change the goal', async () => {
  await openSettings();

  await pressAndFlush(/Goal distance/);
  await pressAndFlush(/Half marathon/, 'radio');
  await openTab('Home');

  expect(await screen.findByTestId('today-time')).toHaveTextContent('1:50:19');
});

it('starts a new 12 weeks only after a confirmation', async () => {
  const { adapters } = await createOnboardedRunner();
  adapters.clock.advanceDays(14);
  const { store } = await openSettings(adapters);

  await pressAndFlush(/Start a new 12 weeks/);
  expect(selectUser(store.getState())?.planStartDate).toBe('2027-03-08');
  await pressAndFlush('Start new plan');

  expect(selectUser(store.getState())?.planStartDate).toBe('2027-03-22');
});

describe('the weekly mileage sheet', () => {
  async function typeMileage(text: string) {
    const app = await openSettings();
    await pressAndFlush(/Weekly mileage/);
    fillFields({ 'Typical week': text });
    return app;
  }

  it('saves "32,5" as 32.5 km', async () => {
    await typeMileage('32,5');

    await pressAndFlush('Save');

    expect(screen.getByText('32.5 km')).toBeVisible();
  });

  it('refuses 251 km', async () => {
    await typeMileage('251');

    await pressAndFlush('Save');

    expect(screen.getByText('Enter a distance between 0 and 250 km.')).toBeVisible();
  });

  it('keeps the text after a failed save', async () => {
    const { adapters } = await typeMileage('40');
    failNextWrite(adapters);

    await pressAndFlush('Save');

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Typical week')).toHaveDisplayValue('40');
  });

  it('keeps the text when it is closed and opened again', async () => {
    await typeMileage('40');

    await pressAndFlush('Close');
    await pressAndFlush(/Weekly mileage/);

    expect(screen.getByLabelText('Typical week')).toHaveDisplayValue('40');
  });
});

describe('the subscription', () => {
  it('shows an active plan with its expiry', async () => {
    await openSettings((await createProRunner()).adapters);

    expect(screen.getByText('Pro, yearly')).toBeVisible();
    expect(screen.getByText('Paid until 2 Mar 2028')).toBeVisible();
  });

  it('leads a lapsed runner to the Paywall', async () => {
    const { adapters } = await createProRunner();
    adapters.billing.expireSubscription();
    await openSettings(adapters);

    await pressAndFlush(/Pro has ended/);

    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openSettings();

    await pressAndFlush(/Restore purchases/);

    expect(screen.getByText(/No active subscription found/)).toBeVisible();
  });
});

it.each(['Terms of use', 'Privacy policy'])('opens the page "%s"', async (title) => {
  await openSettings();

  await pressAndFlush(new RegExp(title));

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});
