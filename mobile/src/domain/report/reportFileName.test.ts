import fc from 'fast-check';
import { createReportFileName } from './reportFileName';

test.each([
  ['Depot 4 / Roof A\\B', 'Installation-report-Depot-4-Roof-A-B-rev2.pdf'],
  ['../../etc', 'Installation-report-etc-rev2.pdf'],
  ['Łódź: 東京 ميناء', 'Installation-report-Łódź-東京-ميناء-rev2.pdf'],
  ['a\u202eb\nc', 'Installation-report-a-b-c-rev2.pdf'],
  ['???', 'Installation-report-rev2.pdf'],
])('the site name %j gives %s', (siteName, expectedName) => {
  expect(createReportFileName(siteName, 2)).toBe(expectedName);
});

test('any site name gives a well-formed name that every file system accepts', () => {
  const siteNames = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', minLength: 60, maxLength: 80 }),
  );
  fc.assert(
    fc.property(siteNames, (siteName) => {
      const fileName = createReportFileName(siteName, 100);
      expect(fileName).not.toMatch(/[/\\:*?"<>|%#\s\p{Cc}\p{Cs}]/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
