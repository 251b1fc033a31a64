import { mergeMeasurements } from '../../domain/readings/alignmentMeasurement';
import { DEFAULT_LEVEL_TARGET } from '../../domain/readings/levelRule';
import {
  alignmentSchema,
  type Alignment,
  type AlignmentMeasurement,
  type LteVerdict,
} from '../../types/alignment.types';
import { stageJobUpdate } from '../jobs/jobStore';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';

const DEFAULT_ALIGNMENT: Alignment = {
  target: DEFAULT_LEVEL_TARGET,
  level: null,
  heading: null,
  measuredAt: null,
  lteVerdict: 'notMeasured',
  lteCheckedAt: null,
};

export const alignmentStore = createRecordStore({
  name: 'alignment',
  version: 1,
  schema: alignmentSchema,
  scope: 'job',
});

/** The job's records must be loaded. A job with no record has the defaults. */
export function getAlignment(installationId: string): Alignment {
  return getRecord(alignmentStore, installationId) ?? DEFAULT_ALIGNMENT;
}

export function updateAlignment(
  installationId: string,
  changes: Partial<Alignment>,
): Promise<void> {
  return runTransaction((transaction) => {
    const alignment = { ...getAlignment(installationId), ...changes };
    transaction.putRecord(alignmentStore, installationId, alignment);
    stageJobUpdate(transaction, installationId, {});
  });
}

/** A part that was not measured keeps its saved value. */
export async function saveMeasurement(
  installationId: string,
  measurement: AlignmentMeasurement,
): Promise<void> {
  if (measurement.level || measurement.heading) {
    const merged = mergeMeasurements(measurement, getAlignment(installationId));
    await updateAlignment(installationId, { ...merged, measuredAt: Date.now() });
  }
}

/** `notMeasured` never replaces an earlier verdict. */
export async function saveLteVerdict(
  installationId: string,
  lteVerdict: LteVerdict,
): Promise<void> {
  if (lteVerdict !== 'notMeasured') {
    await updateAlignment(installationId, { lteVerdict, lteCheckedAt: Date.now() });
  }
}

/** What one terminal reported says nothing about another. The job's records must be loaded. */
export function stageTerminalMeasurementRemoval(
  transaction: Transaction,
  installationId: string,
): void {
  const alignment = transaction.getRecord(alignmentStore, installationId);
  if (alignment) {
    const level = alignment.level?.source === 'phone' ? alignment.level : null;
    const heading = alignment.heading?.source === 'phone' ? alignment.heading : null;
    transaction.putRecord(alignmentStore, installationId, {
      ...DEFAULT_ALIGNMENT,
      target: alignment.target,
      level,
      heading,
      measuredAt: level || heading ? alignment.measuredAt : null,
    });
  }
}
