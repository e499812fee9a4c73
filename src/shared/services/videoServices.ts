import type {SkCanvas} from '@shopify/react-native-skia';
import type {ComponentType} from 'react';
import type {Size} from '@/domain/geo/mercator';
import type {Graphics} from '@/shared/graphics/graphics';

export interface VideoEncoding extends Size {
  /** The MP4's path, relative to app storage. The file appears only when `finish` succeeds. */
  path: string;
  frameRate: number;
  bitRate: number;
}

/** Encodes one H.264 video at a time. */
export interface VideoEncoder {
  start(encoding: VideoEncoding): Promise<void>;
  /** Resolves when the encoder can take the next frame. */
  appendFrame(jpegBase64: string, timestampUs: number): Promise<void>;
  finish(): Promise<void>;
  /** Discards the unfinished video, if there is one. */
  cancel(): Promise<void>;
}

export interface VideoLibrary {
  /** Asks for access if necessary, then adds the video at `uri` to the photo library. */
  saveVideo(uri: string): Promise<'saved' | 'denied'>;
}

export interface VideoPreviewProps {
  size: Size;
  /** Draws in points. It is called again whenever its identity changes. */
  draw: (canvas: SkCanvas) => void;
}

export interface VideoServices {
  /** Loads Skia and the fonts on the first call, and resolves with the same value afterwards. */
  loadGraphics(): Promise<Graphics>;
  videoEncoder: VideoEncoder;
  videoLibrary: VideoLibrary;
  /** The credit that every frame with map imagery carries. */
  mapAttribution: string;
  VideoPreview: ComponentType<VideoPreviewProps>;
}
