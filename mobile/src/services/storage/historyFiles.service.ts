import { attempt, range } from 'es-toolkit';
import { historyPointSchema, type HistoryPoint } from '../../types/history.types';
import type { TerminalRecord } from '../../types/link.types';
import { getPorts } from '../ports.service';

// A terminal's history is a ring of JSON Lines files, so an append rewrites one small file.

const POINTS_PER_FILE = 120;

/** 24 hours at the shortest statistics interval. */
export const MAX_SAVED_POINT_COUNT = 8640;

type HistoryLocation = Pick<TerminalRecord, 'id' | 'userId' | 'savedPointCount'>;

/** One more than `pointCount` fills, because the newest file is only partly full. */
function getFileCount(pointCount: number): number {
  return Math.ceil(pointCount / POINTS_PER_FILE) + 1;
}

function getFileKey({ id, userId }: HistoryLocation, fileIndex: number): string {
  return `${userId}/readings/${id}.${fileIndex % getFileCount(MAX_SAVED_POINT_COUNT)}.jsonl`;
}

/** The files that hold the newest `pointCount` points, oldest first. */
export function listHistoryFileKeys(
  location: HistoryLocation,
  pointCount = MAX_SAVED_POINT_COUNT,
): string[] {
  const endIndex = Math.ceil(location.savedPointCount / POINTS_PER_FILE);
  const startIndex = Math.max(endIndex - getFileCount(pointCount), 0);
  return range(startIndex, endIndex).map((fileIndex) => getFileKey(location, fileIndex));
}

async function readFileText(key: string): Promise<string> {
  const bytes = await getPorts().mediaStore.get(key);
  return bytes ? new TextDecoder().decode(bytes) : '';
}

/** Skips corrupt lines. */
function parsePoints(text: string): HistoryPoint[] {
  return text
    .split('\n')
    .filter(Boolean)
    .flatMap((line) => attempt(() => historyPointSchema.parse(JSON.parse(line)))[1] ?? []);
}

/** The caller increments `savedPointCount` afterwards, and runs one append at a time. */
export async function appendHistoryPoint(
  location: HistoryLocation,
  point: HistoryPoint,
): Promise<void> {
  const key = getFileKey(location, Math.floor(location.savedPointCount / POINTS_PER_FILE));
  const isNewFile = location.savedPointCount % POINTS_PER_FILE === 0;
  const text = `${isNewFile ? '' : await readFileText(key)}${JSON.stringify(point)}\n`;
  await getPorts().mediaStore.put(key, new TextEncoder().encode(text), 'application/jsonl');
}

/** The newest `pointCount` saved points, in time order. */
export async function readHistoryPoints(
  location: HistoryLocation,
  pointCount = MAX_SAVED_POINT_COUNT,
): Promise<HistoryPoint[]> {
  const texts = await Promise.all(listHistoryFileKeys(location, pointCount).map(readFileText));
  return texts
    .flatMap(parsePoints)
    .slice(-pointCount)
    .sort((first, second) => first.at - second.at);
}
