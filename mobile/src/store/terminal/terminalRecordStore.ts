import { orderBy } from 'es-toolkit';
import { isSameTerminal } from '../../domain/readings/terminalMatching';
import { createId } from '../../services/crypto.service';
import { getPorts } from '../../services/ports.service';
import { listHistoryFileKeys } from '../../services/storage/historyFiles.service';
import { terminalRecordSchema, type TerminalRecord } from '../../types/link.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import { getRecordSession } from '../records/recordSession';
import { createRecordStore, listRecords } from '../records/recordStore';
import { runTransaction } from '../records/transaction';

const MAX_TERMINAL_COUNT = 50;

export const terminalRecordStore = createRecordStore({
  name: 'terminal',
  version: 1,
  schema: terminalRecordSchema,
  scope: 'account',
  listMediaKeys: (record) => listHistoryFileKeys(record),
});

/** Continues the saved record of the same terminal, if there is one. */
export function buildTerminalRecord(
  identity: TerminalIdentity,
  ipAddress: string,
  ssid: string | null,
): TerminalRecord {
  const observation = { ...identity, ipAddress, ssid, lastSeen: Date.now() };
  const saved = listRecords(terminalRecordStore).find((record) =>
    isSameTerminal(record, observation),
  );
  return {
    ...observation,
    id: saved?.id ?? identity.serial ?? createId(),
    userId: getRecordSession().userId,
    savedPointCount: saved?.savedPointCount ?? 0,
  };
}

/** Also evicts the least recently seen terminals, with their history, beyond the limit. */
export async function saveTerminalRecord(record: TerminalRecord): Promise<void> {
  const evictedRecords = await runTransaction((transaction) => {
    const otherRecords = listRecords(terminalRecordStore).filter(({ id }) => id !== record.id);
    const excessRecords = orderBy(otherRecords, ['lastSeen'], ['desc']).slice(
      MAX_TERMINAL_COUNT - 1,
    );
    excessRecords.forEach(({ id }) => transaction.deleteRecord(terminalRecordStore, id));
    transaction.putRecord(terminalRecordStore, record.id, record);
    return excessRecords;
  });
  const fileKeys = evictedRecords.flatMap((evicted) => listHistoryFileKeys(evicted));
  await Promise.allSettled(fileKeys.map((key) => getPorts().mediaStore.delete(key)));
}
