import { once } from 'es-toolkit';
import { getDefaultPaperSize } from '../../domain/print/pageLayouts';
import { paperSizeSchema, type PaperSize } from '../../types/report.types';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction } from '../records/transaction';
import { stageReportUpdate } from './reportStore';

const PAPER_SIZE_ID = 'current';

export const paperSizeStore = createRecordStore({
  name: 'paperSize',
  version: 1,
  schema: paperSizeSchema,
  scope: 'account',
});

const getLocalePaperSize = once(() =>
  getDefaultPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale),
);

export function getPaperSize(): PaperSize {
  return getRecord(paperSizeStore, PAPER_SIZE_ID) ?? getLocalePaperSize();
}

/** The choice also applies to later jobs. */
export function savePaperSize(installationId: string, paperSize: PaperSize): Promise<void> {
  return runTransaction((transaction) => {
    transaction.putRecord(paperSizeStore, PAPER_SIZE_ID, paperSize);
    stageReportUpdate(transaction, installationId);
  });
}
