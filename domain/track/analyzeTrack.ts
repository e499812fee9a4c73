import {runSteps, scaleSteps, type Steps} from '../collections/steps';
import type {Activity, TripStats} from '../trips/trip';
import {findSlopes} from './elevation';
import {reduceSamplesInSteps} from './reduceSamples';
import {writeTrack, type Route, type RouteSample, type Track} from './track';
import {createTrackAnalyzer} from './trackAnalyzer';

const ROUTE_SAMPLE_COUNT = 2_400;

export interface TrackAnalysis {
  stats: TripStats;
  route: Route;
}

/** `track` must be a stored track or a result of `filterTrack`. */
export function* analyzeTrackInSteps(track: Track, activity: Activity): Steps<TrackAnalysis> {
  const segments: RouteSample[][] = [];
  const analyzer = createTrackAnalyzer(activity, (sample, startsSegment) => {
    if (startsSegment) {
      segments.push([]);
    }
    segments[segments.length - 1].push(sample);
  });
  yield* scaleSteps(writeTrack(track, analyzer), 0, 0.7);
  const reduction = reduceSamplesInSteps(segments, analyzer.stops, ROUTE_SAMPLE_COUNT);
  return {
    stats: analyzer.getStats(),
    route: {
      segments: yield* scaleSteps(reduction, 0.7, 1),
      stops: analyzer.stops,
      slopes: segments.flatMap(findSlopes),
    },
  };
}

export function analyzeTrack(track: Track, activity: Activity): TrackAnalysis {
  return runSteps(analyzeTrackInSteps(track, activity));
}
