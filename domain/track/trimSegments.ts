export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** Returns the points of a track, or the samples of a route, that lie within the range. */
export function trimSegments<T extends {t: number}>(
  segments: T[][],
  {startAt, endAt}: TimeRange,
): T[][] {
  return segments
    .map(segment => segment.filter(({t}) => t >= startAt && t <= endAt))
    .filter(segment => segment.length > 0);
}
