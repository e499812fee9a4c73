import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import type {Track, TrackPoint} from '@/domain/track/track';
import {offsetPosition} from '../../dev/routes/generateTrack';
import {START_TIME} from './builders';

export const HOME = {lat: 47.3712, lon: 8.5243};

const STEP_M = 10;
const STEP_MS = 5_000;
/** Covers the rounding of an encoded polyline. */
const MATCH_DISTANCE_M = 1.5;

export function offsetFromHome(northM: number, eastM: number = 0): LatLon {
  return offsetPosition(HOME, northM, eastM);
}

export function buildPoints(positions: LatLon[], startAt: number = START_TIME): TrackPoint[] {
  return positions.map((position, index) => ({
    ...position,
    t: startAt + index * STEP_MS,
    altM: 420,
    speedMps: null,
    accuracyM: 5,
  }));
}

/** Returns positions at most 10 m apart along straight lines through `[northM, eastM]` corners. */
export function tracePath(corners: number[][]): LatLon[] {
  const legs = corners.slice(1).flatMap(([north, east], index) => {
    const [fromNorth, fromEast] = corners[index];
    const stepCount = Math.ceil(Math.hypot(north - fromNorth, east - fromEast) / STEP_M);
    return Array.from({length: stepCount}, (_, step) =>
      offsetFromHome(
        fromNorth + ((north - fromNorth) * (step + 1)) / stepCount,
        fromEast + ((east - fromEast) * (step + 1)) / stepCount,
      ),
    );
  });
  return [offsetFromHome(corners[0][0], corners[0][1]), ...legs];
}

export function buildTrack(corners: number[][], startAt?: number): Track {
  return [buildPoints(tracePath(corners), startAt)];
}

/** Ten minutes of standing at home with 8 m between fixes, then 2 km north. */
export function buildJitterTrack(): Track {
  const jitter = Array.from({length: 120}, (_, index) => offsetFromHome(0, index % 2 ? 4 : -4));
  return [
    buildPoints([
      ...jitter,
      ...tracePath([
        [0, 0],
        [2000, 0],
      ]),
    ]),
  ];
}

export const STRAIGHT_CORNERS = [
  [0, 0],
  [2000, 0],
];

/** Passes 100 m from home halfway, and ends there. */
export const LOOP_CORNERS = [
  [0, 0],
  [1000, 0],
  [1000, 600],
  [100, 600],
  [100, -600],
  [-1000, -600],
  [-1000, 0],
  [0, 0],
];

function measurePoints(track: Track) {
  let distanceM = 0;
  const points = track.flatMap(segment =>
    segment.map((point, index) => {
      distanceM += index > 0 ? computeDistanceM(segment[index - 1], point) : 0;
      return {point, distanceM};
    }),
  );
  return points.map(entry => ({
    point: entry.point,
    isInEnd: entry.distanceM < 399.9 || entry.distanceM > distanceM - 399.9,
  }));
}

/**
 * Returns those `positions` that break the rule for `tracks`: within 200 m of an end, or on the
 * first or last 400 m and nowhere else on a route. It shares no code with the redaction.
 */
export function findLeaks(positions: LatLon[], tracks: Track[]): LatLon[] {
  const ends = tracks.map(track => track.flat()).flatMap(points => [points[0], points.at(-1)!]);
  const measured = tracks.flatMap(measurePoints);
  const endPoints = measured.filter(entry => entry.isInEnd);
  const otherPoints = measured.filter(entry => !entry.isInEnd);
  // The latitude comparison, about 3 m, only spares the trigonometry.
  const isOn = (position: LatLon, entries: typeof measured) =>
    entries.some(
      ({point}) =>
        (point.lat - position.lat) ** 2 < 1e-9 &&
        computeDistanceM(point, position) <= MATCH_DISTANCE_M,
    );
  return positions.filter(
    position =>
      ends.some(end => computeDistanceM(end, position) <= 200) ||
      (isOn(position, endPoints) && !isOn(position, otherPoints)),
  );
}

/** Reads every two neighbouring decimal numbers in `text` as a position, in both orders. */
export function extractPositions(text: string): LatLon[] {
  // A corner of the bounds combines two points' coordinates, so tests check bounds apart.
  const withoutBounds = text.replace(/"bounds":\{[^}]*\}/g, '');
  const numbers = (withoutBounds.match(/-?\d{1,3}\.\d+/g) ?? []).map(Number);
  return numbers
    .slice(1)
    .flatMap((value, index) => [
      {lat: numbers[index], lon: value},
      {lat: value, lon: numbers[index]},
    ])
    .filter(({lat, lon}) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
}
