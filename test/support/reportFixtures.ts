import { range } from 'es-toolkit';
import { createRun, evaluateRun } from '../../mobile/src/domain/commissioning/commissioningRun';
import { DEFAULT_LEVEL_TARGET } from '../../mobile/src/domain/readings/levelRule';
import { getTerminalZones } from '../../mobile/src/domain/sky/zones';
import { buildJob } from './jobFixtures';
import { buildIdentity, buildReading } from './readingFixtures';
import { buildBlockageConfig, buildSector } from './skyFixtures';

const JOB_ID = 'job-1';
const { at: VISIT_TIME_MS, terminalSerial: SERIAL, position: POSITION } = buildReading();

export function buildReportPhoto(overrides = {}) {
  const { id = 'photo-1' } = overrides;
  const details = { subject: null, caption: '', origin: 'camera', widthPx: 400, heightPx: 300 };
  return { id, key: `photos/${id}.jpg`, ...details, addedAt: VISIT_TIME_MS, ...overrides };
}

export function buildSignature(overrides = {}) {
  const path = 'M40 160L90 50L110 170L160 100L200 150L350 110';
  return {
    name: 'Site manager',
    path,
    signedAt: VISIT_TIME_MS,
    setupRevision: 0,
    outcome: 'commissioned',
    ...overrides,
  };
}

/** A finished test. `getSample` returns the overrides for each second, or null for no sample. */
export function buildServiceTest(durationSec: number, getSample = (_second: number) => ({})) {
  const samples = range(durationSec).flatMap((second) => {
    const overrides = getSample(second);
    const sample = {
      at: VISIT_TIME_MS + second * 1000,
      sinrDb: 7,
      online: true,
      targetSatId: '412',
    };
    return overrides ? { ...sample, ...overrides } : [];
  });
  return {
    installationId: JOB_ID,
    setupRevision: 0,
    startedAt: VISIT_TIME_MS,
    plannedDurationMs: durationSec * 1000,
    recordedUntil: VISIT_TIME_MS + durationSec * 1000,
    isRunning: false,
    samples,
  };
}

function buildCheckInputs(reading, blockageOverrides) {
  const blockage = buildBlockageConfig({
    sectors: [buildSector(350, 20, 30), buildSector(95, 130, 56)],
    position: { ...POSITION, source: 'terminal' },
    northReference: 'true',
    headingDeg: 181,
    headingSource: 'terminal',
    ...blockageOverrides,
  });
  const confirmation = { installationId: JOB_ID, verifiedBy: 'terminal' };
  return {
    job: buildJob({ id: JOB_ID, mountType: 'nonPenetrating', serialSource: 'phone' }),
    identity: buildIdentity(),
    reading,
    blockage,
    alignment: {
      target: DEFAULT_LEVEL_TARGET,
      level: { source: 'terminal', antennas: [{ pitchDeg: 0.4, rollDeg: -0.3, tiltDeg: 0.5 }] },
      heading: null,
      measuredAt: VISIT_TIME_MS,
      lteVerdict: 'clear',
      lteCheckedAt: VISIT_TIME_MS,
    },
    canSendZones: true,
    zoneConfirmation: {
      ...confirmation,
      setupRevision: 0,
      zones: getTerminalZones(blockage, 8),
      confirmedAt: VISIT_TIME_MS,
    },
    ephemerisUpload: {
      ...confirmation,
      terminalSerial: SERIAL,
      fileName: 'ltef.csv',
      summary: { format: 'ltef', satelliteCount: 576, issuedAt: Date.UTC(2026, 6, 10, 12) },
      status: 'done',
      error: null,
      updatedAt: VISIT_TIME_MS,
    },
  };
}

/** Runs the real checks on `reading`, so the job is commissioned or failed as that implies. */
export function buildReportContent({
  reading = {},
  blockage = {},
  report = {},
  job = {},
  installerConfirmedIds = [],
  ...overrides
} = {}) {
  const inputs = buildCheckInputs(buildReading(reading), blockage);
  const run = evaluateRun(
    { ...createRun(inputs.job, VISIT_TIME_MS), installerConfirmedIds },
    inputs,
  );
  const state = run.checks.every(({ status }) => status === 'passed') ? 'commissioned' : 'failed';
  return {
    ...inputs,
    job: { ...inputs.job, state, ...job },
    report: {
      siteName: 'Harbour depot',
      siteAddress: '',
      ticketNo: '',
      notes: '',
      photoKeys: [],
      photoDetailsByKey: {},
      pdfKey: null,
      status: 'draft',
      revisions: [],
      ...report,
    },
    run,
    snapshot: {
      jobSerial: SERIAL,
      terminalId: SERIAL,
      identity: inputs.identity,
      reading: inputs.reading,
    },
    installer: { name: '', company: '' },
    installerEmail: 'installer@example.com',
    serviceTest: null,
    signatures: null,
    photos: [],
    paperSize: 'a4',
    revisionNumber: 1,
    generatedAt: VISIT_TIME_MS,
    ...overrides,
  };
}
