import { JOB, receiveReading, startReportHarness } from '../../../../test/support/reportHarness';
import {
  confirmJobTerminal,
  getTerminalMatch,
  getTerminalSnapshot,
  refreshTerminalSnapshot,
  saveRunSnapshot,
} from './terminalSnapshotStore';

describe('a terminal that reports no serial', () => {
  beforeEach(async () => {
    await startReportHarness();
    await receiveReading({ serial: null, terminalId: 'first', sinrDb: 4 });
  });

  test('gives no snapshot until the installer confirms it', async () => {
    await refreshTerminalSnapshot(JOB.id);
    expect(getTerminalSnapshot(JOB.id)).toBeNull();
  });

  test('matches once its commissioning check has passed', async () => {
    await saveRunSnapshot({
      installationId: JOB.id,
      checks: [{ id: 'terminal', status: 'passed' }],
    });
    expect(getTerminalMatch(JOB.id)).toBe('matching');
  });

  test('is not replaced by another that reports no serial', async () => {
    await confirmJobTerminal(JOB.id);
    await receiveReading({ serial: null, terminalId: 'second', sinrDb: 9 });
    await refreshTerminalSnapshot(JOB.id);
    expect(getTerminalSnapshot(JOB.id).reading.sinrDb).toBe(4);
  });
});
