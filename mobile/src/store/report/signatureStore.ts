import { omit } from 'es-toolkit';
import { getReportOutcome } from '../../domain/report/reportOutcome';
import {
  signaturesSchema,
  type Signature,
  type Signatures,
  type Signer,
} from '../../types/report.types';
import { requireJob } from '../jobs/jobStore';
import { createRecordStore } from '../records/recordStore';
import { runTransaction } from '../records/transaction';
import { stageReportUpdate } from './reportStore';

export const signatureStore = createRecordStore({
  name: 'signatures',
  version: 1,
  schema: signaturesSchema,
  scope: 'job',
});

function updateSignatures(
  installationId: string,
  getNextSignatures: (signatures: Signatures) => Signatures,
): Promise<void> {
  return runTransaction((transaction) => {
    const signatures = transaction.getRecord(signatureStore, installationId) ?? {};
    transaction.putRecord(signatureStore, installationId, getNextSignatures(signatures));
    stageReportUpdate(transaction, installationId);
  });
}

export function saveSignature(
  installationId: string,
  signer: Signer,
  input: Pick<Signature, 'name' | 'path'>,
): Promise<void> {
  const job = requireJob(installationId);
  const signature: Signature = {
    ...input,
    signedAt: Date.now(),
    setupRevision: job.setupRevision,
    outcome: getReportOutcome(job),
  };
  return updateSignatures(installationId, (signatures) => ({ ...signatures, [signer]: signature }));
}

export function deleteSignature(installationId: string, signer: Signer): Promise<void> {
  return updateSignatures(installationId, (signatures) => omit(signatures, [signer]));
}
