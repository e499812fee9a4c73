import {runSteps, scaleSteps, type Steps} from '../collections/steps';
import {computeBounds} from '../geo/coordinates';
import type {Activity, TripSummary} from '../trips/trip';
import {analyzeTrackInSteps} from './analyzeTrack';
import {encodeTrackInSteps} from './chunkCodec';
import {findCountries} from './findCountries';
import {findTimeZone} from './findTimeZone';
import {filterTrackInSteps} from './pointFilter';
import {encodePreviewRoute} from './previewRoute';
import type {Route, Track} from './track';

export interface SummarizedTrack {
  summary: TripSummary;
  chunks: string[];
  route: Route;
}

export class EmptyTrackError extends RangeError {
  constructor(pointCount: number) {
    super(`track must keep at least 2 points after filtering, received ${pointCount}`);
  }
}

/** Filters `track`, and derives all that a finished trip stores. Throws `EmptyTrackError`. */
export function* summarizeTrackInSteps(
  track: Track,
  activity: Activity,
  trackRevision: string,
): Steps<SummarizedTrack> {
  const filtered = yield* scaleSteps(filterTrackInSteps(track), 0, 0.25);
  const points = filtered.flat();
  if (points.length < 2) {
    throw new EmptyTrackError(points.length);
  }
  const {stats, route} = yield* scaleSteps(analyzeTrackInSteps(filtered, activity), 0.25, 0.75);
  const chunks = yield* scaleSteps(encodeTrackInSteps(filtered), 0.75, 1);
  const summary: TripSummary = {
    ...stats,
    ...findTimeZone(points[0], points[0].t),
    startAt: points[0].t,
    endAt: points[points.length - 1].t,
    countries: findCountries(route.segments.flat()),
    bounds: computeBounds(points),
    previewRoute: encodePreviewRoute(route.segments),
    trackRevision,
    chunkCount: chunks.length,
    pointCount: points.length,
  };
  return {summary, chunks, route};
}

export function summarizeTrack(
  track: Track,
  activity: Activity,
  trackRevision: string,
): SummarizedTrack {
  return runSteps(summarizeTrackInSteps(track, activity, trackRevision));
}
