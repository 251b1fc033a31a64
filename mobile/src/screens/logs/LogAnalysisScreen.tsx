import { useCallback, type ReactElement } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { getUserMessage } from '../../domain/errors';
import { getReadingsTitle } from '../../domain/logs/logLabels';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useRecord } from '../../hooks/useRecords';
import { createTaskRunner } from '../../services/scheduling/taskRunner.service';
import { loadLogAnalysis } from '../../store/logs/logLoading';
import { logStore } from '../../store/logs/logStore';
import { terminalRecordStore } from '../../store/terminal/terminalRecordStore';
import type { ScreenProps } from '../../types/navigation.types';
import { LogAnalysisView } from './LogAnalysisView';

export function LogAnalysisScreen({ route }: ScreenProps<'LogAnalysis'>): ReactElement {
  const { kind, id } = route.params;
  const log = useRecord(logStore, id);
  const terminal = useRecord(terminalRecordStore, id);
  const analysis = useLoadedValue(
    useCallback(
      (signal: AbortSignal) => loadLogAnalysis({ kind, id }, createTaskRunner(signal)),
      [kind, id],
    ),
  );
  const name = terminal ? getReadingsTitle(terminal) : log?.name;

  if (analysis.status === 'ready') {
    const serial = log?.terminalSerial ?? terminal?.serial ?? null;
    return <LogAnalysisView analysis={analysis.value} name={name} log={log} serial={serial} />;
  }
  return (
    <Screen title="Log analysis" subtitle={name}>
      {analysis.status === 'loading' ? (
        <SkeletonCards />
      ) : (
        <EmptyState
          icon="alert-triangle"
          title="Could not open this log"
          hint={getUserMessage(analysis.error)}
          action={{ label: 'Retry', onPress: analysis.retry }}
        />
      )}
    </Screen>
  );
}
