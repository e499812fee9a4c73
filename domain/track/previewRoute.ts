import {decode, encode} from '@googlemaps/polyline-codec';
import {runSteps} from '../collections/steps';
import type {LatLon} from '../geo/coordinates';
import {simplifyLinesInSteps} from './simplifyLines';

const MAX_INTERIOR_POINT_COUNT = 100;
const MAX_SEGMENT_COUNT = 100;

/** Returns `segments` simplified for a thumbnail, as one encoded polyline each. */
export function encodePreviewRoute(segments: readonly (readonly LatLon[])[]): string[] {
  const stride = Math.ceil(segments.length / MAX_SEGMENT_COUNT);
  const drawn = segments.filter((segment, index) => segment.length > 0 && index % stride === 0);
  return runSteps(simplifyLinesInSteps(drawn, MAX_INTERIOR_POINT_COUNT)).map(line =>
    encode(line.map(({lat, lon}) => [lat, lon])),
  );
}

export function decodePreviewRoute(previewRoute: readonly string[]): LatLon[][] {
  return previewRoute.map(polyline => decode(polyline).map(([lat, lon]) => ({lat, lon})));
}
