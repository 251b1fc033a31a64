import { z } from 'zod';
import {
  antennaTypeSchema,
  geoPositionSchema,
  northCalibrationSchema,
  positionFixSchema,
  serialSchema,
} from './equipment';
import { terminalZonesSchema } from './sector';

// The Boresight terminal API. docs/terminal-api.md describes it for implementers.

const API_ROOT = '/boresight/v1';

export const TERMINAL_API_PATHS = {
  identity: `${API_ROOT}/identity`,
  status: `${API_ROOT}/status`,
  network: `${API_ROOT}/network`,
  zones: `${API_ROOT}/zones`,
  ephemerisPart: `${API_ROOT}/ephemeris/part`,
  ephemerisCommit: `${API_ROOT}/ephemeris/commit`,
  northCalibration: `${API_ROOT}/north-calibration`,
  interferenceTest: `${API_ROOT}/interference-test`,
  wifi: `${API_ROOT}/wifi`,
  reboot: `${API_ROOT}/reboot`,
  logs: `${API_ROOT}/logs`,
  logRange: `${API_ROOT}/logs/range`,
} as const;

export const MAX_EPHEMERIS_BYTES = 5_000_000;
export const MAX_EPHEMERIS_PART_BYTES = 64 * 1024;
export const MAX_LOG_RANGE_BYTES = 256 * 1024;

/** A missing or invalid value parses as null, so the rest of the response is still valid. */
export function allowUnreported<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().catch(null);
}

const reportedNumber = allowUnreported(z.number());
const reportedString = allowUnreported(z.string().min(1).max(200));
const reportedBoolean = allowUnreported(z.boolean());

// Responses

export const identityResponseSchema = z.object({
  serial: serialSchema,
  maxZoneCount: z.int().positive(),
  vendor: reportedString,
  model: reportedString,
  antennaType: allowUnreported(antennaTypeSchema),
  ppType: reportedBoolean,
  swVersion: reportedString,
  antennas: z
    .array(z.object({ serial: allowUnreported(serialSchema), swVersion: reportedString }))
    .max(2)
    .catch([]),
});
export type IdentityResponse = z.infer<typeof identityResponseSchema>;

const antennaResponseSchema = z.object({
  serial: allowUnreported(serialSchema),
  state: reportedString,
  carriesLink: reportedBoolean,
  pitchDeg: reportedNumber,
  rollDeg: reportedNumber,
  yawDeg: reportedNumber,
  temperatureC: reportedNumber,
  targetSatId: reportedString,
  cl: reportedString,
});

export const statusResponseSchema = z.object({
  serial: serialSchema,
  bootId: z.string().min(1),
  serviceRegistered: reportedBoolean,
  antennaHealthy: reportedBoolean,
  sinrDb: reportedNumber,
  azimuthDeg: reportedNumber,
  elevationDeg: reportedNumber,
  lteInterference: reportedBoolean,
  blockageDetected: reportedBoolean,
  ephemerisLoaded: reportedBoolean,
  positionFix: allowUnreported(positionFixSchema),
  position: allowUnreported(geoPositionSchema),
  northCalibration: allowUnreported(northCalibrationSchema),
  northOffsetDeg: reportedNumber,
  antennas: z.array(antennaResponseSchema).max(2).catch([]),
});
export type StatusResponse = z.infer<typeof statusResponseSchema>;

export const networkResponseSchema = z.object({
  ipAddress: reportedString,
  subnetMask: reportedString,
  gateway: reportedString,
  dnsServers: z.array(z.string()).catch([]),
  dhcpEnabled: reportedBoolean,
  macAddress: reportedString,
  wifiSsid: reportedString,
});
export type NetworkResponse = z.infer<typeof networkResponseSchema>;

export const zonesResponseSchema = z.object({ serial: serialSchema, zones: terminalZonesSchema });

export const logListResponseSchema = z.object({
  serial: serialSchema,
  logs: z.array(
    z.object({ name: z.string().min(1), sizeBytes: z.int().nonnegative(), modifiedAt: z.number() }),
  ),
});

export const logRangeResponseSchema = z.object({ serial: serialSchema, base64: z.string() });

/** Echoes the request id, so that a page from another device never counts as success. */
export const changeResponseSchema = z.object({ requestId: z.string() });

export const errorResponseSchema = z.object({
  code: z.enum(['invalidRequest', 'serialMismatch', 'rejected']),
  /** One sentence for the installer. */
  message: z.string().min(1).max(300),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

// Requests

/** The terminal applies each `requestId` once, and only when `serial` is its own. */
export const changeRequestSchema = z.object({
  requestId: z.string().min(1).max(64),
  serial: serialSchema,
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

export const zonesRequestSchema = changeRequestSchema.extend({ zones: terminalZonesSchema });

export const ephemerisPartRequestSchema = changeRequestSchema.extend({
  uploadId: z.string().min(1).max(64),
  offset: z.int().nonnegative().lt(MAX_EPHEMERIS_BYTES),
  base64: z.base64().max(Math.ceil(MAX_EPHEMERIS_PART_BYTES / 3) * 4),
});
export type EphemerisPartRequest = z.infer<typeof ephemerisPartRequestSchema>;

export const ephemerisCommitRequestSchema = changeRequestSchema.extend({
  uploadId: z.string().min(1).max(64),
  fileName: z.string().min(1),
  sizeBytes: z.int().positive().max(MAX_EPHEMERIS_BYTES),
  sha256: z.hash('sha256'),
});
export type EphemerisCommitRequest = z.infer<typeof ephemerisCommitRequestSchema>;

const MAX_SSID_BYTES = 32;

/** The limits of IEEE 802.11 and WPA2. The Wi-Fi form uses the same schema. */
export const wifiSettingsSchema = z.object({
  ssid: z
    .string()
    .trim()
    .min(1, 'Enter a network name.')
    .refine(
      (ssid) => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
      'Use at most 32 characters, or fewer if some have accents.',
    ),
  passphrase: z
    .string()
    .regex(/^[ -~]{8,63}$/, 'Use 8 to 63 letters, digits or punctuation marks, with no accents.'),
});

export const wifiRequestSchema = changeRequestSchema.extend(wifiSettingsSchema.shape);

export const rebootRequestSchema = changeRequestSchema.extend({ bootId: z.string().min(1) });

export const logRangeQuerySchema = z.object({
  name: z.string().min(1),
  offset: z.coerce.number().int().nonnegative(),
  length: z.coerce.number().int().positive().max(MAX_LOG_RANGE_BYTES),
});
