import { attempt, noop, union } from 'es-toolkit';
import { z } from 'zod';
import type { MirroredStorage } from './mirroredStorage.service';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** Text by key. Null deletes the key. */
export type WriteBatch = Map<string, string | null>;

export interface JournaledStorage extends Omit<MirroredStorage, 'writeText'> {
  /** Atomic: after a crash, either every write of `batch` is visible or none is. */
  writeBatch(batch: WriteBatch): Promise<void>;
}

function parseJournal(text: string | null): WriteBatch | null {
  const [, entries] = attempt(() => journalSchema.parse(JSON.parse(text ?? '')));
  return entries && new Map(entries);
}

/** A write-ahead journal. A batch is durable once it is stored under `journalKey`. */
export async function openJournaledStorage(
  storage: MirroredStorage,
  journalKey: string,
): Promise<JournaledStorage> {
  const journalText = (await storage.readTexts([journalKey])).get(journalKey);
  let mayHaveJournal = journalText !== undefined;
  let pendingBatch: WriteBatch = new Map();
  if (journalText !== undefined) {
    pendingBatch =
      parseJournal(journalText) ??
      parseJournal(await storage.readFileCopy(journalKey)) ??
      new Map();
  }

  async function applyBatch(batch: WriteBatch): Promise<void> {
    for (const [key, text] of batch) {
      await storage.writeText(key, text);
    }
  }

  async function flushJournal(): Promise<void> {
    if (mayHaveJournal) {
      await applyBatch(pendingBatch);
      await storage.writeText(journalKey, null);
      pendingBatch = new Map();
      mayHaveJournal = false;
    }
  }

  async function writeBatch(batch: WriteBatch): Promise<void> {
    // A journal replayed later would overwrite this batch.
    await flushJournal();
    if (batch.size <= 1) {
      return applyBatch(batch);
    }
    mayHaveJournal = true;
    await storage.writeText(journalKey, JSON.stringify([...batch]));
    pendingBatch = batch;
    // If the flush fails, reads overlay `pendingBatch` and the next write flushes again.
    await flushJournal().catch(noop);
  }

  async function readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = await storage.readTexts(keys.filter((key) => !pendingBatch.has(key)));
    for (const [key, text] of pendingBatch) {
      if (text !== null && keys.includes(key)) {
        texts.set(key, text);
      }
    }
    return texts;
  }

  return {
    listKeys: () => union(storage.listKeys(), [...pendingBatch.keys()]),
    readTexts,
    readFileCopy: storage.readFileCopy,
    writeBatch,
  };
}
