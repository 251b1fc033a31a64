import { CLOUD_LIMITS } from '../../../shared/cloudApi';
import { assertReportQuota, assertWarrantyQuota } from './quota';

const { warrantiesPerUser, reportsPerUser, reportBytesPerUser } = CLOUD_LIMITS;

test('the warranty quota admits its last warranty and no more', () => {
  expect(() => assertWarrantyQuota(warrantiesPerUser - 1)).not.toThrow();
  expect(() => assertWarrantyQuota(warrantiesPerUser)).toThrow('warrantyCount');
});

test('the report quota admits its last report and no more', () => {
  const addReport = (reportCount) => () => assertReportQuota({ reportCount, totalBytes: 0 }, 1);

  expect(addReport(reportsPerUser - 1)).not.toThrow();
  expect(addReport(reportsPerUser)).toThrow('reportCount');
});

test('the report quota admits its last byte and no more', () => {
  const usage = { reportCount: 1, totalBytes: reportBytesPerUser - 100 };

  expect(() => assertReportQuota(usage, 100)).not.toThrow();
  expect(() => assertReportQuota(usage, 101)).toThrow('totalBytes');
});
