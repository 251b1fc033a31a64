import { noop } from 'es-toolkit';
import { create } from 'zustand';
import { getEphemerisWarnings } from '../../domain/ephemeris/ephemerisWarnings';
import { getUserMessage, UserFacingError } from '../../domain/errors';
import { createId } from '../../services/crypto.service';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import {
  ephemerisUploadSchema,
  type EphemerisFile,
  type EphemerisUpload,
} from '../../types/ephemeris.types';
import type { Installation } from '../../types/job.types';
import { createCurrentRecordSelectors } from '../jobs/currentJobRecord';
import { loadJobRecords, requireJob, stageJobUpdate } from '../jobs/jobStore';
import { requireJobDriver } from '../jobs/jobTerminal';
import { createRecordStore } from '../records/recordStore';
import { runTransaction } from '../records/transaction';
import { requestConfirmation } from '../system/dialogStore';
import { getEphemerisFiles, readEphemerisFile } from './ephemerisFileStore';

const ephemerisUploadStore = createRecordStore({
  name: 'ephemerisUpload',
  version: 1,
  schema: ephemerisUploadSchema,
  scope: 'job',
});

/** `fraction` is null while no upload runs. */
export const useEphemerisProgressStore = create<{ fraction: number | null }>(() => ({
  fraction: null,
}));

// A terminal holds the parts of one upload at a time.
const enqueueUpload = createTaskQueue();

/** Null once the job has another serial. */
export const [getEphemerisUpload, useEphemerisUpload] = createCurrentRecordSelectors(
  ephemerisUploadStore,
  (upload, job) => upload.terminalSerial === job.terminalSerial,
);

/**
 * `file` is null when the installer loaded one by hand. A terminal keeps its ephemeris until it
 * accepts another, so only a finished upload replaces the record of a finished upload.
 */
function saveUpload(
  job: Installation,
  file: EphemerisFile | null,
  status: EphemerisUpload['status'],
  error: string | null = null,
): Promise<void> {
  return runTransaction((transaction) => {
    const previous = getEphemerisUpload(job.id);
    if (previous?.status === 'done' && status !== 'done') {
      return;
    }
    stageJobUpdate(transaction, job.id, {});
    transaction.putRecord(ephemerisUploadStore, job.id, {
      id: previous?.id ?? createId(),
      installationId: job.id,
      terminalSerial: job.terminalSerial,
      fileName: file?.fileName ?? null,
      sizeBytes: file?.sizeBytes ?? null,
      summary: file?.summary ?? null,
      status,
      error,
      verifiedBy: file ? 'terminal' : 'installer',
      updatedAt: Date.now(),
    });
  });
}

/** Asks when the selected file is old or short. Call it before `uploadEphemeris`. */
export async function confirmEphemerisFile(): Promise<boolean> {
  const [file] = getEphemerisFiles();
  const warnings = file ? getEphemerisWarnings(file.summary, Date.now()) : [];
  return (
    warnings.length === 0 ||
    requestConfirmation({
      title: 'Use this ephemeris?',
      message: `${warnings.join(' ')} The terminal may not find its satellites.`,
      confirmLabel: 'Upload anyway',
    })
  );
}

/** Uploads the selected file to the job's terminal. A failure leaves the job's state unchanged. */
export function uploadEphemeris(installationId: string): Promise<void> {
  return enqueueUpload(async () => {
    await loadJobRecords(installationId);
    const job = requireJob(installationId);
    const driver = requireJobDriver(job);
    const [file] = getEphemerisFiles();
    if (!driver.uploadEphemeris) {
      throw new UserFacingError(
        'This terminal takes an ephemeris only on its own page. Load it there.',
      );
    }
    if (!file) {
      throw new UserFacingError(
        'There is no ephemeris on this phone. Choose one in step 3 of the job.',
      );
    }
    await saveUpload(job, file, 'uploading');
    try {
      const bytes = await readEphemerisFile(file);
      await driver.uploadEphemeris(file.fileName, bytes, (fraction) =>
        useEphemerisProgressStore.setState({ fraction }),
      );
    } catch (error) {
      await saveUpload(job, file, 'failed', getUserMessage(error)).catch(noop);
      throw error;
    } finally {
      useEphemerisProgressStore.setState({ fraction: null });
    }
    await saveUpload(job, file, 'done');
  });
}

export async function confirmEphemerisLoadedByHand(installationId: string): Promise<void> {
  await saveUpload(requireJob(installationId), null, 'done');
}
