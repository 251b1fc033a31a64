import { difference } from 'es-toolkit';
import {
  createPhotoFields,
  insertPhoto,
  listPhotos,
  shiftPhoto,
} from '../domain/report/reportPhotos';
import { createId } from '../services/crypto.service';
import { compressPhoto, PHOTO_MIME } from '../services/photo.service';
import {
  MAX_PHOTO_COUNT,
  type PhotoDetails,
  type PhotoRequest,
  type ReportPhoto,
} from '../types/report.types';
import { createMediaKey, deleteMedia, saveMedia } from './mediaQueueStore';
import { getReport, updateReport } from './reportStore';

/** A file is deleted only after the record that no longer names it is on disk. */
async function updatePhotos(
  installationId: string,
  getNextPhotos: (photos: ReportPhoto[]) => ReportPhoto[],
): Promise<void> {
  let previousKeys: string[] = [];
  const { photoKeys } = await updateReport(installationId, (report) => {
    previousKeys = report.photoKeys;
    return createPhotoFields(getNextPhotos(listPhotos(report)));
  });
  await Promise.allSettled(difference(previousKeys, photoKeys).map(deleteMedia));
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
  await saveMedia({ key, mime: PHOTO_MIME, bytes });
  await updatePhotos(installationId, (photos) => insertPhoto(photos, photo));
}

export function describePhoto(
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
