import type { WarrantyFields } from '@boresight/shared/cloudApi';
import { createOutboxItem, requeueItem } from '../domain/outbox/deliveryState';
import { applySerialChange } from '../domain/warranty/serialChange';
import { createId } from '../services/crypto.service';
import { warrantySchema, type Warranty } from '../types/outbox.types';
import { createRecordStore, listRecords } from './records/recordStore';
import { saveRecord, updateRecord, type Transaction } from './records/transaction';

export const warrantyStore = createRecordStore({
  name: 'warranty',
  version: 1,
  schema: warrantySchema,
  scope: 'account',
});

export async function queueWarranty(
  fields: WarrantyFields,
  installationId: string | null,
): Promise<Warranty> {
  const item = createOutboxItem(createId(), Date.now());
  const warranty = { ...item, ...fields, installationId, changedSerial: null };
  await saveRecord(warrantyStore, warranty.id, warranty);
  return warranty;
}

/** The id is kept, so the server corrects a registration that it already has. */
export function editWarranty(warranty: Warranty, fields: WarrantyFields): Promise<Warranty> {
  return updateRecord(warrantyStore, warranty.id, (latestWarranty = warranty) =>
    requeueItem({ ...latestWarranty, ...fields, changedSerial: null }),
  );
}

/** Updates the job's unsent warranties for `previousSerial`, and flags the sent ones. */
export function stageWarrantySerialChange(
  transaction: Transaction,
  installationId: string,
  previousSerial: string,
  serial: string,
): void {
  // Matching the committed records lets two calls in one transaction swap a pair's serials.
  for (const warranty of listRecords(warrantyStore)) {
    const jobSerial = warranty.changedSerial ?? warranty.serial;
    if (warranty.installationId === installationId && jobSerial === previousSerial) {
      transaction.putRecord(warrantyStore, warranty.id, applySerialChange(warranty, serial));
    }
  }
}
