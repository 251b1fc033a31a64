import { delay } from 'es-toolkit';
import type { IncrementalTask } from '../../domain/incrementalTask';

const TIME_SLICE_MS = 25;

/** Both methods reject once the runner's signal has aborted. */
export interface TaskRunner {
  runTask<Result>(task: IncrementalTask<Result>): Promise<Result>;
  /** Returns to the event loop when the current time slice is used up. */
  yieldIfDue(): Promise<void>;
}

/**
 * Runs work in time slices, between which input is handled. Consecutive tasks share a slice,
 * because on a phone the file reads between them do not return to the event loop.
 */
export function createTaskRunner(signal?: AbortSignal): TaskRunner {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;

  async function yieldIfDue(): Promise<void> {
    if (performance.now() >= sliceEndMs) {
      await delay(0);
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) {
      throw new Error('The task was aborted by its signal');
    }
  }

  async function runTask<Result>(task: IncrementalTask<Result>): Promise<Result> {
    let step: IteratorResult<void, Result>;
    do {
      await yieldIfDue();
      step = task.next();
    } while (!step.done);
    return step.value;
  }

  return { runTask, yieldIfDue };
}
