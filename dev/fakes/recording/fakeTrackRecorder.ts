import type {TrackPoint} from '@/domain/track/track';
import type {
  RecorderFailure,
  RecorderListener,
  TrackRecorder,
} from '@/shared/services/recordingServices';
import type {FakeContext} from '../fakeContext';

const STORAGE_KEY = 'trackRecorder';
const APPROXIMATE_ACCURACY_M = 2_000;

interface NativeState {
  isRunning: boolean;
  /** The cursor of `points[0]`. This log counts points where the phone's counts bytes. */
  baseCursor: number;
  points: TrackPoint[];
}

export interface FakeTrackRecorder extends TrackRecorder {
  /** Makes `start` reject, as when Android refuses a foreground service. */
  isStartRefused: boolean;
  /** Ends the capture as the system would, and emits `failure`. */
  abort(failure: RecorderFailure): Promise<void>;
  /** Delivers fixes as the system would: only while running and with location services on. */
  deliver(points: TrackPoint[]): Promise<void>;
}

export function createFakeTrackRecorder({
  device,
  nativeStorage,
}: Pick<FakeContext, 'device' | 'nativeStorage'>): FakeTrackRecorder {
  const listeners = new Set<RecorderListener>();
  const loadedState = nativeStorage
    .getItem(STORAGE_KEY)
    .then((text): NativeState =>
      text ? JSON.parse(text) : {isRunning: false, baseCursor: 0, points: []},
    );

  async function updateState(getChanges: (state: NativeState) => object): Promise<void> {
    const state = await loadedState;
    Object.assign(state, getChanges(state));
    await nativeStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  async function isRunning(): Promise<boolean> {
    return (await loadedState).isRunning && device.getState().permissions.location === 'granted';
  }

  async function abort(failure: RecorderFailure): Promise<void> {
    await updateState(() => ({isRunning: false}));
    listeners.forEach(listener => listener.onFailure(failure));
  }

  device.subscribe(async ({permissions, isLocationEnabled}, previous) => {
    if (!(await loadedState).isRunning) {
      return;
    }
    if (permissions.location !== 'granted') {
      await abort('permission_denied');
    } else if (previous.isLocationEnabled && !isLocationEnabled) {
      listeners.forEach(listener => listener.onFailure('location_disabled'));
    }
  });

  const recorder: FakeTrackRecorder = {
    isStartRefused: false,
    isRunning,
    abort,
    async start() {
      if (recorder.isStartRefused || device.getState().permissions.location !== 'granted') {
        throw new Error(recorder.isStartRefused ? 'start_refused' : 'permission_denied');
      }
      await updateState(() => ({isRunning: true}));
    },
    stop: () => updateState(() => ({isRunning: false})),
    async read(cursor, maxPointCount) {
      const {baseCursor, points} = await loadedState;
      const index =
        cursor >= baseCursor && cursor <= baseCursor + points.length ? cursor - baseCursor : 0;
      const batch = points.slice(index, index + maxPointCount);
      return {points: batch, cursor: baseCursor + index + batch.length};
    },
    acknowledge: cursor =>
      updateState(({baseCursor, points}) =>
        cursor === baseCursor + points.length ? {baseCursor: cursor, points: []} : {},
      ),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async deliver(fixes) {
      const {isLocationEnabled, isLocationPrecise} = device.getState();
      if (isLocationEnabled && fixes.length > 0 && (await isRunning())) {
        const delivered = isLocationPrecise
          ? fixes
          : fixes.map(fix => ({...fix, accuracyM: APPROXIMATE_ACCURACY_M}));
        await updateState(({points}) => ({points: [...points, ...delivered]}));
        listeners.forEach(listener => listener.onAppend());
      }
    },
  };
  return recorder;
}
