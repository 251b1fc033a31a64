import { buildSignature } from '../../../../test/support/reportFixtures';
import { extendSignaturePath, getValidSignature } from './signatures';

const signatures = { customer: buildSignature({ outcome: 'commissioned', setupRevision: 0 }) };

test('a signature stays valid once the job is reported', () => {
  const job = { state: 'reported', setupRevision: 0 };
  expect(getValidSignature({ job, signatures }, 'customer')).toBe(signatures.customer);
});

test.each([
  { state: 'failed', setupRevision: 0 },
  { state: 'commissioned', setupRevision: 1 },
])('a signature is void for the job %j', (job) => {
  expect(getValidSignature({ job, signatures }, 'customer')).toBeNull();
});

test('a stroke that leaves the pad is clamped to its edge', () => {
  expect(extendSignaturePath('M5 5', { x: 900, y: -20 }, false)).toBe('M5 5L400 0');
});

test('a stroke that continues on a cleared pad starts with a move command', () => {
  expect(extendSignaturePath('', { x: 5, y: 5 }, false)).toBe('M5 5h0.1');
});
