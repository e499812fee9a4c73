import type {Steps} from '../collections/steps';
import {countPoints} from './track';

/** Higher than `STEP_POINT_COUNT`, because work on whole lines costs less per point. */
const LINE_STEP_POINT_COUNT = 10_000;

/** Converts each of `lines`, and yields between two lines when a step has enough points. */
export function* mapLines<Line extends readonly unknown[], Result>(
  lines: readonly Line[],
  convertLine: (line: Line) => Result,
): Steps<Result[]> {
  const totalCount = countPoints(lines);
  const results: Result[] = [];
  let doneCount = 0;
  let stepEndCount = LINE_STEP_POINT_COUNT;
  for (const line of lines) {
    if (doneCount >= stepEndCount) {
      yield doneCount / totalCount;
      stepEndCount = doneCount + LINE_STEP_POINT_COUNT;
    }
    results.push(convertLine(line));
    doneCount += line.length;
  }
  return results;
}
