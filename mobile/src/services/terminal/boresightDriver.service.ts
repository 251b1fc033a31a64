import type { Role } from '@boresight/shared/role';
import {
  type IdentityResponse,
  identityResponseSchema,
  logListResponseSchema,
  networkResponseSchema,
  statusResponseSchema,
  TERMINAL_API_PATHS as PATHS,
  zonesResponseSchema,
} from '@boresight/shared/terminalApi';
import { omit } from 'es-toolkit';
import type { TerminalDriver, TerminalIdentity } from '../../types/terminal.types';
import { type BoresightClient, createBoresightClient } from './boresightClient.service';
import { openLogSource, uploadEphemerisParts } from './boresightFiles.service';
import { toTerminalStatus } from './boresightStatus';
import type { TerminalHttpClient } from './httpClient.service';
import { TerminalError } from './terminalError';

export function toTerminalIdentity(response: IdentityResponse): TerminalIdentity {
  return omit(response, ['maxZoneCount']);
}

/** Sends at most one accepted request for each boot. A failed one may be requested again. */
function createRebootCall(client: BoresightClient): (bootId: string) => Promise<void> {
  const requestsByBootId = new Map<string, Promise<void>>();
  return async (bootId) => {
    const request =
      requestsByBootId.get(bootId) ?? client.sendChange('POST', PATHS.reboot, { bootId });
    requestsByBootId.set(bootId, request);
    try {
      await request;
    } catch (error) {
      requestsByBootId.delete(bootId);
      throw error;
    }
  };
}

/** The driver changes only the terminal of `identity`. Connect again to change another. */
export function createBoresightDriver(
  http: TerminalHttpClient,
  identity: IdentityResponse,
  getRole: () => Role,
): TerminalDriver {
  const client = createBoresightClient(http, identity.serial);
  const requestReboot = createRebootCall(client);

  function assertAdvancedRole(): void {
    if (getRole() !== 'advanced') {
      throw new TerminalError('roleDenied');
    }
  }

  return {
    kind: 'boresight',
    baseUrl: http.baseUrl,
    getIdentity: () =>
      http.requestJson(PATHS.identity, identityResponseSchema).then(toTerminalIdentity),
    getStatus: () => http.requestJson(PATHS.status, statusResponseSchema).then(toTerminalStatus),
    getNetworkSettings: () => http.requestJson(PATHS.network, networkResponseSchema),
    zones: {
      maxCount: identity.maxZoneCount,
      getZones: async () => (await client.readResource(PATHS.zones, zonesResponseSchema)).zones,
      setZones: (zones) => client.sendChange('PUT', PATHS.zones, { zones }),
    },
    logs: {
      listLogs: async () => (await client.readResource(PATHS.logs, logListResponseSchema)).logs,
      openLog: (entry) => openLogSource(client, entry),
    },
    uploadEphemeris: (fileName, bytes, onProgress) =>
      uploadEphemerisParts(client, fileName, bytes, onProgress),
    startNorthCalibration: () => client.sendChange('POST', PATHS.northCalibration),
    startInterferenceTest: () => client.sendChange('POST', PATHS.interferenceTest),
    async setWifiSettings(settings) {
      assertAdvancedRole();
      await client.sendChange('PUT', PATHS.wifi, settings);
    },
    async rebootTerminal(bootId) {
      assertAdvancedRole();
      await requestReboot(bootId);
    },
  };
}
