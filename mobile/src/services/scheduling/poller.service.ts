interface PollerOptions<Result> {
  /** Must settle by itself: the poller adds no timeout. */
  fetchResult(): Promise<Result>;
  onResult(result: Result): void;
  onError(error: unknown): void;
  /** Called after each outcome has been handled. */
  getDelayMs(): number;
}

export interface Poller {
  /** Starts or resumes polling. While a current request is in flight, that request serves. */
  pollNow(): void;
  /** The outcome of a request in flight is dropped. */
  stopPolling(): void;
}

/** At most one request is in flight, also across a stop and a restart. */
export function createPoller<Result>(options: PollerOptions<Result>): Poller {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let request: { isStale: boolean } | null = null;

  async function runPoll(): Promise<void> {
    request = { isStale: false };
    const [outcome] = await Promise.allSettled([options.fetchResult()]);
    const { isStale } = request;
    try {
      if (!isStale) {
        reportOutcome(outcome);
      }
    } finally {
      request = null;
      if (isRunning) {
        timer = setTimeout(runPoll, isStale ? 0 : options.getDelayMs());
      }
    }
  }

  function reportOutcome(outcome: PromiseSettledResult<Result>): void {
    if (outcome.status === 'fulfilled') {
      options.onResult(outcome.value);
    } else {
      options.onError(outcome.reason);
    }
  }

  return {
    pollNow() {
      isRunning = true;
      if (!request) {
        clearTimeout(timer);
        void runPoll();
      }
    },
    stopPolling() {
      isRunning = false;
      clearTimeout(timer);
      if (request) {
        request.isStale = true;
      }
    },
  };
}
