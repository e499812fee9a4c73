import type {Track, TrackPoint} from '@/domain/track/track';
import type {Activity} from '@/domain/trips/trip';
import type {Unsubscribe} from './coreServices';

/** After `permission_denied` and `start_refused` capturing has stopped; otherwise it continues. */
export type RecorderFailure =
  'permission_denied' | 'start_refused' | 'location_disabled' | 'write_failed';

export interface RecorderListener {
  onAppend(): void;
  onFailure(failure: RecorderFailure): void;
}

/** Appends every fix to a log that outlives the app's process. */
export interface TrackRecorder {
  /** Rejects when the system refuses. Does nothing when running. */
  start(): Promise<void>;
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
  /** Returns up to `maxPointCount` points from `cursor`. The cursor 0 reads all that is left. */
  read(cursor: number, maxPointCount: number): Promise<{points: TrackPoint[]; cursor: number}>;
  /** Allows the log to drop what precedes `cursor`. */
  acknowledge(cursor: number): Promise<void>;
  subscribe(listener: RecorderListener): Unsubscribe;
}

export interface LiveActivityContent {
  title: string;
  distance: string;
  movingTime: string;
  speed: string;
  isPaused: boolean;
}

/** The running recording on the Lock Screen. */
export interface LiveActivity {
  update(content: LiveActivityContent): Promise<void>;
  end(): Promise<void>;
  /** Posts a notification with sound, which `end` and `clearReminder` remove. */
  showReminder(title: string, body: string): Promise<void>;
  clearReminder(): Promise<void>;
}

export interface Workout {
  activity: Extract<Activity, 'walking' | 'running' | 'hiking'>;
  startAt: number;
  endAt: number;
  /** Returns one segment per route of the workout; none for an indoor workout. */
  readRoutes(): Promise<Track>;
}

export interface HealthSource {
  isAvailable(): boolean;
  /** Asks for access, and lists walks, runs and hikes. iOS reports a refusal as an empty list. */
  listWorkouts(): Promise<Workout[]>;
}

export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not know it. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface RecordingServices {
  trackRecorder: TrackRecorder;
  liveActivity: LiveActivity;
  healthSource: HealthSource;
  documentPicker: DocumentPicker;
}
