import type {ChargeStop} from '../energy/chargeStop';
import {isDrive} from '../energy/isDrive';
import type {LatLon} from '../geo/coordinates';
import {isJourney, listUtcOffsetChanges, resolveJourney} from '../journeys/journey';
import type {Moment} from '../moments/moment';
import {joinRoutes} from '../route/joinRoutes';
import {locateAtTime, locateNearest} from '../route/locateOnRoute';
import type {Route} from '../track/track';
import type {Trip} from './trip';
import type {ChargeStopView, MomentView, RouteLocation, TripView} from './tripView';
import {isDuringTrip} from './tripWindow';

export interface TripPart {
  trip: Trip;
  route: Route;
}

/** Returns the location on `route` at time `t`, drawn at `position` when one is given. */
function getLocation(route: Route, t: number, position: LatLon | null): RouteLocation | null {
  const sample = locateAtTime(route, t);
  if (!sample) {
    return null;
  }
  const {lat, lon} = position ?? sample;
  return {lat, lon, t, distanceM: sample.distanceM};
}

/**
 * A photo added during a recording has no stored placement, and trimming can leave a photo that
 * was placed by time outside the trip. So the time window is checked here, not only when adding.
 */
function locateMoment(moment: Moment, part: TripPart, route: Route): RouteLocation | null {
  const {placement, takenAt} = moment;
  if (placement?.placedBy !== 'manual' && isDuringTrip(takenAt, part.trip)) {
    return getLocation(route, takenAt, placement);
  }
  if (!placement || placement.placedBy === 'time') {
    return null;
  }
  const nearest = locateNearest(part.route, placement);
  return nearest && getLocation(route, nearest.t, placement);
}

/**
 * Builds the owner's view of `trip`. `parts` are in time order; a plain trip is its own single
 * part. Moments and charge stops of other trips are ignored, and the rest come in time order.
 * Only a drive shows its charge stops. `route` is the joined route of `parts`.
 */
export function buildTripView(
  trip: Trip,
  parts: readonly TripPart[],
  moments: readonly Moment[],
  chargeStops: readonly ChargeStop[],
  getImageUri: (moment: Moment) => string | null,
  route: Route = joinRoutes(parts.map(part => part.route)),
): TripView {
  const partTrips = parts.map(part => part.trip);
  const {activity, summary} = isJourney(trip) ? resolveJourney(trip, partTrips) : trip;
  const {distanceM, movingTimeS, maxSpeedMps, ascentM, descentM, stopCount} = summary;

  // The offsets come from the routes, so that a redacted view has no time of a hidden point.
  const partStarts = parts.flatMap(part => {
    const firstSample = part.route.segments.at(0)?.at(0);
    const {utcOffsetMinutes} = part.trip.summary;
    return firstSample ? {startAt: firstSample.t, utcOffsetMinutes} : [];
  });

  const momentViews = parts
    .flatMap(part =>
      moments
        .filter(moment => moment.tripId === part.trip.id)
        .map(moment => {
          const location = locateMoment(moment, part, route);
          return {moment, location, time: location?.t ?? moment.takenAt ?? moment.createdAt};
        }),
    )
    .sort((a, b) => a.time - b.time)
    .map(({moment, location}): MomentView => {
      const {id, kind, caption} = moment;
      return {id, kind, caption, imageUri: kind === 'photo' ? getImageUri(moment) : null, location};
    });

  const chargeStopViews = partTrips.filter(isDrive).flatMap(partTrip =>
    chargeStops
      .filter(chargeStop => chargeStop.tripId === partTrip.id)
      .sort((a, b) => a.at - b.at)
      .map(({id, at, addedKwh, cost, currency, stationName}): ChargeStopView => {
        const location = isDuringTrip(at, partTrip) ? getLocation(route, at, null) : null;
        return {id, addedKwh, cost, currency, stationName, location};
      }),
  );

  return {
    id: trip.id,
    title: trip.title,
    notes: trip.notes,
    activity,
    startAt: summary.startAt,
    endAt: summary.endAt,
    utcOffsetMinutes: (partStarts.at(0) ?? summary).utcOffsetMinutes,
    utcOffsetChanges: listUtcOffsetChanges(partStarts),
    countries: summary.countries,
    stats: {distanceM, movingTimeS, maxSpeedMps, ascentM, descentM, stopCount},
    bounds: summary.bounds,
    route,
    moments: momentViews,
    chargeStops: chargeStopViews,
  };
}
