import { antennaTypeSchema } from '@boresight/shared/equipment';
import type { TerminalZones } from '@boresight/shared/sector';
import { z } from 'zod';
import type { ByteSource } from './ports.types';
import type { TerminalStatus } from './reading.types';

/** Null means that the terminal does not report the value. */
export const terminalIdentitySchema = z.object({
  serial: z.string().nullable(),
  vendor: z.string().nullable(),
  model: z.string().nullable(),
  antennaType: antennaTypeSchema.nullable(),
  ppType: z.boolean().nullable(),
  swVersion: z.string().nullable(),
  antennas: z.array(z.object({ serial: z.string().nullable(), swVersion: z.string().nullable() })),
});
export type TerminalIdentity = z.infer<typeof terminalIdentitySchema>;

export interface NetworkSettings {
  ipAddress: string | null;
  subnetMask: string | null;
  gateway: string | null;
  dnsServers: string[];
  dhcpEnabled: boolean | null;
  macAddress: string | null;
  wifiSsid: string | null;
}

export interface WifiSettings {
  ssid: string;
  passphrase: string;
}

export interface TerminalLogEntry {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

interface ZoneCalls {
  maxCount: number;
  getZones(): Promise<TerminalZones>;
  setZones(zones: TerminalZones): Promise<void>;
}

export interface LogCalls {
  listLogs(): Promise<TerminalLogEntry[]>;
  openLog(entry: TerminalLogEntry): ByteSource;
}

/** An optional member is present exactly when the terminal supports it. */
export interface TerminalDriver {
  kind: 'boresight' | 'oneweb';
  /** Origin of the terminal's API and of its own web page. */
  baseUrl: string;
  getIdentity(): Promise<TerminalIdentity>;
  getStatus(): Promise<TerminalStatus>;
  zones?: ZoneCalls;
  logs?: LogCalls;
  getNetworkSettings?(): Promise<NetworkSettings>;
  uploadEphemeris?(
    fileName: string,
    bytes: Uint8Array,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  startNorthCalibration?(): Promise<void>;
  startInterferenceTest?(): Promise<void>;
  /** Rejects for the `installer` role before any request is sent. */
  setWifiSettings?(settings: WifiSettings): Promise<void>;
  /** Ends the boot named by `bootId`, so a repeated request is harmless. Restricted as above. */
  rebootTerminal?(bootId: string): Promise<void>;
}
