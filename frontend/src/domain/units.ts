import type { Performance, Units } from './records';

const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

export function convertMetresToUnits(distanceM: number, units: Units): number {
  return distanceM / METRES_PER_UNIT[units];
}

export function convertUnitsToMetres(distance: number, units: Units): number {
  return distance * METRES_PER_UNIT[units];
}

export function convertKmToUnits(distanceKm: number, units: Units): number {
  return convertMetresToUnits(distanceKm * 1000, units);
}

export function convertUnitsToKm(distance: number, units: Units): number {
  return convertUnitsToMetres(distance, units) / 1000;
}

/** Returns seconds per kilometre or per mile. */
export function computePace({ distanceM, durationS }: Performance, units: Units): number {
  return (durationS * METRES_PER_UNIT[units]) / distanceM;
}
