import { delay } from 'es-toolkit';
import { importLog } from '../store/logs/logImportStore';
import { showErrorDialog, showToast } from '../store/system/dialogStore';
import type { LogInput } from '../types/log.types';
import { useAppNavigation } from './useAppNavigation';

/** Returns the action that imports a log, and opens it unless the user has left the screen. */
export function useLogImport(): (inputs: LogInput[], terminalSerial: string | null) => void {
  const navigation = useAppNavigation();

  async function importAndOpen(inputs: LogInput[], terminalSerial: string | null): Promise<void> {
    const log = inputs.length > 0 ? await importLog(inputs, terminalSerial) : null;
    // The list's new row and the next screen render in separate tasks.
    await delay(0);
    if (log && navigation.isFocused()) {
      navigation.navigate('LogAnalysis', { kind: 'file', id: log.id });
    } else if (log) {
      showToast('The log is ready in Logs');
    }
  }

  return (inputs, terminalSerial) => {
    importAndOpen(inputs, terminalSerial).catch((error: unknown) =>
      showErrorDialog('Could not import the log', error),
    );
  };
}
