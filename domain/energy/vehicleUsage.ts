import {isJourney} from '../journeys/journey';
import type {Trip} from '../trips/trip';
import type {ChargeStop} from './chargeStop';
import {
  computeCombinedConsumption,
  sumAddedKwh,
  sumCostsByCurrency,
  type CurrencyTotal,
} from './consumption';
import {isDrive} from './isDrive';
import type {Vehicle} from './vehicle';

export interface MeasuredRange {
  kwhPer100Km: number;
  /** On a full battery of the vehicle's current capacity. */
  rangeM: number;
  /** The distance of the trips that have readings. */
  measuredDistanceM: number;
}

export interface VehicleUsage {
  tripCount: number;
  distanceM: number;
  addedKwh: number;
  costs: CurrencyTotal[];
  /** Null until the vehicle's trips give a consumption above zero. */
  measuredRange: MeasuredRange | null;
}

export function computeVehicleUsage(
  vehicle: Vehicle,
  trips: readonly Trip[],
  chargeStops: readonly ChargeStop[],
): VehicleUsage {
  const drives = trips.filter(
    trip =>
      trip.vehicleId === vehicle.id &&
      trip.state === 'finished' &&
      !isJourney(trip) &&
      isDrive(trip),
  );
  const driveIds = new Set(drives.map(({id}) => id));
  const charges = chargeStops.filter(({tripId}) => driveIds.has(tripId));
  const consumption = computeCombinedConsumption(drives, charges);
  const isMeasured = consumption.kind === 'estimated' && consumption.kwhPer100Km > 0;
  return {
    tripCount: drives.length,
    distanceM: drives.reduce((sum, {summary}) => sum + summary.distanceM, 0),
    addedKwh: sumAddedKwh(charges),
    costs: sumCostsByCurrency(charges),
    measuredRange: isMeasured
      ? {
          kwhPer100Km: consumption.kwhPer100Km,
          rangeM: (vehicle.batteryKwh * 100_000) / consumption.kwhPer100Km,
          measuredDistanceM: consumption.distanceM,
        }
      : null,
  };
}
