import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { RecordKind, UnreadableRecord } from '../../types/record.types';

// Android's SQLite cursor window limits a value to about 2 MB. A character takes up to 3 bytes.
const MAX_RECORD_LENGTH = 600_000;

const envelopeSchema = z.object({ version: z.number(), id: z.string(), value: z.unknown() });

export type DecodedRecord<Value> =
  | { isReadable: true; id: string; value: Value }
  | { isReadable: false; cause: UnreadableRecord['cause'] };

export function decodeRecord<Value>(kind: RecordKind<Value>, text: string): DecodedRecord<Value> {
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)));
  if (envelope && envelope.version > kind.version) {
    return { isReadable: false, cause: 'newerVersion' };
  }
  const result = kind.schema.safeParse(envelope?.value);
  return envelope && result.success
    ? { isReadable: true, id: envelope.id, value: result.data }
    : { isReadable: false, cause: 'corrupt' };
}

/** Validates first, because a value that cannot be decoded must never be reported as saved. */
export function encodeRecord<Value>(kind: RecordKind<Value>, id: string, value: Value): string {
  const text = JSON.stringify({ version: kind.version, id, value: kind.schema.parse(value) });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new RangeError(
      `Record ${kind.name}/${id} has length ${text.length}, over ${MAX_RECORD_LENGTH}`,
    );
  }
  return text;
}

/** Escapes `segment` reversibly, so that a key is also a valid file name. */
export function encodeKeySegment(segment: string): string {
  return segment.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
