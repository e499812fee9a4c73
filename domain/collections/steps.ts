/**
 * A long computation that yields the fraction done, from 0 to 1, wherever its caller may interrupt
 * it. Short input never yields.
 */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs `steps` to the end without interruption. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` as the part of a larger computation from `startFraction` to `endFraction`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  startFraction: number,
  endFraction: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = steps.next();
  }
  return step.value;
}

/** Converts `items` in batches of `batchSize`, one batch per step. */
export function* mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  convertBatch: (batch: Item[]) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) {
      yield start / items.length;
    }
    results.push(convertBatch(items.slice(start, start + batchSize)));
  }
  return results;
}

/** Runs the steps of each of `items` in turn, with an interruption between items. */
export function* mapSteps<Item, Result>(
  items: readonly Item[],
  getSteps: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const startFraction = index / items.length;
    if (index > 0) {
      yield startFraction;
    }
    results.push(yield* scaleSteps(getSteps(item), startFraction, (index + 1) / items.length));
  }
  return results;
}
