import type { KeyFigure, ReportContent } from '../../../types/reportContent.types';
import { VERIFIER_LABELS } from '../../commissioning/checkLabels';
import { formatDateTime, formatUtcOffset } from '../../format/dates';
import { formatDecibels, formatPercent, UNKNOWN_VALUE } from '../../format/units';
import { html, type HtmlValue, type SafeHtml } from '../../print/html';
import { getServiceAppearance } from '../../readings/offlineReasons';
import { isServiceUnobserved } from '../../readings/onlineRule';
import { formatTimeShare } from '../../sky/skyLabels';
import type { SkyAssessment } from '../../sky/verdict';
import {
  describeOutcome,
  getReportOutcome,
  listFindings,
  OUTCOME_APPEARANCES,
} from '../reportOutcome';
import { createTimeOnlineFigure } from '../serviceTestDisplay';
import { summarizeServiceTest } from '../serviceTestSummary';
import { renderFigures, renderMark } from './blocks';
import { renderCheckOverview } from './checksSection';

function renderReference(label: string, lines: readonly (string | null)[]): HtmlValue {
  const [firstLine, ...otherLines] = lines.filter(Boolean);
  return (
    firstLine &&
    html`<div>
      <p class="overline">${label}</p>
      <p class="value"><bdi>${firstLine}</bdi></p>
      ${otherLines.map((line) => html`<p class="caption"><bdi>${line}</bdi></p>`)}
    </div>`
  );
}

function renderReferences(content: ReportContent): SafeHtml {
  const { job, report, installer, installerEmail, generatedAt } = content;
  const references = [
    renderReference('Ticket', [report.ticketNo.trim()]),
    renderReference('Terminal', [job.terminalSerial, job.secondSerial]),
    renderReference('Installer', [installer.name, installer.company, installerEmail]),
    renderReference('Issued', [
      formatDateTime(generatedAt),
      `Times are ${formatUtcOffset(generatedAt)}`,
    ]),
  ];
  return html`<div class="references">${references}</div>`;
}

function renderOutcome(content: ReportContent): SafeHtml {
  const outcome = getReportOutcome(content.job);
  const { label, tone } = OUTCOME_APPEARANCES[outcome];
  return html`<div class="outcome unbroken ${tone}">
    <div class="verdict">
      ${renderMark(outcome === 'commissioned' ? 'passed' : 'failed')}
      <div>
        <strong>${label}</strong>
        ${describeOutcome(content).map((sentence) => html`<p>${sentence}</p>`)}
      </div>
    </div>
    ${content.run && renderCheckOverview(content.run)}
  </div>`;
}

function createServiceFigure({ serviceTest, snapshot, run }: ReportContent): KeyFigure {
  const summary = serviceTest && summarizeServiceTest(serviceTest);
  if (summary && summary.onlinePct !== null) {
    return createTimeOnlineFigure(summary);
  }
  if (!snapshot || isServiceUnobserved(snapshot.reading.offlineReason)) {
    const verifier = run?.checks.find(({ id }) => id === 'service')?.verifiedBy;
    const note = verifier === 'installer' ? VERIFIER_LABELS.installer : '';
    return { label: 'Service', value: 'Not reported', note };
  }
  const { label: value } = getServiceAppearance(snapshot.reading.offlineReason);
  return { label: 'Service', value, note: 'Read from the terminal' };
}

function listKeyFigures(
  content: ReportContent,
  { blockedPct, forecast, verdict }: SkyAssessment,
): KeyFigure[] {
  const sinrDb = content.snapshot?.reading.sinrDb ?? null;
  return [
    createServiceFigure(content),
    {
      label: 'Signal (SINR)',
      value: formatDecibels(sinrDb),
      note: sinrDb === null ? 'Not reported' : 'Read from the terminal',
    },
    {
      label: 'Sky blocked',
      value: formatPercent(blockedPct),
      note: blockedPct === null ? verdict.label : 'Calculated by the phone',
    },
    {
      label: 'Time blocked',
      value: forecast ? formatTimeShare(forecast.timeBlockedPct) : UNKNOWN_VALUE,
      note: forecast ? 'Forecast by the phone' : verdict.label,
    },
  ];
}

export function renderSummary(content: ReportContent, assessment: SkyAssessment): HtmlValue {
  const { siteName, siteAddress } = content.report;
  return [
    html`<div class="site">
      <h1 dir="auto">${siteName}</h1>
      <p dir="auto">${siteAddress}</p>
    </div>`,
    renderReferences(content),
    renderOutcome(content),
    listFindings(content).map(
      (finding) => html`<p class="finding unbroken">${renderMark('caution')}${finding}</p>`,
    ),
    renderFigures(listKeyFigures(content, assessment)),
  ];
}
