import { hash } from 'node:crypto';
import {
  getReportCollection,
  getRetainedWarrantyCollection,
  getUserReference,
  getWarrantyCollection,
} from '../database';
import { replaceWithTombstone } from '../reports/report.service';

const WARRANTY_BATCH_SIZE = 200;
const REPORT_BATCH_SIZE = 10;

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

async function deleteReports(userId: string): Promise<void> {
  const query = getReportCollection(userId).limit(REPORT_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(page.docs.map(({ ref }) => replaceWithTombstone(ref)));
    await Promise.all(page.docs.map(({ ref }) => ref.delete()));
  }
}

/** Idempotent, and safe to repeat after an interruption. */
export async function purgeAccountData(userId: string): Promise<void> {
  await deleteReports(userId);
  await retainWarranties(userId);
  await getUserReference(userId).delete();
}
