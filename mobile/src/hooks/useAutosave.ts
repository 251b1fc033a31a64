import { useEffect, useState } from 'react';
import { getUserMessage } from '../domain/errors';
import { createAutosaver, type Autosaver } from '../services/scheduling/autosave.service';
import { watchForeground } from '../services/system/appEvents.service';
import { showToast } from '../store/system/dialogStore';
import { useDiscardGuard } from './useDiscardGuard';

export interface Autosave extends Autosaver {
  /** Set while the latest input is not on disk because its write failed. */
  failureMessage: string | null;
}

/** Saves input as it is typed. After a failed write, leaving the screen needs a confirmation. */
export function useAutosave(): Autosave {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [autosaver] = useState(() =>
    createAutosaver({
      onSaved: () => setFailureMessage(null),
      onError: (error) => setFailureMessage(getUserMessage(error)),
    }),
  );
  useDiscardGuard(failureMessage !== null);

  useEffect(() => {
    if (failureMessage !== null) {
      // The screen's own notice may be scrolled out of view.
      showToast(`Not saved. ${failureMessage}`);
    }
  }, [failureMessage]);

  useEffect(() => {
    const unsubscribe = watchForeground(autosaver.flushSave);
    return () => {
      unsubscribe();
      autosaver.flushSave();
    };
  }, [autosaver]);

  return { ...autosaver, failureMessage };
}
