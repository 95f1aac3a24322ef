import type { Performance, Units } from './records';
import { computePace } from './units';

/** Daniels and Gilbert's oxygen cost in ml/kg/min, as a quadratic of speed in m/min. */
const OXYGEN_COST = { constant: -4.6, linear: 0.182258, quadratic: 0.000104 };

/** Fractions of VDOT. docs/training.md has their sources. */
const INTENSITIES = { easySlowest: 0.62, easyFastest: 0.7, tempo: 0.88, interval: 0.975 };

/** Seconds per kilometre or per mile. */
interface TrainingPaces {
  easySlowestS: number;
  easyFastestS: number;
  tempoS: number;
  intervalS: number;
}

function computeOxygenCost(metresPerMinute: number): number {
  const { constant, linear, quadratic } = OXYGEN_COST;
  return constant + linear * metresPerMinute + quadratic * metresPerMinute ** 2;
}

/** The inverse of `computeOxygenCost`, in m/min. */
function computeSpeed(oxygenCost: number): number {
  const { constant, linear, quadratic } = OXYGEN_COST;
  const discriminant = linear ** 2 - 4 * quadratic * (constant - oxygenCost);
  return (Math.sqrt(discriminant) - linear) / (2 * quadratic);
}

/** Daniels and Gilbert's fraction of maximal oxygen uptake that can be held for `minutes`. */
function computeSustainableFraction(minutes: number): number {
  return (
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}

/** The maximal oxygen uptake that explains `run` as an all-out effort. */
export function computeVdot(run: Performance): number {
  const minutes = run.durationS / 60;
  return computeOxygenCost(run.distanceM / minutes) / computeSustainableFraction(minutes);
}

export function computeTrainingPaces(run: Performance, units: Units): TrainingPaces {
  const vdot = computeVdot(run);
  const computePaceAt = (intensity: number): number =>
    computePace({ distanceM: computeSpeed(intensity * vdot), durationS: 60 }, units);
  return {
    easySlowestS: computePaceAt(INTENSITIES.easySlowest),
    easyFastestS: computePaceAt(INTENSITIES.easyFastest),
    tempoS: computePaceAt(INTENSITIES.tempo),
    intervalS: computePaceAt(INTENSITIES.interval),
  };
}
