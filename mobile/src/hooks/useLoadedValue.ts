import { startTransition, useEffect, useState } from 'react';

type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; error: unknown; retry: () => void };

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/** Runs `loadValue` whenever its identity changes. Its signal aborts when the result is obsolete. */
export function useLoadedValue<Value>(loadValue: Loader<Value>): LoadState<Value> {
  const [result, setResult] = useState<{ loader: Loader<Value>; state: LoadState<Value> }>();
  const isSettled = result?.loader === loadValue;

  useEffect(() => {
    if (isSettled) {
      return undefined;
    }
    const controller = new AbortController();
    function commitState(state: LoadState<Value>): void {
      if (!controller.signal.aborted) {
        // A transition renders in slices, so a large result does not block input.
        startTransition(() => setResult({ loader: loadValue, state }));
      }
    }
    loadValue(controller.signal).then(
      (value) => commitState({ status: 'ready', value }),
      (error: unknown) =>
        commitState({ status: 'failed', error, retry: () => setResult(undefined) }),
    );
    return () => controller.abort();
  }, [loadValue, isSettled]);

  return isSettled ? result.state : { status: 'loading' };
}
