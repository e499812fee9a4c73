import {createStore, type StoreApi} from 'zustand/vanilla';
import type {VideoEncoder, VideoServices} from '@/shared/services/videoServices';
import type {FakeContext} from '../fakeContext';

export interface FakeVideoState {
  isLibraryAllowed: boolean;
  /** The URIs of the videos in the photo library. */
  savedVideoUris: string[];
  /** The frames of the unfinished video; null when none is started. */
  pendingFrameCount: number | null;
}

export interface FakeVideoServices extends VideoServices {
  videoState: StoreApi<FakeVideoState>;
}

/** Counts frames and writes the count in place of an MP4. */
function createFakeEncoder(
  {files, device}: FakeContext,
  videoState: StoreApi<FakeVideoState>,
): VideoEncoder {
  let outputPath = '';
  return {
    async start({path}) {
      outputPath = path;
      videoState.setState({pendingFrameCount: 0});
    },
    async appendFrame() {
      if (device.getState().isStorageFull) {
        throw Object.assign(new Error('No space left on device'), {code: 'E_DISK_FULL'});
      }
      videoState.setState(state => ({pendingFrameCount: (state.pendingFrameCount ?? 0) + 1}));
    },
    async finish() {
      await files.write(outputPath, `${videoState.getState().pendingFrameCount} frames`, 'utf8');
      videoState.setState({pendingFrameCount: null});
    },
    cancel: async () => videoState.setState({pendingFrameCount: null}),
  };
}

export function createFakeVideoServices(context: FakeContext): FakeVideoServices {
  const videoState = createStore<FakeVideoState>(() => ({
    isLibraryAllowed: true,
    savedVideoUris: [],
    pendingFrameCount: null,
  }));
  return {
    videoState,
    loadGraphics: () =>
      Promise.reject(new Error('Skia is not loaded; assign loadNodeGraphics to loadGraphics')),
    videoEncoder: createFakeEncoder(context, videoState),
    videoLibrary: {
      async saveVideo(uri) {
        const {isLibraryAllowed, savedVideoUris} = videoState.getState();
        if (!isLibraryAllowed) {
          return 'denied';
        }
        videoState.setState({savedVideoUris: [...savedVideoUris, uri]});
        return 'saved';
      },
    },
    mapAttribution: 'Preview map',
    VideoPreview: () => null,
  };
}
