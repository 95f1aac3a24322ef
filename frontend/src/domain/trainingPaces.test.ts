import { computeTrainingPaces, computeVdot } from './trainingPaces';

/** Rows of the tables in Daniels' Running Formula, 2nd edition. Times are in seconds. */
const TABLE_ROWS = [
  {
    vdot: 40,
    tenK: 3003,
    marathon: 13785,
    easyKm: 379,
    tempoKm: 306,
    tempoMi: 492,
    intervalKm: 282,
  },
  {
    vdot: 50,
    tenK: 2481,
    marathon: 11449,
    easyKm: 318,
    tempoKm: 255,
    tempoMi: 411,
    intervalKm: 235,
  },
  {
    vdot: 60,
    tenK: 2122,
    marathon: 9805,
    easyKm: 275,
    tempoKm: 220,
    tempoMi: 354,
    intervalKm: 203,
  },
];

describe.each(TABLE_ROWS)('the published row for VDOT $vdot', (row) => {
  const run = { distanceM: 10000, durationS: row.tenK };
  const paces = computeTrainingPaces(run, 'km');

  it('matches the 10K and marathon times', () => {
    expect(Math.abs(computeVdot(run) - row.vdot)).toBeLessThan(0.1);
    expect(
      Math.abs(computeVdot({ distanceM: 42195, durationS: row.marathon }) - row.vdot),
    ).toBeLessThan(0.1);
  });

  it('matches the tempo and interval paces per km within 2 s', () => {
    expect(Math.abs(paces.tempoS - row.tempoKm)).toBeLessThan(2);
    expect(Math.abs(paces.intervalS - row.intervalKm)).toBeLessThan(2);
  });

  it('matches the tempo pace per mile within 2 s', () => {
    expect(Math.abs(computeTrainingPaces(run, 'mi').tempoS - row.tempoMi)).toBeLessThan(2);
  });

  it('has the easy pace inside its range', () => {
    expect(paces.easyFastestS).toBeLessThan(row.easyKm);
    expect(paces.easySlowestS).toBeGreaterThan(row.easyKm);
  });
});

it.each([
  [1000, 150],
  [1000, 900],
  [50000, 7500],
  [50000, 45000],
])('orders the paces for %i m in %i s, a limit of the run form', (distanceM, durationS) => {
  const paces = computeTrainingPaces({ distanceM, durationS }, 'km');

  expect(paces.intervalS).toBeGreaterThan(100);
  expect(paces.tempoS).toBeGreaterThan(paces.intervalS);
  expect(paces.easyFastestS).toBeGreaterThan(paces.tempoS);
  expect(paces.easySlowestS).toBeGreaterThan(paces.easyFastestS);
});
