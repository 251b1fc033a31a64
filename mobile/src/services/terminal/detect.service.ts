import { ONEWEB_API_PATHS } from '@boresight/shared/oneWebApi';
import type { Role } from '@boresight/shared/role';
import { identityResponseSchema, TERMINAL_API_PATHS } from '@boresight/shared/terminalApi';
import { flattenObject, isNotNil, omit } from 'es-toolkit';
import type { TerminalDriver, TerminalIdentity } from '../../types/terminal.types';
import { createBoresightDriver, toTerminalIdentity } from './boresightDriver.service';
import {
  createHttpClient,
  type HttpClientOptions,
  type TerminalHttpClient,
} from './httpClient.service';
import { createOneWebDriver, fetchOneWebResponses } from './oneWebDriver.service';
import { antennaInfoSchema, type OneWebResponses } from './oneWebResponses';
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

/** Resolves to null when the device does not know the path. */
async function fetchAntennaInfo(http: TerminalHttpClient): Promise<OneWebResponses['antennaInfo']> {
  try {
    return await http.requestJson(ONEWEB_API_PATHS.antennaInfo, antennaInfoSchema);
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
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

async function createConnection(options: ConnectOptions): Promise<TerminalConnection> {
  const http = createHttpClient(options);
  // This path goes first, because an unlisted GET can reboot a OneWeb terminal.
  const antennaInfo = await fetchAntennaInfo(http);
  if (!antennaInfo) {
    const response = await http.requestJson(TERMINAL_API_PATHS.identity, identityResponseSchema);
    const driver = createBoresightDriver(http, response, options.getRole);
    return { driver, identity: toTerminalIdentity(response) };
  }
  if (!(await hasOneWebFields(http))) {
    throw new TerminalError('notTerminal');
  }
  return { driver: createOneWebDriver(http), identity: toOneWebIdentity(antennaInfo) };
}

/** Finds out what answers at `options.address`, and returns the driver for it. */
export async function detectTerminal(options: ConnectOptions): Promise<TerminalConnection> {
  try {
    return await createConnection(options);
  } catch (error) {
    const isOtherDevice = hasErrorCode(error, 'notFound', 'rejected', 'malformedResponse');
    throw isOtherDevice ? new TerminalError('notTerminal') : error;
  }
}
