import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { getUserMessage, UserFacingError } from '../../domain/errors';
import { getReducedSize } from '../../domain/report/photoSize';
import { getPorts } from '../ports.service';

export const PHOTO_MIME = 'image/jpeg';

const JPEG_QUALITY = 0.7;
const PICK_FAILURE_MESSAGE =
  'A chosen file is not a photo, or is not downloaded to this phone. Choose again without it.';

export interface PickedPhoto {
  uri: string;
  fileName: string | null;
}

interface CompressedPhoto {
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export class UnreadablePhotoError extends UserFacingError {
  constructor() {
    super('This file is damaged or is not a photo. Choose another, or take it again.');
  }
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
}

/** Resolves to an empty list when cancelled. Some Android pickers ignore `maxCount`. */
export async function pickLibraryPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  }).catch((error: unknown) => {
    // The picker rejects the whole selection when it cannot read one item.
    throw new UserFacingError(getUserMessage(error, PICK_FAILURE_MESSAGE));
  });
  return listPickedPhotos(result);
}

/** Opens the system's camera, once its permission is granted. Resolves to an empty list when cancelled. */
export async function takeCameraPhoto(): Promise<PickedPhoto[]> {
  return listPickedPhotos(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** The result of a picker that was open when Android killed the app. It is returned only once. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? listPickedPhotos(result) : [];
}

/**
 * Returns an upright JPEG of at most 1600 px. Re-encoding drops all metadata, GPS included.
 * A decoded 12-megapixel photo takes 48 MB, so await each call before the next.
 */
export async function compressPhoto(uri: string): Promise<CompressedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let reduced: ImageRef | undefined;
  try {
    // A picker can report the size before EXIF rotation, so the decoded image is measured.
    original = await context.renderAsync().catch(() => {
      throw new UnreadablePhotoError();
    });
    const reducedSize = getReducedSize(original);
    reduced = reducedSize ? await context.resize(reducedSize).renderAsync() : undefined;
    const jpeg = await (reduced ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const bytes = await getPorts().files.readBytes(jpeg.uri);
    return { bytes, widthPx: jpeg.width, heightPx: jpeg.height };
  } finally {
    reduced?.release();
    original?.release();
    context.release();
  }
}
