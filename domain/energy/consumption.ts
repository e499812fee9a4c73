import type {Trip} from '../trips/trip';
import {isDuringTrip} from '../trips/tripWindow';
import type {ChargeStop} from './chargeStop';
import {isDrive} from './isDrive';

export const MIN_ESTIMATE_DISTANCE_M = 5_000;

export type Consumption =
  | {kind: 'estimated'; kwhPer100Km: number; distanceM: number}
  | {kind: 'recovered'; recoveredKwh: number}
  | {kind: 'too-short'}
  | {kind: 'not-enough-readings'};

export interface EnergyReadings {
  distanceM: number;
  batteryKwh: number | null;
  startPct: number | null;
  endPct: number | null;
  addedKwh: number;
}

export interface EnergyUse {
  distanceM: number;
  /** Negative when the battery gained more than was charged. */
  usedKwh: number;
}

export interface CurrencyTotal {
  currency: string;
  amount: number;
}

/** Returns null when a reading is missing or `distanceM` is zero. */
export function computeEnergyUse(readings: EnergyReadings): EnergyUse | null {
  const {distanceM, batteryKwh, startPct, endPct, addedKwh} = readings;
  if (distanceM <= 0 || batteryKwh === null || startPct === null || endPct === null) {
    return null;
  }
  return {distanceM, usedKwh: ((startPct - endPct) * batteryKwh) / 100 + addedKwh};
}

/** Returns the distance-weighted consumption of the `uses` that are not null. */
export function estimateConsumption(uses: readonly (EnergyUse | null)[]): Consumption {
  const distanceM = uses.reduce((sum, use) => sum + (use?.distanceM ?? 0), 0);
  const usedKwh = uses.reduce((sum, use) => sum + (use?.usedKwh ?? 0), 0);
  if (distanceM === 0) {
    return {kind: 'not-enough-readings'};
  }
  if (distanceM < MIN_ESTIMATE_DISTANCE_M) {
    return {kind: 'too-short'};
  }
  return usedKwh < 0
    ? {kind: 'recovered', recoveredKwh: -usedKwh}
    : {kind: 'estimated', kwhPer100Km: (usedKwh * 100_000) / distanceM, distanceM};
}

/** A trip that is still recording has no end yet. */
export function countsForConsumption(trip: Trip, chargeTime: number): boolean {
  return trip.state === 'finished'
    ? isDuringTrip(chargeTime, trip)
    : chargeTime >= trip.summary.startAt;
}

export function sumAddedKwh(chargeStops: readonly Pick<ChargeStop, 'addedKwh'>[]): number {
  return chargeStops.reduce((sum, chargeStop) => sum + chargeStop.addedKwh, 0);
}

function computeTripEnergyUse(trip: Trip, chargeStops: readonly ChargeStop[]): EnergyUse | null {
  if (!isDrive(trip)) {
    return null;
  }
  return computeEnergyUse({
    distanceM: trip.summary.distanceM,
    batteryKwh: trip.batteryKwh,
    startPct: trip.batteryStartPct,
    endPct: trip.batteryEndPct,
    addedKwh: sumAddedKwh(
      chargeStops.filter(({tripId, at}) => tripId === trip.id && countsForConsumption(trip, at)),
    ),
  });
}

/** Returns the consumption over the driving `trips` that have readings, such as a journey's parts. */
export function computeCombinedConsumption(
  trips: readonly Trip[],
  chargeStops: readonly ChargeStop[],
): Consumption {
  return estimateConsumption(trips.map(trip => computeTripEnergyUse(trip, chargeStops)));
}

/** Ignores the `chargeStops` of other trips and those outside the trip's time window. */
export function computeTripConsumption(
  trip: Trip,
  chargeStops: readonly ChargeStop[],
): Consumption {
  return computeCombinedConsumption([trip], chargeStops);
}

/** Returns one total per currency, in order of first use. */
export function sumCostsByCurrency(
  chargeStops: readonly Pick<ChargeStop, 'cost' | 'currency'>[],
): CurrencyTotal[] {
  const amounts = new Map<string, number>();
  for (const {currency, cost} of chargeStops) {
    amounts.set(currency, (amounts.get(currency) ?? 0) + cost);
  }
  return [...amounts].map(([currency, amount]) => ({currency, amount}));
}
