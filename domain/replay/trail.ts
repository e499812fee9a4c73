import {findFirstIndex} from '../route/locateOnRoute';
import type {Route, RouteSample} from '../track/track';

/** A short line of a route, which is either recorded travel or a signal gap. */
export interface TrailChunk {
  index: number;
  points: RouteSample[];
  isGap: boolean;
}

export interface Trail {
  passed: TrailChunk[];
  upcoming: TrailChunk[];
  /** The travelled part of the first upcoming chunk. */
  partial: TrailChunk | null;
}

const MAX_CHUNK_POINT_COUNT = 200;

/** Splits `route` into chunks, so that an update of the trail sends the map one short line. */
export function splitIntoChunks({segments}: Route): TrailChunk[] {
  const chunks: TrailChunk[] = [];
  for (const segment of segments) {
    let chunk: TrailChunk | undefined;
    for (let index = 1; index < segment.length; index += 1) {
      const isGap = segment[index].isAfterGap;
      if (!chunk || chunk.isGap !== isGap || chunk.points.length >= MAX_CHUNK_POINT_COUNT) {
        chunk = {index: chunks.length, points: [segment[index - 1]], isGap};
        chunks.push(chunk);
      }
      chunk.points.push(segment[index]);
    }
  }
  return chunks;
}

export function buildTrail(chunks: readonly TrailChunk[], position: RouteSample): Trail {
  const passedCount = findFirstIndex(
    chunks.length,
    index => chunks[index].points.at(-1)!.t > position.t,
  );
  const current = chunks.at(passedCount);
  const travelled = current?.points.filter(({t}) => t < position.t) ?? [];
  return {
    passed: chunks.slice(0, passedCount),
    upcoming: chunks.slice(passedCount),
    partial:
      current && travelled.length > 0 ? {...current, points: [...travelled, position]} : null,
  };
}
