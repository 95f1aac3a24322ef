import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { createProRunner, renderHome } from '../../../test/screenHelpers';

const FIVE_K = createRunEntry({ distanceM: 5000, durationS: 1500 });

beforeEach(() => jest.useFakeTimers());

it("shows a free runner the range, and leaves today's time unchanged", async () => {
  const { adapters } = await createOnboardedRunner({ goalDistance: 'half' });
  await renderHome(adapters);

  expect(screen.getByTestId('likely-range')).toHaveTextContent(/^1:4\d:\d\d – 2:0\d:\d\d$/);
  expect(screen.getByTestId('today-time')).toHaveTextContent('1:50:19');
  expect(screen.queryByText(/than this range|fast end/)).toBeNull();
});

it.each([
  ['km', '30 km'],
  ['mi', '18.6 mi'],
])('says in %s why the headline is faster than the range', async (units, weeklyText) => {
  const runner = await createOnboardedRunner({ units, goalDistance: 'marathon', run: FIVE_K });
  await renderHome(runner.adapters);

  expect(screen.getByText(/^3:59:47 is faster than this range/)).toHaveTextContent(
    `On ${weeklyText} a week, most runners slow more over a marathon`,
    { exact: false },
  );
});

it("follows a Pro runner's distance switcher", async () => {
  await renderHome((await createProRunner()).adapters);
  expect(screen.queryByTestId('likely-range')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: '5K' }));

  expect(screen.getByTestId('likely-range')).toHaveTextContent(/^2\d:\d\d – 2\d:\d\d$/);
});
