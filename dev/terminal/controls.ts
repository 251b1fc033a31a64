import { checkIdSchema } from '@boresight/mobile/src/types/commissioning.types';
import { antennaTypeSchema, geoPositionSchema, serialSchema } from '@boresight/shared/equipment';
import { z } from 'zod';

// The dev panel imports this file, so it must not import Node modules.

/** GET returns the controls, POST merges a patch, and DELETE resets the stand-in. */
export const TERMINAL_CONTROLS_PATH = '/stand-in/controls';

const durationSchema = z.int().nonnegative();

const terminalControlsSchema = z.strictObject({
  /** What answers at the address. `otherDevice` serves a router's web page. */
  mode: z.enum(['boresight', 'intellian', 'hughes', 'otherDevice']),
  /** `refused` resets each connection. `hanging` accepts it and never responds. */
  link: z.enum(['up', 'refused', 'hanging']),
  responseFault: z.enum(['none', 'slow', 'malformed', 'partial']),
  /** Enables Basic authentication for the user name `admin`. */
  password: z.string().min(1).nullable(),

  antennaType: antennaTypeSchema,
  ppType: z.boolean(),
  serial: serialSchema,
  /** Reported when `antennaType` is `flatDual` or `ppType` is set. */
  secondSerial: serialSchema,
  maxZoneCount: z.int().positive(),

  temperatureC: z.number(),
  pitchDeg: z.number(),
  rollDeg: z.number(),
  yawDeg: z.number(),
  position: geoPositionSchema,
  /** `frozen` holds one satellite and a constant SINR, so a test never meets a handover dip. */
  skyMotion: z.enum(['frozen', 'live']),

  /** `position`, `trueNorth` and `service` fail only when the app's allowance runs out. */
  failingCheck: z.enum(['none', ...checkIdSchema.options]),
  serviceFault: z.enum(['none', 'noFix', 'noSatellite', 'blocked', 'notActivated', 'lowSinr']),
  /** An interference test changes `notMeasured` to `clear`. */
  interference: z.enum(['clear', 'detected', 'notMeasured']),
  /** An accepted upload sets it. Without an ephemeris there is no satellite and no service. */
  ephemerisLoaded: z.boolean(),
  /** A north calibration sets it. */
  northCalibrated: z.boolean(),

  rebootDurationMs: durationSchema,
  /** Duration of a north calibration, an interference test and registration after an upload. */
  operationDurationMs: durationSchema,
});
export type TerminalControls = z.infer<typeof terminalControlsSchema>;

export const terminalControlsPatchSchema = terminalControlsSchema.partial();

/** A healthy terminal in service. No reported value depends on the clock. */
export const DEFAULT_TERMINAL_CONTROLS: TerminalControls = {
  mode: 'boresight',
  link: 'up',
  responseFault: 'none',
  password: null,
  antennaType: 'flatSingle',
  ppType: false,
  serial: 'UT12345678',
  secondSerial: 'UT12345679',
  maxZoneCount: 8,
  temperatureC: 38,
  pitchDeg: 0.4,
  rollDeg: -0.3,
  yawDeg: 181,
  position: { latitudeDeg: 42.36, longitudeDeg: -71.06 },
  skyMotion: 'frozen',
  failingCheck: 'none',
  serviceFault: 'none',
  interference: 'clear',
  ephemerisLoaded: true,
  northCalibrated: true,
  rebootDurationMs: 0,
  operationDurationMs: 0,
};

/** For `npm run dev`: satellites move, and operations take time. */
export const LIVE_TERMINAL_CONTROLS: Partial<TerminalControls> = {
  skyMotion: 'live',
  northCalibrated: false,
  rebootDurationMs: 20_000,
  operationDurationMs: 6000,
};
