import type {SkImage} from '@shopify/react-native-skia';
import type {Scene} from '@/domain/video/computeScene';
import type {Storyboard} from '@/domain/video/storyboard';
import type {Rect} from '@/domain/video/videoFormat';
import type {Painter} from '@/shared/graphics/painter';
import type {MapStyle} from '@/shared/services/mapTypes';
import type {Palette} from '@/shared/theme/palettes';

export interface MapImage {
  image: SkImage;
  /** The part of the overview frame that the image covers. */
  area: Rect;
}

/** All that is needed to draw any frame of one video. */
export interface Composition {
  storyboard: Storyboard;
  mapStyle: MapStyle;
  /** In the order of `listSnapshotCameras`; empty for the plain background. */
  mapImages: readonly MapImage[];
  mapAttribution: string;
  /** Returns undefined when the photo is not loaded. */
  getPhoto(uri: string): SkImage | undefined;
}

export interface FrameContext extends Composition, Painter {
  scene: Scene;
  palette: Palette;
}

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
