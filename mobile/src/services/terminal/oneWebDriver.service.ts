import { ONEWEB_API_PATHS as PATHS } from '@boresight/shared/oneWebApi';
import type { z } from 'zod';
import type { TerminalDriver } from '../../types/terminal.types';
import type { TerminalHttpClient } from './httpClient.service';
import {
  antennaInfoSchema,
  antennaStatusSchema,
  gnssStatsSchema,
  modemStatusSchema,
  type OneWebResponses,
  signalInfoSchema,
  tuneInfoSchema,
} from './oneWebResponses';
import { toOneWebIdentity, toOneWebStatus } from './oneWebStatus';
import { hasErrorCode } from './terminalError';

/** The response of a failed path is null. Rejects when every path fails. */
export async function fetchOneWebResponses(http: TerminalHttpClient): Promise<OneWebResponses> {
  const errors: unknown[] = [];

  function fetchPath<Output>(path: string, schema: z.ZodType<Output>): Promise<Output | null> {
    return http.requestJson(path, schema).catch((error: unknown) => {
      errors.push(error);
      return null;
    });
  }

  const [antennaInfo, signalInfo, modemStatus, gnssStats, antennaStatus, tuneInfo] =
    await Promise.all([
      fetchPath(PATHS.antennaInfo, antennaInfoSchema),
      fetchPath(PATHS.signalInfo, signalInfoSchema),
      fetchPath(PATHS.modemStatus, modemStatusSchema),
      fetchPath(PATHS.gnssStats, gnssStatsSchema),
      fetchPath(PATHS.antennaStatus, antennaStatusSchema),
      fetchPath(PATHS.tuneInfo, tuneInfoSchema),
    ]);
  if (errors.length === Object.keys(PATHS).length) {
    throw errors.find((error) => !hasErrorCode(error, 'notFound')) ?? errors[0];
  }
  return { antennaInfo, signalInfo, modemStatus, gnssStats, antennaStatus, tuneInfo };
}

/** Has no optional members, because `ONEWEB_API_PATHS` holds only read endpoints. */
export function createOneWebDriver(http: TerminalHttpClient): TerminalDriver {
  return {
    kind: 'oneweb',
    baseUrl: http.baseUrl,
    getIdentity: () =>
      http.requestJson(PATHS.antennaInfo, antennaInfoSchema).then(toOneWebIdentity),
    getStatus: () => fetchOneWebResponses(http).then(toOneWebStatus),
  };
}
