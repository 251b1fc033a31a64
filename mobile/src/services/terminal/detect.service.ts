import { ONEWEB_API_PATHS } from '@boresight/shared/oneWebApi';
import type { Role } from '@boresight/shared/role';
import { identityResponseSchema, TERMINAL_API_PATHS } from '@boresight/shared/terminalApi';
import { flattenObject, isNotNil, omit } from 'es-toolkit';
import type { z } from 'zod';
import type { TerminalDriver, TerminalIdentity } from '../../types/terminal.types';
import { createBoresightDriver, toTerminalIdentity } from './boresightDriver.service';
import {
  createHttpClient,
  type HttpClientOptions,
  type TerminalHttpClient,
} from './httpClient.service';
import { createOneWebDriver, fetchOneWebResponses } from './oneWebDriver.service';
import { antennaInfoSchema } from './oneWebResponses';
import { toOneWebIdentity } from './oneWebStatus';
import { hasErrorCode, TerminalError } from './terminalError';

export interface ConnectOptions extends HttpClientOptions {
  /** Called before each restricted call, so a role change applies to an open connection. */
  getRole: () => Role;
}

export interface TerminalConnection {
  driver: TerminalDriver;
  identity: TerminalIdentity;
}

/** Resolves to null when the device responds but does not know `path`. */
async function probePath<Output>(
  http: TerminalHttpClient,
  path: string,
  schema: z.ZodType<Output>,
): Promise<Output | null> {
  try {
    return await http.requestJson(path, schema);
  } catch (error) {
    if (hasErrorCode(error, 'notFound', 'rejected', 'malformedResponse')) {
      return null;
    }
    throw error;
  }
}

/** Any device can answer with JSON that has a `status`, so another known field must be present. */
async function hasOneWebFields(http: TerminalHttpClient): Promise<boolean> {
  const fields = flattenObject(await fetchOneWebResponses(http));
  return Object.values(omit(fields, ['antennaInfo.status'])).some(isNotNil);
}

/** Finds out what answers at `options.address`, and returns the driver for it. */
export async function detectTerminal(options: ConnectOptions): Promise<TerminalConnection> {
  const http = createHttpClient(options);
  // This path goes first, because an unlisted GET can reboot a OneWeb terminal.
  const antennaInfo = await probePath(http, ONEWEB_API_PATHS.antennaInfo, antennaInfoSchema);
  if (antennaInfo && (await hasOneWebFields(http))) {
    return { driver: createOneWebDriver(http), identity: toOneWebIdentity(antennaInfo) };
  }
  const response = antennaInfo
    ? null
    : await probePath(http, TERMINAL_API_PATHS.identity, identityResponseSchema);
  if (!response) {
    throw new TerminalError('notTerminal');
  }
  return {
    driver: createBoresightDriver(http, response, options.getRole),
    identity: toTerminalIdentity(response),
  };
}
