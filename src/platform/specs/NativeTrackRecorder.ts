import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/**
 * Appends every fix (about one a second, best accuracy, no distance filter) to a log file, whether
 * or not JavaScript runs. It knows nothing of trips or pauses, and filters nothing.
 *
 * A line is `t,lat,lon,altM,speedMps,accuracyM\n`, in ASCII with a decimal point. `t` is the fix's
 * time on the device's wall clock in epoch milliseconds, and `altM` is above sea level. An unknown
 * value is an empty field.
 *
 * A cursor is a byte offset into all that was ever appended. The log file is named after the
 * cursor of its first byte.
 */
export interface Spec extends TurboModule {
  /**
   * Starts capturing, until `stop`, also across relaunches where the system allows. Does nothing
   * when running. Rejects with the code `permission_denied` or `start_refused`.
   */
  start(): Promise<void>;
  /** Stops capturing. The log stays. */
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
  /**
   * Returns up to `maxLineCount` complete lines from `cursor`, and the cursor after them. A cursor
   * outside the log file reads from the file's start.
   */
  read(cursor: number, maxLineCount: number): Promise<{lines: string; cursor: number}>;
  /** Replaces the log with an empty file when `cursor` is its end; otherwise does nothing. */
  acknowledge(cursor: number): Promise<void>;
  /** Emitted after each append. */
  readonly onAppend: CodegenTypes.EventEmitter<void>;
  /**
   * Emits `permission_denied` or `start_refused` (capturing has stopped), `location_disabled`
   * (capturing continues when location services return) or `write_failed` (the lines are retried
   * with the next fix).
   */
  readonly onFailure: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TrackRecorder');
