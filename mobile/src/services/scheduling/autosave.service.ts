import { throttle } from 'es-toolkit';

const SAVE_INTERVAL_MS = 300;

type SaveTask = () => Promise<unknown>;

interface AutosaveListeners {
  onSaved(): void;
  onError(error: unknown): void;
}

export interface Autosaver {
  /** Replaces the pending task, so `task` must save the whole input. */
  scheduleSave(task: SaveTask): void;
  /** Runs the pending task now. A task that failed is still pending. */
  flushSave(): void;
}

export function createAutosaver({ onSaved, onError }: AutosaveListeners): Autosaver {
  let latestTask: SaveTask | null = null;
  let isPending = false;

  function flushSave(): void {
    if (latestTask && isPending) {
      isPending = false;
      latestTask().then(onSaved, (error: unknown) => {
        isPending = true;
        onError(error);
      });
    }
  }

  const flushThrottled = throttle(flushSave, SAVE_INTERVAL_MS);

  function scheduleSave(task: SaveTask): void {
    latestTask = task;
    isPending = true;
    flushThrottled();
  }

  return { scheduleSave, flushSave };
}
