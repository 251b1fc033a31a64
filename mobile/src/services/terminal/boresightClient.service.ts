import { changeResponseSchema } from '@boresight/shared/terminalApi';
import type { z } from 'zod';
import { createId } from '../crypto.service';
import type { TerminalHttpClient } from './httpClient.service';
import { TerminalError } from './terminalError';

/** Changes and file parts get longer than a poll: they carry data, or wait for a flash write. */
const TRANSFER_TIMEOUT_MS = 10_000;

/** Calls that are valid for one terminal only, although every terminal has the same address. */
export interface BoresightClient {
  /** Rejects a response from any other terminal. */
  readResource<Output extends { serial: string }>(
    path: string,
    schema: z.ZodType<Output>,
  ): Promise<Output>;
  /** Any other terminal rejects the change. It is never retried here. */
  sendChange(method: 'POST' | 'PUT', path: string, fields?: object): Promise<void>;
}

export function createBoresightClient(http: TerminalHttpClient, serial: string): BoresightClient {
  return {
    async readResource(path, schema) {
      const response = await http.requestJson(path, schema, { timeoutMs: TRANSFER_TIMEOUT_MS });
      if (response.serial !== serial) {
        throw new TerminalError('serialMismatch');
      }
      return response;
    },

    async sendChange(method, path, fields) {
      const requestId = createId();
      const response = await http.requestJson(path, changeResponseSchema, {
        method,
        body: { ...fields, requestId, serial },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (response.requestId !== requestId) {
        throw new TerminalError('malformedResponse');
      }
    },
  };
}
