import {computeDistanceM} from '../geo/coordinates';
import type {Activity, TripStats} from '../trips/trip';
import {createElevationTracker} from './elevation';
import {createSpeedEstimator, createSpeedMedian, type Interval} from './speedEstimator';
import {createStopDetector, STOP_RADIUS_M} from './stopDetector';
import type {PointSink, RouteSample, Stop, TrackPoint} from './track';

const MOVING_THRESHOLDS_MPS: Record<Activity, number> = {
  driving: 1.5,
  cycling: 1.5,
  running: 1.5,
  walking: 0.5,
  hiking: 0.5,
};

/** Computes a trip's figures one filtered point at a time, at a constant cost per point. */
export interface TrackAnalyzer extends PointSink {
  stops: Stop[];
  /** Until the segment ends, a standstill that may become a stop counts as a straight line. */
  getStats(): TripStats;
  getLatestSpeedMps(): number;
}

type SampleListener = (sample: RouteSample, startsSegment: boolean) => void;

interface SegmentAnalyzer {
  addPoint(point: TrackPoint): void;
  getPending(): Pick<TripStats, 'distanceM' | 'movingTimeS'> & {speedMps: number};
  end(): void;
}

/** Adds the figures of one segment to `totals` and `stops`. */
function createSegmentAnalyzer(
  thresholdMps: number,
  totals: TripStats,
  stops: Stop[],
  onSample: SampleListener,
): SegmentAnalyzer {
  const estimateSpeed = createSpeedEstimator();
  const computeMedianSpeed = createSpeedMedian();
  const trackElevation = createElevationTracker();
  const stopDetector = createStopDetector(thresholdMps, countInterval);
  let previous: TrackPoint | null = null;
  let lastCounted: TrackPoint | null = null;
  let openStop: Stop | null = null;
  let latestSpeedMps = 0;

  function getMovingTimeS({speedMps, durationS}: Interval): number {
    return speedMps > thresholdMps ? durationS : 0;
  }

  /** Returns the position to draw: inside a stop, jitter stays at the last counted point. */
  function countDistance(point: TrackPoint, isInStop: boolean): TrackPoint {
    const stepM = lastCounted ? computeDistanceM(lastCounted, point) : 0;
    if (!lastCounted || !isInStop || stepM >= Math.max(STOP_RADIUS_M, point.accuracyM ?? 0)) {
      totals.distanceM += stepM;
      lastCounted = point;
    }
    return lastCounted;
  }

  function countStop(point: TrackPoint, isInStop: boolean): void {
    if (!isInStop || !previous) {
      openStop = null;
    } else if (openStop) {
      openStop.endAt = point.t;
    } else {
      openStop = {lat: previous.lat, lon: previous.lon, startAt: previous.t, endAt: point.t};
      totals.stopCount = stops.push(openStop);
    }
  }

  function countInterval(interval: Interval, isInStop: boolean): void {
    const {point, isGap} = interval;
    const speedMps = isInStop ? 0 : interval.speedMps;
    const {lat, lon} = countDistance(point, isInStop);
    const {smoothedAltM, acceptedChangeM} = trackElevation(point.altM);
    countStop(point, isInStop);
    // Inside a stop displacement is jitter, but the device's speed is still a measurement.
    totals.movingTimeS += isInStop && !interval.isDeviceSpeed ? 0 : getMovingTimeS(interval);
    totals.maxSpeedMps = Math.max(totals.maxSpeedMps, computeMedianSpeed(speedMps));
    totals.ascentM += Math.max(0, acceptedChangeM);
    totals.descentM += Math.max(0, -acceptedChangeM);
    const {distanceM} = totals;
    onSample(
      {t: point.t, lat, lon, distanceM, altM: smoothedAltM, speedMps, isAfterGap: isGap},
      previous === null,
    );
    previous = point;
  }

  return {
    addPoint(point) {
      const interval = estimateSpeed(point);
      latestSpeedMps = interval.speedMps;
      stopDetector.add(interval);
    },
    getPending() {
      const {pending} = stopDetector;
      const latest = pending.at(-1);
      return {
        distanceM: latest && lastCounted ? computeDistanceM(lastCounted, latest.point) : 0,
        movingTimeS: pending.reduce((sum, interval) => sum + getMovingTimeS(interval), 0),
        speedMps: openStop && !latest ? 0 : latestSpeedMps,
      };
    },
    end: () => stopDetector.pending.forEach(interval => countInterval(interval, false)),
  };
}

export function createTrackAnalyzer(activity: Activity, onSample: SampleListener): TrackAnalyzer {
  const stops: Stop[] = [];
  const totals: TripStats = {
    distanceM: 0,
    movingTimeS: 0,
    maxSpeedMps: 0,
    ascentM: 0,
    descentM: 0,
    stopCount: 0,
  };
  const startSegment = (): SegmentAnalyzer =>
    createSegmentAnalyzer(MOVING_THRESHOLDS_MPS[activity], totals, stops, onSample);
  let segment = startSegment();

  return {
    stops,
    addPoint: point => segment.addPoint(point),
    endSegment() {
      segment.end();
      segment = startSegment();
    },
    getStats() {
      const pending = segment.getPending();
      return {
        ...totals,
        distanceM: totals.distanceM + pending.distanceM,
        movingTimeS: totals.movingTimeS + pending.movingTimeS,
      };
    },
    getLatestSpeedMps: () => segment.getPending().speedMps,
  };
}
