import type {SkImage} from '@shopify/react-native-skia';
import type {Size} from '@/domain/geo/mercator';
import {interpolateLinearly} from '@/domain/route/locateOnRoute';
import {projectToFrame} from '@/domain/video/cameraPlan';
import {clampToRange} from '@/domain/video/easing';
import type {VideoMoment} from '@/domain/video/storyboard';
import {FRAME, type Point, type Rect} from '@/domain/video/videoFormat';
import {drawText, measureText, type TextBlock} from '@/shared/graphics/drawText';
import {drawBox, drawImage} from '@/shared/graphics/painter';
import {lightPalette} from '@/shared/theme/palettes';
import {BLACK, WHITE, type FrameContext} from './frameContext';

const CARD_CENTER: Point = {x: FRAME.width / 2, y: 880};
const CARD_RADIUS = 44;
const PHOTO_BORDER = 14;
const MAX_PHOTO_SIZE: Size = {width: 840, height: 760};
const CAPTION_PADDING = 22;
const NOTE_WIDTH = 800;
const NOTE_PADDING = 52;
const TILT_DEGREES = 2.5;

/** Draws the card's surface around the origin, and returns its rectangle. */
function drawSurface(context: FrameContext, width: number, height: number): Rect {
  const rect = {x: -width / 2, y: -height / 2, width, height};
  const shadow = {color: BLACK, opacity: 0.4, blurSigma: 28};
  drawBox(context, {...rect, y: rect.y + 20}, CARD_RADIUS, shadow);
  drawBox(context, rect, CARD_RADIUS, {color: WHITE});
  return rect;
}

function drawPhoto(context: FrameContext, image: SkImage, caption: string, zoom: number): void {
  const aspectRatio = clampToRange(image.width() / image.height(), 3 / 4, 3 / 2);
  const width = Math.min(MAX_PHOTO_SIZE.width, MAX_PHOTO_SIZE.height * aspectRatio);
  const height = width / aspectRatio;
  const text: TextBlock = {
    spans: [{text: caption, size: 40, weight: 'bold', color: lightPalette.foreground}],
    width: width - 2 * CAPTION_PADDING,
    maxLines: 2,
    align: 'center',
  };
  const captionHeight = caption ? measureText(context, text).height + 2 * CAPTION_PADDING : 0;
  const card = drawSurface(
    context,
    width + 2 * PHOTO_BORDER,
    height + captionHeight + 2 * PHOTO_BORDER,
  );
  const photo = {x: card.x + PHOTO_BORDER, y: card.y + PHOTO_BORDER, width, height};
  drawImage(context, image, photo, {radius: CARD_RADIUS - PHOTO_BORDER, zoom});
  if (caption) {
    const y = photo.y + height + CAPTION_PADDING + PHOTO_BORDER / 2;
    drawText(context, {x: photo.x + CAPTION_PADDING, y}, text);
  }
}

function drawNote(context: FrameContext, {kind, caption}: VideoMoment): void {
  const width = NOTE_WIDTH - 2 * NOTE_PADDING;
  const label: TextBlock = {
    spans: [
      {
        text: kind.toUpperCase(),
        size: 30,
        weight: 'bold',
        color: lightPalette.primaryAction,
        letterSpacing: 3,
      },
    ],
    width,
  };
  const body: TextBlock = {
    spans: [
      {
        text: caption,
        size: kind === 'place' ? 64 : 48,
        weight: kind === 'place' ? 'black' : 'bold',
        color: lightPalette.foreground,
      },
    ],
    width,
    maxLines: 6,
  };
  const labelHeight = 52;
  const height = labelHeight + measureText(context, body).height + 2 * NOTE_PADDING;
  const card = drawSurface(context, NOTE_WIDTH, height);
  const x = card.x + NOTE_PADDING;
  drawText(context, {x, y: card.y + NOTE_PADDING}, label);
  drawText(context, {x, y: card.y + NOTE_PADDING + labelHeight}, body);
}

/** Draws the current moment, which grows out of its position on the route and shrinks back. */
export function drawMomentCard(context: FrameContext): void {
  const {canvas, scene, storyboard, getPhoto} = context;
  if (!scene.card || scene.card.scale <= 0) {
    return;
  }
  const {moment, scale, elapsedFraction} = scene.card;
  const origin = moment.position ? projectToFrame(moment.position, scene.viewport) : CARD_CENTER;
  const direction = storyboard.moments.indexOf(moment) % 2 === 0 ? 1 : -1;
  const image = moment.imageUri && getPhoto(moment.imageUri);

  canvas.save();
  canvas.translate(
    interpolateLinearly(origin.x, CARD_CENTER.x, scale),
    interpolateLinearly(origin.y, CARD_CENTER.y, scale),
  );
  canvas.rotate(direction * TILT_DEGREES * scale, 0, 0);
  canvas.scale(scale, scale);
  if (image) {
    drawPhoto(context, image, moment.caption, 1 + 0.08 * elapsedFraction);
  } else if (moment.kind !== 'photo') {
    drawNote(context, moment);
  }
  canvas.restore();
}
