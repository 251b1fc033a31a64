import { noop, range } from 'es-toolkit';
import { z } from 'zod';
import {
  createMemoryRecordBackends,
  failAfterWrites,
} from '../../../../test/support/memoryRecordBackends';
import { openRecordsService } from './records.service';

const NOTE = { name: 'note', version: 1, schema: z.string() };
const NOTE_KEY = 'record.owner.note.a';

let backends;
let onUnreadableRecord;

const openRecords = (ownerId = 'owner') =>
  openRecordsService(backends, ownerId, onUnreadableRecord);

function saveNotes(records, notes) {
  return records.commitChanges(
    Object.entries(notes).map(([id, value]) => ({ kind: NOTE, id, value })),
  );
}

async function readNotesAfterRestart(ownerId?: string) {
  return Object.fromEntries(await (await openRecords(ownerId)).readRecords(NOTE));
}

beforeEach(async () => {
  backends = createMemoryRecordBackends();
  onUnreadableRecord = jest.fn();
  await saveNotes(await openRecords(), { a: 'first' });
});

test('a saved record outlives a restart', async () => {
  expect(await readNotesAfterRestart()).toEqual({ a: 'first' });
});

test('a deleted record is not restored from its file copy', async () => {
  await saveNotes(await openRecords(), { a: undefined });
  expect(await readNotesAfterRestart()).toEqual({});
});

test.each(['other', 'own', 'owner.note'])(
  'owner "%s" sees none of the records',
  async (ownerId) => {
    expect(await readNotesAfterRestart(ownerId)).toEqual({});
  },
);

test.each(['entries', 'files'])('wiped %s are restored from the other copy', async (copy) => {
  backends[copy].clear();
  expect(await readNotesAfterRestart()).toEqual({ a: 'first' });
  expect(backends.entries).toEqual(backends.files);
});

test('a corrupt entry is read from its file copy', async () => {
  backends.entries.set(NOTE_KEY, '{"vers');
  expect(await readNotesAfterRestart()).toEqual({ a: 'first' });
});

describe.each([
  ['corrupt', '{"vers'],
  ['newerVersion', '{"version":2,"id":"a","value":{"text":"later"}}'],
])('a %s record', (cause, text) => {
  beforeEach(() => {
    backends.entries.set(NOTE_KEY, text);
    backends.files.set(NOTE_KEY, text);
  });

  test('is reported and left out', async () => {
    expect(await readNotesAfterRestart()).toEqual({});
    expect(onUnreadableRecord).toHaveBeenCalledWith({ key: NOTE_KEY, cause, text });
  });

  test.each(['replacement', undefined])(
    'is preserved when %s is written to its id',
    async (value) => {
      await saveNotes(await openRecords(), { a: value });
      expect([...backends.files.values()]).toContain(text);
    },
  );
});

test('a failed read rejects instead of returning no records', async () => {
  backends.keyValueStore.multiGet = () => Promise.reject(new Error('I/O error'));
  await expect(readNotesAfterRestart()).rejects.toThrow('I/O error');
});

test.each([
  ['does not match the schema', 42],
  ['is too large to read back', 'x'.repeat(700_000)],
])('a value that %s is rejected', async (_reason, value) => {
  await expect(saveNotes(await openRecords(), { a: value })).rejects.toThrow();
  expect(await readNotesAfterRestart()).toEqual({ a: 'first' });
});

describe.each(range(9))('when the disk fails after %d writes of a batch', (writeCount) => {
  let records;
  let isSaved;

  beforeEach(async () => {
    records = await openRecords();
    backends.beforeWrite = failAfterWrites(writeCount);
    isSaved = await saveNotes(records, { a: 'second', b: 'second' }).then(
      () => true,
      () => false,
    );
  });

  test('a restart shows all of the batch or, if it was rejected, possibly none', async () => {
    const allowedOutcomes = [{ a: 'second', b: 'second' }, ...(isSaved ? [] : [{ a: 'first' }])];
    expect(allowedOutcomes).toContainEqual(await readNotesAfterRestart());
  });

  test('the batch never overwrites a later save', async () => {
    backends.beforeWrite = noop;
    await saveNotes(records, { a: 'third' });
    expect(await readNotesAfterRestart()).toEqual(
      isSaved ? { a: 'third', b: 'second' } : { a: 'third' },
    );
  });
});
