import { buildReading } from '../../../../test/support/readingFixtures';
import {
  BOSTON,
  buildBlockageConfig,
  buildSector,
  SURVEY_TIME_MS,
  SYDNEY,
} from '../../../../test/support/skyFixtures';
import { createBlockageDraft } from './blockageDraft';
import { createTerminalSource, loadBlockageSource } from './blockageSources';
import { formatRange } from './skyLabels';
import { applyPosition } from './skySurvey';

const SECTORS = [buildSector(100, 120, 40, { isFromCompass: true })];
const SYDNEY_VALUES = buildBlockageConfig({
  sectors: SECTORS,
  position: SYDNEY,
  declinationDeg: 12.8,
});

function loadValues(kind, values, draftPosition = null) {
  const draft = { ...createBlockageDraft(undefined), position: draftPosition };
  return loadBlockageSource(draft, { kind, title: 'Depot', values }, SURVEY_TIME_MS);
}

test('another job loads as unconfirmed, without its position', () => {
  expect(loadValues('otherJob', SYDNEY_VALUES)).toMatchObject({
    unconfirmedOrigin: 'Depot',
    position: null,
  });
});

test('a survey of this site needs no confirmation', () => {
  const nearbyPosition = { ...SYDNEY, latitudeDeg: SYDNEY.latitudeDeg + 0.001 };
  expect(loadValues('survey', SYDNEY_VALUES, nearbyPosition).unconfirmedOrigin).toBeNull();
});

test('a survey of another site loads as unconfirmed', () => {
  expect(loadValues('survey', SYDNEY_VALUES, BOSTON).unconfirmedOrigin).toBe('Depot');
});

test('true-north sectors keep their azimuths at a site with another declination', () => {
  expect(loadValues('otherJob', SYDNEY_VALUES, BOSTON).sectors.map(formatRange)).toEqual([
    '100°–120°',
  ]);
});

test('a survey of this site still follows a corrected position', () => {
  const sky = applyPosition(loadValues('survey', SYDNEY_VALUES), BOSTON, SURVEY_TIME_MS);
  expect(sky.sectors.map(formatRange)).toEqual(['73.3°–93.3°']);
});

test('a magnetic survey is turned by the declination of the job', () => {
  const values = buildBlockageConfig({ sectors: SECTORS, northReference: 'magnetic' });
  expect(loadValues('survey', values, BOSTON).sectors.map(formatRange)).toEqual(['86.1°–106.1°']);
});

test('a terminal without zones gives its heading and leaves the sectors', () => {
  const source = createTerminalSource(null, buildReading({ yawDeg: 359.97 }));
  expect(
    loadBlockageSource(createBlockageDraft(SYDNEY_VALUES), source, SURVEY_TIME_MS),
  ).toMatchObject({
    sectors: SECTORS,
    headingDeg: 0,
    headingSource: 'terminal',
  });
});
