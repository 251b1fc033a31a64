import { difference } from 'es-toolkit';
import {
  createPhotoFields,
  insertPhoto,
  listPhotos,
  shiftPhoto,
} from '../../domain/report/reportPhotos';
import { createId } from '../../services/crypto.service';
import { compressPhoto, PHOTO_MIME } from '../../services/media/photo.service';
import {
  MAX_PHOTO_COUNT,
  type PhotoDetails,
  type PhotoRequest,
  type ReportPhoto,
} from '../../types/report.types';
import { createMediaKey, deleteUnreferencedMedia } from '../media/mediaQueueStore';
import { saveMediaWithRecords } from '../media/mediaTransaction';
import { runTransaction, type Transaction } from '../records/transaction';
import { getReport, stageReportUpdate } from './reportStore';

type PhotoUpdate = (photos: ReportPhoto[]) => ReportPhoto[];

/** Returns the keys that the report no longer names, to be deleted after the commit. */
function stagePhotos(
  transaction: Transaction,
  installationId: string,
  getNextPhotos: PhotoUpdate,
): string[] {
  const previousKeys = getReport(installationId).photoKeys;
  const { photoKeys } = stageReportUpdate(transaction, installationId, (report) =>
    createPhotoFields(getNextPhotos(listPhotos(report))),
  );
  return difference(previousKeys, photoKeys);
}

async function updatePhotos(installationId: string, getNextPhotos: PhotoUpdate): Promise<void> {
  const removedKeys = await runTransaction((transaction) =>
    stagePhotos(transaction, installationId, getNextPhotos),
  );
  await deleteUnreferencedMedia(removedKeys);
}

/** How many photos `request` can store. A retake always has room for one. */
export function getPhotoCapacity({ installationId, replacedId }: PhotoRequest): number {
  return replacedId === null ? MAX_PHOTO_COUNT - getReport(installationId).photoKeys.length : 1;
}

export async function savePhoto(request: PhotoRequest, sourceUri: string): Promise<void> {
  const { installationId, origin, subject, replacedId } = request;
  const id = replacedId ?? createId();
  const key = createMediaKey('photos', 'jpg');
  const { bytes, widthPx, heightPx } = await compressPhoto(sourceUri);
  const photo = { id, key, subject, caption: '', origin, widthPx, heightPx, addedAt: Date.now() };
  const replacedKeys = await saveMediaWithRecords({ key, mime: PHOTO_MIME, bytes }, (transaction) =>
    stagePhotos(transaction, installationId, (photos) => insertPhoto(photos, photo)),
  );
  await deleteUnreferencedMedia(replacedKeys);
}

export function updatePhotoDetails(
  installationId: string,
  photoId: string,
  changes: Partial<Pick<PhotoDetails, 'subject' | 'caption'>>,
): Promise<void> {
  return updatePhotos(installationId, (photos) =>
    photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  );
}

export function movePhoto(installationId: string, photoId: string, offset: -1 | 1): Promise<void> {
  return updatePhotos(installationId, (photos) => shiftPhoto(photos, photoId, offset));
}

export function removePhoto(installationId: string, photoId: string): Promise<void> {
  return updatePhotos(installationId, (photos) => photos.filter(({ id }) => id !== photoId));
}
