import { useEffect, useRef, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareLogRange } from '../../services/logs/logFiles.service';
import { showErrorDialog } from '../../store/system/dialogStore';
import type { TimeRange } from '../../types/chart.types';
import type { LogTable } from '../../types/log.types';

/** Leaving the charts cancels a long export, so that no share sheet opens over another screen. */
export function ExportButton({
  table,
  range,
}: {
  table: LogTable;
  range: TimeRange;
}): ReactElement {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const [exportRange, isExporting] = useAsyncAction(
    () => {
      controllerRef.current = new AbortController();
      return shareLogRange(table, range, controllerRef.current.signal);
    },
    (error) => {
      if (!controllerRef.current?.signal.aborted) {
        showErrorDialog('Could not export the log', error);
      }
    },
  );
  return (
    <Button
      label="Export visible range as CSV"
      icon="share"
      variant="secondary"
      isBusy={isExporting}
      onPress={exportRange}
    />
  );
}
