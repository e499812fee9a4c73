import type {Steps} from '../collections/steps';
import {simplifyLinesInSteps} from './simplifyLines';
import {countPoints, type RouteSample, type Stop} from './track';

/** Cuts `segment` into spans that share their end samples. */
function splitIntoSpans(
  segment: RouteSample[],
  stride: number,
  stopTimes: ReadonlySet<number>,
): RouteSample[][] {
  const spans = [[segment[0]]];
  for (let index = 1; index < segment.length; index++) {
    const sample = segment[index];
    const next: RouteSample | undefined = segment[index + 1];
    spans[spans.length - 1].push(sample);
    const isBoundary =
      index % stride === 0 || stopTimes.has(sample.t) || sample.isAfterGap !== next?.isAfterGap;
    if (next && isBoundary) {
      spans.push([sample]);
    }
  }
  return spans;
}

/**
 * Reduces non-empty `segments` to about `sampleCount` samples. A third are evenly spaced, for
 * charts; the rest preserve the shape. The ends of segments, stops and gaps always remain.
 */
export function* reduceSamplesInSteps(
  segments: RouteSample[][],
  stops: readonly Stop[],
  sampleCount: number,
): Steps<RouteSample[][]> {
  const totalCount = countPoints(segments);
  if (totalCount <= sampleCount) {
    return segments;
  }
  const stride = Math.ceil((3 * totalCount) / sampleCount);
  const stopTimes = new Set(stops.flatMap(stop => [stop.startAt, stop.endAt]));
  const spans = segments.flatMap(segment => splitIntoSpans(segment, stride, stopTimes));
  const simplified = yield* simplifyLinesInSteps(spans, (2 * sampleCount) / 3);
  const kept = new Set(simplified.flat());
  return segments.map(segment => segment.filter(sample => kept.has(sample)));
}
