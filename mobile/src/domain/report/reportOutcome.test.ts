import { buildReportContent } from '../../../../test/support/reportFixtures';
import { describeOutcome, listFindings } from './reportOutcome';

test('checks that the installer confirmed are not credited to the terminal', () => {
  const content = buildReportContent({
    reading: { serviceRegistered: null },
    installerConfirmedIds: ['service'],
  });
  expect(describeOutcome(content)[1]).toBe(
    'The terminal confirmed 7. Confirmed by the installer: Service.',
  );
});

test('a visit that ended at a failed ephemeris upload gives that as its cause', () => {
  const content = buildReportContent({
    job: { state: 'commissioning' },
    run: null,
    ephemerisUpload: { status: 'failed', error: 'The file was refused.' },
  });
  expect(describeOutcome(content)).toEqual(['Ephemeris upload failed: The file was refused.']);
});

test.each([
  [{ reading: { temperatureC: 55 } }, '55.0 °C, which is in the warning range'],
  [{ reading: { lteInterference: true } }, 'LTE interference'],
  [{ reading: { serviceRegistered: false } }, 'offline at the last reading'],
  [{ blockage: { transmissionProhibited: true }, zoneConfirmation: null }, 'may still transmit'],
  [{ blockage: { uncheckedRanges: [{ azStartDeg: 0, azEndDeg: 90 }] } }, 'not surveyed'],
])('%j is a finding', (overrides, expectedText) => {
  expect(listFindings(buildReportContent(overrides))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test('an unreported service state is not a finding', () => {
  expect(listFindings(buildReportContent({ reading: { serviceRegistered: null } }))).toEqual([]);
});
