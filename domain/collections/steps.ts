/** A long computation that yields wherever its caller may interrupt it. Short input never yields. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` to the end without interruption. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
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
      yield;
    }
    results.push(convertBatch(items.slice(start, start + batchSize)));
  }
  return results;
}
