import { buildIdentity } from '../../../../test/support/readingFixtures';
import { buildReportContent } from '../../../../test/support/reportFixtures';
import { listEquipmentFacts, listPositionFacts } from './reportFacts';

test.each([
  ['UT00000002', 'terminal'],
  [null, 'keyboard'],
])('with the reported second serial %s, its source is %s', (serial, expectedSource) => {
  const content = buildReportContent({
    job: { secondSerial: 'UT00000002', serialSource: 'terminal' },
    snapshot: { identity: buildIdentity({ antennas: [{ serial }] }) },
  });
  expect(listEquipmentFacts(content)).toContainEqual({
    label: 'Second serial',
    value: 'UT00000002',
    source: expectedSource,
  });
});

test('a default heading prints as not measured', () => {
  const content = buildReportContent({ blockage: { headingDeg: 0, headingSource: null } });
  expect(listPositionFacts(content)).toContainEqual({
    label: 'Heading',
    value: 'Not measured',
    source: null,
  });
});
