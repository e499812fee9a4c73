import simplify from 'simplify-js';
import {EARTH_RADIUS_M, RADIANS_PER_DEGREE, unwrapLongitude, type LatLon} from '../geo/coordinates';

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
export function simplifyLines<T extends LatLon>(
  lines: readonly (readonly T[])[],
  maxInteriorCount: number,
): T[][] {
  let projected = lines.map(projectLine);
  let toleranceM = INITIAL_TOLERANCE_M;
  while (
    projected.reduce((sum, line) => sum + Math.max(0, line.length - 2), 0) > maxInteriorCount
  ) {
    // simplify-js returns the vertex objects that it was given.
    projected = projected.map(line => simplify(line, toleranceM) as Vertex<T>[]);
    toleranceM *= TOLERANCE_GROWTH;
  }
  return projected.map(line => line.map(vertex => vertex.source));
}
