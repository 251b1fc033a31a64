/** A computation that yields between short batches, so that its caller can keep the UI responsive. */
export type IncrementalTask<Result> = Generator<void, Result, void>;

const BATCH_SIZE = 4096;

/** Calls `processBatch` for consecutive ranges `[startIndex, endIndex)` that cover `count` items. */
export function* processInBatches(
  count: number,
  processBatch: (startIndex: number, endIndex: number) => void,
): IncrementalTask<void> {
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    processBatch(startIndex, Math.min(startIndex + BATCH_SIZE, count));
    yield;
  }
}

export function forEachIndex(
  count: number,
  visitIndex: (index: number) => void,
): IncrementalTask<void> {
  return processInBatches(count, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      visitIndex(index);
    }
  });
}

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
