import {
  geoPositionSchema,
  northCalibrationSchema,
  positionFixSchema,
} from '@boresight/shared/equipment';
import { z } from 'zod';

// In this file null always means "not reported", never zero or false.
const reportedNumber = z.number().nullable();
const reportedString = z.string().nullable();
const reportedBoolean = z.boolean().nullable();

const antennaStatusSchema = z.object({
  serial: reportedString,
  state: reportedString,
  carriesLink: reportedBoolean,
  pitchDeg: reportedNumber,
  rollDeg: reportedNumber,
  yawDeg: reportedNumber,
  temperatureC: reportedNumber,
  targetSatId: reportedString,
  cl: reportedString,
});
export type AntennaStatus = z.infer<typeof antennaStatusSchema>;

/** One poll's result. Top-level angles belong to the antenna that carries the link. */
const terminalStatusSchema = z.object({
  terminalSerial: reportedString,
  /** Changes at every boot. */
  bootId: reportedString,
  serviceRegistered: reportedBoolean,
  antennaHealthy: reportedBoolean,
  sinrDb: reportedNumber,
  tiltDeg: reportedNumber,
  pitchDeg: reportedNumber,
  rollDeg: reportedNumber,
  yawDeg: reportedNumber,
  azimuthDeg: reportedNumber,
  elevationDeg: reportedNumber,
  /** The hottest antenna's. */
  temperatureC: reportedNumber,
  targetSatId: reportedString,
  cl: reportedString,
  lteInterference: reportedBoolean,
  blockageDetected: reportedBoolean,
  ephemerisLoaded: reportedBoolean,
  positionFix: positionFixSchema.nullable(),
  position: geoPositionSchema.nullable(),
  northCalibration: northCalibrationSchema.nullable(),
  northOffsetDeg: reportedNumber,
  antennas: z.array(antennaStatusSchema),
});
export type TerminalStatus = z.infer<typeof terminalStatusSchema>;

export const offlineReasonSchema = z.enum([
  'readingStale',
  'serviceNotReported',
  'antennaFault',
  'noEphemeris',
  'noPositionFix',
  'noSatellite',
  'blocked',
  'notRegistered',
  'lowSinr',
]);
export type OfflineReason = z.infer<typeof offlineReasonSchema>;

export const readingSchema = terminalStatusSchema.extend({
  /** Epoch milliseconds by the phone's clock, at receipt. */
  at: z.number(),
  /** The online rule's verdict at receipt. */
  online: z.boolean(),
  offlineReason: offlineReasonSchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Where a value came from. The report prints it beside the value. */
export const valueSourceSchema = z.enum(['terminal', 'phone', 'keyboard']);
export type ValueSource = z.infer<typeof valueSourceSchema>;
