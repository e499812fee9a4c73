import {locateAtTime} from '../route/locateOnRoute';
import type {Route} from '../track/track';
import type {Trip} from '../trips/trip';
import {isDuringTrip} from '../trips/tripWindow';
import type {ChargeStop} from './chargeStop';
import {computeEnergyUse, estimateConsumption, type Consumption} from './consumption';

export interface Stretch {
  kind: 'stretch';
  /** Counts from 1 within the trip. */
  number: number;
  distanceM: number;
  startPct: number | null;
  endPct: number | null;
  /** The charges at the two ends; null at the start and the end of the trip. */
  previousCharge: ChargeStop | null;
  nextCharge: ChargeStop | null;
  consumption: Consumption;
}

export interface ChargeEntry {
  kind: 'charge';
  chargeStop: ChargeStop;
  isDuringTrip: boolean;
}

export type TimelineEntry = Stretch | ChargeEntry;

/** `charges` are the trip's own, inside its time window and in time order. */
function buildStretches(trip: Trip, charges: readonly ChargeStop[], route: Route): Stretch[] {
  const boundariesM = [
    0,
    ...charges.map(({at}) => locateAtTime(route, at)?.distanceM ?? 0),
    trip.summary.distanceM,
  ];
  return [null, ...charges].map((previousCharge, index) => {
    const nextCharge = charges.at(index) ?? null;
    const readings = {
      distanceM: Math.max(0, boundariesM[index + 1] - boundariesM[index]),
      startPct: previousCharge ? previousCharge.batteryAfterPct : trip.batteryStartPct,
      endPct: nextCharge ? nextCharge.batteryBeforePct : trip.batteryEndPct,
    };
    const use = computeEnergyUse({...readings, batteryKwh: trip.batteryKwh, addedKwh: 0});
    return {
      kind: 'stretch',
      number: index + 1,
      ...readings,
      previousCharge,
      nextCharge,
      consumption: estimateConsumption([use]),
    };
  });
}

/** Returns the trip's stretches and charges in time order. Without `route` it has no stretches. */
export function buildEnergyTimeline(
  trip: Trip,
  chargeStops: readonly ChargeStop[],
  route: Route | null,
): TimelineEntry[] {
  const chargeEntries = chargeStops
    .filter(({tripId}) => tripId === trip.id)
    .sort((first, second) => first.at - second.at)
    .map((chargeStop): ChargeEntry => {
      return {kind: 'charge', chargeStop, isDuringTrip: isDuringTrip(chargeStop.at, trip)};
    });
  if (!route) {
    return chargeEntries;
  }
  const {startAt, endAt} = trip.summary;
  const entriesDuringTrip = chargeEntries.filter(entry => entry.isDuringTrip);
  const charges = entriesDuringTrip.map(entry => entry.chargeStop);
  return [
    ...chargeEntries.filter(entry => entry.chargeStop.at < startAt),
    ...buildStretches(trip, charges, route).flatMap((stretch, index) => [
      stretch,
      ...entriesDuringTrip.slice(index, index + 1),
    ]),
    ...chargeEntries.filter(entry => entry.chargeStop.at > endAt),
  ];
}
