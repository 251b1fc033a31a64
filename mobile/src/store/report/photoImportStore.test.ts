import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { JOB, startReportHarness } from '../../../../test/support/reportHarness';
import { listPhotos } from '../../domain/report/reportPhotos';
import { deleteJob } from '../jobs/jobDeletion';
import { openRecordSession } from '../records/recordSession';
import { importFromLibrary, resumePendingImport } from './photoImportStore';
import { getReport } from './reportStore';

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/picked.jpg' }] };
const mockImage = { width: 400, height: 300, saveAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => mockImage, release: jest.fn() }),
  },
}));

let ports;

beforeEach(async () => {
  ports = await startReportHarness();
  const uri = await ports.files.writeCacheFile('compressed.jpg', Uint8Array.of(1));
  mockImage.saveAsync.mockResolvedValue({ uri, width: 400, height: 300 });
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test('a photo is stored as a JPEG of quality 0.7', async () => {
  await importFromLibrary(JOB.id, null);
  expect(mockImage.saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('a selection that the picker rejects gets a message with its cause', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Unsupported file type: text/plain'));
  await expect(importFromLibrary(JOB.id, null)).rejects.toThrow('A chosen file is not a photo');
});

test('replacing a photo deletes its previous file', async () => {
  await importFromLibrary(JOB.id, null);
  const [{ id, key: previousKey }] = listPhotos(getReport(JOB.id));
  await importFromLibrary(JOB.id, id);
  const storedKeys = [...ports.mediaStore.bytesByKey.keys()];
  expect(storedKeys).toEqual(getReport(JOB.id).photoKeys);
  expect(storedKeys).not.toContain(previousKey);
});

test('a pick that was open when Android killed the app is added at the next start', async () => {
  await new Promise((onPickerOpen) => {
    launchImageLibraryAsync.mockImplementation(() => new Promise(() => onPickerOpen()));
    void importFromLibrary(JOB.id, null);
  });
  getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  await openRecordSession(JOB.userId);
  await resumePendingImport();

  expect(getReport(JOB.id).photoKeys).toHaveLength(1);
});

test('an import into a job that was deleted meanwhile ends, and leaves no file', async () => {
  launchImageLibraryAsync.mockImplementation(() => deleteJob(JOB.id).then(() => PICKER_RESULT));
  await importFromLibrary(JOB.id, null);
  expect(ports.mediaStore.bytesByKey.size).toBe(0);
});
