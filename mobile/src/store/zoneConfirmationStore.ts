import type { TerminalZones } from '@boresight/shared/sector';
import {
  areZonesEqual,
  MISSING_BLOCKAGE_MESSAGE,
} from '../domain/commissioning/configurationChecks';
import { UserFacingError } from '../domain/errors';
import { getTerminalZones } from '../domain/sky/zones';
import { zoneConfirmationSchema, type Verifier } from '../types/commissioning.types';
import type { Installation } from '../types/job.types';
import { blockageStore } from './blockageStore';
import { createCurrentRecordSelectors } from './currentJobRecord';
import { loadJobRecords, stageJobUpdate } from './jobStore';
import { requireJob, requireJobDriver } from './jobTerminal';
import { createRecordStore, getRecord } from './records/recordStore';
import { deleteRecord, runTransaction } from './records/transaction';

export const zoneConfirmationStore = createRecordStore({
  name: 'zoneConfirmation',
  version: 1,
  schema: zoneConfirmationSchema,
  scope: 'job',
});

/** Null while the job's zones are saved on this phone only. */
export const [getZoneConfirmation, useZoneConfirmation] = createCurrentRecordSelectors(
  zoneConfirmationStore,
  (confirmation, job) => confirmation.setupRevision === job.setupRevision,
);

function getSavedZones(installationId: string, maxCount?: number): TerminalZones {
  const config = getRecord(blockageStore, installationId);
  if (!config) {
    throw new UserFacingError(MISSING_BLOCKAGE_MESSAGE);
  }
  return getTerminalZones(config, maxCount);
}

/** `job` is the revision that `zones` came from, so an edit in the meantime voids the record. */
function saveConfirmation(
  job: Installation,
  zones: TerminalZones,
  verifiedBy: Verifier,
): Promise<void> {
  return runTransaction((transaction) => {
    stageJobUpdate(transaction, job.id, {});
    transaction.putRecord(zoneConfirmationStore, job.id, {
      installationId: job.id,
      setupRevision: job.setupRevision,
      zones,
      verifiedBy,
      confirmedAt: Date.now(),
    });
  });
}

/** Sends the saved zones, reads them back, and records the confirmation when they are equal. */
export async function sendZones(installationId: string): Promise<void> {
  await loadJobRecords(installationId);
  const job = requireJob(installationId);
  const zoneCalls = requireJobDriver(job).zones;
  if (!zoneCalls) {
    throw new UserFacingError(
      'This terminal takes zones only on its own page. Commission again to see the values to enter.',
    );
  }
  const zones = getSavedZones(installationId, zoneCalls.maxCount);
  // From here until the read-back, the terminal's zones are unknown.
  await deleteRecord(zoneConfirmationStore, installationId);
  await zoneCalls.setZones(zones);
  if (!areZonesEqual(zones, await zoneCalls.getZones())) {
    throw new UserFacingError(
      'The terminal holds different zones from those sent. Keep people clear of the antenna, and try again.',
    );
  }
  await saveConfirmation(job, zones, 'terminal');
}

export async function confirmZonesEnteredByHand(installationId: string): Promise<void> {
  await saveConfirmation(requireJob(installationId), getSavedZones(installationId), 'installer');
}
