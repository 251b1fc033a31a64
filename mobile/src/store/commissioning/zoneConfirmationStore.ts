import type { TerminalZones } from '@boresight/shared/sector';
import { attemptAsync } from 'es-toolkit';
import {
  areZonesEqual,
  MISSING_BLOCKAGE_MESSAGE,
} from '../../domain/commissioning/configurationChecks';
import { UserFacingError } from '../../domain/errors';
import { getTerminalZones } from '../../domain/sky/zones';
import { zoneConfirmationSchema, type Verifier } from '../../types/commissioning.types';
import type { Installation } from '../../types/job.types';
import { createCurrentRecordSelectors, hasCurrentSetup } from '../jobs/currentJobRecord';
import { jobStore, loadJobRecords, requireJob, stageJobUpdate } from '../jobs/jobStore';
import { requireJobDriver } from '../jobs/jobTerminal';
import { loadRecords } from '../records/recordSession';
import { createRecordStore, getRecord, listRecords } from '../records/recordStore';
import { deleteRecord, runTransaction } from '../records/transaction';
import { blockageStore } from '../sky/blockageStore';

export const zoneConfirmationStore = createRecordStore({
  name: 'zoneConfirmation',
  version: 1,
  schema: zoneConfirmationSchema,
  scope: 'job',
});

/** Null while the job's zones are saved on this phone only. */
export const [getZoneConfirmation, useZoneConfirmation] = createCurrentRecordSelectors(
  zoneConfirmationStore,
  hasCurrentSetup,
);

function getSavedZones(installationId: string, maxCount?: number): TerminalZones {
  const config = getRecord(blockageStore, installationId);
  if (!config) {
    throw new UserFacingError(MISSING_BLOCKAGE_MESSAGE);
  }
  return getTerminalZones(config, maxCount);
}

/** A terminal holds one set of zones, so `zones` replaces what any job with its serial confirmed. */
async function deleteReplacedConfirmations(job: Installation, zones: TerminalZones): Promise<void> {
  const jobIds = listRecords(jobStore)
    .filter(({ terminalSerial }) => terminalSerial === job.terminalSerial)
    .map(({ id }) => id);
  await loadRecords(zoneConfirmationStore, jobIds);
  await runTransaction((transaction) => {
    for (const jobId of jobIds) {
      const confirmation = transaction.getRecord(zoneConfirmationStore, jobId);
      if (confirmation && (jobId === job.id || !areZonesEqual(confirmation.zones, zones))) {
        transaction.deleteRecord(zoneConfirmationStore, jobId);
      }
    }
  });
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
  await deleteReplacedConfirmations(job, zones);
  await zoneCalls.setZones(zones);
  if (!areZonesEqual(zones, await zoneCalls.getZones())) {
    throw new UserFacingError(
      'The terminal holds different zones from those sent. Keep people clear of the antenna, and try again.',
    );
  }
  await saveConfirmation(job, zones, 'terminal');
}

/** Deletes a confirmation by the terminal unless the same zones still read back. */
export async function verifyZoneConfirmation(installationId: string): Promise<void> {
  const confirmation = getZoneConfirmation(installationId);
  if (confirmation?.verifiedBy !== 'terminal') {
    return;
  }
  const [, terminalZones] = await attemptAsync(async () =>
    requireJobDriver(requireJob(installationId)).zones?.getZones(),
  );
  if (!terminalZones || !areZonesEqual(confirmation.zones, terminalZones)) {
    await deleteRecord(zoneConfirmationStore, installationId);
  }
}

export async function confirmZonesEnteredByHand(installationId: string): Promise<void> {
  const job = requireJob(installationId);
  const zones = getSavedZones(installationId);
  await deleteReplacedConfirmations(job, zones);
  await saveConfirmation(job, zones, 'installer');
}
