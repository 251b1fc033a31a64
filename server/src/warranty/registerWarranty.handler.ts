import { defineCallable } from '../callable/defineCallable';
import { getWarrantyCollection } from '../database';
import { assertWarrantyQuota } from '../quota/quota';

export const registerWarranty = defineCallable(
  'registerWarranty',
  async ({ userId, warrantyId, ...warranty }) => {
    const collection = getWarrantyCollection(userId);
    const reference = collection.doc(warrantyId);
    await collection.firestore.runTransaction(async (transaction) => {
      const storedWarranty = (await transaction.get(reference)).data();
      if (!storedWarranty) {
        const { count } = (await transaction.get(collection.count())).data();
        assertWarrantyQuota(count);
        transaction.create(reference, { ...warranty, registeredAt: Date.now() });
      } else if (warranty.revision > storedWarranty.revision) {
        transaction.update(reference, warranty);
      }
    });
    return { id: warrantyId };
  },
);
