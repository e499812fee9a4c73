import {projectToFrame} from '@/domain/video/cameraPlan';
import {clampToRange} from '@/domain/video/easing';
import type {VideoMoment} from '@/domain/video/storyboard';
import {SAFE_AREA, type Point, type Rect} from '@/domain/video/videoFormat';
import {drawText, measureText, type TextBlock} from '@/shared/graphics/drawText';
import {drawBox, drawImage, drawLines} from '@/shared/graphics/painter';
import {drawDot} from './drawRoute';
import {BLACK, WHITE, type FrameContext} from './frameContext';

const PHOTO_PIN_SIZE = 104;
const PHOTO_PIN_BORDER = 7;
const CHARGE_PIN_RADIUS = 40;
const LABEL_PADDING = 28;
const LABEL_HEIGHT = 80;
const LABEL_OFFSET = CHARGE_PIN_RADIUS + 16 + LABEL_HEIGHT;
/** Between the title and the stats. */
const LABEL_Y_RANGE = {min: 420, max: 1260};

/** The logo's bolt, in a box of 2×2 around the origin. */
const BOLT: Point[] = [
  {x: 0.25, y: -1},
  {x: -0.75, y: 0.2},
  {x: -0.1, y: 0.2},
  {x: -0.25, y: 1},
  {x: 0.75, y: -0.2},
  {x: 0.1, y: -0.2},
  {x: 0.25, y: -1},
];

export function drawBolt(
  context: FrameContext,
  center: Point,
  radius: number,
  color: string,
): void {
  const outline = BOLT.map(({x, y}) => ({x: center.x + x * radius, y: center.y + y * radius}));
  drawLines(context, [outline], {color}, {color, strokeWidth: radius / 5});
}

function drawMomentPin(context: FrameContext, {imageUri}: VideoMoment, center: Point): void {
  const image = imageUri && context.getPhoto(imageUri);
  if (!image) {
    drawDot(context, center, context.palette.primaryAction, 20);
    return;
  }
  const buildSquare = (size: number): Rect => ({
    x: center.x - size / 2,
    y: center.y - size / 2,
    width: size,
    height: size,
  });
  const frame = buildSquare(PHOTO_PIN_SIZE);
  drawBox(context, {...frame, y: frame.y + 6}, 28, {color: BLACK, opacity: 0.35, blurSigma: 8});
  drawBox(context, frame, 28, {color: WHITE});
  drawImage(context, image, buildSquare(PHOTO_PIN_SIZE - 2 * PHOTO_PIN_BORDER), {radius: 22});
}

export function drawPins(context: FrameContext): void {
  const {scene, palette} = context;
  for (const moment of scene.pinnedMoments) {
    if (moment.position) {
      drawMomentPin(context, moment, projectToFrame(moment.position, scene.viewport));
    }
  }
  for (const {chargeStop, scale} of scene.chargeStops) {
    const center = projectToFrame(chargeStop.position, scene.viewport);
    drawDot(context, center, palette.headerBackground, CHARGE_PIN_RADIUS * scale);
    drawBolt(context, center, 18 * scale, palette.accent);
  }
}

export function drawChargeLabels(context: FrameContext): void {
  const {scene, palette} = context;
  for (const {chargeStop, labelOpacity: opacity} of scene.chargeStops) {
    if (opacity <= 0) {
      continue;
    }
    const {energyText, stationName, position} = chargeStop;
    const text: TextBlock = {
      spans: [
        {text: energyText, size: 38, weight: 'black', color: palette.accent},
        {text: stationName ? `  ${stationName}` : '', size: 34, weight: 'medium', color: WHITE},
      ],
      width: SAFE_AREA.width - 2 * LABEL_PADDING,
      opacity,
    };
    const textSize = measureText(context, text);
    const width = textSize.width + 2 * LABEL_PADDING;
    const pin = projectToFrame(position, scene.viewport);
    const x = clampToRange(pin.x - width / 2, SAFE_AREA.x, SAFE_AREA.x + SAFE_AREA.width - width);
    const y = clampToRange(pin.y - LABEL_OFFSET, LABEL_Y_RANGE.min, LABEL_Y_RANGE.max);
    drawBox(context, {x, y, width, height: LABEL_HEIGHT}, LABEL_HEIGHT / 2, {
      color: palette.headerBackground,
      opacity,
    });
    drawText(context, {x: x + LABEL_PADDING, y: y + (LABEL_HEIGHT - textSize.height) / 2}, text);
  }
}
