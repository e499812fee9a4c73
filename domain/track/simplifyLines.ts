import simplify from 'simplify-js';
import {scaleSteps, type Steps} from '../collections/steps';
import {EARTH_RADIUS_M, RADIANS_PER_DEGREE, unwrapLongitude, type LatLon} from '../geo/coordinates';
import {mapLines} from './mapLines';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH = 1.6;

interface Vertex<T> {
  x: number;
  y: number;
  source: T;
}

function projectLine<T extends LatLon>(line: readonly T[]): Vertex<T>[] {
  const xScale = METERS_PER_DEGREE * Math.cos(line[0].lat * RADIANS_PER_DEGREE);
  let lon = line[0].lon;
  return line.map(source => {
    lon = unwrapLongitude(source.lon, lon);
    return {x: lon * xScale, y: source.lat * METERS_PER_DEGREE, source};
  });
}

/**
 * Simplifies non-empty `lines` with one tolerance, raised until at most `maxInteriorCount` points
 * remain besides their ends.
 */
export function* simplifyLinesInSteps<T extends LatLon>(
  lines: readonly (readonly T[])[],
  maxInteriorCount: number,
): Steps<T[][]> {
  let doneFraction = 0.25;
  let projected = yield* scaleSteps(mapLines(lines, projectLine), 0, doneFraction);
  let toleranceM = INITIAL_TOLERANCE_M;
  while (
    projected.reduce((sum, line) => sum + Math.max(0, line.length - 2), 0) > maxInteriorCount
  ) {
    // simplify-js returns the vertex objects that it was given.
    const pass = mapLines(projected, line => simplify(line, toleranceM) as Vertex<T>[]);
    // The number of passes is unknown, so each counts as half of what remains.
    const passEndFraction = (doneFraction + 1) / 2;
    projected = yield* scaleSteps(pass, doneFraction, passEndFraction);
    doneFraction = passEndFraction;
    toleranceM *= TOLERANCE_GROWTH;
  }
  return projected.map(line => line.map(vertex => vertex.source));
}
