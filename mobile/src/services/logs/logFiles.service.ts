import { getDocumentAsync } from 'expo-document-picker';
import { createCsvFileName, encodeCsv } from '../../domain/logs/csvExport';
import type { TimeRange } from '../../types/chart.types';
import type { LogInput, LogTable } from '../../types/log.types';
import { shareBytesAsFile } from '../media/fileSharing.service';
import { getPorts } from '../ports.service';
import { createTaskRunner } from '../scheduling/taskRunner.service';

const CSV_MIME = 'text/csv';

/** Empty when the user cancels. Any type is offered, since providers disagree on a CSV's type. */
export async function pickLogInputs(): Promise<LogInput[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, uri }) => ({
    name,
    openSource: () => getPorts().files.openByteSource(uri),
  }));
}

export async function shareLogRange(
  table: LogTable,
  range: TimeRange,
  signal: AbortSignal,
): Promise<void> {
  const bytes = await createTaskRunner(signal).runTask(encodeCsv(table, range));
  await shareBytesAsFile(createCsvFileName(range), bytes, CSV_MIME);
}
