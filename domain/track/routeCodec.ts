import {
  decodeColumn,
  decodeRequiredColumn,
  DEGREE_FORMAT,
  encodeColumn,
  INTEGER_FORMAT,
  TENTHS_FORMAT,
  TIME_FORMAT,
} from './columnCodec';
import type {Route, RouteSample} from './track';

interface EncodedRoute extends Omit<Route, 'segments'> {
  segments: string[][];
}

function encodeSegment(samples: RouteSample[]): string[] {
  const getValues = (field: Exclude<keyof RouteSample, 'isAfterGap'>): (number | null)[] =>
    samples.map(sample => sample[field]);
  const gapIndexes = samples.flatMap((sample, index) => (sample.isAfterGap ? [index] : []));
  return [
    encodeColumn(getValues('t'), TIME_FORMAT),
    encodeColumn(getValues('lat'), DEGREE_FORMAT),
    encodeColumn(getValues('lon'), DEGREE_FORMAT),
    encodeColumn(getValues('distanceM'), TENTHS_FORMAT),
    encodeColumn(getValues('speedMps'), TENTHS_FORMAT),
    encodeColumn(getValues('altM'), TENTHS_FORMAT),
    encodeColumn(gapIndexes, INTEGER_FORMAT),
  ];
}

function decodeSegment(columns: string[]): RouteSample[] {
  const times = decodeRequiredColumn(columns[0], TIME_FORMAT);
  const lats = decodeRequiredColumn(columns[1], DEGREE_FORMAT, times.length);
  const lons = decodeRequiredColumn(columns[2], DEGREE_FORMAT, times.length);
  const distances = decodeRequiredColumn(columns[3], TENTHS_FORMAT, times.length);
  const speeds = decodeRequiredColumn(columns[4], TENTHS_FORMAT, times.length);
  const altitudes = decodeColumn(columns[5], TENTHS_FORMAT);
  const gapIndexes = new Set(decodeRequiredColumn(columns[6], INTEGER_FORMAT));
  return times.map((t, index) => ({
    t,
    lat: lats[index],
    lon: lons[index],
    distanceM: distances[index],
    speedMps: speeds[index],
    altM: altitudes[index] ?? null,
    isAfterGap: gapIndexes.has(index),
  }));
}

export function encodeRoute(route: Route): string {
  const encoded: EncodedRoute = {...route, segments: route.segments.map(encodeSegment)};
  return JSON.stringify(encoded);
}

export function decodeRoute(text: string): Route {
  const encoded: EncodedRoute = JSON.parse(text);
  return {...encoded, segments: encoded.segments.map(decodeSegment)};
}
