import { act, screen } from '@testing-library/react-native';

import { addRunInWeek } from '../../../test/planHelpers';
import { createProRunner, openTab, pressButton, renderHome } from '../../../test/screenHelpers';
import { refreshApp } from '../../store/lifecycle';

beforeEach(() => jest.useFakeTimers());

async function openWeek12({ adapters }) {
  const app = await renderHome(adapters);
  await openTab('Plan');
  pressButton(/^Week 12,/);
  return app;
}

it.each([
  ['km', '6:07 – 6:43', '5:05', '4:41'],
  ['mi', '9:50 – 10:49', '8:12', '7:33'],
])('shows easy, tempo and interval paces per %s', async (units, ...paceTexts) => {
  await openWeek12(await createProRunner({ units }));

  paceTexts.forEach((paceText) => expect(screen.getByText(paceText)).toBeOnTheScreen());
});

it.each([
  ['km', 10, '10 km at 47 minutes 30 seconds'],
  ['mi', 7, '6.21 mi at 47 minutes 30 seconds'],
])('ends the splits per %s on the target', async (units, splitCount, finishLabel) => {
  await openWeek12(await createProRunner({ units }));

  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(splitCount);
  expect(rows.at(-1)).toHaveAccessibleName(finishLabel);
});

it('uses the adjusted target after a mid-plan best', async () => {
  const runner = await createProRunner();
  await addRunInWeek(runner, 3, { durationS: 2900 });
  await openWeek12(runner);

  expect(screen.getByText(/^Adjusted from 45:55/)).toBeOnTheScreen();
  expect(screen.getByLabelText('10 km at 46 minutes 56 seconds')).toBeOnTheScreen();
});

it('shares the splits as text', async () => {
  const { adapters } = await openWeek12(await createProRunner());

  await act(async () => pressButton('Share splits'));

  expect(adapters.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^10K in 47:30 \(4:45 \/km\)\n[^]*\n10 km {2}47:30$/),
  ]);
});

it('says when sharing fails', async () => {
  const { adapters } = await openWeek12(await createProRunner());
  jest.spyOn(adapters.sharing, 'shareText').mockRejectedValue(new Error('No share target'));

  pressButton('Share splits');

  expect(await screen.findByText("Couldn't open sharing. Try again.")).toBeOnTheScreen();
});

it('locks when Pro lapses', async () => {
  const { adapters, store } = await openWeek12(await createProRunner());

  adapters.billing.expireSubscription();
  await act(() => store.dispatch(refreshApp()));

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share splits' })).toBeNull();
});
