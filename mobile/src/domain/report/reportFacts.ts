import { ANTENNA_TYPES } from '../../constants/catalogues/antennaTypes';
import { CONNECTION_BOX_TYPES } from '../../constants/catalogues/connectionBoxTypes';
import { MOUNT_TYPES } from '../../constants/catalogues/mountTypes';
import type { AlignmentMeasurement } from '../../types/alignment.types';
import type { Verifier } from '../../types/commissioning.types';
import type { Reading, ValueSource } from '../../types/reading.types';
import type { ReportFact, ReportRecords } from '../../types/reportContent.types';
import { VERIFIER_LABELS } from '../commissioning/checkLabels';
import { formatBearing, formatPosition } from '../format/coordinates';
import { formatDateTime } from '../format/dates';
import { formatCelsius, formatDecibels, formatDegrees, formatNumber } from '../format/units';
import { getTerminalMeasurement, mergeMeasurements } from '../readings/alignmentMeasurement';
import { LTE_APPEARANCES } from '../readings/lteVerdict';
import { getServiceAppearance } from '../readings/offlineReasons';
import { isServiceUnobserved } from '../readings/onlineRule';
import { getReportLteVerdict } from './reportOutcome';

const NOT_REPORTED = 'Not reported';
const NOT_MEASURED = 'Not measured';

const VERIFIER_SOURCES: Record<Verifier, ValueSource> = {
  terminal: 'terminal',
  installer: 'keyboard',
};

export function createFact(
  label: string,
  value: string | null | undefined,
  source: ValueSource | null | undefined,
  missingText = 'Not recorded',
): ReportFact {
  return value && source ? { label, value, source } : { label, value: missingText, source: null };
}

export function createConfirmationFact(label: string, verifier: Verifier | undefined): ReportFact {
  return createFact(
    label,
    verifier && VERIFIER_LABELS[verifier],
    verifier && VERIFIER_SOURCES[verifier],
    'Not confirmed',
  );
}

function createTerminalFact<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string,
): ReportFact {
  return createFact(label, value === null ? null : formatValue(value), 'terminal', NOT_REPORTED);
}

export function listEquipmentFacts({ job, snapshot }: ReportRecords): ReportFact[] {
  const { antenna, cnxType, terminalSerial, secondSerial } = job;
  // `serialSource` describes the first serial only.
  const isSecondSerialReported = snapshot?.identity.antennas.some(
    ({ serial }) => serial === secondSerial,
  );
  const secondSource = isSecondSerialReported ? 'terminal' : 'keyboard';
  const antennaLabel =
    antenna && ANTENNA_TYPES[antenna.antennaType].label + (antenna.ppType ? ', PP type' : '');
  return [
    createFact('Antenna', antennaLabel, antenna?.source),
    antenna?.model
      ? createFact('Model', antenna.model, antenna.source)
      : createFact('Model', snapshot?.identity.model, 'terminal'),
    createFact('Serial number', terminalSerial, job.serialSource ?? 'keyboard'),
    ...(secondSerial ? [createFact('Second serial', secondSerial, secondSource)] : []),
    createFact('Software', snapshot?.identity.swVersion, 'terminal', NOT_REPORTED),
    createFact('Connection box', cnxType && CONNECTION_BOX_TYPES[cnxType].label, 'keyboard'),
  ];
}

/** The mount may have been adjusted since the alignment page, so a newer reading comes first. */
function getLatestMeasurement({ alignment, snapshot }: ReportRecords): AlignmentMeasurement {
  const reported = getTerminalMeasurement(snapshot?.reading ?? null);
  const isReadingNewer = (snapshot?.reading.at ?? 0) > (alignment.measuredAt ?? 0);
  return isReadingNewer
    ? mergeMeasurements(reported, alignment)
    : mergeMeasurements(alignment, reported);
}

export function listMountFacts(records: ReportRecords): ReportFact[] {
  const { job, blockage } = records;
  const { target } = records.alignment;
  const { level } = getLatestMeasurement(records);
  const tilts = level?.antennas.map(({ tiltDeg }) => formatDegrees(tiltDeg)).join(' and ');
  return [
    createFact('Mount type', job.mountType && MOUNT_TYPES[job.mountType].label, 'keyboard'),
    createFact(
      'Mount height',
      blockage && formatNumber(blockage.mountHeightM, 1, ' m'),
      'keyboard',
    ),
    createFact('Aligned tilt', tilts, level?.source, NOT_MEASURED),
    createFact(
      'Target tilt',
      `${formatDegrees(target.tiltDeg)} ± ${formatDegrees(target.toleranceDeg)}`,
      'keyboard',
    ),
    createFact('Hazard check', job.safetyAcknowledged ? 'Acknowledged' : null, 'keyboard'),
  ];
}

function createHeadingFact(records: ReportRecords): ReportFact {
  const { blockage } = records;
  const { heading } = getLatestMeasurement(records);
  return heading
    ? createFact(
        'Heading',
        `${formatBearing(heading.headingDeg)} ${heading.northReference}`,
        heading.source,
      )
    : createFact(
        'Heading',
        blockage && `${formatBearing(blockage.headingDeg)} true`,
        blockage?.headingSource,
        NOT_MEASURED,
      );
}

export function listPositionFacts(records: ReportRecords): ReportFact[] {
  const lteVerdict = getReportLteVerdict(records);
  const terminalPosition = records.snapshot?.reading.position;
  const position = terminalPosition
    ? { ...terminalPosition, source: 'terminal' as const }
    : records.blockage?.position;
  const lteLabel = lteVerdict === 'notMeasured' ? null : LTE_APPEARANCES[lteVerdict].label;
  return [
    createFact('Coordinates', position && formatPosition(position), position?.source),
    createHeadingFact(records),
    createFact('LTE interference', lteLabel, 'terminal', NOT_MEASURED),
  ];
}

export function listEphemerisFacts({ ephemerisUpload: upload }: ReportRecords): ReportFact[] {
  const summary = upload?.summary?.format === 'ltef' ? upload.summary : null;
  return [
    createFact('File date', summary && formatDateTime(summary.issuedAt), 'phone'),
    createFact('Satellites', summary && String(summary.satelliteCount), 'phone'),
    createConfirmationFact('Loaded', upload?.status === 'done' ? upload.verifiedBy : undefined),
  ];
}

export function listReadingFacts(reading: Reading): ReportFact[] {
  const { offlineReason } = reading;
  const serviceLabel = isServiceUnobserved(offlineReason)
    ? null
    : getServiceAppearance(offlineReason).label;
  return [
    createTerminalFact('Service', serviceLabel, String),
    createTerminalFact('SINR', reading.sinrDb, formatDecibels),
    createTerminalFact('Target satellite', reading.targetSatId, String),
    createTerminalFact('Azimuth', reading.azimuthDeg, formatBearing),
    createTerminalFact('Elevation', reading.elevationDeg, formatDegrees),
    createTerminalFact('Temperature', reading.temperatureC, formatCelsius),
    createTerminalFact('Tilt', reading.tiltDeg, formatDegrees),
    createTerminalFact('Heading (yaw)', reading.yawDeg, formatBearing),
    createTerminalFact('North offset', reading.northOffsetDeg, formatDegrees),
    createTerminalFact('Cross-level (CL)', reading.cl, String),
  ];
}
