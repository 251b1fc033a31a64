import type { TerminalZones } from '@boresight/shared/sector';
import { randomUUID } from 'node:crypto';
import type { TerminalControls } from './controls';

export interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
  authorization: string | null;
}

/** All that the stand-in remembers. Times are epoch milliseconds. */
export interface StandInState {
  controls: TerminalControls;
  zones: TerminalZones;
  ephemerisFileName: string | null;
  pendingUpload: { uploadId: string; partsByOffset: Map<number, Buffer> } | null;
  wifiSsid: string;
  bootId: string;
  rebootCount: number;
  rebootEndsAt: number;
  calibrationEndsAt: number;
  interferenceTestEndsAt: number;
  registrationEndsAt: number;
  appliedRequestIds: Set<string>;
  requests: RecordedRequest[];
}

export function createStandInState(controls: TerminalControls): StandInState {
  return {
    controls: { ...controls },
    zones: { sectors: [], transmissionProhibited: false },
    ephemerisFileName: null,
    pendingUpload: null,
    wifiSsid: `Terminal-${controls.serial.slice(-4)}`,
    bootId: randomUUID(),
    rebootCount: 0,
    rebootEndsAt: 0,
    calibrationEndsAt: 0,
    interferenceTestEndsAt: 0,
    registrationEndsAt: 0,
    appliedRequestIds: new Set(),
    requests: [],
  };
}
