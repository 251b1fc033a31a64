import { chunk } from 'es-toolkit';
import { signerSchema, type Signer, type TerminalSnapshot } from '../../../types/report.types';
import type { ReportRecords } from '../../../types/reportContent.types';
import type { ServiceTest } from '../../../types/serviceTest.types';
import { createTimeChartDrawing } from '../../charts/timeChart';
import { formatDateTime } from '../../format/dates';
import { formatMinutesAndSeconds } from '../../format/durations';
import { html, renderDrawing, type HtmlValue, type SafeHtml } from '../../print/html';
import {
  listEphemerisFacts,
  listEquipmentFacts,
  listMountFacts,
  listPositionFacts,
  listReadingFacts,
} from '../reportFacts';
import {
  createServiceChartSpec,
  listServiceFigures,
  SERVICE_CHART_LEGEND,
} from '../serviceTestDisplay';
import { summarizeServiceTest } from '../serviceTestSummary';
import { createSignatureDrawing, getValidSignature, SIGNER_LABELS } from '../signatures';
import {
  renderColumns,
  renderFacts,
  renderFigures,
  renderSection,
  renderTypedLines,
} from './blocks';

const SERVICE_CHART_SIZE = { width: 840, height: 240 };

export function renderInstallation(records: ReportRecords): HtmlValue {
  return [
    renderColumns([
      renderSection('Equipment', renderFacts(listEquipmentFacts(records)), 'Source'),
      renderSection('Mount', renderFacts(listMountFacts(records)), 'Source'),
    ]),
    html`<div class="unbroken">
      ${renderColumns([
        renderSection('Position', renderFacts(listPositionFacts(records)), 'Source'),
        renderSection('Ephemeris', renderFacts(listEphemerisFacts(records)), 'Source'),
      ])}
      <p class="caption footnote">
        Sources. <b>Terminal:</b> reported by it. <b>Phone:</b> measured, scanned or calculated.
        <b>Keyboard:</b> entered or confirmed by the installer.
      </p>
    </div>`,
  ];
}

export function renderReadings(snapshot: TerminalSnapshot | null): SafeHtml {
  if (!snapshot) {
    return renderSection(
      'Readings',
      html`<p class="secondary">No reading was received from this terminal.</p>`,
    );
  }
  const facts = listReadingFacts(snapshot.reading);
  return renderSection(
    'Readings',
    renderColumns(chunk(facts, Math.ceil(facts.length / 2)).map(renderFacts)),
    `Snapshot of ${formatDateTime(snapshot.reading.at)}`,
  );
}

export function renderServiceTest(test: ServiceTest): SafeHtml {
  const summary = summarizeServiceTest(test);
  const chart = createTimeChartDrawing(createServiceChartSpec(test, summary), SERVICE_CHART_SIZE);
  const endNote = summary.durationMs < test.plannedDurationMs ? ', stopped early' : '';
  return renderSection(
    'Service test',
    [
      renderFigures(listServiceFigures(summary)),
      renderDrawing(chart),
      html`<p class="caption footnote">From the terminal’s readings. ${SERVICE_CHART_LEGEND}</p>`,
    ],
    `${formatMinutesAndSeconds(summary.durationMs)} from ${formatDateTime(test.startedAt)}${endNote}`,
  );
}

export function renderNotes(notes: string): HtmlValue {
  return (
    notes.trim() !== '' &&
    html`<section>
      <h2>Notes<small>Typed by the installer</small></h2>
      ${renderTypedLines(notes)}
    </section>`
  );
}

function renderSignature(signer: Signer, records: ReportRecords): SafeHtml {
  const signature = getValidSignature(records, signer);
  const label = SIGNER_LABELS[signer];
  return html`<div class="signature">
      ${renderDrawing(createSignatureDrawing(signature?.path ?? '', `${label} signature`))}
    </div>
    <p class="overline">${label}</p>
    <p class="value"><bdi>${signature?.name}</bdi></p>
    <p class="caption">
      ${signature ? `Signed on the phone, ${formatDateTime(signature.signedAt)}` : 'Not signed'}
    </p>`;
}

export function renderSignatures(records: ReportRecords): HtmlValue {
  const columns = signerSchema.options.map((signer) => renderSignature(signer, records));
  const isSigned = signerSchema.options.some((signer) => getValidSignature(records, signer));
  return isSigned && renderSection('Signatures', renderColumns(columns));
}
