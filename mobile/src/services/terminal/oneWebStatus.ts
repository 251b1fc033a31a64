import { type GeoPosition, geoPositionSchema } from '@boresight/shared/equipment';
import { isNotNil } from 'es-toolkit';
import { NO_SIGNAL_SINR_DB } from '../../domain/readings/valueLimits';
import type { TerminalStatus } from '../../types/reading.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import type { OneWebResponses } from './oneWebResponses';
import { getReportedMaximum, normalizeReportedAngle } from './reportedValues';

/** Labels and the serial rule have no separators, so they are dropped before any comparison. */
function getSerial(antennaInfo: OneWebResponses['antennaInfo']): string | null {
  return antennaInfo?.serial_number?.replace(/[^a-z\d]/gi, '').toUpperCase() || null;
}

function getServiceRegistered({ modemStatus }: OneWebResponses): boolean | null {
  const mode = modemStatus?.operating_mode;
  const indicators = [
    mode ? mode.toLowerCase() === 'online' : null,
    modemStatus?.service_available,
  ];
  const reportedIndicators = indicators.filter(isNotNil);
  return reportedIndicators.length > 0 ? reportedIndicators.every(Boolean) : null;
}

function getSinrDb({ signalInfo, tuneInfo }: OneWebResponses): number | null {
  const values = [signalInfo?.sinr_dB, tuneInfo?.pointing_info?.current_sinr].filter(isNotNil);
  return values.find((sinrDb) => sinrDb > NO_SIGNAL_SINR_DB) ?? null;
}

/** A receiver with no fix reports 0, 0. No known field tells a 2D fix from a 3D fix. */
function getPositionFields({ gnssStats }: OneWebResponses): {
  position: GeoPosition | null;
  positionFix: 'none' | null;
} {
  const { data: position = null } = geoPositionSchema.safeParse({
    latitudeDeg: gnssStats?.nmea_data?.latitude,
    longitudeDeg: gnssStats?.nmea_data?.longitude,
  });
  const hasNoFix = position?.latitudeDeg === 0 && position.longitudeDeg === 0;
  return hasNoFix ? { position: null, positionFix: 'none' } : { position, positionFix: null };
}

export function toOneWebIdentity(antennaInfo: OneWebResponses['antennaInfo']): TerminalIdentity {
  const serial = getSerial(antennaInfo);
  const swVersion = antennaInfo?.firmware_version_current ?? null;
  return {
    serial,
    vendor: antennaInfo?.vendor ?? null,
    model: antennaInfo?.model ?? null,
    antennaType: null,
    ppType: null,
    swVersion,
    antennas: [{ serial, swVersion }],
  };
}

export function toOneWebStatus(responses: OneWebResponses): TerminalStatus {
  const { antennaInfo, antennaStatus, tuneInfo } = responses;
  const serial = getSerial(antennaInfo);
  const state = antennaInfo?.status ?? null;
  const antennaFields = {
    pitchDeg: null,
    rollDeg: null,
    yawDeg: normalizeReportedAngle(antennaStatus?.ins_yaw0),
    temperatureC: getReportedMaximum([antennaStatus?.pcu_temp0, antennaStatus?.sensor_temp0]),
    targetSatId: tuneInfo?.pointing_info?.satellite ?? null,
    cl: null,
  };
  return {
    ...antennaFields,
    ...getPositionFields(responses),
    terminalSerial: serial,
    bootId: null,
    serviceRegistered: getServiceRegistered(responses),
    antennaHealthy: state === null ? null : state.toLowerCase() === 'good',
    sinrDb: getSinrDb(responses),
    tiltDeg: null,
    azimuthDeg: normalizeReportedAngle(antennaStatus?.target_az0),
    elevationDeg: antennaStatus?.target_el0 ?? null,
    lteInterference: null,
    blockageDetected: antennaStatus?.blockage_detected0 ?? null,
    ephemerisLoaded: null,
    northCalibration: null,
    northOffsetDeg: null,
    antennas: [{ ...antennaFields, serial, state, carriesLink: null }],
  };
}
