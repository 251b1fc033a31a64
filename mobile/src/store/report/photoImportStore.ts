import { asyncNoop, noop } from 'es-toolkit';
import { create } from 'zustand';
import { getUserMessage } from '../../domain/errors';
import { formatCount } from '../../domain/format/units';
import {
  pickLibraryPhotos,
  recoverPickedPhotos,
  UnreadablePhotoError,
  type PickedPhoto,
} from '../../services/media/photo.service';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import { MAX_PHOTO_COUNT, photoRequestSchema, type PhotoRequest } from '../../types/report.types';
import { jobStore, loadJobRecords } from '../jobs/jobStore';
import { createRecordStore, getRecord } from '../records/recordStore';
import { deleteRecord, saveRecord } from '../records/transaction';
import { showDialog, showToast } from '../system/dialogStore';
import { getPhotoCapacity, savePhoto } from './photoEdits';

const PENDING_REQUEST_ID = 'current';
const PHOTO_LIMIT_MESSAGE = `A report holds ${MAX_PHOTO_COUNT} photos. Remove one to add another.`;

type ImportResult = 'saved' | 'overLimit' | 'unreadable' | 'cancelled';

/** Exists while the library is open, because Android can kill the app meanwhile. */
const pendingRequestStore = createRecordStore({
  name: 'pendingPhotoRequest',
  version: 1,
  schema: photoRequestSchema,
  scope: 'account',
});

export const usePhotoImportStore = create<{
  progress: { finishedCount: number; totalCount: number } | null;
}>(() => ({ progress: null }));

// One photo is decoded at a time, to bound memory.
const enqueueImport = createTaskQueue();

export function waitForPhotoImports(): Promise<void> {
  return enqueueImport(asyncNoop);
}

export function showPhotoLimitDialog(): void {
  void showDialog({ title: 'The report is full', message: PHOTO_LIMIT_MESSAGE, icon: 'image' });
}

/** A failed save keeps the source and offers to try again, so a full disk loses no photo. */
async function importPhoto(request: PhotoRequest, photo: PickedPhoto): Promise<ImportResult> {
  if (getPhotoCapacity(request) === 0) {
    return 'overLimit';
  }
  try {
    await savePhoto(request, photo.uri);
    return 'saved';
  } catch (error) {
    if (error instanceof UnreadablePhotoError) {
      return 'unreadable';
    }
    if (!getRecord(jobStore, request.installationId)) {
      // The job was deleted, or its user signed out.
      return 'cancelled';
    }
    const actionId = await showDialog({
      title: 'Could not save the photo',
      message: getUserMessage(error),
      tone: 'fault',
      actions: [{ id: 'retry', label: 'Retry' }],
      dismissLabel: 'Cancel',
    });
    return actionId === 'retry' ? importPhoto(request, photo) : 'cancelled';
  }
}

function showRefusedPhotos(photos: readonly PickedPhoto[], results: readonly ImportResult[]): void {
  const listNames = (result: ImportResult): string[] =>
    photos
      .filter((_photo, index) => results[index] === result)
      .map(({ fileName }) => fileName ?? 'unnamed photo');
  const unreadableNames = listNames('unreadable');
  const overLimitNames = listNames('overLimit');
  const refusedCount = unreadableNames.length + overLimitNames.length;
  const paragraphs = [
    unreadableNames.length > 0 &&
      `Damaged or not a photo: ${unreadableNames.join(', ')}. Choose another, or take it again.`,
    overLimitNames.length > 0 && PHOTO_LIMIT_MESSAGE,
  ];
  if (refusedCount > 0) {
    void showDialog({
      title: `${formatCount(refusedCount, 'photo was', 'photos were')} not added`,
      message: paragraphs.filter(Boolean).join('\n\n'),
      tone: 'caution',
    });
  }
}

/** Saves each photo that it can, tells the user about the rest, and returns the saved count. */
export function importPhotos(
  request: PhotoRequest,
  photos: readonly PickedPhoto[],
): Promise<number> {
  return enqueueImport(async () => {
    const results: ImportResult[] = [];
    for (const photo of photos) {
      usePhotoImportStore.setState({
        progress: { finishedCount: results.length, totalCount: photos.length },
      });
      results.push(await importPhoto(request, photo));
      if (results.includes('cancelled')) {
        break;
      }
    }
    usePhotoImportStore.setState({ progress: null });
    showRefusedPhotos(photos, results);
    return results.filter((result) => result === 'saved').length;
  });
}

function clearPendingRequest(): Promise<void> {
  return deleteRecord(pendingRequestStore, PENDING_REQUEST_ID).catch(noop);
}

export async function importFromLibrary(
  installationId: string,
  replacedId: string | null,
): Promise<void> {
  const request: PhotoRequest = { installationId, origin: 'library', subject: null, replacedId };
  const capacity = getPhotoCapacity(request);
  if (capacity === 0) {
    showPhotoLimitDialog();
    return;
  }
  await saveRecord(pendingRequestStore, PENDING_REQUEST_ID, request);
  const photos = await pickLibraryPhotos(capacity).finally(clearPendingRequest);
  await importPhotos(request, photos);
}

/** Finishes a pick that was open when the app was killed. */
export async function resumePendingImport(): Promise<void> {
  const request = getRecord(pendingRequestStore, PENDING_REQUEST_ID);
  if (!request) {
    return;
  }
  await loadJobRecords(request.installationId);
  const photos = await recoverPickedPhotos().finally(clearPendingRequest);
  const savedCount = await importPhotos(request, photos);
  if (savedCount > 0) {
    showToast(`${formatCount(savedCount, 'photo')} added to the report`);
  }
}
