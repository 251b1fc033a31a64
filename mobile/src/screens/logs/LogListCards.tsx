import type { ReactElement } from 'react';
import { IconButton } from '../../components/base/Button';
import { LogCard } from '../../components/logs/LogCard';
import { formatDateTime } from '../../domain/format/dates';
import { formatCount } from '../../domain/format/units';
import { formatTotalDuration, getReadingsTitle } from '../../domain/logs/logLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MAX_SAVED_POINT_COUNT } from '../../services/storage/historyFiles.service';
import { deleteLog } from '../../store/logs/logStore';
import { requestConfirmation, showToast } from '../../store/system/dialogStore';
import type { TerminalRecord } from '../../types/link.types';
import type { LogFile } from '../../types/log.types';

async function confirmAndDeleteLog(log: LogFile): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this log?',
    message: `The imported copy of ${log.name} goes from this phone. The original is not changed.`,
    confirmLabel: 'Delete log',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteLog(log);
    showToast('Log deleted');
  }
}

export function ImportedLogCard({ log }: { log: LogFile }): ReactElement {
  const navigation = useAppNavigation();
  const [removeLog] = useAsyncAction(confirmAndDeleteLog, 'Could not delete the log');
  return (
    <LogCard
      icon="file-text"
      title={log.name}
      hint={`${formatTotalDuration([log])} from ${formatDateTime(log.startMs)}`}
      footnote={`${formatCount(log.rowCount, 'row')} from ${log.terminalSerial ?? 'your files'}`}
      footerAction={
        <IconButton
          label={`Delete ${log.name}`}
          icon="trash-2"
          color="textSecondary"
          onPress={() => removeLog(log)}
        />
      }
      onOpen={() => navigation.navigate('LogAnalysis', { kind: 'file', id: log.id })}
    />
  );
}

export function ReadingsCard({ terminal }: { terminal: TerminalRecord }): ReactElement {
  const navigation = useAppNavigation();
  const pointCount = Math.min(terminal.savedPointCount, MAX_SAVED_POINT_COUNT);
  return (
    <LogCard
      icon="activity"
      title={getReadingsTitle(terminal)}
      hint={`Until ${formatDateTime(terminal.lastSeen)}`}
      footnote={`${formatCount(pointCount, 'reading')} collected by this app`}
      onOpen={() => navigation.navigate('LogAnalysis', { kind: 'readings', id: terminal.id })}
    />
  );
}
