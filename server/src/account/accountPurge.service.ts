import { hash } from 'node:crypto';
import {
  getReportCollection,
  getRetainedWarrantyCollection,
  getUserReference,
  getWarrantyCollection,
} from '../database';
import { replaceWithTombstone } from '../reports/report.service';

const WARRANTY_BATCH_SIZE = 200;

/** Moves the customers' warranties to a collection that does not identify the installer. */
async function retainWarranties(userId: string): Promise<void> {
  const query = getWarrantyCollection(userId).limit(WARRANTY_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = query.firestore.batch();
    for (const warranty of page.docs) {
      const { serial, installDate, site, company, registeredAt } = warranty.data();
      // Deterministic, so two concurrent purges write one document. Two users cannot collide.
      const retainedId = hash('sha256', warranty.ref.path);
      batch.set(getRetainedWarrantyCollection().doc(retainedId), {
        warrantyId: warranty.id,
        serial,
        installDate,
        site,
        company,
        registeredAt,
      });
      batch.delete(warranty.ref);
    }
    await batch.commit();
  }
}

/** Idempotent, and safe to repeat after an interruption. */
export async function purgeAccountData(userId: string): Promise<void> {
  for (const report of await getReportCollection(userId).listDocuments()) {
    await replaceWithTombstone(report);
    await report.delete();
  }
  await retainWarranties(userId);
  await getUserReference(userId).delete();
}
