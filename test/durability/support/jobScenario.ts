import { createEphemerisSample } from '../../../dev/samples/ephemerisSample';
import { traceObstruction } from '../../../mobile/src/domain/orientation/skylineTrace';
import { getPorts } from '../../../mobile/src/services/ports.service';
import { saveLteVerdict } from '../../../mobile/src/store/commissioning/alignmentStore';
import { startCommissioningRunner } from '../../../mobile/src/store/commissioning/commissioningRunner';
import { importEphemerisFile } from '../../../mobile/src/store/commissioning/ephemerisFileStore';
import { uploadEphemeris } from '../../../mobile/src/store/commissioning/ephemerisUploadStore';
import { changeJobSerials } from '../../../mobile/src/store/jobs/jobSerial';
import { createJob, loadJobRecords, updateJob } from '../../../mobile/src/store/jobs/jobStore';
import { savePhoto } from '../../../mobile/src/store/report/photoEdits';
import { generateReport } from '../../../mobile/src/store/report/reportGeneration';
import { queueReportShare } from '../../../mobile/src/store/report/reportShareStore';
import { getReport, saveReportText } from '../../../mobile/src/store/report/reportStore';
import { saveSignature } from '../../../mobile/src/store/report/signatureStore';
import {
  saveBlockageDraft,
  setJobPosition,
  updateBlockageDraft,
} from '../../../mobile/src/store/sky/blockageStore';
import { addStroke, finishSweep } from '../../../mobile/src/store/sky/sweepEdits';
import {
  connectTerminal,
  disconnectTerminal,
} from '../../../mobile/src/store/terminal/terminalConnection';
import { pollNow } from '../../../mobile/src/store/terminal/linkStore';
import { queueWarranties } from '../../../mobile/src/store/warranty/warrantyStore';
import { buildJob } from '../../support/jobFixtures';
import { WARRANTY_FIELDS } from '../../support/warrantyFixtures';

const MISTYPED_SERIAL = 'UT00000000';

async function prepareJob(installationId: string) {
  const { antenna, mountType, cnxType, terminalSerial } = buildJob();
  await updateJob(installationId, { safetyAcknowledged: true, antenna });
  const job = await updateJob(installationId, {
    mountType,
    cnxType,
    terminalSerial: MISTYPED_SERIAL,
  });
  await queueWarranties([{ ...WARRANTY_FIELDS, serial: MISTYPED_SERIAL }], installationId);
  await changeJobSerials(job, { terminalSerial, secondSerial: null }, 'keyboard');
}

async function positionJob(installationId: string) {
  const marks = [350, 5, 20].map((azimuthDeg) => ({ azimuthDeg, elevationDeg: 30 }));
  await addStroke({ installationId }, traceObstruction(...marks));
  await finishSweep({ installationId });
  await setJobPosition(installationId, { latitudeDeg: 42, longitudeDeg: -71, source: 'phone' });
  await updateBlockageDraft(installationId, () => ({ transmissionProhibited: true }));
  await saveBlockageDraft(installationId);
  await saveLteVerdict(installationId, 'clear');
}

async function commissionJob(installationId: string) {
  const ephemeris = new TextEncoder().encode(createEphemerisSample(Date.now()));
  await connectTerminal({ address: getPorts().config.terminalAddress, username: '', password: '' });
  await importEphemerisFile('ltef.csv', ephemeris, null);
  await uploadEphemeris(installationId);
  await new Promise((resolve, onError) => {
    const stopRunner = startCommissioningRunner(installationId, {
      onProgress: (run) => (run.finishedAt === null ? pollNow() : resolve(stopRunner())),
      onError,
    });
  });
}

async function reportJob(installationId: string) {
  const photoUri = await getPorts().files.writeCacheFile('photo.jpg', new Uint8Array([1, 2, 3]));
  const photoRequest = { installationId, origin: 'camera', subject: null, replacedId: null };
  await saveReportText(installationId, {
    siteName: 'Quay',
    siteAddress: '',
    ticketNo: 'T-1',
    notes: 'Dry',
  });
  await savePhoto(photoRequest, photoUri);
  const [firstPhoto] = Object.values(getReport(installationId).photoDetailsByKey);
  await savePhoto(photoRequest, photoUri);
  await savePhoto({ ...photoRequest, replacedId: firstPhoto.id }, photoUri);
  await saveSignature(installationId, 'installer', { name: 'Installer', path: 'M0 0L9 9' });
  await generateReport(installationId);
  await queueReportShare(installationId, getReport(installationId).revisions[0]);
}

/** Runs a job from New to a queued share link, through the actions that the screens call. */
export async function runWholeJob() {
  const { id } = await createJob();
  await loadJobRecords(id);
  await prepareJob(id);
  await positionJob(id);
  await commissionJob(id);
  await reportJob(id);
  await disconnectTerminal();
  return id;
}
