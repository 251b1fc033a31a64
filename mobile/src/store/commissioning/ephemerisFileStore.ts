import { difference, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { useStore } from 'zustand';
import { getUrlFileName } from '../../domain/ephemeris/downloadUrl';
import { readEphemeris } from '../../domain/ephemeris/ephemerisReader';
import { UserFacingError } from '../../domain/errors';
import { computeSha256Hex } from '../../services/crypto.service';
import { downloadEphemerisBytes } from '../../services/ephemeris/ephemerisDownload.service';
import { pickEphemerisDocument } from '../../services/ephemeris/ephemerisPicker.service';
import { shareBytesAsFile } from '../../services/media/fileSharing.service';
import { ephemerisFileSchema, type EphemerisFile } from '../../types/ephemeris.types';
import {
  BINARY_MIME,
  createMediaKey,
  deleteUnreferencedMedia,
  readMedia,
} from '../media/mediaQueueStore';
import { saveMediaWithRecords } from '../media/mediaTransaction';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';

const RECORD_ID = 'recent';
/** Earlier files are kept so that a wrong pick, with no internet, does not lose the right one. */
const MAX_FILE_COUNT = 3;
const NO_FILES: EphemerisFile[] = [];

function listMediaKeys(files: EphemerisFile[]): string[] {
  return files.map(({ mediaKey }) => mediaKey);
}

const ephemerisFileStore = createRecordStore({
  name: 'ephemerisFiles',
  version: 1,
  schema: z.array(ephemerisFileSchema),
  scope: 'account',
  listMediaKeys,
});

/** The selected file comes first. */
export function getEphemerisFiles(): EphemerisFile[] {
  return getRecord(ephemerisFileStore, RECORD_ID) ?? NO_FILES;
}

export function useEphemerisFiles(): EphemerisFile[] {
  return useStore(ephemerisFileStore, getEphemerisFiles);
}

/** Returns the media keys of the files that drop off the list. */
function stageSelection(transaction: Transaction, file: EphemerisFile): string[] {
  const previousFiles = getEphemerisFiles();
  const files = uniqBy([file, ...previousFiles], ({ sha256 }) => sha256).slice(0, MAX_FILE_COUNT);
  transaction.putRecord(ephemerisFileStore, RECORD_ID, files);
  return difference(listMediaKeys(previousFiles), listMediaKeys(files));
}

/** `file` is one of `getEphemerisFiles()`. */
export async function selectEphemerisFile(file: EphemerisFile): Promise<void> {
  await runTransaction((transaction) => stageSelection(transaction, file));
}

/** Throws a `UserFacingError`, and keeps the selection, when the reader rejects `content`. */
export async function importEphemerisFile(
  fileName: string,
  content: Uint8Array,
  sourceUrl: string | null,
): Promise<void> {
  const { summary, bytes } = readEphemeris(content);
  const mediaKey = createMediaKey('ephemeris', 'dat');
  const sha256 = await computeSha256Hex(bytes);
  const file = { fileName, sizeBytes: bytes.length, mediaKey, sha256, summary, sourceUrl };
  const unusedKeys = await saveMediaWithRecords(
    { key: mediaKey, mime: BINARY_MIME, bytes },
    (transaction) => stageSelection(transaction, file),
  );
  await deleteUnreferencedMedia(unusedKeys);
}

export async function pickEphemerisFile(): Promise<void> {
  const pickedFile = await pickEphemerisDocument();
  if (pickedFile) {
    await importEphemerisFile(pickedFile.fileName, pickedFile.bytes, null);
  }
}

export async function downloadEphemerisFile(url: string): Promise<void> {
  const session = getRecordSession();
  const bytes = await downloadEphemerisBytes(url);
  assertSessionIsCurrent(session);
  await importEphemerisFile(getUrlFileName(url), bytes, url);
}

export async function readEphemerisFile({ mediaKey }: EphemerisFile): Promise<Uint8Array> {
  const bytes = await readMedia(mediaKey);
  if (!bytes) {
    throw new UserFacingError('The file is no longer on this phone. Choose or download it again.');
  }
  return bytes;
}

/** The share sheet can save the file where a browser can upload it from. */
export async function shareEphemerisFile(file: EphemerisFile): Promise<void> {
  const fileName = file.fileName.replace(/[^\w.-]/g, '_');
  await shareBytesAsFile(fileName, await readEphemerisFile(file), BINARY_MIME);
}
