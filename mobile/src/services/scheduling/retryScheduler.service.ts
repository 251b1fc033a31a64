import { getRetryDelayMs } from '../../domain/outbox/retryDelay';

export interface RetryTask {
  /** Backoff is tracked by key, so a task with a new key runs at once. */
  key: string;
  /** Once this resolves, `listTasks` must no longer return `key`. */
  run(): Promise<void>;
}

export interface RetryScheduler {
  /** Runs each task that is not backing off. */
  runDueTasks(): void;
  /** Resets every backoff, then runs all tasks. */
  runAllTasks(): void;
  stop(): void;
}

/** Runs tasks one at a time. Each backs off separately, so a failing one blocks no other. */
export function createRetryScheduler(listTasks: () => RetryTask[]): RetryScheduler {
  const failureCountsByKey = new Map<string, number>();
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  let isRunning = false;
  let isStopped = false;

  function listDueTasks(): RetryTask[] {
    return isStopped ? [] : listTasks().filter(({ key }) => !timersByKey.has(key));
  }

  function scheduleRetry(key: string): void {
    if (isStopped) {
      return;
    }
    const failureCount = (failureCountsByKey.get(key) ?? 0) + 1;
    const delayMs = getRetryDelayMs(failureCount, Math.random());
    const timer = setTimeout(() => {
      timersByKey.delete(key);
      void runDueTasks();
    }, delayMs);
    failureCountsByKey.set(key, failureCount);
    timersByKey.set(key, timer);
  }

  async function runDueTasks(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    // Whole passes, so tasks that time out cannot starve the tasks after them.
    for (let tasks = listDueTasks(); tasks.length > 0; tasks = listDueTasks()) {
      for (const task of tasks) {
        if (!isStopped) {
          await task.run().catch(() => scheduleRetry(task.key));
        }
      }
    }
    isRunning = false;
  }

  function resetBackoff(): void {
    timersByKey.forEach((timer) => clearTimeout(timer));
    timersByKey.clear();
    failureCountsByKey.clear();
  }

  return {
    runDueTasks,
    runAllTasks() {
      resetBackoff();
      void runDueTasks();
    },
    stop() {
      isStopped = true;
      resetBackoff();
    },
  };
}
