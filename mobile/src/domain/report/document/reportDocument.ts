import type { ReportContent } from '../../../types/reportContent.types';
import { html } from '../../print/html';
import { PAGE_LAYOUTS } from '../../print/pageLayouts';
import { renderMasthead, renderPrintDocument } from '../../print/printDocument';
import { UNSURVEYED_SKY } from '../../sky/skySurvey';
import { assessSky } from '../../sky/verdict';
import { getReportOutcome, OUTCOME_APPEARANCES } from '../reportOutcome';
import { renderChecks } from './checksSection';
import {
  renderInstallation,
  renderNotes,
  renderReadings,
  renderServiceTest,
  renderSignatures,
} from './detailSections';
import { renderPhotos } from './photoSection';
import { REPORT_STYLES } from './reportStyles';
import { renderSky } from './skySection';
import { renderSummary } from './summarySection';

export function renderReportDocument(content: ReportContent): string {
  const { job, report, blockage, serviceTest, revisionNumber } = content;
  const layout = PAGE_LAYOUTS[content.paperSize];
  const assessment = assessSky(blockage ?? UNSURVEYED_SKY);
  const outcomeLabel = OUTCOME_APPEARANCES[getReportOutcome(job)].label;
  const sections = [
    renderMasthead(`Installation report · Revision ${revisionNumber}`),
    renderSummary(content, assessment),
    renderInstallation(content),
    renderChecks(content.run),
    renderReadings(content.snapshot),
    blockage && renderSky(blockage, content.zoneConfirmation, assessment),
    serviceTest && serviceTest.samples.length > 0 && renderServiceTest(serviceTest),
    renderNotes(report.notes),
    renderPhotos(content.photos, layout),
    renderSignatures(content),
  ];
  return renderPrintDocument({
    title: `Installation report: ${report.siteName}`,
    footerText: `Boresight installation report · ${job.terminalSerial} · Revision ${revisionNumber} · ${outcomeLabel}`,
    layout,
    styles: REPORT_STYLES,
    body: html`${sections}`,
  });
}
