import { without } from 'es-toolkit';
import { create } from 'zustand';
import { getUserMessage } from '../../domain/errors';
import type { DialogContent } from '../../types/dialog.types';

interface QueuedDialog {
  content: DialogContent<string>;
  close: (actionId: string | null) => void;
}

interface DialogState {
  /** The first is on screen. */
  dialogs: QueuedDialog[];
  toast: { message: string } | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialogs: [], toast: null }));

/** Resolves to the chosen action's id, or to null when dismissed or when `signal` aborts. */
export function showDialog<ActionId extends string = never>(
  content: DialogContent<ActionId>,
  signal?: AbortSignal,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const dialog: QueuedDialog = {
      content,
      close(actionId) {
        useDialogStore.setState(({ dialogs }) => ({ dialogs: without(dialogs, dialog) }));
        resolve(actionId as ActionId | null);
      },
    };
    signal?.addEventListener('abort', () => dialog.close(null));
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

interface ConfirmationContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  ...content
}: ConfirmationContent): Promise<boolean> {
  const actionId = await showDialog({
    ...content,
    tone: 'caution',
    actions: [{ id: 'confirm', label: confirmLabel, isDestructive }],
    dismissLabel: cancelLabel,
  });
  return actionId === 'confirm';
}

export function showErrorDialog(title: string, error: unknown): void {
  void showDialog({ title, message: getUserMessage(error), tone: 'fault' });
}

export function closeAllDialogs(): void {
  useDialogStore.getState().dialogs.forEach((dialog) => dialog.close(null));
}

export function showToast(message: string): void {
  useDialogStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useDialogStore.setState({ toast: null });
}
