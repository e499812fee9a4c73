import {runSteps} from '../collections/steps';
import type {ChunkEntry} from '../track/chunkCodec';
import {createPointFilter} from '../track/pointFilter';
import {reduceSamplesInSteps} from '../track/reduceSamples';
import type {Route, RouteSample, TrackPoint} from '../track/track';
import {createTrackAnalyzer} from '../track/trackAnalyzer';
import type {Activity, TripStats} from '../trips/trip';

const REDUCED_SAMPLE_COUNT = 900;
const REDUCTION_INTERVAL = 600;

export interface LiveFigures extends TripStats {
  speedMps: number;
  altM: number | null;
  keptPointCount: number;
}

/** A recording's figures and line, from the same pipeline that analyses a saved track. */
export interface LiveTrack {
  add(entry: ChunkEntry): void;
  getFigures(): LiveFigures;
  /** Returns a copy whose size does not grow with the recording. */
  getRoute(): Route;
}

export function createLiveTrack(activity: Activity): LiveTrack {
  let segments: RouteSample[][] = [];
  let sampleCount = 0;
  let keptPointCount = 0;
  let latestPoint: TrackPoint | null = null;

  const analyzer = createTrackAnalyzer(activity, (sample, startsSegment) => {
    if (startsSegment) {
      segments.push([]);
    }
    segments[segments.length - 1].push(sample);
    if (++sampleCount % REDUCTION_INTERVAL === 0) {
      segments = runSteps(reduceSamplesInSteps(segments, analyzer.stops, REDUCED_SAMPLE_COUNT));
    }
  });
  const filter = createPointFilter({
    addPoint(point) {
      keptPointCount++;
      latestPoint = point;
      analyzer.addPoint(point);
    },
    endSegment: analyzer.endSegment,
  });

  return {
    add({point, startsSegment}) {
      if (startsSegment) {
        filter.endSegment();
      }
      filter.addPoint(point);
    },
    getFigures: () => ({
      ...analyzer.getStats(),
      speedMps: analyzer.getLatestSpeedMps(),
      altM: latestPoint?.altM ?? null,
      keptPointCount,
    }),
    getRoute: () => ({segments: segments.map(segment => [...segment]), stops: [], slopes: []}),
  };
}
