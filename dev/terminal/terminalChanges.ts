import { summarizeLtefRows } from '@boresight/mobile/src/domain/ephemeris/ltefFormat';
import type { TerminalZones } from '@boresight/shared/sector';
import type { EphemerisCommitRequest, EphemerisPartRequest } from '@boresight/shared/terminalApi';
import { createHash, randomUUID } from 'node:crypto';
import type { StandInState } from './standInState';

/** A valid request that the terminal declines. `message` is shown to the installer. */
export class RejectedChangeError extends Error {}

/** A new `uploadId` discards the parts of any earlier upload. */
export function storeEphemerisPart(state: StandInState, request: EphemerisPartRequest): void {
  if (state.pendingUpload?.uploadId !== request.uploadId) {
    state.pendingUpload = { uploadId: request.uploadId, partsByOffset: new Map() };
  }
  state.pendingUpload.partsByOffset.set(request.offset, Buffer.from(request.base64, 'base64'));
}

function joinParts({ pendingUpload }: StandInState, uploadId: string): Buffer {
  const parts = pendingUpload?.uploadId === uploadId ? [...pendingUpload.partsByOffset] : [];
  parts.sort(([firstOffset], [secondOffset]) => firstOffset - secondOffset);
  return Buffer.concat(parts.map(([, bytes]) => bytes));
}

export function commitEphemeris(state: StandInState, request: EphemerisCommitRequest): void {
  const bytes = joinParts(state, request.uploadId);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (bytes.length !== request.sizeBytes || sha256 !== request.sha256) {
    throw new RejectedChangeError('The file did not arrive whole.');
  }
  if (!summarizeLtefRows(bytes.toString().trimEnd().split('\n'))) {
    throw new RejectedChangeError('The file is not in a format that it reads.');
  }
  if (state.controls.failingCheck === 'ephemeris') {
    throw new RejectedChangeError('Its modem could not load the file.');
  }
  state.pendingUpload = null;
  state.ephemerisFileName = request.fileName;
  state.controls.ephemerisLoaded = true;
  state.registrationEndsAt = Date.now() + state.controls.operationDurationMs;
}

export function storeZones(state: StandInState, { zones }: { zones: TerminalZones }): void {
  if (zones.sectors.length > state.controls.maxZoneCount) {
    throw new RejectedChangeError(`It holds at most ${state.controls.maxZoneCount} zones.`);
  }
  state.zones = zones;
}

export function storeWifiSettings(state: StandInState, { ssid }: { ssid: string }): void {
  state.wifiSsid = ssid;
}

export function startCalibration(state: StandInState): void {
  state.controls.northCalibrated = true;
  state.calibrationEndsAt = Date.now() + state.controls.operationDurationMs;
}

export function startInterferenceTest(state: StandInState): void {
  if (state.controls.interference === 'notMeasured') {
    state.controls.interference = 'clear';
  }
  state.interferenceTestEndsAt = Date.now() + state.controls.operationDurationMs;
}

/** A request for a boot that has already ended succeeds and does nothing. */
export function startReboot(state: StandInState, { bootId }: { bootId: string }): void {
  if (bootId !== state.bootId) {
    return;
  }
  state.bootId = randomUUID();
  state.rebootCount += 1;
  state.rebootEndsAt = Date.now() + state.controls.rebootDurationMs;
  state.registrationEndsAt = state.rebootEndsAt + state.controls.operationDurationMs;
  state.pendingUpload = null;
}
