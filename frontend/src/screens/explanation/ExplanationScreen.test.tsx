import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedRunner, createRunEntry } from '../../../test/factories';
import { createProRunner, pressButton, renderHome } from '../../../test/screenHelpers';

beforeEach(() => jest.useFakeTimers());

async function openExplanation(answers = {}) {
  await renderHome((await createOnboardedRunner(answers)).adapters);
  pressButton('How this is calculated');
}

it.each([
  ['km', '50:00 × (21.1 km ÷ 10.0 km) to the power of 1.06', /your 30 km a week adds 3\.0%/],
  ['mi', '50:00 × (13.1 mi ÷ 6.2 mi) to the power of 1.06', /your 18\.6 mi a week adds 3\.0%/],
])("uses a free runner's own numbers in %s", async (units, formulaText, gainPattern) => {
  await openExplanation({ units, goalDistance: 'half' });

  expect(screen.getByText(formulaText)).toBeOnTheScreen();
  expect(screen.getByText(gainPattern)).toBeOnTheScreen();
  expect(screen.getByText(/That is 1:50:19 less 5\.0%/)).toBeOnTheScreen();
});

it('calls the gain an assumption, and cites the studies', async () => {
  await openExplanation();

  expect(screen.getByText(/is an assumption.*typically find 3 to 6%/)).toBeOnTheScreen();
  expect(screen.getByText('Nuuttila 2022, Muñoz 2014, Festa 2020.')).toBeOnTheScreen();
});

it.each([
  ['recent', { distanceM: 21097.5, durationS: 6720, localDate: '2026-10-03' }],
  ['longer', { distanceM: 2000, durationS: 540 }],
  ['recent, longer', { distanceM: 2000, durationS: 540, localDate: '2026-10-03' }],
])('asks for a %s run where the baseline is not one', async (qualities, values) => {
  await openExplanation({ goalDistance: 'half', run: createRunEntry(values) });

  expect(screen.getByText(new RegExp(`A ${qualities} one would be surer`))).toBeOnTheScreen();
});

it('says why there is no range', async () => {
  await openExplanation();

  expect(screen.getByText(/Your run is close to this race distance/)).toBeOnTheScreen();
});

it('explains the distance that a Pro runner is viewing', async () => {
  await renderHome((await createProRunner()).adapters);
  fireEvent.press(screen.getByRole('radio', { name: 'Marathon' }));

  pressButton('How this is calculated');

  expect(screen.getByText(/42\.2 km ÷ 10\.0 km/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^The formula gives 3 hours 50 min/ })).toBeOnTheScreen();
});

it('closes', async () => {
  await openExplanation();

  pressButton('Close');

  expect(screen.queryByRole('heading', { name: 'How this is calculated' })).toBeNull();
});
