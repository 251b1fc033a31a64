import { JOB_ID, startCommissioningHarness } from '../../../../test/support/commissioningHarness';
import {
  getAlignment,
  saveLteVerdict,
  saveMeasurement,
  updateAlignment,
} from '../commissioning/alignmentStore';
import { changeJobSerials } from './jobSerial';
import { requireJob } from './jobStore';

const ATTITUDES = [{ pitchDeg: 1, rollDeg: 0, tiltDeg: 1 }];

beforeEach(startCommissioningHarness);

function changeSerial() {
  const serials = { terminalSerial: 'UT00000002', secondSerial: null };
  return changeJobSerials(requireJob(JOB_ID), serials, 'keyboard');
}

test('a new serial drops what the previous terminal measured', async () => {
  await saveMeasurement(JOB_ID, {
    level: { source: 'terminal', antennas: ATTITUDES },
    heading: { source: 'terminal', headingDeg: 181, northReference: 'true' },
  });
  await saveLteVerdict(JOB_ID, 'clear');
  await changeSerial();
  expect(getAlignment(JOB_ID)).toMatchObject({
    level: null,
    heading: null,
    lteVerdict: 'notMeasured',
  });
});

test('a new serial keeps the target and what the phone measured', async () => {
  const target = { tiltDeg: 10, toleranceDeg: 1 };
  const level = { source: 'phone', antennas: ATTITUDES };
  await updateAlignment(JOB_ID, { target, level });
  await changeSerial();
  expect(getAlignment(JOB_ID)).toMatchObject({ target, level });
});
