import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Without these the Admin SDK would look for a real project.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('The emulator hosts are unset: run these tests with "npm run test:cloud"');
}

const app = initializeApp();

export const adminAuth = getAuth(app);
export const database = getFirestore(app);

export async function listDocuments(collectionPath: string) {
  const { docs } = await database.collection(collectionPath).get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

afterAll(async () => {
  await database.terminate();
  await deleteApp(app);
});
