import { formatPosition } from '../format/coordinates';
import { formatDecibels, formatDegrees } from '../format/units';
import { OFFLINE_REASON_TEXTS } from '../readings/offlineReasons';
import { createReading } from '../readings/onlineRule';
import type { CheckInputs, CheckVerdict } from './checkVerdict';

export function evaluatePositionCheck({ reading }: CheckInputs): CheckVerdict {
  const position = reading.position && formatPosition(reading.position);
  if (reading.positionFix === '3d') {
    return { outcome: 'passed', detail: position ? `3D fix at ${position}` : '3D fix' };
  }
  if (reading.positionFix === null) {
    const observation = position
      ? `This terminal reports ${position}, but not the kind of fix.`
      : 'This terminal does not report its position.';
    return {
      outcome: 'unobservable',
      detail: `${observation} Check that its own page shows a 3D fix.`,
    };
  }
  return {
    outcome: 'waiting',
    detail: 'The terminal has no 3D position fix yet.',
    advice: OFFLINE_REASON_TEXTS.noPositionFix.nextStep,
  };
}

export function evaluateTrueNorthCheck({ reading }: CheckInputs): CheckVerdict {
  const { northCalibration, northOffsetDeg } = reading;
  if (northCalibration === 'complete') {
    const offset = northOffsetDeg === null ? '' : `, offset ${formatDegrees(northOffsetDeg)}`;
    return { outcome: 'passed', detail: `Calibrated${offset}` };
  }
  if (northCalibration === null) {
    return {
      outcome: 'unobservable',
      detail:
        'This terminal does not report its north calibration. Check that its own page shows it as complete.',
    };
  }
  return {
    outcome: 'waiting',
    detail: 'The terminal has not found true north yet.',
    advice: 'It needs open sky and a mount that does not move. Check both.',
  };
}

export function evaluateServiceCheck({ job, identity, reading }: CheckInputs): CheckVerdict {
  // An unreported registration is left to the installer, but the SINR rule still applies.
  const status = { ...reading, serviceRegistered: reading.serviceRegistered ?? true };
  const antennaType = identity.antennaType ?? job.antenna?.antennaType ?? null;
  const { offlineReason } = createReading(status, antennaType, reading.at);
  if (offlineReason) {
    const { cause, nextStep } = OFFLINE_REASON_TEXTS[offlineReason];
    return { outcome: 'waiting', detail: cause, advice: nextStep };
  }
  if (reading.serviceRegistered === null) {
    const { cause, nextStep } = OFFLINE_REASON_TEXTS.serviceNotReported;
    return { outcome: 'unobservable', detail: `${cause} ${nextStep}` };
  }
  const signal = reading.sinrDb === null ? '' : `, SINR ${formatDecibels(reading.sinrDb)}`;
  return { outcome: 'passed', detail: `Online${signal}` };
}
