import { isNotNil } from 'es-toolkit';
import type { Attitude } from '../../types/alignment.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import { formatCelsius, formatDegrees } from '../format/units';
import { describeLevelCorrections } from '../readings/levelGuidance';
import { evaluateLevel, getAttitude } from '../readings/levelRule';
import { OFFLINE_REASON_TEXTS } from '../readings/offlineReasons';
import { getTemperatureBand } from '../readings/temperatureBands';
import { isOtherSerial } from '../readings/terminalMatching';
import type { CheckInputs, CheckVerdict } from './checkVerdict';

/** Text for the user when the terminal reports a serial that is not the job's, otherwise null. */
export function findSerialMismatch({
  job,
  identity,
}: Pick<CheckInputs, 'job' | 'identity'>): string | null {
  return isOtherSerial(identity.serial, job.terminalSerial)
    ? `The connected terminal is ${identity.serial}, but this job is for ${job.terminalSerial}. Join the right terminal’s Wi-Fi, or correct the job’s serial number.`
    : null;
}

function evaluateSecondAntenna(identity: TerminalIdentity, expectedSerial: string): CheckVerdict {
  // A terminal that does not report its antenna type does not list its antennas either.
  if (identity.antennaType !== null && identity.antennas.length < 2) {
    return {
      outcome: 'failed',
      detail: `The terminal finds no second antenna, but this job lists ${expectedSerial}. Check that antenna’s cables, or correct the job in step 1.`,
    };
  }
  const serial = identity.antennas.find((antenna) => antenna.serial !== identity.serial)?.serial;
  if (!serial) {
    return {
      outcome: 'unobservable',
      detail: `This terminal does not report its second antenna’s serial. Check that the label or the terminal’s own page shows ${expectedSerial}.`,
    };
  }
  if (serial !== expectedSerial) {
    return {
      outcome: 'failed',
      detail: `The second antenna is ${serial}, but this job lists ${expectedSerial}. Check its label, then correct the job’s serial number.`,
    };
  }
  return { outcome: 'passed', detail: `Serials ${identity.serial} and ${serial}` };
}

export function evaluateTerminalCheck({ job, identity }: CheckInputs): CheckVerdict {
  if (identity.serial === null) {
    return {
      outcome: 'unobservable',
      detail: `This terminal does not report its serial. Check that its label or its own page shows ${job.terminalSerial}.`,
    };
  }
  const mismatch = findSerialMismatch({ job, identity });
  if (mismatch) {
    return { outcome: 'failed', detail: mismatch };
  }
  return job.secondSerial === null
    ? { outcome: 'passed', detail: `Serial ${identity.serial}` }
    : evaluateSecondAntenna(identity, job.secondSerial);
}

export function evaluateAntennaCheck({ reading }: CheckInputs): CheckVerdict {
  const temperature = formatCelsius(reading.temperatureC);
  const band = getTemperatureBand(reading.temperatureC);
  if (band === 'critical') {
    return {
      outcome: 'failed',
      detail: `The antenna is too hot, at ${temperature}. Switch it off, clear the air space around it, and let it cool.`,
    };
  }
  if (reading.antennaHealthy === null) {
    return {
      outcome: 'unobservable',
      detail:
        'This terminal does not report its health. Check that its own page shows no antenna fault or heat alarm.',
    };
  }
  if (!reading.antennaHealthy) {
    const { cause, nextStep } = OFFLINE_REASON_TEXTS.antennaFault;
    return { outcome: 'failed', detail: `${cause} ${nextStep}` };
  }
  if (band === 'unknown') {
    return {
      outcome: 'unobservable',
      detail:
        'The antenna is healthy, but reports no temperature. Check that the terminal’s own page shows no heat alarm.',
    };
  }
  return {
    outcome: 'passed',
    detail:
      band === 'warning' ? `Healthy, but warm at ${temperature}` : `Healthy at ${temperature}`,
  };
}

function formatTilts(attitudes: readonly (Attitude | null)[]): string {
  return attitudes
    .filter(isNotNil)
    .map(({ tiltDeg }) => formatDegrees(tiltDeg))
    .join(' and ');
}

function describeCorrections({ reading, alignment }: CheckInputs): string {
  const sentences = reading.antennas.map(getAttitude).map((attitude, index, attitudes) => {
    const correction = attitude && describeLevelCorrections(attitude, alignment.target);
    const suffix = attitudes.length > 1 ? ` on antenna ${index + 1}.` : '.';
    return correction && correction + suffix;
  });
  return sentences.filter(isNotNil).join(' ');
}

export function evaluateLevelCheck(inputs: CheckInputs): CheckVerdict {
  const { antennas } = inputs.reading;
  const { target, level } = inputs.alignment;
  const limit = `within ${formatDegrees(target.toleranceDeg)} of ${formatDegrees(target.tiltDeg)}`;
  const tilts = formatTilts(antennas.map(getAttitude));
  switch (evaluateLevel(antennas, target)) {
    case 'withinTolerance':
      return { outcome: 'passed', detail: `Tilt ${tilts}, ${limit}` };
    case 'outOfTolerance':
      return {
        outcome: 'failed',
        detail: `The tilt is ${tilts}, and must be ${limit}. ${describeCorrections(inputs)}`,
      };
    case 'notReported': {
      const instruction = level
        ? `You measured ${formatTilts(level.antennas)}.`
        : 'Check it with a spirit level.';
      return {
        outcome: 'unobservable',
        detail: `This terminal does not report its tilt, which must be ${limit}. ${instruction}`,
      };
    }
  }
}
