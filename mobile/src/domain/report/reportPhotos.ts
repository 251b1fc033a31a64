import { difference, intersection, omit } from 'es-toolkit';
import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import {
  photoSubjectSchema,
  type PhotoDetails,
  type PhotoSubject,
  type Report,
  type ReportPhoto,
} from '../../types/report.types';

type PhotoFields = Pick<Report, 'photoKeys' | 'photoDetailsByKey'>;

export function listPhotos({ photoKeys, photoDetailsByKey }: PhotoFields): ReportPhoto[] {
  return photoKeys.flatMap((key) => {
    const details = photoDetailsByKey[key];
    return details ? [{ ...details, key }] : [];
  });
}

export function createPhotoFields(photos: readonly ReportPhoto[]): PhotoFields {
  return {
    photoKeys: photos.map(({ key }) => key),
    photoDetailsByKey: Object.fromEntries(photos.map((photo) => [photo.key, omit(photo, ['key'])])),
  };
}

/** A retake keeps the index, subject and caption of the photo with its id. Others go last. */
export function insertPhoto(photos: readonly ReportPhoto[], newPhoto: ReportPhoto): ReportPhoto[] {
  if (!photos.some(({ id }) => id === newPhoto.id)) {
    return [...photos, newPhoto];
  }
  return photos.map((photo) =>
    photo.id === newPhoto.id
      ? { ...newPhoto, subject: photo.subject, caption: photo.caption }
      : photo,
  );
}

export function shiftPhoto(
  photos: readonly ReportPhoto[],
  photoId: string,
  offset: -1 | 1,
): ReportPhoto[] {
  const shiftedPhotos = [...photos];
  const index = photos.findIndex(({ id }) => id === photoId);
  if (index >= 0) {
    shiftedPhotos.splice(Math.max(index + offset, 0), 0, ...shiftedPhotos.splice(index, 1));
  }
  return shiftedPhotos;
}

export function listMissingSubjects(photos: readonly PhotoDetails[]): PhotoSubject[] {
  return difference(
    photoSubjectSchema.options,
    photos.flatMap(({ subject }) => subject ?? []),
  );
}

/** The first missing subject after `subject`. Skipped subjects are not suggested again. */
export function getNextSubject(
  photos: readonly PhotoDetails[],
  subject: PhotoSubject | null,
): PhotoSubject | null {
  const subjects = photoSubjectSchema.options;
  const laterSubjects = subject ? subjects.slice(subjects.indexOf(subject) + 1) : [];
  return intersection(laterSubjects, listMissingSubjects(photos))[0] ?? null;
}

export function getPhotoTitle({ subject }: PhotoDetails, index: number): string {
  return subject ? `${index + 1}. ${PHOTO_SUBJECTS[subject].label}` : `Photo ${index + 1}`;
}
