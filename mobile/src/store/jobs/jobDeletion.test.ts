import AsyncStorage from '@react-native-async-storage/async-storage';
import { JOB, startReportHarness } from '../../../../test/support/reportHarness';
import { generateReport } from '../report/reportGeneration';
import { updateReport } from '../report/reportStore';
import { deleteJob } from './jobDeletion';

let ports;

beforeEach(async () => {
  jest.useFakeTimers();
  ports = await startReportHarness();
  await updateReport(JOB.id, () => ({ siteName: 'Harbour depot' }));
});

test('a full disk does not prevent deleting a job and its media', async () => {
  await generateReport(JOB.id);
  ports.recordFiles.writeText = () => Promise.reject(new Error('ENOSPC'));
  await deleteJob(JOB.id);
  expect([...ports.mediaStore.bytesByKey.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
});

test('a write that follows the deletion names that cause', async () => {
  await deleteJob(JOB.id);
  await expect(updateReport(JOB.id, () => ({ notes: 'Late' }))).rejects.toThrow('job was deleted');
});
