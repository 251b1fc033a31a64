import { warrantyFieldsSchema, type WarrantyFields } from '@boresight/shared/cloudApi';
import { createOutboxItem, requeueItem } from '../../domain/outbox/deliveryState';
import { applySerialChange } from '../../domain/warranty/serialChange';
import { callCloud } from '../../services/cloud/cloud.service';
import { createId } from '../../services/crypto.service';
import { warrantySchema, type Warranty } from '../../types/outbox.types';
import type { DeliveryContext } from '../outbox/itemDelivery';
import { createRecordStore, listRecords } from '../records/recordStore';
import { runTransaction, updateRecord, type Transaction } from '../records/transaction';

export const warrantyStore = createRecordStore({
  name: 'warranty',
  version: 1,
  schema: warrantySchema,
  scope: 'account',
});

/** One transaction, so the two antennas of a pair are saved together. */
export function queueWarranties(
  fieldsList: readonly WarrantyFields[],
  installationId: string | null,
): Promise<void> {
  return runTransaction((transaction) => {
    for (const fields of fieldsList) {
      const item = createOutboxItem(createId(), Date.now());
      const warranty = { ...item, ...fields, installationId, changedSerial: null };
      transaction.putRecord(warrantyStore, warranty.id, warranty);
    }
  });
}

/** The id is kept, so the server corrects a registration that it already has. */
export function editWarranty(warranty: Warranty, fields: WarrantyFields): Promise<Warranty> {
  return updateRecord(warrantyStore, warranty.id, (latestWarranty = warranty) =>
    requeueItem({ ...latestWarranty, ...fields, changedSerial: null }),
  );
}

/** Keeps a warranty that was sent in the meantime. */
export function discardWarranty(warrantyId: string): Promise<void> {
  return runTransaction((transaction) => {
    if (transaction.getRecord(warrantyStore, warrantyId)?.status !== 'sent') {
      transaction.deleteRecord(warrantyStore, warrantyId);
    }
  });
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

export async function sendWarranty(
  warranty: Warranty,
  { userId }: DeliveryContext,
): Promise<Warranty> {
  const { id: warrantyId, revision } = warranty;
  const fields = warrantyFieldsSchema.parse(warranty);
  await callCloud('registerWarranty', { userId, warrantyId, revision, ...fields });
  return warranty;
}
