import {createDepartureDetector} from '@/domain/recording/departureDetector';
import {createLiveTrack, type LiveFigures} from '@/domain/recording/liveTrack';
import {findPeriodIndex, isPaused, pauseSession, resumeSession} from '@/domain/recording/session';
import type {ChunkEntry} from '@/domain/track/chunkCodec';
import {normalizePoint} from '@/domain/track/pointFilter';
import type {Route, TrackPoint} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {openRecordingLog} from './recordingLog';

const READ_BATCH_POINT_COUNT = 1_000;

export interface RecordingProgress {
  isPaused: boolean;
  isMovingWhilePaused: boolean;
  figures: LiveFigures;
  /** The newest fix, even one that is too inaccurate to record. */
  latestFix: TrackPoint | null;
  getRoute(): Route;
}

/** One trip's recording. Its methods must not run concurrently. */
export interface ActiveRecording {
  trip: Trip;
  getProgress(): RecordingProgress;
  /** Takes the new points of the native log, until the track is full. */
  readPoints(): Promise<void>;
  /** Stores the points and pauses, and only then lets the native log drop them. */
  flush(): Promise<void>;
  pause(time: number): void;
  resume(time: number): void;
  /** Returns the time of the last point once the track is full, else null. */
  getFullTime(): number | null;
}

export async function openActiveRecording(
  container: AppContainer,
  trip: Trip,
  maxPointCount: number,
): Promise<ActiveRecording> {
  const {trackRecorder} = container.services;
  const {entries, append, ...stored} = await openRecordingLog(container, trip);
  const liveTrack = createLiveTrack(trip.activity);
  let {session} = stored;
  let unsavedEntries: ChunkEntry[] = [];
  let pointCount = 0;
  let lastPointTime = 0;
  let latestFix: TrackPoint | null = null;
  let detectDeparture = createDepartureDetector();
  let isMovingWhilePaused = false;

  function countEntry(entry: ChunkEntry): void {
    liveTrack.add(entry);
    pointCount++;
    lastPointTime = entry.point.t;
    latestFix = entry.point;
  }

  function takeFix(fix: TrackPoint): void {
    const point = normalizePoint(fix);
    const periodIndex = findPeriodIndex(session, fix.t);
    if (point && periodIndex >= 0) {
      const entry = {point, startsSegment: periodIndex !== session.periodIndex};
      session = {...session, periodIndex};
      unsavedEntries.push(entry);
      countEntry(entry);
    } else if (fix.t >= trip.summary.startAt) {
      latestFix = fix;
      isMovingWhilePaused ||= point !== null && isPaused(session) && detectDeparture(point);
    }
  }

  entries.forEach(countEntry);
  return {
    trip,
    getProgress: () => ({
      isPaused: isPaused(session),
      isMovingWhilePaused,
      figures: liveTrack.getFigures(),
      latestFix,
      getRoute: liveTrack.getRoute,
    }),
    async readPoints() {
      let hasMore = true;
      while (hasMore && pointCount < maxPointCount) {
        const batchSize = Math.min(READ_BATCH_POINT_COUNT, maxPointCount - pointCount);
        const {points, cursor} = await trackRecorder.read(session.cursor, batchSize);
        points.forEach(takeFix);
        session = {...session, cursor};
        hasMore = points.length === batchSize;
      }
    },
    async flush() {
      await append(unsavedEntries, session);
      unsavedEntries = [];
      await trackRecorder.acknowledge(session.cursor);
    },
    pause(time) {
      session = pauseSession(session, time);
    },
    resume(time) {
      session = resumeSession(session, time);
      detectDeparture = createDepartureDetector();
      isMovingWhilePaused = false;
    },
    getFullTime: () => (pointCount >= maxPointCount ? lastPointTime : null),
  };
}
