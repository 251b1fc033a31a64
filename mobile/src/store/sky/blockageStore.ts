import { createBlockageDraft, pickBlockageValues } from '../../domain/sky/blockageDraft';
import { calculateBlockedPct } from '../../domain/sky/blockedArea';
import { applyPosition, listPhotoKeys } from '../../domain/sky/skySurvey';
import { haveZonesChanged } from '../../domain/sky/zones';
import { createId } from '../../services/crypto.service';
import {
  blockageConfigSchema,
  blockageDraftSchema,
  type BlockageConfig,
  type BlockageDraft,
  type BlockageValues,
  type SitePosition,
} from '../../types/blockage.types';
import {
  isJobLoaded,
  JobDeletedError,
  jobStore,
  loadJobRecords,
  stageJobUpdate,
} from '../jobs/jobStore';
import { createRecordStore, getRecord } from '../records/recordStore';
import type { Transaction } from '../records/transaction';
import { runSkyTransaction } from './skyTransaction';

/** What the installer saved. Commissioning and the report read this. */
export const blockageStore = createRecordStore<BlockageConfig>({
  name: 'blockageConfig',
  version: 1,
  schema: blockageConfigSchema,
  scope: 'job',
  listMediaKeys: listPhotoKeys,
});

/** Written at every edit, so a sky outlives a restart whether or not it was saved. */
export const blockageDraftStore = createRecordStore<BlockageDraft>({
  name: 'blockageDraft',
  version: 1,
  schema: blockageDraftSchema,
  scope: 'job',
  listMediaKeys: listPhotoKeys,
});

/** The stored draft, or else one that starts from the saved config or the defaults. */
export function getBlockageDraft(
  installationId: string,
  reader: Pick<Transaction, 'getRecord'> = { getRecord },
): BlockageDraft {
  return (
    reader.getRecord(blockageDraftStore, installationId) ??
    createBlockageDraft(reader.getRecord(blockageStore, installationId))
  );
}

async function runBlockageTransaction(
  installationId: string,
  stageChanges: (transaction: Transaction) => void,
): Promise<void> {
  if (!isJobLoaded(installationId)) {
    await loadJobRecords(installationId);
  }
  await runSkyTransaction([blockageStore, blockageDraftStore], installationId, (transaction) => {
    if (!transaction.getRecord(jobStore, installationId)) {
      throw new JobDeletedError();
    }
    stageChanges(transaction);
  });
}

export function updateBlockageDraft(
  installationId: string,
  getChanges: (draft: BlockageDraft) => Partial<BlockageDraft>,
): Promise<void> {
  return runBlockageTransaction(installationId, (transaction) => {
    const draft = getBlockageDraft(installationId, transaction);
    transaction.putRecord(blockageDraftStore, installationId, { ...draft, ...getChanges(draft) });
  });
}

function stageConfig(
  transaction: Transaction,
  installationId: string,
  values: BlockageValues,
): void {
  const previous = transaction.getRecord(blockageStore, installationId);
  transaction.putRecord(blockageStore, installationId, {
    ...pickBlockageValues(values),
    id: previous?.id ?? createId(),
    installationId,
    blockedPct: calculateBlockedPct(values.sectors, values.minElevationDeg),
    savedAt: Date.now(),
  });
  // An unreadable config also reads as absent, and the terminal may still hold its zones.
  const isChanged = !previous || haveZonesChanged(previous, values);
  stageJobUpdate(
    transaction,
    installationId,
    {},
    isChanged ? ['setupChanged', 'blockageSaved'] : ['blockageSaved'],
  );
}

/** Turns the draft into the saved config. The caller has obtained any confirmations. */
export function saveBlockageDraft(installationId: string): Promise<void> {
  return runBlockageTransaction(installationId, (transaction) => {
    stageConfig(transaction, installationId, getBlockageDraft(installationId, transaction));
    transaction.deleteRecord(blockageDraftStore, installationId);
  });
}

/**
 * The first position of a saved config completes it and is not an edit, so it is saved at once.
 * That lets a magnetic survey reach a terminal as soon as the terminal reports its position.
 */
export function setJobPosition(installationId: string, position: SitePosition): Promise<void> {
  function applySitePosition<Values extends BlockageValues>(values: Values): Values {
    return { ...values, ...applyPosition(values, position, Date.now()) };
  }
  return runBlockageTransaction(installationId, (transaction) => {
    const draft = getBlockageDraft(installationId, transaction);
    transaction.putRecord(blockageDraftStore, installationId, applySitePosition(draft));
    const config = transaction.getRecord(blockageStore, installationId);
    if (config?.position === null) {
      stageConfig(transaction, installationId, applySitePosition(config));
    }
  });
}
