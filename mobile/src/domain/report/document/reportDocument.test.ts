import { buildReportContent } from '../../../../../test/support/reportFixtures';
import { UNSURVEYED_SKY } from '../../sky/skySurvey';
import { renderReportDocument } from './reportDocument';

test('a sky that was never surveyed is not printed as 0% blocked', () => {
  const markup = renderReportDocument(buildReportContent({ blockage: UNSURVEYED_SKY }));
  expect(markup).toContain('The sky was not surveyed.');
  expect(markup).not.toContain('0.0%');
});
