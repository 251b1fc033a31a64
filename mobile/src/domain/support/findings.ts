import type { LevelTarget } from '../../types/alignment.types';
import type { BlockageValues } from '../../types/blockage.types';
import type { EphemerisUpload } from '../../types/ephemeris.types';
import type { Installation } from '../../types/job.types';
import type { WifiInfo } from '../../types/ports.types';
import type { Reading } from '../../types/reading.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import type { Finding, Findings } from '../../types/troubleshooting.types';
import { findSerialMismatch } from '../commissioning/equipmentChecks';
import { formatCelsius, formatDecibels, formatDegrees } from '../format/units';
import { DEFAULT_LEVEL_TARGET, evaluateLevel } from '../readings/levelRule';
import { MIN_FLAT_PANEL_SINR_DB } from '../readings/onlineRule';
import { getTemperatureBand } from '../readings/temperatureBands';
import { findZoneProblem } from '../sky/zones';

export interface JobObservations {
  job: Installation;
  levelTarget: LevelTarget;
  blockage: BlockageValues | null;
  areZonesConfirmed: boolean;
  ephemerisUpload: EphemerisUpload | null;
}

export interface Observations {
  wifi: WifiInfo;
  /** The network on which the monitored terminal was found. */
  terminalSsid: string | null;
  /** Null unless the terminal responded to the latest poll. */
  terminal: { identity: TerminalIdentity; reading: Reading } | null;
  installation: JobObservations | null;
  ephemerisFileName: string | null;
}

function createFinding(
  isYes: boolean | null,
  yesEvidence: string,
  noEvidence = yesEvidence,
): Finding | null {
  return isYes === null ? null : { isYes, evidence: isYes ? yesEvidence : noEvidence };
}

/** Null when `value` is not reported. */
function compareReported<Value>(value: Value | null, expected: Value): boolean | null {
  return value === null ? null : value === expected;
}

function deriveLinkFindings({ wifi, terminalSsid, terminal }: Observations): Findings {
  const isOnWifi = wifi.isConnected || terminal !== null;
  const isSameSsid = terminalSsid === null ? null : compareReported(wifi.ssid, terminalSsid);
  const wifiEvidence = isOnWifi
    ? `The phone is on ${wifi.ssid ?? 'Wi-Fi'}`
    : 'The phone is not on Wi-Fi';
  return {
    phoneOnWifi: createFinding(isOnWifi, wifiEvidence),
    onTerminalWifi: createFinding(isOnWifi && isSameSsid, wifiEvidence),
    terminalResponds: createFinding(
      terminal !== null,
      'The terminal answers',
      'No terminal is answering',
    ),
  };
}

function deriveSignalFindings(reading: Reading): Findings {
  const { sinrDb, serviceRegistered, lteInterference } = reading;
  // A missing SINR means "no signal" only on a terminal that also reports no service.
  const isSignalUnknown = sinrDb === null && serviceRegistered !== false;
  return {
    serviceRegistered: createFinding(
      serviceRegistered,
      'Service is registered',
      'Service is not registered',
    ),
    hasSignal: createFinding(
      isSignalUnknown ? null : sinrDb !== null,
      'It receives a satellite',
      'It receives no satellite',
    ),
    sinrSufficient: createFinding(
      sinrDb === null ? null : sinrDb >= MIN_FLAT_PANEL_SINR_DB,
      `SINR is ${formatDecibels(sinrDb)}`,
    ),
    // A clear path to the current satellite says nothing about the rest of the sky.
    satelliteBlocked: reading.blockageDetected
      ? createFinding(true, 'The satellite is blocked')
      : null,
    interferenceMeasured: createFinding(
      lteInterference !== null,
      'LTE interference was measured',
      'LTE interference is not measured',
    ),
    interferenceDetected: createFinding(
      lteInterference,
      'LTE interference is detected',
      'There is no LTE interference',
    ),
  };
}

function deriveStartupFindings(reading: Reading): Findings {
  return {
    antennaHealthy: createFinding(
      reading.antennaHealthy,
      'The antenna is healthy',
      'The antenna reports a fault',
    ),
    hasPositionFix: createFinding(
      compareReported(reading.positionFix, '3d'),
      'It has a 3D position fix',
      'It has no 3D position fix',
    ),
    ephemerisLoaded: createFinding(
      reading.ephemerisLoaded,
      'The terminal holds an ephemeris',
      'The terminal holds no ephemeris',
    ),
    northCalibrated: createFinding(
      compareReported(reading.northCalibration, 'complete'),
      'True north is calibrated',
      'True north is not calibrated yet',
    ),
  };
}

function deriveTemperatureFindings({ temperatureC }: Reading): Findings {
  const band = getTemperatureBand(temperatureC);
  const evidence = `The antenna is at ${formatCelsius(temperatureC)}`;
  return band === 'unknown'
    ? {}
    : {
        temperatureNormal: createFinding(band === 'normal', evidence),
        temperatureCritical: createFinding(band === 'critical', evidence),
      };
}

function deriveLevelFinding({ terminal, installation }: Observations): Finding | null {
  const target = installation?.levelTarget ?? DEFAULT_LEVEL_TARGET;
  const verdict = evaluateLevel(terminal?.reading.antennas ?? [], target);
  const tolerance = formatDegrees(target.toleranceDeg);
  return createFinding(
    verdict === 'notReported' ? null : verdict === 'withinTolerance',
    `Tilt is within ${tolerance} of its target`,
    `Tilt is more than ${tolerance} off its target`,
  );
}

function deriveEphemerisFindings({
  terminal,
  installation,
  ephemerisFileName,
}: Observations): Findings {
  // A terminal can hold an older ephemeris although this job's upload failed.
  const isUploadMissing = installation !== null && installation.ephemerisUpload?.status !== 'done';
  return {
    ephemerisAccepted: createFinding(
      isUploadMissing ? false : (terminal?.reading.ephemerisLoaded ?? null),
      'The terminal accepted the ephemeris',
      installation?.ephemerisUpload?.error ?? 'The ephemeris is not loaded',
    ),
    fileRejected:
      installation?.ephemerisUpload?.status === 'failed'
        ? null
        : createFinding(false, 'No failed upload is on record'),
    hasEphemerisFile: createFinding(
      ephemerisFileName !== null,
      `${ephemerisFileName} is on this phone`,
      'Boresight has no ephemeris file',
    ),
  };
}

function deriveJobFindings(
  { job, blockage, areZonesConfirmed }: JobObservations,
  identity: TerminalIdentity | undefined,
): Findings {
  return {
    serialMatches: identity?.serial
      ? createFinding(
          !findSerialMismatch({ job, identity }),
          `The terminal is ${identity.serial}, and the installation has ${job.terminalSerial ?? 'no serial number'}`,
        )
      : null,
    zonesConfirmed: createFinding(
      areZonesConfirmed,
      'The zones are confirmed',
      'The zones are not confirmed',
    ),
    zonesReady: createFinding(
      blockage !== null && findZoneProblem(blockage) === null,
      'The sectors are saved',
      'The blockage settings are incomplete',
    ),
  };
}

export function deriveFindings(observations: Observations): Findings {
  const { terminal, installation } = observations;
  return {
    ...deriveLinkFindings(observations),
    ...deriveEphemerisFindings(observations),
    ...(terminal && deriveStartupFindings(terminal.reading)),
    ...(terminal && deriveSignalFindings(terminal.reading)),
    ...(terminal && deriveTemperatureFindings(terminal.reading)),
    ...(installation && deriveJobFindings(installation, terminal?.identity)),
    antennaLevel: deriveLevelFinding(observations),
  };
}
