import { useRef, useState } from 'react';
import { useAccountStore } from '../store/account/accountStore';
import { showErrorDialog } from '../store/system/dialogStore';

function getUserId(): string | undefined {
  return useAccountStore.getState().user?.id;
}

/**
 * Wraps a user's action. A second call while it runs is ignored, so a double tap acts once.
 * `onError` is either the title of the error dialog or a handler that replaces that dialog.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: string | ((error: unknown) => void),
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const handleError =
    typeof onError === 'string'
      ? (error: unknown): void => showErrorDialog(onError, error)
      : onError;

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    const userId = getUserId();
    try {
      await action(...args);
    } catch (error) {
      // An action can outlive a sign-out. Its failure must not reach the next account.
      if (getUserId() === userId || getUserId() === undefined) {
        handleError(error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
