import type {
  BlurStyle,
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia';

// Importing Skia's enums as values would load its native module. The types check these numbers.
export const BLUR_NORMAL: BlurStyle.Normal = 0;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const PAINT_STROKE: PaintStyle.Stroke = 1;
export const CAP_ROUND: StrokeCap.Round = 1;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;

export const TEXT_ALIGNMENTS: {
  left: TextAlign.Left;
  right: TextAlign.Right;
  center: TextAlign.Center;
} = {left: 0, right: 1, center: 2};
