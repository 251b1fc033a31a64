import {
  type ChangeRequest,
  changeRequestSchema,
  ephemerisCommitRequestSchema,
  ephemerisPartRequestSchema,
  type ErrorResponse,
  logRangeQuerySchema,
  type NetworkResponse,
  rebootRequestSchema,
  TERMINAL_API_PATHS as PATHS,
  wifiRequestSchema,
  zonesRequestSchema,
} from '@boresight/shared/terminalApi';
import { pick } from 'es-toolkit';
import { type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';
import type { StandInState } from './standInState';
import {
  commitEphemeris,
  RejectedChangeError,
  startCalibration,
  startInterferenceTest,
  startReboot,
  storeEphemerisPart,
  storeWifiSettings,
  storeZones,
} from './terminalChanges';
import { getTerminalLogs } from './terminalLogs';
import { buildIdentity, buildStatus, getSerial } from './terminalStatus';

const ERROR_STATUSES = { invalidRequest: 400, serialMismatch: 409, rejected: 422 };

/** Reported in addition to the stored zones while the zones check is set to fail. */
const UNEXPECTED_SECTOR = { azStartDeg: 100, azEndDeg: 130, elMaxDeg: 25 };

function sendError(response: Response, error: ErrorResponse): void {
  response.status(ERROR_STATUSES[error.code]).json(error);
}

function buildNetworkSettings({ wifiSsid }: StandInState): NetworkResponse {
  return {
    ipAddress: '192.168.100.1',
    subnetMask: '255.255.255.0',
    gateway: '192.168.100.1',
    dnsServers: ['192.168.100.1'],
    dhcpEnabled: true,
    macAddress: '02:00:5E:10:00:01',
    wifiSsid,
  };
}

function createReadRoutes(state: StandInState): Router {
  return Router()
    .get(PATHS.identity, (_, response) => response.json(buildIdentity(state)))
    .get(PATHS.network, (_, response) => response.json(buildNetworkSettings(state)))
    .get(PATHS.status, (_, response) => {
      const status = buildStatus(state, Date.now());
      const isPartial = state.controls.responseFault === 'partial';
      response.json(
        isPartial ? pick(status, ['serial', 'bootId', 'serviceRegistered', 'sinrDb']) : status,
      );
    })
    .get(PATHS.zones, (_, response) => {
      const extraSectors = state.controls.failingCheck === 'zones' ? [UNEXPECTED_SECTOR] : [];
      const zones = { ...state.zones, sectors: [...state.zones.sectors, ...extraSectors] };
      response.json({ serial: getSerial(state.controls), zones });
    })
    .get(PATHS.logs, (_, response) => {
      const logs = getTerminalLogs().map(({ bytes, ...log }) => ({
        ...log,
        sizeBytes: bytes.length,
      }));
      response.json({ serial: getSerial(state.controls), logs });
    })
    .get(PATHS.logRange, (request, response) => {
      const { data: query } = logRangeQuerySchema.safeParse(request.query);
      const log = getTerminalLogs().find(({ name }) => name === query?.name);
      if (!query || !log) {
        sendError(response, { code: 'invalidRequest', message: 'It has no such log.' });
        return;
      }
      const base64 = log.bytes.toString('base64', query.offset, query.offset + query.length);
      response.json({ serial: getSerial(state.controls), base64 });
    });
}

function createChangeHandler<Change extends ChangeRequest>(
  state: StandInState,
  schema: z.ZodType<Change>,
  applyChange: (state: StandInState, change: Change) => void,
): RequestHandler {
  return (request, response) => {
    const { data: change } = schema.safeParse(request.body);
    if (!change) {
      sendError(response, {
        code: 'invalidRequest',
        message: 'A value is missing or out of range.',
      });
      return;
    }
    if (change.serial !== getSerial(state.controls)) {
      sendError(response, {
        code: 'serialMismatch',
        message: 'The change is for another terminal.',
      });
      return;
    }
    try {
      if (!state.appliedRequestIds.has(change.requestId)) {
        applyChange(state, change);
        state.appliedRequestIds.add(change.requestId);
      }
      response.json({ requestId: change.requestId });
    } catch (error) {
      if (!(error instanceof RejectedChangeError)) {
        throw error;
      }
      sendError(response, { code: 'rejected', message: error.message });
    }
  };
}

export function createBoresightRoutes(state: StandInState): Router {
  return createReadRoutes(state)
    .put(PATHS.zones, createChangeHandler(state, zonesRequestSchema, storeZones))
    .put(PATHS.wifi, createChangeHandler(state, wifiRequestSchema, storeWifiSettings))
    .post(
      PATHS.ephemerisPart,
      createChangeHandler(state, ephemerisPartRequestSchema, storeEphemerisPart),
    )
    .post(
      PATHS.ephemerisCommit,
      createChangeHandler(state, ephemerisCommitRequestSchema, commitEphemeris),
    )
    .post(PATHS.northCalibration, createChangeHandler(state, changeRequestSchema, startCalibration))
    .post(
      PATHS.interferenceTest,
      createChangeHandler(state, changeRequestSchema, startInterferenceTest),
    )
    .post(PATHS.reboot, createChangeHandler(state, rebootRequestSchema, startReboot));
}
