import { getUserMessage } from '../../domain/errors';
import { showDialog } from '../../store/system/dialogStore';

interface RetryDialogOptions {
  title: string;
  onTroubleshoot?: () => void;
}

/** Resolves to true when the user chooses Retry. */
export async function showRetryDialog(
  message: string,
  { title, onTroubleshoot }: RetryDialogOptions,
): Promise<boolean> {
  const actionId = await showDialog({
    title,
    message,
    tone: 'fault',
    actions: [
      { id: 'retry', label: 'Retry' },
      ...(onTroubleshoot ? [{ id: 'troubleshoot', label: 'Troubleshoot' }] : []),
    ],
  });
  if (actionId === 'troubleshoot') {
    onTroubleshoot?.();
  }
  return actionId === 'retry';
}

/** Repeats `action` for as long as the user retries. Resolves to true once it has succeeded. */
export async function runWithRetryDialog(
  action: () => Promise<void>,
  options: RetryDialogOptions,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const shouldRetry = await showRetryDialog(getUserMessage(error), options);
    return shouldRetry && runWithRetryDialog(action, options);
  }
}
