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
  const height = rect.height / (colors.length - 1);
  // Two-colour strips take a fraction of the time of one shader that searches its stops per pixel.
  for (let index = 1; index < colors.length; index += 1) {
    const strip = {...rect, y: rect.y + (index - 1) * height, height};
    const shader = skia.Shader.MakeLinearGradient(
      {x: strip.x, y: strip.y},
      {x: strip.x, y: strip.y + height},
      [skia.Color(colors[index - 1]), skia.Color(colors[index])],
      null,
      TILE_CLAMP,
    );
    usingPaint(painter, {color: 'black'}, paint => {
      // Anti-aliased edges would leave a seam between strips.
      paint.setAntiAlias(false);
      paint.setShader(shader);
      canvas.drawRect(strip, paint);
    });
    shader.dispose();
  }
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
  const scale = Math.max(rect.width / image.width(), rect.height / image.height()) * zoom;
  canvas.save();
  if (radius) {
    canvas.clipRRect({rect, rx: radius, ry: radius}, CLIP_INTERSECT, true);
  } else {
    canvas.clipRect(rect, CLIP_INTERSECT, false);
  }
  // Drawing from a source rectangle would turn mipmaps off, and thumbnails would alias.
  canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2);
  canvas.scale(scale, scale);
  const x = -image.width() / 2;
  const y = -image.height() / 2;
  usingPaint(painter, {color: 'black', opacity}, paint =>
    canvas.drawImageOptions(image, x, y, FILTER_LINEAR, MIPMAP_NEAREST, paint),
  );
  canvas.restore();
}
