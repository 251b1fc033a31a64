import { changeSector } from '../../domain/sky/skySurvey';
import {
  compressPhoto,
  PHOTO_MIME,
  recoverPickedPhotos,
  type PickedPhoto,
} from '../../services/media/photo.service';
import { sectorPhotoRequestSchema, type SectorPhotoRequest } from '../../types/blockage.types';
import { createMediaKey, saveMedia } from '../media/mediaQueueStore';
import { createRecordStore, getRecord } from '../records/recordStore';
import { deleteRecord, saveRecord } from '../records/transaction';
import { updateSky } from './skyEdits';

const REQUEST_ID = 'current';

const photoRequestStore = createRecordStore({
  name: 'sectorPhotoRequest',
  version: 1,
  schema: sectorPhotoRequestSchema,
  scope: 'account',
});

/** Returns the new photo's key. */
export async function saveSectorPhoto(bytes: Uint8Array): Promise<string> {
  const key = createMediaKey('photos', 'jpg');
  await saveMedia({ key, mime: PHOTO_MIME, bytes });
  return key;
}

/** The request is stored first, because Android may kill the app while the camera is open. */
export async function addSectorPhoto(
  request: SectorPhotoRequest,
  pickPhotos: () => Promise<PickedPhoto[]>,
): Promise<void> {
  await saveRecord(photoRequestStore, REQUEST_ID, request);
  try {
    const [photo] = await pickPhotos();
    if (photo) {
      const photoKey = await saveSectorPhoto((await compressPhoto(photo.uri)).bytes);
      await updateSky(request.target, (sky) => changeSector(sky, request.sectorId, { photoKey }));
    }
  } finally {
    await deleteRecord(photoRequestStore, REQUEST_ID);
  }
}

export async function recoverSectorPhoto(): Promise<void> {
  const request = getRecord(photoRequestStore, REQUEST_ID);
  if (request) {
    await addSectorPhoto(request, recoverPickedPhotos);
  }
}
