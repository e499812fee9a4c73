import type {SkCanvas, SkImage, SkPaint, SkPath, SkRect} from '@shopify/react-native-skia';
import type {Graphics} from './graphics';
import {
  BLUR_NORMAL,
  CAP_ROUND,
  CLIP_INTERSECT,
  FILTER_LINEAR,
  JOIN_ROUND,
  MIPMAP_NEAREST,
  PAINT_STROKE,
  TILE_CLAMP,
} from './skiaEnums';

/** A canvas and the means to draw on it. Every function here frees the Skia objects it creates. */
export interface Painter extends Graphics {
  canvas: SkCanvas;
}

export interface Point {
  x: number;
  y: number;
}

export interface ShapeStyle {
  color: string;
  opacity?: number;
  /** Without it the shape is filled. */
  strokeWidth?: number;
  dashIntervals?: number[];
  blurSigma?: number;
}

function usingPaint({skia}: Painter, style: ShapeStyle, draw: (paint: SkPaint) => void): void {
  const paint = skia.Paint();
  paint.setColor(skia.Color(style.color));
  paint.setAlphaf(style.opacity ?? 1);
  if (style.strokeWidth) {
    paint.setStyle(PAINT_STROKE);
    paint.setStrokeWidth(style.strokeWidth);
    paint.setStrokeCap(CAP_ROUND);
    paint.setStrokeJoin(JOIN_ROUND);
  }
  if (style.dashIntervals) {
    const dash = skia.PathEffect.MakeDash(style.dashIntervals, 0);
    paint.setPathEffect(dash);
    dash.dispose();
  }
  if (style.blurSigma) {
    const blur = skia.MaskFilter.MakeBlur(BLUR_NORMAL, style.blurSigma, true);
    paint.setMaskFilter(blur);
    blur.dispose();
  }
  draw(paint);
  paint.dispose();
}

export function drawCircle(
  painter: Painter,
  {x, y}: Point,
  radius: number,
  style: ShapeStyle,
): void {
  usingPaint(painter, style, paint => painter.canvas.drawCircle(x, y, radius, paint));
}

export function drawBox(painter: Painter, rect: SkRect, radius: number, style: ShapeStyle): void {
  usingPaint(painter, style, paint =>
    painter.canvas.drawRRect({rect, rx: radius, ry: radius}, paint),
  );
}

function buildPath({skia}: Painter, lines: readonly (readonly Point[])[]): SkPath {
  const builder = skia.PathBuilder.Make();
  for (const line of lines) {
    line.forEach(({x, y}, index) => (index === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y)));
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Draws `lines` once for each of `styles`, in order. */
export function drawLines(
  painter: Painter,
  lines: readonly (readonly Point[])[],
  ...styles: ShapeStyle[]
): void {
  const path = buildPath(painter, lines);
  for (const style of styles) {
    usingPaint(painter, style, paint => painter.canvas.drawPath(path, paint));
  }
  path.dispose();
}

/** Fills `rect` with evenly spaced `colors`, from top to bottom. */
export function drawGradient(painter: Painter, rect: SkRect, colors: string[]): void {
  const {skia, canvas} = painter;
  const shader = skia.Shader.MakeLinearGradient(
    {x: rect.x, y: rect.y},
    {x: rect.x, y: rect.y + rect.height},
    colors.map(color => skia.Color(color)),
    null,
    TILE_CLAMP,
  );
  usingPaint(painter, {color: 'black'}, paint => {
    paint.setShader(shader);
    canvas.drawRect(rect, paint);
  });
  shader.dispose();
}

interface ImageStyle {
  opacity?: number;
  radius?: number;
  /** Magnifies the image about its centre, inside `rect`. */
  zoom?: number;
}

/** Covers `rect` with the middle of `image`. */
export function drawImage(
  painter: Painter,
  image: SkImage,
  rect: SkRect,
  {opacity, radius, zoom = 1}: ImageStyle = {},
): void {
  const {canvas} = painter;
  const scale = Math.min(image.width() / rect.width, image.height() / rect.height) / zoom;
  const width = rect.width * scale;
  const height = rect.height * scale;
  const source = {x: (image.width() - width) / 2, y: (image.height() - height) / 2, width, height};
  canvas.save();
  if (radius) {
    canvas.clipRRect({rect, rx: radius, ry: radius}, CLIP_INTERSECT, true);
  }
  usingPaint(painter, {color: 'black', opacity}, paint =>
    canvas.drawImageRectOptions(image, source, rect, FILTER_LINEAR, MIPMAP_NEAREST, paint),
  );
  canvas.restore();
}
