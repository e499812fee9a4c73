import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {MAX_TRACK_POINT_COUNT} from '@/domain/limits';
import {createRunningTrip, type RecordingOptions} from '@/domain/recording/createRunningTrip';
import type {Trip} from '@/domain/trips/trip';
import {deleteTrip} from '@/entities/trip/model/deleteTrip';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';
import type {RecorderFailure} from '@/shared/services/recordingServices';
import {openActiveRecording, type ActiveRecording} from './activeRecording';
import {finishStoredRecording} from './finishStoredRecording';
import {createLockScreenPresenter} from './lockScreenPresenter';
import type {RecorderState, Recording} from './recorderState';

const FLUSH_INTERVAL_MS = 5_000;

/** The system refused to capture locations. */
export class CaptureError extends Error {}

/** Commands run one at a time, in the order of the calls. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Continues a recording that an earlier launch left unfinished. */
  restore(): Promise<void>;
  start(options: RecordingOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Stores the points now, instead of with the next fix. */
  flush(): Promise<void>;
  /** Returns the trip's id, or null when its points are too few; the recording then stays. */
  finish(batteryEndPct: number | null): Promise<string | null>;
  discard(): Promise<void>;
}

export function createRecorder(
  container: AppContainer,
  maxPointCount: number = MAX_TRACK_POINT_COUNT,
): Recorder {
  const {trackRecorder, clock} = container.services;
  const {trips} = container.repositories;
  const store = createStore<RecorderState>(() => ({recording: null}));
  const presentOnLockScreen = createLockScreenPresenter(container);
  const runExclusive = pLimit(1);
  const flags = {isCapturing: false, hasSaveFailure: false, isRecovered: false};
  let active: ActiveRecording | null = null;
  let flushedAt = -Infinity;

  function describeRecording({trip, getProgress}: ActiveRecording): Recording {
    const {isPaused, ...progress} = getProgress();
    const {isCapturing, ...notices} = flags;
    const activeStatus = isCapturing ? 'recording' : 'interrupted';
    return {
      ...progress,
      ...notices,
      tripId: trip.id,
      activity: trip.activity,
      hasVehicle: trip.vehicleId !== null,
      status: isPaused ? 'paused' : activeStatus,
    };
  }

  function runCommand<T>(command: () => Promise<T>): Promise<T> {
    return runExclusive(() =>
      command().finally(() => {
        const previous = store.getState().recording;
        const recording = active && describeRecording(active);
        store.setState({recording});
        presentOnLockScreen(recording, previous);
      }),
    );
  }

  async function startCapture(): Promise<void> {
    await trackRecorder.start().catch(cause => {
      throw new CaptureError('TrackRecorder.start was refused', {cause});
    });
    flags.isCapturing = true;
  }

  async function endCapture(): Promise<void> {
    active = null;
    Object.assign(flags, {isCapturing: false, hasSaveFailure: false, isRecovered: false});
    await trackRecorder.stop();
  }

  async function openNewTrip(startAt: number, options: RecordingOptions): Promise<ActiveRecording> {
    const trip = createRunningTrip(createId(), startAt, options);
    await trips.create(trip);
    return openActiveRecording(container, trip, maxPointCount);
  }

  async function finishOrDelete(trip: Trip): Promise<void> {
    if (!(await finishStoredRecording(container, trip, null))) {
      await deleteTrip(container, trip);
    }
  }

  /** Reads the new points, and stores them when a flush is due or `isForced`. */
  async function storePoints(isForced: boolean): Promise<void> {
    while (active) {
      const {trip, readPoints, flush, getFullTime, getProgress} = active;
      await readPoints();
      const fullTime = getFullTime();
      const isDue = Math.abs(clock.getTime() - flushedAt) >= FLUSH_INTERVAL_MS;
      if (isForced || isDue || fullTime !== null) {
        flushedAt = clock.getTime();
        await flush();
        await trips.update(trip.id, {state: getProgress().isPaused ? 'paused' : 'recording'});
        flags.hasSaveFailure = false;
      }
      if (fullTime === null) {
        return;
      }
      // The new trip comes first, so that a crash in between still leaves one to resume.
      active = await openNewTrip(fullTime + 1, {...trip, batteryStartPct: null});
      if (getProgress().isPaused) {
        active.pause(clock.getTime());
      }
      await finishOrDelete(trip);
    }
  }

  /** The native log keeps unacknowledged points, so a failure loses nothing and is retried. */
  function tryStorePoints(isForced: boolean): Promise<void> {
    return storePoints(isForced).catch(() => {
      flags.hasSaveFailure = true;
    });
  }

  async function restore(): Promise<void> {
    const [latest, ...earlier] = trips
      .list()
      .filter(trip => trip.state !== 'finished')
      .sort((first, second) => second.summary.startAt - first.summary.startAt);
    if (!latest) {
      return endCapture();
    }
    active = await openActiveRecording(container, latest, maxPointCount);
    flags.isCapturing = await trackRecorder.isRunning();
    flags.isRecovered = true;
    await tryStorePoints(true);
    for (const trip of earlier) {
      await finishOrDelete(trip);
    }
  }

  async function start(options: RecordingOptions): Promise<void> {
    const startAt = clock.getTime();
    await startCapture();
    try {
      active = await openNewTrip(startAt, options);
    } catch (error) {
      await endCapture();
      throw error;
    }
  }

  async function finish(batteryEndPct: number | null): Promise<string | null> {
    await storePoints(true);
    const trip = active?.trip;
    if (!trip || !(await finishStoredRecording(container, trip, batteryEndPct))) {
      return null;
    }
    await endCapture();
    return trip.id;
  }

  async function handleFailure(failure: RecorderFailure): Promise<void> {
    flags.isCapturing &&= failure !== 'permission_denied' && failure !== 'start_refused';
    await tryStorePoints(true);
    flags.hasSaveFailure ||= failure === 'write_failed';
  }

  // Android suspends JS timers in the background, so a flush follows the arrival of a point.
  trackRecorder.subscribe({
    onAppend: () => runExclusive.pendingCount === 0 && runCommand(() => tryStorePoints(false)),
    onFailure: failure => runCommand(() => handleFailure(failure)),
  });

  return {
    store,
    restore: () => runCommand(async () => (active ? undefined : restore())),
    start: options => runCommand(async () => (active ? undefined : start(options))),
    pause: () =>
      runCommand(() => {
        active?.pause(clock.getTime());
        return tryStorePoints(true);
      }),
    resume: () =>
      runCommand(async () => {
        if (active) {
          await startCapture();
          active.resume(clock.getTime());
          flags.isRecovered = false;
          await tryStorePoints(true);
        }
      }),
    flush: () => runCommand(() => tryStorePoints(true)),
    finish: batteryEndPct => runCommand(() => finish(batteryEndPct)),
    discard: () =>
      runCommand(async () => {
        if (active) {
          await deleteTrip(container, active.trip);
          await endCapture();
        }
      }),
  };
}

export const getRecorder = defineSingleton(container => createRecorder(container));
