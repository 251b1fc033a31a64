import {
  importSampleEphemeris,
  JOB_ID,
  startCommissioningHarness,
} from '../../../../test/support/commissioningHarness';
import { TerminalError } from '../../services/terminal/terminalError';
import { updateJob } from '../jobs/jobStore';
import { useDialogStore } from '../system/dialogStore';
import { getEphemerisFiles } from './ephemerisFileStore';
import { confirmEphemerisFile, getEphemerisUpload, uploadEphemeris } from './ephemerisUploadStore';

let driver;
let ports;

beforeEach(async () => {
  ({ driver, ports } = await startCommissioningHarness());
});

test('uploads nothing to a terminal with another serial', async () => {
  await updateJob(JOB_ID, { terminalSerial: 'UT00000002' });
  await expect(uploadEphemeris(JOB_ID)).rejects.toThrow('this job is for UT00000002');
  expect(driver.uploadEphemeris).not.toHaveBeenCalled();
});

test('a failed second upload keeps the record of the accepted one', async () => {
  await uploadEphemeris(JOB_ID);
  driver.uploadEphemeris.mockRejectedValue(new TerminalError('timeout'));
  await expect(uploadEphemeris(JOB_ID)).rejects.toThrow('did not answer');
  expect(getEphemerisUpload(JOB_ID)).toMatchObject({ status: 'done', fileName: 'ltef.csv' });
});

test('a serial change voids the upload', async () => {
  await uploadEphemeris(JOB_ID);
  await updateJob(JOB_ID, { terminalSerial: 'UT00000002' });
  expect(getEphemerisUpload(JOB_ID)).toBeNull();
});

test('a short file needs a confirmation', async () => {
  await importSampleEphemeris('short.csv', 5);
  const result = confirmEphemerisFile();
  useDialogStore.getState().dialogs[0].close(null);
  expect(await result).toBe(false);
});

test('keeps the last three distinct files, and no other media', async () => {
  for (const satelliteCount of [1, 2, 3, 2]) {
    await importSampleEphemeris(`${satelliteCount}.csv`, satelliteCount);
  }
  expect(getEphemerisFiles().map(({ fileName }) => fileName)).toEqual(['2.csv', '3.csv', '1.csv']);
  expect(ports.mediaStore.bytesByKey.size).toBe(3);
});
