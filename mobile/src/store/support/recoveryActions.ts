import { noop } from 'es-toolkit';
import { NORTH_CALIBRATION_TIMEOUT_MS } from '../../domain/commissioning/commissioningRun';
import { UserFacingError } from '../../domain/errors';
import { formatCount, formatDegrees } from '../../domain/format/units';
import type { Installation } from '../../types/job.types';
import type { TerminalDriver } from '../../types/terminal.types';
import type { RecoveryActionId, RecoveryResult } from '../../types/troubleshooting.types';
import { confirmAndRestartCommissioning } from '../commissioning/commissioningStore';
import { getEphemerisFiles, readEphemerisFile } from '../commissioning/ephemerisFileStore';
import { confirmEphemerisFile, uploadEphemeris } from '../commissioning/ephemerisUploadStore';
import { getZoneConfirmation, sendZones } from '../commissioning/zoneConfirmationStore';
import { requireJobDriver } from '../jobs/jobTerminal';
import { confirmAndRebootTerminal, requireLiveDriver } from '../terminal/terminalCommands';
import { reconnectTerminal } from '../terminal/terminalConnection';
import { useLinkStore } from '../terminal/linkStore';
import { pollReading, pollUntil } from '../terminal/terminalWaits';
import { shareDiagnostics } from './diagnostics';

const REBOOT_TIMEOUT_MS = 120_000;
const UNSUPPORTED_MESSAGE = 'This terminal offers that only on its own web page. Do it there.';

type RecoveryHandler = (job: Installation | undefined) => Promise<RecoveryResult>;

export function requireSupportJob(job: Installation | undefined): Installation {
  if (!job) {
    throw new UserFacingError(
      'This phone has no installation for this terminal. Start one in Installations.',
    );
  }
  return job;
}

/** With a `job`, the connected terminal must be that job's. */
function requireDriver(job: Installation | undefined): TerminalDriver {
  return job ? requireJobDriver(job) : requireLiveDriver();
}

const restoreConnection: RecoveryHandler = async () => {
  await reconnectTerminal();
  return {
    message: `Connected to ${useLinkStore.getState().identity?.serial ?? 'the terminal'}.`,
  };
};

const resendEphemeris: RecoveryHandler = async (job) => {
  const driver = requireDriver(job);
  const [file] = getEphemerisFiles();
  if (!driver.uploadEphemeris) {
    throw new UserFacingError(UNSUPPORTED_MESSAGE);
  }
  if (!file) {
    throw new UserFacingError(
      'Boresight has no ephemeris yet. Choose one in step 3 of an installation.',
    );
  }
  if (!(await confirmEphemerisFile())) {
    return {};
  }
  if (job) {
    await uploadEphemeris(job.id);
  } else {
    await driver.uploadEphemeris(file.fileName, await readEphemerisFile(file), noop);
  }
  return { message: `The terminal accepted ${file.fileName}.` };
};

const resendZones: RecoveryHandler = async (job) => {
  const { id } = requireSupportJob(job);
  await sendZones(id);
  const zoneCount = getZoneConfirmation(id)?.zones.sectors.length ?? 0;
  return { message: `The terminal confirmed ${formatCount(zoneCount, 'zone')}, as sent.` };
};

const calibrateNorth: RecoveryHandler = async (job) => {
  const driver = requireDriver(job);
  if (!driver.startNorthCalibration) {
    throw new UserFacingError(UNSUPPORTED_MESSAGE);
  }
  await driver.startNorthCalibration();
  // A poll that was already in flight can still report the previous calibration as complete.
  await pollReading();
  const { reading: previousReading } = useLinkStore.getState();
  const isComplete = await pollUntil(
    ({ reading }) => reading !== previousReading && reading?.northCalibration === 'complete',
    NORTH_CALIBRATION_TIMEOUT_MS,
  );
  if (!isComplete) {
    throw new UserFacingError(
      'The terminal did not report a finished calibration. Check that it has open sky, then try again.',
    );
  }
  const offsetDeg = useLinkStore.getState().reading?.northOffsetDeg ?? null;
  return { message: `True north is calibrated. Offset: ${formatDegrees(offsetDeg)}.` };
};

const repeatCommissioning: RecoveryHandler = async (job) =>
  (await confirmAndRestartCommissioning(requireSupportJob(job).id))
    ? { jobPage: 'Commissioning' }
    : {};

const rebootAndWait: RecoveryHandler = async (job) => {
  if (!requireDriver(job).rebootTerminal) {
    throw new UserFacingError(UNSUPPORTED_MESSAGE);
  }
  const previousBootId = (await pollReading())?.bootId;
  if (!(await confirmAndRebootTerminal())) {
    return {};
  }
  const hasRestarted = await pollUntil(
    ({ linkState, reading }) => linkState === 'connected' && reading?.bootId !== previousBootId,
    REBOOT_TIMEOUT_MS,
  );
  if (!hasRestarted) {
    throw new UserFacingError(
      'The terminal has not come back. Join its Wi-Fi again, then reconnect.',
    );
  }
  return { message: 'The terminal restarted, and answers again.' };
};

export const RECOVERY_HANDLERS: Record<RecoveryActionId, RecoveryHandler> = {
  reconnect: restoreConnection,
  uploadEphemeris: resendEphemeris,
  sendZones: resendZones,
  calibrateNorth,
  commission: repeatCommissioning,
  reboot: rebootAndWait,
  // The share sheet does not report whether the file was sent.
  shareDiagnostics: (job) => shareDiagnostics(job).then(() => ({})),
};
