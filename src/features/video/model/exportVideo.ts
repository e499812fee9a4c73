import {FRAME, FRAME_RATE} from '@/domain/video/videoFormat';
import type {Graphics} from '@/shared/graphics/graphics';
import {encodeJpeg} from '@/shared/graphics/images';
import type {Services} from '@/shared/services/services';
import {drawFrame} from '../render/drawFrame';
import type {Composition} from '../render/frameContext';

export type ExportOutcome = 'finished' | 'aborted' | 'diskFull' | 'failed';

export const VIDEO_PATH = 'videos/wayvolt.mp4';

const BIT_RATE = 10_000_000;
/** The library keeps its own copy of the file, and the encoder may exceed the bit rate. */
const DISK_SPACE_FACTOR = 2.5;

interface ExportOptions {
  services: Pick<Services, 'videoEncoder' | 'files' | 'getDeviceDetails'>;
  graphics: Graphics;
  composition: Composition;
  signal: AbortSignal;
  /** Receives the share of the frames that is encoded. */
  onProgress: (fraction: number) => void;
}

function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'E_DISK_FULL';
}

async function appendFrames(options: ExportOptions): Promise<void> {
  const {services, graphics, composition, signal, onProgress} = options;
  const frameCount = composition.storyboard.timeline.durationS * FRAME_RATE;
  // The canvas is valid only while this reference to its surface exists.
  const surface = graphics.skia.Surface.MakeOffscreen(FRAME.width, FRAME.height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${FRAME.width}×${FRAME.height}`);
  }
  try {
    for (let index = 0; index < frameCount && !signal.aborted; index += 1) {
      const timeS = index / FRAME_RATE;
      drawFrame({...graphics, canvas: surface.getCanvas()}, composition, timeS);
      await services.videoEncoder.appendFrame(encodeJpeg(surface), Math.round(timeS * 1e6));
      onProgress((index + 1) / frameCount);
    }
  } finally {
    surface.dispose();
  }
}

async function encodeVideo(options: ExportOptions): Promise<ExportOutcome> {
  const {services, composition, signal} = options;
  const byteCount = (composition.storyboard.timeline.durationS * BIT_RATE) / 8;
  const {freeDiskByteCount} = await services.getDeviceDetails();
  if (freeDiskByteCount < byteCount * DISK_SPACE_FACTOR) {
    return 'diskFull';
  }
  const {width, height} = FRAME;
  const encoding = {path: VIDEO_PATH, width, height, frameRate: FRAME_RATE, bitRate: BIT_RATE};
  await services.videoEncoder.start(encoding);
  await appendFrames(options);
  if (!signal.aborted) {
    await services.videoEncoder.finish();
  }
  return signal.aborted ? 'aborted' : 'finished';
}

/** Writes the video to `VIDEO_PATH`. After any other outcome than `finished`, no file remains. */
export async function exportVideo(options: ExportOptions): Promise<ExportOutcome> {
  const {services, signal} = options;
  const outcome = await encodeVideo(options).catch((error: unknown): ExportOutcome => {
    // iOS invalidates the encoder when the app leaves the foreground, which also aborts the export.
    if (signal.aborted) {
      return 'aborted';
    }
    return isDiskFullError(error) ? 'diskFull' : 'failed';
  });
  if (outcome !== 'finished') {
    await services.videoEncoder.cancel();
    await services.files.remove(VIDEO_PATH);
  }
  return outcome;
}
