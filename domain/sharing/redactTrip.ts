import type {ChargeStop} from '../energy/chargeStop';
import {computeBounds, computeDistanceM, type LatLon} from '../geo/coordinates';
import type {Moment} from '../moments/moment';
import {locateNearest} from '../route/locateOnRoute';
import {analyzeTrack} from '../track/analyzeTrack';
import {findCountries} from '../track/findCountries';
import type {Route, Track} from '../track/track';
import {buildTripView} from '../trips/buildTripView';
import type {Trip} from '../trips/trip';
import type {ChargeStopView, MomentView, TripView} from '../trips/tripView';
import {findRemovedLines, isInHiddenZone, type HiddenZone} from './hiddenZone';
import {findTrackEnds, HIDDEN_END_LENGTH_M, isInHiddenRadius, redactTrack} from './redactTrack';

export interface TripContents {
  trip: Trip;
  /** In time order. A plain trip is its own single part. */
  parts: {trip: Trip; track: Track}[];
  moments: readonly Moment[];
  chargeStops: readonly ChargeStop[];
}

type GetImageUri = (moment: Moment) => string | null;

export const MIN_VISIBLE_ROUTE_LENGTH_M = 2 * HIDDEN_END_LENGTH_M;
const MAX_MOMENT_OFFSET_M = 200;

function buildView(
  {trip, parts, moments, chargeStops}: TripContents,
  getUri: GetImageUri,
): TripView {
  const analyzedParts = parts.map(part => ({
    trip: part.trip,
    route: analyzeTrack(part.track, part.trip.activity).route,
  }));
  return buildTripView(trip, analyzedParts, moments, chargeStops, getUri);
}

function isNearRoute(position: LatLon, route: Route): boolean {
  const nearest = locateNearest(route, position);
  return nearest !== null && computeDistanceM(position, nearest) <= MAX_MOMENT_OFFSET_M;
}

function redactMoments(view: TripView, zone: HiddenZone): MomentView[] {
  return view.moments.flatMap(moment => {
    const {kind, location} = moment;
    // A moment far from the route may be from home: before leaving, or in a trimmed part.
    const isShown =
      location !== null && !isInHiddenZone(location, zone) && isNearRoute(location, view.route);
    if (isShown) {
      return moment;
    }
    return kind === 'place' ? [] : {...moment, location: null};
  });
}

function redactChargeStop(chargeStop: ChargeStopView, zone: HiddenZone): ChargeStopView {
  const isShown = chargeStop.location !== null && !isInHiddenZone(chargeStop.location, zone);
  return isShown ? chargeStop : {...chargeStop, stationName: null, location: null};
}

/**
 * Builds all that anyone but the owner sees of a trip. With `hideEnds`, the route is analysed from
 * the visible points alone, so no chart, stop or bound can derive from a hidden one. Only the
 * totals, such as distance and moving time, still cover the whole trip.
 */
export function redactTrip(contents: TripContents, getImageUri: GetImageUri): TripView {
  if (!contents.trip.hideEnds) {
    return buildView(contents, getImageUri);
  }
  const ends = contents.parts.flatMap(part => findTrackEnds(part.track));
  const parts = contents.parts.map(({trip, track}) => ({
    trip,
    track: trip.summary.distanceM < MIN_VISIBLE_ROUTE_LENGTH_M ? [] : redactTrack(track, ends),
  }));
  const removedLines = parts.flatMap((part, index) =>
    findRemovedLines(contents.parts[index].track, part.track),
  );
  const zone = {ends, removedLines};

  const view = buildView({...contents, parts}, getImageUri);
  const samples = view.route.segments.flat();
  const stops = view.route.stops.filter(stop => !isInHiddenRadius(stop, ends));
  return {
    id: view.id,
    title: view.title,
    notes: view.notes,
    activity: view.activity,
    startAt: samples.at(0)?.t ?? view.startAt,
    endAt: samples.at(-1)?.t ?? view.endAt,
    utcOffsetMinutes: view.utcOffsetMinutes,
    utcOffsetChanges: view.utcOffsetChanges,
    countries: findCountries(samples),
    stats: {...view.stats, stopCount: stops.length},
    bounds: computeBounds(samples),
    route: {...view.route, stops},
    moments: redactMoments(view, zone),
    chargeStops: view.chargeStops.map(chargeStop => redactChargeStop(chargeStop, zone)),
  };
}
