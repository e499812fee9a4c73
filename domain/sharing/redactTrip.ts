import {mapBatches, mapSteps, runSteps, scaleSteps, type Steps} from '../collections/steps';
import type {ChargeStop} from '../energy/chargeStop';
import {computeBounds, computeDistanceM, type LatLon} from '../geo/coordinates';
import type {Moment} from '../moments/moment';
import {locateAtTime, locateNearest} from '../route/locateOnRoute';
import {analyzeTrackInSteps} from '../track/analyzeTrack';
import {findCountries} from '../track/findCountries';
import type {Route, Track} from '../track/track';
import {buildTripView} from '../trips/buildTripView';
import type {Trip} from '../trips/trip';
import type {ChargeStopView, MomentView, RouteLocation, TripView} from '../trips/tripView';
import {findRemovedLinesInSteps, isInHiddenZone, type HiddenZone} from './hiddenZone';
import {
  findTrackEnds,
  HIDDEN_END_LENGTH_M,
  isInHiddenRadius,
  redactTrackInSteps,
} from './redactTrack';

export interface TripContents {
  trip: Trip;
  /** In time order. A plain trip is its own single part. */
  parts: {trip: Trip; track: Track}[];
  moments: readonly Moment[];
  chargeStops: readonly ChargeStop[];
}

type Part = TripContents['parts'][number];
type GetImageUri = (moment: Moment) => string | null;

export const MIN_VISIBLE_ROUTE_LENGTH_M = 2 * HIDDEN_END_LENGTH_M;
const MAX_MOMENT_OFFSET_M = 200;
const STEP_MOMENT_COUNT = 4;
const STEP_COUNTRY_SAMPLE_COUNT = 200;

function* buildView(
  {trip, parts, moments, chargeStops}: TripContents,
  getUri: GetImageUri,
): Steps<TripView> {
  const analyses = yield* mapSteps(parts, part =>
    analyzeTrackInSteps(part.track, part.trip.activity),
  );
  const analyzedParts = parts.map((part, index) => ({
    trip: part.trip,
    route: analyses[index].route,
  }));
  return buildTripView(trip, analyzedParts, moments, chargeStops, getUri);
}

function* redactPart(
  {trip, track}: Part,
  ends: readonly LatLon[],
): Steps<Part & Pick<HiddenZone, 'removedLines'>> {
  const isTooShort = trip.summary.distanceM < MIN_VISIBLE_ROUTE_LENGTH_M;
  const visibleTrack = isTooShort ? [] : yield* scaleSteps(redactTrackInSteps(track, ends), 0, 0.7);
  const removedLines = yield* scaleSteps(findRemovedLinesInSteps(track, visibleTrack), 0.7, 1);
  return {trip, track: visibleTrack, removedLines};
}

function isNearRoute(location: RouteLocation, route: Route): boolean {
  const isNear = (sample: LatLon | null): boolean =>
    sample !== null && computeDistanceM(location, sample) <= MAX_MOMENT_OFFSET_M;
  // Nearly every moment is where the route was at its time, which takes no scan of the route.
  return isNear(locateAtTime(route, location.t)) || isNear(locateNearest(route, location));
}

function redactMoments(moments: MomentView[], route: Route, zone: HiddenZone): MomentView[] {
  return moments.flatMap(moment => {
    const {kind, location} = moment;
    // A moment far from the route may be from home: before leaving, or in a trimmed part.
    const isShown =
      location !== null && !isInHiddenZone(location, zone) && isNearRoute(location, route);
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
export function* redactTripInSteps(
  contents: TripContents,
  getImageUri: GetImageUri,
): Steps<TripView> {
  if (!contents.trip.hideEnds) {
    return yield* buildView(contents, getImageUri);
  }
  const ends = contents.parts.flatMap(part => findTrackEnds(part.track));
  const partSteps = mapSteps(contents.parts, part => redactPart(part, ends));
  const parts = yield* scaleSteps(partSteps, 0, 0.2);
  const zone = {ends, removedLines: parts.flatMap(part => part.removedLines)};

  const view = yield* scaleSteps(buildView({...contents, parts}, getImageUri), 0.2, 0.8);
  const samples = view.route.segments.flat();
  const stops = view.route.stops.filter(stop => !isInHiddenRadius(stop, ends));
  const countrySteps = mapBatches(samples, STEP_COUNTRY_SAMPLE_COUNT, findCountries);
  const countryBatches = yield* scaleSteps(countrySteps, 0.8, 0.9);
  const momentSteps = mapBatches(view.moments, STEP_MOMENT_COUNT, moments =>
    redactMoments(moments, view.route, zone),
  );
  const momentBatches = yield* scaleSteps(momentSteps, 0.9, 1);
  return {
    id: view.id,
    title: view.title,
    notes: view.notes,
    activity: view.activity,
    startAt: samples.at(0)?.t ?? view.startAt,
    endAt: samples.at(-1)?.t ?? view.endAt,
    utcOffsetMinutes: view.utcOffsetMinutes,
    utcOffsetChanges: view.utcOffsetChanges,
    countries: [...new Set(countryBatches.flat())],
    stats: {...view.stats, stopCount: stops.length},
    bounds: computeBounds(samples),
    route: {...view.route, stops},
    moments: momentBatches.flat(),
    chargeStops: view.chargeStops.map(chargeStop => redactChargeStop(chargeStop, zone)),
  };
}

export function redactTrip(contents: TripContents, getImageUri: GetImageUri): TripView {
  return runSteps(redactTripInSteps(contents, getImageUri));
}
