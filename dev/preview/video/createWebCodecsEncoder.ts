import {fromByteArray, toByteArray} from 'base64-js';
import type {Files} from '@/shared/services/coreServices';
import type {VideoEncoder, VideoEncoding} from '@/shared/services/videoServices';

type EncodingSession = Omit<VideoEncoder, 'start'>;

async function startSession(
  files: Files,
  {path, frameRate, bitRate}: VideoEncoding,
): Promise<EncodingSession> {
  const {BufferTarget, Mp4OutputFormat, Output, VideoSample, VideoSampleSource} =
    await import('mediabunny');
  const output = new Output({format: new Mp4OutputFormat(), target: new BufferTarget()});
  const source = new VideoSampleSource({codec: 'avc', bitrate: bitRate, keyFrameInterval: 1});
  output.addVideoTrack(source, {frameRate});
  await output.start();
  return {
    async appendFrame(jpegBase64, timestampUs) {
      const decoder = new ImageDecoder({data: toByteArray(jpegBase64), type: 'image/jpeg'});
      const {image} = await decoder.decode();
      const sample = new VideoSample(image, {
        timestamp: timestampUs / 1e6,
        duration: 1 / frameRate,
      });
      await source.add(sample);
      sample.close();
      decoder.close();
    },
    async finish() {
      await output.finalize();
      await files.write(path, fromByteArray(new Uint8Array(output.target.buffer!)), 'base64');
    },
    async cancel() {
      if (output.state === 'started') {
        await output.cancel();
      }
    },
  };
}

export function createWebCodecsEncoder(files: Files): VideoEncoder {
  let session: EncodingSession | undefined;
  return {
    async start(encoding) {
      await session?.cancel();
      session = await startSession(files, encoding);
    },
    appendFrame: (jpegBase64, timestampUs) => session!.appendFrame(jpegBase64, timestampUs),
    finish: () => session!.finish(),
    cancel: async () => session?.cancel(),
  };
}
