import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * Encodes one silent H.264 MP4 at a time, off the main thread. Every method but `cancel` can reject
 * with `E_DISK_FULL` or `E_ENCODER`; the caller then calls `cancel`.
 */
export interface Spec extends TurboModule {
  /**
   * Discards any unfinished video, starts a new one in the temporary directory, and keeps the screen
   * on until `finish` or `cancel`. `outputUri` is a `file://` URI. Key frames are one second apart.
   * Where no encoder accepts `width`×`height`, the frames are scaled to the nearest multiples of 16.
   */
  start(
    outputUri: string,
    width: number,
    height: number,
    frameRate: number,
    bitRate: number,
  ): Promise<void>;

  /** Appends a JPEG of `width`×`height`, and resolves once the encoder has accepted it. */
  appendFrame(jpegBase64: string, timestampUs: number): Promise<void>;

  /**
   * Ends the video one frame interval after the last timestamp and moves it to `outputUri`, creating
   * parent directories and replacing an existing file.
   */
  finish(): Promise<void>;

  /** Releases the encoder and deletes the temporary file. Does nothing when no video is started. */
  cancel(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VideoEncoder');
