import type { CheckResult, CommissioningRun } from '../../../types/commissioning.types';
import { CHECK_LABELS, VERIFIER_LABELS } from '../../commissioning/checkLabels';
import { formatClockTime, formatDateTime } from '../../format/dates';
import { html, type SafeHtml } from '../../print/html';
import { renderMark, renderSection, type MarkName } from './blocks';

function getCheckMark({ status, verifiedBy }: CheckResult): { mark: MarkName; label: string } {
  if (status === 'passed') {
    return { mark: verifiedBy === 'terminal' ? 'passed' : 'confirmed', label: 'Passed' };
  }
  return status === 'failed'
    ? { mark: 'failed', label: 'Failed' }
    : { mark: 'skipped', label: 'No result' };
}

function renderCheck(check: CheckResult): SafeHtml {
  const { id, detail, verifiedBy, finishedAt } = check;
  const { mark, label } = getCheckMark(check);
  return html`<tr>
    <td class="value">${CHECK_LABELS[id]}</td>
    <td>${renderMark(mark)}${label}</td>
    <td>${finishedAt !== null && detail}</td>
    <td class="source">${verifiedBy && VERIFIER_LABELS[verifiedBy]}</td>
    <td class="source">${finishedAt !== null && formatClockTime(finishedAt)}</td>
  </tr>`;
}

export function renderChecks(run: CommissioningRun | null): SafeHtml {
  const title = 'Commissioning checks';
  return run
    ? renderSection(
        title,
        html`<table class="checks">
          ${run.checks.map(renderCheck)}
        </table>`,
        `Started ${formatDateTime(run.startedAt)}`,
      )
    : renderSection(title, html`<p class="secondary">No check was run.</p>`);
}

export function renderCheckOverview({ checks }: CommissioningRun): SafeHtml {
  const items = checks.map(
    (check) => html`<span>${renderMark(getCheckMark(check).mark)}${CHECK_LABELS[check.id]}</span>`,
  );
  return html`<p class="check-overview">${items}</p>`;
}
