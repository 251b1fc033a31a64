import { noop } from 'es-toolkit';
import { isOtherSerial } from '../../domain/readings/terminalMatching';
import type { CommissioningRun } from '../../types/commissioning.types';
import {
  terminalSnapshotSchema,
  type TerminalMatch,
  type TerminalSnapshot,
} from '../../types/report.types';
import { jobStore } from '../jobs/jobStore';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';
import { getSettings } from '../settings/preferencesStore';
import { useLinkStore } from '../terminal/linkStore';
import { stageReportUpdate } from './reportStore';

const terminalSnapshotStore = createRecordStore({
  name: 'terminalSnapshot',
  version: 1,
  schema: terminalSnapshotSchema,
  scope: 'job',
});

function getJobSerial(installationId: string): string | null {
  return getRecord(jobStore, installationId)?.terminalSerial ?? null;
}

export function getTerminalSnapshot(installationId: string): TerminalSnapshot | null {
  const snapshot = getRecord(terminalSnapshotStore, installationId);
  return snapshot?.jobSerial === getJobSerial(installationId) ? snapshot : null;
}

/** A terminal that reports no serial matches only if the job's snapshot was taken from it. */
export function getTerminalMatch(installationId: string): TerminalMatch {
  const { linkState, identity } = useLinkStore.getState();
  if (linkState !== 'connected' || !identity) {
    return 'disconnected';
  }
  if (isOtherSerial(identity.serial, getJobSerial(installationId))) {
    return 'otherTerminal';
  }
  const isSnapshotSource =
    getTerminalSnapshot(installationId)?.terminalId === getSettings().lastTerminalId;
  return identity.serial !== null || isSnapshotSource ? 'matching' : 'unconfirmed';
}

function stageSnapshot(
  transaction: Transaction,
  installationId: string,
  isConfirmed: boolean,
): void {
  const { identity, reading } = useLinkStore.getState();
  const jobSerial = getJobSerial(installationId);
  const match = getTerminalMatch(installationId);
  const isJobTerminal = match === 'matching' || (match === 'unconfirmed' && isConfirmed);
  if (isJobTerminal && jobSerial !== null && identity && reading) {
    const terminalId = getSettings().lastTerminalId;
    transaction.putRecord(terminalSnapshotStore, installationId, {
      jobSerial,
      terminalId,
      identity,
      reading,
    });
  }
}

/** Keeps the previous snapshot unless the job's own terminal is connected. */
export function refreshTerminalSnapshot(installationId: string): Promise<void> {
  return runTransaction((transaction) => stageSnapshot(transaction, installationId, false));
}

/** The installer states that the connected terminal, which reports no serial, is the job's. */
export function confirmJobTerminal(installationId: string): Promise<void> {
  return runTransaction((transaction) => {
    stageSnapshot(transaction, installationId, true);
    stageReportUpdate(transaction, installationId);
  });
}

/** Call when `run` finishes. Never rejects: the report refreshes the snapshot itself too. */
export function saveRunSnapshot({ installationId, checks }: CommissioningRun): Promise<void> {
  const isConfirmed = checks.some(({ id, status }) => id === 'terminal' && status === 'passed');
  return runTransaction((transaction) =>
    stageSnapshot(transaction, installationId, isConfirmed),
  ).catch(noop);
}
