import { BOSTON, buildSector, SYDNEY } from '../../../../test/support/skyFixtures';
import { UNSURVEYED_SKY } from './skySurvey';
import { rankSurveys } from './surveyRanking';
import { getNextSurveyName, listLatestSiteSurveys } from './surveys';

function buildSurvey(name, overrides = {}) {
  return {
    ...UNSURVEYED_SKY,
    uncheckedRanges: [],
    position: BOSTON,
    id: name,
    name,
    createdAt: 0,
    ...overrides,
  };
}

function findBestName(surveys) {
  return rankSurveys(surveys).find(({ isBest }) => isBest)?.survey.name;
}

const NORTH_WALL_SURVEY = buildSurvey('north', { sectors: [buildSector(305, 55, 65)] });

test('the best spot loses the least time, even with more of its sky blocked', () => {
  expect(
    findBestName([buildSurvey('east', { sectors: [buildSector(45, 135, 65)] }), NORTH_WALL_SURVEY]),
  ).toBe('north');
});

test('a spot does not win through unchecked sky', () => {
  const partialSurvey = buildSurvey('partial', {
    uncheckedRanges: [{ azStartDeg: 0, azEndDeg: 180 }],
  });
  expect(findBestName([partialSurvey, NORTH_WALL_SURVEY])).toBeUndefined();
});

test('of two partly checked spots, a wide wall does not rank above a thin pole', () => {
  const [wall, pole] = [180, 5].map((widthDeg) =>
    buildSurvey(`${widthDeg}° wide`, {
      sectors: [buildSector(0, widthDeg, 70)],
      uncheckedRanges: [{ azStartDeg: widthDeg, azEndDeg: 360 }],
    }),
  );
  expect(rankSurveys([wall, pole]).map(({ survey }) => survey)).toEqual([pole, wall]);
});

test('equal spots have no best', () => {
  expect(findBestName([buildSurvey('first'), buildSurvey('second')])).toBeUndefined();
});

test('no spot is best while one lacks a forecast', () => {
  expect(
    findBestName([
      buildSurvey('unlocated', { position: null, sectors: [buildSector(0, 10, 20)] }),
      NORTH_WALL_SURVEY,
    ]),
  ).toBeUndefined();
});

test('the default comparison leaves out other sites', () => {
  const surveys = [
    buildSurvey('far', { position: SYDNEY }),
    buildSurvey('older', { createdAt: 1 }),
    buildSurvey('newer', { createdAt: 2 }),
  ];
  expect(listLatestSiteSurveys(surveys).map(({ name }) => name)).toEqual(['newer', 'older']);
});

test('a default name is not reused after a deletion', () => {
  expect(getNextSurveyName([buildSurvey('Spot 2')])).toBe('Spot 3');
});
