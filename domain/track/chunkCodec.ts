import {mapBatches, runSteps, type Steps} from '../collections/steps';
import {
  decodeColumn,
  decodeRequiredColumn,
  DEGREE_FORMAT,
  encodeColumn,
  INTEGER_FORMAT,
  roundToFormat,
  TENTHS_FORMAT,
  TIME_FORMAT,
} from './columnCodec';
import type {Track, TrackPoint} from './track';

const MAX_CHUNK_BYTE_COUNT = 32_000;
const MAX_CHUNK_POINT_COUNT = 2_500;
const FORMAT_VERSION = '1';
const SEPARATOR = '|';
const FIELD_COUNT = 8;

/** A point with its position in the track's segments. */
export interface ChunkEntry {
  point: TrackPoint;
  startsSegment: boolean;
}

function roundToTenths(value: number | null): number | null {
  return value === null ? null : roundToFormat(value, TENTHS_FORMAT);
}

/** Returns `point` at the stored precision: 1 ms, 1e-6°, 0.1 m and 0.1 m/s. */
export function quantizePoint(point: TrackPoint): TrackPoint {
  return {
    t: roundToFormat(point.t, TIME_FORMAT),
    lat: roundToFormat(point.lat, DEGREE_FORMAT),
    lon: roundToFormat(point.lon, DEGREE_FORMAT),
    altM: roundToTenths(point.altM),
    speedMps: roundToTenths(point.speedMps),
    accuracyM: roundToTenths(point.accuracyM),
  };
}

function encodeChunk(entries: readonly ChunkEntry[]): string {
  const getValues = (field: keyof TrackPoint): (number | null)[] =>
    entries.map(({point}) => point[field]);
  const startIndexes = entries.flatMap((entry, index) => (entry.startsSegment ? [index] : []));
  return [
    FORMAT_VERSION,
    encodeColumn(startIndexes, INTEGER_FORMAT),
    encodeColumn(getValues('t'), TIME_FORMAT),
    encodeColumn(getValues('lat'), DEGREE_FORMAT),
    encodeColumn(getValues('lon'), DEGREE_FORMAT),
    encodeColumn(getValues('altM'), TENTHS_FORMAT),
    encodeColumn(getValues('speedMps'), TENTHS_FORMAT),
    encodeColumn(getValues('accuracyM'), TENTHS_FORMAT),
  ].join(SEPARATOR);
}

function encodeWithinByteLimit(entries: readonly ChunkEntry[]): string[] {
  const chunk = encodeChunk(entries);
  if (chunk.length <= MAX_CHUNK_BYTE_COUNT) {
    return [chunk];
  }
  const middleIndex = Math.ceil(entries.length / 2);
  return [entries.slice(0, middleIndex), entries.slice(middleIndex)].flatMap(encodeWithinByteLimit);
}

/** Returns ASCII chunks of at most `MAX_CHUNK_BYTE_COUNT` bytes, each decodable alone. */
export function* encodeEntriesInSteps(entries: readonly ChunkEntry[]): Steps<string[]> {
  return (yield* mapBatches(entries, MAX_CHUNK_POINT_COUNT, encodeWithinByteLimit)).flat();
}

/** Throws a SyntaxError when `chunk` is malformed. */
export function decodeChunk(chunk: string): ChunkEntry[] {
  const fields = chunk.split(SEPARATOR);
  if (fields[0] !== FORMAT_VERSION || fields.length !== FIELD_COUNT) {
    throw new SyntaxError(
      `chunk must have version ${FORMAT_VERSION} and ${FIELD_COUNT} fields, received "${chunk.slice(0, 20)}"`,
    );
  }
  const startIndexes = new Set(decodeRequiredColumn(fields[1], INTEGER_FORMAT));
  const times = decodeRequiredColumn(fields[2], TIME_FORMAT);
  const lats = decodeRequiredColumn(fields[3], DEGREE_FORMAT, times.length);
  const lons = decodeRequiredColumn(fields[4], DEGREE_FORMAT, times.length);
  const [altitudes, speeds, accuracies] = fields
    .slice(5)
    .map(field => decodeColumn(field, TENTHS_FORMAT));
  return times.map((t, index) => ({
    startsSegment: startIndexes.has(index),
    point: {
      t,
      lat: lats[index],
      lon: lons[index],
      altM: altitudes[index] ?? null,
      speedMps: speeds[index] ?? null,
      accuracyM: accuracies[index] ?? null,
    },
  }));
}

export function listEntries(track: Track): ChunkEntry[] {
  return track.flatMap(segment =>
    segment.map((point, index) => ({point, startsSegment: index === 0})),
  );
}

export function encodeTrackInSteps(track: Track): Steps<string[]> {
  return encodeEntriesInSteps(listEntries(track));
}

export function groupEntries(entries: readonly ChunkEntry[]): Track {
  const track: Track = [];
  for (const {point, startsSegment} of entries) {
    if (startsSegment || track.length === 0) {
      track.push([]);
    }
    track[track.length - 1].push(point);
  }
  return track;
}

export function* decodeTrackInSteps(chunks: readonly string[]): Steps<Track> {
  const entries = yield* mapBatches(chunks, 1, ([chunk]) => decodeChunk(chunk));
  return groupEntries(entries.flat());
}

export function decodeTrack(chunks: readonly string[]): Track {
  return runSteps(decodeTrackInSteps(chunks));
}
