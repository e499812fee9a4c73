import type {Size} from '../geo/mercator';

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

export const FRAME: Rect = {x: 0, y: 0, width: 1080, height: 1920};
export const FRAME_RATE = 30;

/** The part of a frame that story apps leave free of their own controls. All text is inside it. */
export const SAFE_AREA: Rect = {x: 96, y: 256, width: 888, height: 1324};

/** The size, in points, of the map view whose snapshots are the video's background. */
export const SNAPSHOT_VIEW_SIZE: Size = {width: 432, height: 768};

/** The longest video, of 45 s, shows this many moments for 2 s each. */
export const MAX_VIDEO_MOMENT_COUNT = 12;
export const MAX_VIDEO_STAT_COUNT = 3;
