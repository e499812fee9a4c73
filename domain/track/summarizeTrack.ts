import {computeBounds} from '../geo/coordinates';
import type {Activity, TripSummary} from '../trips/trip';
import {analyzeTrack} from './analyzeTrack';
import {encodeTrack} from './chunkCodec';
import {findCountries} from './findCountries';
import {findTimeZone} from './findTimeZone';
import {filterTrack} from './pointFilter';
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
export function summarizeTrack(
  track: Track,
  activity: Activity,
  trackRevision: string,
): SummarizedTrack {
  const filtered = filterTrack(track);
  const points = filtered.flat();
  if (points.length < 2) {
    throw new EmptyTrackError(points.length);
  }
  const {stats, route} = analyzeTrack(filtered, activity);
  const chunks = encodeTrack(filtered);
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
