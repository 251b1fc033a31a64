import { buildIdentity } from '../../../../test/support/readingFixtures';
import { buildReportContent } from '../../../../test/support/reportFixtures';
import { listEquipmentFacts, listMountFacts, listPositionFacts } from './reportFacts';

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
  const content = buildReportContent({
    reading: { yawDeg: null },
    blockage: { headingDeg: 0, headingSource: null },
  });
  expect(listPositionFacts(content)).toContainEqual({
    label: 'Heading',
    value: 'Not measured',
    source: null,
  });
});

test.each([
  ['skipped', { level: null, measuredAt: null }],
  ['older', { measuredAt: 1 }],
])('the tilt comes from the reading when the alignment page is %s', (_name, overrides) => {
  const content = buildReportContent();
  const records = {
    ...content,
    alignment: { ...content.alignment, ...overrides },
    snapshot: { reading: { ...content.reading, antennas: [{ pitchDeg: 1.5, rollDeg: 0 }] } },
  };
  expect(listMountFacts(records)).toContainEqual({
    label: 'Aligned tilt',
    value: '1.5°',
    source: 'terminal',
  });
});
