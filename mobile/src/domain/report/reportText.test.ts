import { reportTextSchema } from './reportText';

test.each([
  ['an empty name', '', false],
  ['only spaces', '  ', false],
  ['1 character', 'A', true],
  ['80 characters', 'A'.repeat(80), true],
  ['80 characters outside the Basic Multilingual Plane', '𠮷'.repeat(80), true],
  ['81 characters', 'A'.repeat(81), false],
])('site name validation of %s', (_description, siteName, isValid) => {
  const text = { siteName, siteAddress: '', ticketNo: '', notes: '' };
  expect(reportTextSchema.safeParse(text).success).toBe(isValid);
});
