import { once } from 'es-toolkit';
import { LOG_SAMPLES } from '../samples/logSamples';

interface TerminalLog {
  name: string;
  modifiedAt: number;
  bytes: Buffer;
}

/** Built at the first request, since most runs never read a log. */
export const getTerminalLogs = once((): TerminalLog[] => {
  const modifiedAt = Date.now();
  return LOG_SAMPLES.map(({ name, createText }) => ({
    name,
    modifiedAt,
    bytes: Buffer.from(createText(modifiedAt)),
  }));
});
