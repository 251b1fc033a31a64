import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildJob } from '../../../../test/support/jobFixtures';
import { createMemoryStoragePorts } from '../../../../test/support/memoryStoragePorts';
import { BOSTON, buildSector, SYDNEY } from '../../../../test/support/skyFixtures';
import { EMPTY_SKYLINE } from '../../domain/orientation/skylineTrace';
import { formatRange } from '../../domain/sky/skyLabels';
import { replaceSectors } from '../../domain/sky/skySurvey';
import { registerPorts } from '../../services/ports.service';
import { jobStore, loadJobRecords } from '../jobs/jobStore';
import { readMedia } from '../media/mediaQueueStore';
import { openRecordSession } from '../records/recordSession';
import { getRecord } from '../records/recordStore';
import { saveRecord } from '../records/transaction';
import { listSavedSources, loadSourceIntoJob } from './blockageSources';
import { blockageStore, getBlockageDraft, saveBlockageDraft } from './blockageStore';
import { addSectorPhoto, recoverSectorPhoto, saveSectorPhoto } from './sectorPhotos';
import { addTrueNorthSector, setSkyPosition, updateSky } from './skyEdits';
import { createSurvey, deleteSurvey } from './surveyStore';
import { addStroke, finishSweep, restartSky, setSightedOffset } from './sweepEdits';

jest.mock('../../services/media/photo.service', () => ({
  PHOTO_MIME: 'image/jpeg',
  recoverPickedPhotos: async () => [{ uri: 'file:///cache/picked.jpg' }],
  compressPhoto: async () => ({ bytes: Uint8Array.of(1, 2, 3) }),
}));

const JOB = buildJob();
const TARGET = { installationId: JOB.id };
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
const WALL = buildSector(100, 120, 40);

function setSectors(sectors, target = TARGET) {
  return updateSky(target, (sky) => replaceSectors(sky, sectors));
}

async function saveSectors(sectors) {
  await setSectors(sectors);
  await saveBlockageDraft(JOB.id);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  registerPorts(createMemoryStoragePorts());
  await openRecordSession(JOB.userId);
  await saveRecord(jobStore, JOB.id, JOB);
});

test('the first save stores blockedPct and moves the job to commissioning', async () => {
  await saveSectors([buildSector(350, 20, 30)]);
  expect(getRecord(blockageStore, JOB.id).blockedPct).toBe(2.7);
  expect(getRecord(jobStore, JOB.id).state).toBe('commissioning');
});

test('an edit leaves the saved config as it is', async () => {
  await saveSectors([WALL]);
  await setSectors([]);
  expect(getRecord(blockageStore, JOB.id).sectors).toEqual([WALL]);
});

test.each([
  ['changed zones', { elMaxDeg: 50 }, 2],
  ['unchanged zones', { distanceM: 12 }, 1],
])('setupRevision after saving %s', async (_name, changes, expected) => {
  await saveSectors([WALL]);
  await saveSectors([{ ...WALL, ...changes }]);
  expect(getRecord(jobStore, JOB.id).setupRevision).toBe(expected);
});

test('saving returns a commissioned job whose config was lost to commissioning', async () => {
  await saveRecord(jobStore, JOB.id, { ...JOB, state: 'commissioned' });
  await saveSectors([WALL]);
  expect(getRecord(jobStore, JOB.id)).toMatchObject({ state: 'commissioning', setupRevision: 1 });
});

test('a sector that is added to an unopened job joins its saved sectors', async () => {
  await saveSectors([WALL]);
  await openRecordSession(JOB.userId);
  await addTrueNorthSector(TARGET, buildSector(200, 210, 60));
  expect(getBlockageDraft(JOB.id).sectors).toMatchObject([WALL, { azStartDeg: 200 }]);
});

test('the first position turns a saved magnetic config to true north', async () => {
  await saveSectors([{ ...WALL, isFromCompass: true }]);
  await setSkyPosition(TARGET, BOSTON);
  expect(getRecord(blockageStore, JOB.id).northReference).toBe('true');
});

test('a corrected position waits in the draft', async () => {
  await setSkyPosition(TARGET, BOSTON);
  await saveSectors([WALL]);
  await setSkyPosition(TARGET, SYDNEY);
  expect(getRecord(blockageStore, JOB.id).position).toEqual(BOSTON);
  expect(getBlockageDraft(JOB.id).position).toEqual(SYDNEY);
});

test('the photo of a deleted sector is deleted only once that is saved', async () => {
  const photoKey = await saveSectorPhoto(PHOTO_BYTES);
  await saveSectors([{ ...WALL, photoKey }]);
  await setSectors([]);
  expect(await readMedia(photoKey)).toEqual(PHOTO_BYTES);
  await saveBlockageDraft(JOB.id);
  expect(await readMedia(photoKey)).toBeNull();
});

test('a job keeps the photos of a loaded survey when that survey is deleted', async () => {
  const { id: surveyId } = await createSurvey();
  await setSectors([{ ...WALL, photoKey: await saveSectorPhoto(PHOTO_BYTES) }], { surveyId });
  const [source] = await listSavedSources(JOB);
  await loadSourceIntoJob(JOB.id, source);
  await deleteSurvey(surveyId);
  expect(await readMedia(getBlockageDraft(JOB.id).sectors[0].photoKey)).toEqual(PHOTO_BYTES);
});

test('a photo reaches its sector when the app was killed behind the camera', async () => {
  await setSectors([WALL]);
  await new Promise((onCameraOpened) => {
    void addSectorPhoto({ target: TARGET, sectorId: WALL.id }, () => new Promise(onCameraOpened));
  });
  await openRecordSession(JOB.userId);
  await recoverSectorPhoto();
  await loadJobRecords(JOB.id);
  expect(await readMedia(getBlockageDraft(JOB.id).sectors[0].photoKey)).toEqual(PHOTO_BYTES);
});

describe('a sighted correction', () => {
  async function sweepWall(startDeg) {
    await addStroke(TARGET, [...EMPTY_SKYLINE].fill(40, startDeg, startDeg + 20));
    await finishSweep(TARGET);
    return getBlockageDraft(JOB.id).sectors.map(formatRange);
  }

  beforeEach(async () => {
    await setSightedOffset(TARGET, 25);
    await sweepWall(100);
  });

  test('also turns the next sweep of the same sky', async () => {
    expect(await sweepWall(200)).toEqual(['125°–145°', '225°–245°']);
  });

  test('ends when the sky is started again', async () => {
    await restartSky(TARGET);
    expect(await sweepWall(200)).toEqual(['200°–220°']);
  });
});
