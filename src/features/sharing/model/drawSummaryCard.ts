import type {SkImage, SkRect} from '@shopify/react-native-skia';
import {getCountryName} from '@/domain/format/countries';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {
  measureDistance,
  measureDuration,
  measureElevation,
  type Measurement,
  type Units,
} from '@/domain/format/measurements';
import {fitCamera, projectToView} from '@/domain/geo/mercator';
import type {TripView} from '@/domain/trips/tripView';
import {drawText, measureText, type TextBlock} from '@/shared/graphics/drawText';
import {
  drawBox,
  drawCircle,
  drawGradient,
  drawImage,
  drawLines,
  type Painter,
} from '@/shared/graphics/painter';
import {applyOpacity, darkPalette} from '@/shared/theme/palettes';

export const CARD_SIZE = {width: 1080, height: 1350};

const MARGIN = 80;
const CONTENT_WIDTH = CARD_SIZE.width - 2 * MARGIN;
const STATS_TOP = 1130;
const ROUTE_TOP = 220;
/** High enough that the shortest route fills its frame. */
const MAX_ROUTE_ZOOM = 22;
const {accent, foreground, headerBackground, onAccent, routeLine} = darkPalette;

function drawBackground(painter: Painter, cover: SkImage | null): void {
  const rect = {x: 0, y: 0, ...CARD_SIZE};
  if (cover) {
    drawImage(painter, cover, rect);
    const shades = [0.45, 0.3, 0.55, 0.95].map(opacity => applyOpacity(onAccent, opacity));
    drawGradient(painter, rect, shades);
    return;
  }
  drawGradient(painter, rect, [headerBackground, onAccent]);
  for (let radius = 120; radius < 1400; radius += 110) {
    drawCircle(painter, {x: 960, y: 180}, radius, {
      color: foreground,
      opacity: 0.05,
      strokeWidth: 2,
    });
  }
}

function drawBrand(painter: Painter): void {
  drawBox(painter, {x: MARGIN, y: MARGIN, width: 64, height: 64}, 19, {color: accent});
  const bolt = [
    [22.5, 9.5],
    [12.5, 22],
    [19, 22],
    [17.5, 30.5],
    [27.5, 18],
    [21, 18],
  ].map(([x, y]) => ({x: MARGIN + x * 1.6, y: MARGIN + y * 1.6}));
  drawLines(painter, [bolt], {color: headerBackground});
  drawText(
    painter,
    {x: MARGIN + 82, y: MARGIN + 6},
    {spans: [{text: 'Wayvolt', size: 44, weight: 'black', color: foreground}], width: 400},
  );
}

function drawRoute(painter: Painter, {route, bounds}: TripView, frame: SkRect): void {
  if (!bounds) {
    return;
  }
  const camera = fitCamera(bounds, frame, MAX_ROUTE_ZOOM);
  const lines = route.segments.map(segment =>
    segment
      .map(sample => projectToView(sample, camera, frame))
      .map(({x, y}) => ({x: frame.x + x, y: frame.y + y})),
  );
  drawLines(
    painter,
    lines,
    {color: onAccent, opacity: 0.5, strokeWidth: 30, blurSigma: 14},
    {color: foreground, strokeWidth: 20},
    {color: routeLine, strokeWidth: 12},
  );
  const points = lines.flat();
  for (const [point, color] of [
    [points[points.length - 1], onAccent],
    [points[0], accent],
  ] as const) {
    drawCircle(painter, point, 23, {color: foreground});
    drawCircle(painter, point, 16, {color});
  }
}

function drawStat(
  painter: Painter,
  column: number,
  label: string,
  {value, unit}: Measurement,
): void {
  const width = CONTENT_WIDTH / 3;
  const x = MARGIN + column * width;
  drawText(
    painter,
    {x, y: STATS_TOP},
    {spans: [{text: label, size: 28, weight: 'bold', color: accent, letterSpacing: 2}], width},
  );
  drawText(
    painter,
    {x, y: STATS_TOP + 42},
    {
      spans: [
        {text: value, size: 72, weight: 'black', color: foreground},
        {text: ` ${unit}`, size: 34, weight: 'medium', color: foreground},
      ],
      width,
    },
  );
}

/** Draws the card at `CARD_SIZE`. `view` must come from `redactTrip`. */
export function drawSummaryCard(
  painter: Painter,
  view: TripView,
  cover: SkImage | null,
  units: Units,
): void {
  const title: TextBlock = {
    spans: [{text: view.title, size: 76, weight: 'black', color: foreground}],
    width: CONTENT_WIDTH,
    maxLines: 2,
  };
  const details = [
    ACTIVITY_LABELS[view.activity],
    formatDateRange(view),
    ...view.countries.map(getCountryName),
  ].join(' · ');
  const detailsTop = STATS_TOP - 112;
  const titleTop = detailsTop - measureText(painter, title).height - 10;

  drawBackground(painter, cover);
  drawBrand(painter);
  drawRoute(painter, view, {
    x: MARGIN + 40,
    y: ROUTE_TOP,
    width: CONTENT_WIDTH - 80,
    height: titleTop - ROUTE_TOP - 70,
  });
  drawText(painter, {x: MARGIN, y: titleTop}, title);
  drawText(
    painter,
    {x: MARGIN, y: detailsTop},
    {
      spans: [{text: details, size: 36, weight: 'medium', color: foreground}],
      width: CONTENT_WIDTH,
      opacity: 0.85,
    },
  );
  const divider = {x: MARGIN, y: STATS_TOP - 36, width: CONTENT_WIDTH, height: 2};
  drawBox(painter, divider, 0, {color: foreground, opacity: 0.25});
  drawStat(painter, 0, 'DISTANCE', measureDistance(view.stats.distanceM, units));
  drawStat(painter, 1, 'MOVING', measureDuration(view.stats.movingTimeS));
  drawStat(painter, 2, 'CLIMB', measureElevation(view.stats.ascentM, units));
}
