import {computeDistanceM, type LatLon} from '../geo/coordinates';
import {MAX_TITLE_LENGTH} from '../limits';
import {CONNECTOR_TYPES, type ConnectorType, type Station, type Tariff} from '../stations/station';
import type {Route, Stop} from '../track/track';
import type {ChargeStop} from './chargeStop';
import {getCompatibleConnectorTypes} from './vehicle';

export const SUGGESTION_RADIUS_M = 100;
const MIN_SUGGESTION_DURATION_MS = 5 * 60_000;
const MAX_MERGE_INTERVAL_MS = 2 * 60_000;
/** A charge is often logged just before or after the stop, and typed times have no seconds. */
const LOGGED_CHARGE_TOLERANCE_MS = 5 * 60_000;

export interface ChargeSite {
  stationId: string;
  stationName: string;
  tariff: Tariff | null;
}

export interface ChargeSuggestion extends ChargeSite {
  startAt: number;
  endAt: number;
}

function listPauses({segments}: Route): Stop[] {
  return segments.slice(1).map((segment, index) => {
    const {lat, lon, t} = segments[index][segments[index].length - 1];
    return {lat, lon, startAt: t, endAt: segment[0].t};
  });
}

/** Returns the stops and pauses of 5 minutes or more. A stop that leads into a pause is one. */
export function findLongStops(route: Route): Stop[] {
  const stops = [...route.stops, ...listPauses(route)];
  const mergedStops: Stop[] = [];
  for (const stop of stops.sort((first, second) => first.startAt - second.startAt)) {
    const previous = mergedStops.at(-1);
    if (
      previous &&
      stop.startAt - previous.endAt <= MAX_MERGE_INTERVAL_MS &&
      computeDistanceM(previous, stop) <= SUGGESTION_RADIUS_M
    ) {
      previous.endAt = Math.max(previous.endAt, stop.endAt);
    } else {
      mergedStops.push({...stop});
    }
  }
  return mergedStops.filter(stop => stop.endAt - stop.startAt >= MIN_SUGGESTION_DURATION_MS);
}

/**
 * Returns the nearest station within 100 m of `position`, preferring one that fits
 * `connectorType`, with the tariff of its most powerful fitting connector.
 */
export function findChargeSite(
  position: LatLon,
  stations: readonly Station[],
  connectorType: ConnectorType | null,
): ChargeSite | null {
  const fittingTypes = connectorType ? getCompatibleConnectorTypes(connectorType) : CONNECTOR_TYPES;
  const candidates = stations
    .map(station => ({
      station,
      distanceM: computeDistanceM(position, station),
      connector: station.connectors
        .filter(({type}) => fittingTypes.includes(type))
        .sort((first, second) => (second.powerKw ?? 0) - (first.powerKw ?? 0))
        .at(0),
    }))
    .filter(({distanceM}) => distanceM <= SUGGESTION_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  const match = candidates.find(({connector}) => connector) ?? candidates.at(0);
  if (!match) {
    return null;
  }
  return {
    stationId: match.station.id,
    stationName: match.station.name.slice(0, MAX_TITLE_LENGTH),
    tariff: match.connector?.tariff ?? null,
  };
}

export function isSuggestionLogged(
  {startAt, endAt}: ChargeSuggestion,
  chargeStops: readonly ChargeStop[],
): boolean {
  return chargeStops.some(
    ({at}) =>
      at >= startAt - LOGGED_CHARGE_TOLERANCE_MS && at <= endAt + LOGGED_CHARGE_TOLERANCE_MS,
  );
}
