import {runSteps, type Steps} from '../collections/steps';
import type {Activity, TripStats} from '../trips/trip';
import {findSlopes} from './elevation';
import {reduceSamples} from './reduceSamples';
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
  yield* writeTrack(track, analyzer);
  return {
    stats: analyzer.getStats(),
    route: {
      segments: reduceSamples(segments, analyzer.stops, ROUTE_SAMPLE_COUNT),
      stops: analyzer.stops,
      slopes: segments.flatMap(findSlopes),
    },
  };
}

export function analyzeTrack(track: Track, activity: Activity): TrackAnalysis {
  return runSteps(analyzeTrackInSteps(track, activity));
}
