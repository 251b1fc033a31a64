import { buildReportPhoto } from '../../../../test/support/reportFixtures';
import { JOB, receiveReading, startReportHarness } from '../../../../test/support/reportHarness';
import { createPhotoFields } from '../../domain/report/reportPhotos';
import { deleteJob } from '../jobs/jobDeletion';
import { requireJob } from '../jobs/jobStore';
import { readMedia } from '../media/mediaQueueStore';
import { generateReport } from './reportGeneration';
import { getReport, updateReport } from './reportStore';

let ports;

beforeEach(async () => {
  jest.useFakeTimers();
  ports = await startReportHarness();
  await updateReport(JOB.id, () => ({ siteName: 'Harbour depot' }));
});

test('each revision keeps the readings that it was printed with', async () => {
  for (const sinrDb of [4, 9]) {
    await receiveReading({ serial: JOB.terminalSerial, sinrDb });
    await generateReport(JOB.id);
  }
  expect(getReport(JOB.id).revisions).toMatchObject([
    { number: 1, reading: { sinrDb: 4 } },
    { number: 2, reading: { sinrDb: 9 } },
  ]);
});

test('a handover dip is not frozen into the report', async () => {
  await receiveReading({ serial: JOB.terminalSerial, sinrDb: -5 });
  const generation = generateReport(JOB.id);
  await jest.advanceTimersByTimeAsync(1500);
  await receiveReading({ serial: JOB.terminalSerial, sinrDb: 6 });
  await jest.advanceTimersByTimeAsync(500);
  await generation;
  expect(getReport(JOB.id).revisions[0].reading.online).toBe(true);
});

test('a printer that hangs gives a message, and the job stays commissioned', async () => {
  ports.printer.printToFile.mockReturnValue(new Promise(() => {}));
  const rejection = expect(generateReport(JOB.id)).rejects.toThrow('took too long');
  await jest.advanceTimersByTimeAsync(60_000);
  await rejection;
  expect(requireJob(JOB.id).state).toBe('commissioned');
});

test('a missing photo file is named instead of being left out', async () => {
  await updateReport(JOB.id, () => createPhotoFields([buildReportPhoto()]));
  await expect(generateReport(JOB.id)).rejects.toThrow('Photo 1 is no longer on this phone');
});

test('a PDF whose put fails is queued and readable', async () => {
  ports.mediaStore.shouldFail = (operation) => operation === 'put';
  await generateReport(JOB.id);
  expect(String(await readMedia(getReport(JOB.id).pdfKey))).toContain('Harbour depot');
});

test('an edit during printing is kept, and leaves the report a draft', async () => {
  ports.printer.printToFile.mockImplementationOnce(async (markup) => {
    await updateReport(JOB.id, () => ({ notes: 'Late note' }));
    return ports.printer.printToFile(markup);
  });
  await generateReport(JOB.id);
  expect(getReport(JOB.id)).toMatchObject({
    notes: 'Late note',
    status: 'draft',
    revisions: [{ number: 1 }],
  });
});

test('a job that is deleted during printing leaves no PDF behind', async () => {
  ports.printer.printToFile.mockImplementationOnce(async (markup) => {
    await deleteJob(JOB.id);
    return ports.printer.printToFile(markup);
  });
  await expect(generateReport(JOB.id)).rejects.toThrow();
  expect(ports.mediaStore.bytesByKey.size).toBe(0);
});
