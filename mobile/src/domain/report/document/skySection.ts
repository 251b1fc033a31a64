import type { Sector } from '@boresight/shared/sector';
import type { BlockageConfig } from '../../../types/blockage.types';
import type { ZoneConfirmation } from '../../../types/commissioning.types';
import type { ReportFact } from '../../../types/reportContent.types';
import { formatDateTime } from '../../format/dates';
import { formatMinutes } from '../../format/durations';
import { formatDegrees, formatPercent } from '../../format/units';
import { html, renderDrawing, type HtmlValue, type SafeHtml } from '../../print/html';
import type { Forecast } from '../../sky/forecast';
import { drawSkyChart } from '../../sky/skyChart';
import { formatRangeDirection, formatSector, formatTimeShare } from '../../sky/skyLabels';
import { getForecastNote, type SkyAssessment } from '../../sky/verdict';
import { getMeasuredHeadingDeg } from '../../sky/zones';
import { createConfirmationFact, createFact } from '../reportFacts';
import { renderColumns, renderFacts, renderSection, SOURCE_LABELS } from './blocks';

function listForecastFacts({ forecast, verdict }: SkyAssessment): ReportFact[] {
  if (!forecast) {
    return [createFact('Forecast', null, null, verdict.advice)];
  }
  const { timeBlockedPct, blockedMinutesPerDay, interruptionsPerDay } = forecast;
  return [
    createFact('Forecast', verdict.label, 'phone'),
    createFact(
      'Time blocked',
      `${formatTimeShare(timeBlockedPct)}, ${formatMinutes(blockedMinutesPerDay)} a day`,
      'phone',
    ),
    createFact('Interruptions', `${Math.round(interruptionsPerDay)} a day`, 'phone'),
  ];
}

function describeChart(config: BlockageConfig): string {
  const sentences = [
    'The centre of the chart is straight up, and its rim is the horizon.',
    config.sectors.length > 0 && 'Grey: an obstruction.',
    config.position && 'Blue: where the satellites in use travel.',
    config.position && config.sectors.length > 0 && 'Red: where the two meet.',
    config.uncheckedRanges.length > 0 && 'Dotted: not surveyed.',
    config.headingSource && 'Arrow: the antenna’s front.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function renderZoneTable({ sectors }: BlockageConfig, forecast: Forecast | null): SafeHtml {
  const rows = sectors.map((sector, index) => {
    const blockedMinutes = forecast?.sectorMinutesPerDay[index];
    return html`<tr>
      <td class="value">${index + 1}. ${formatRangeDirection(sector)}</td>
      <td>${formatSector(sector)}</td>
      <td>
        ${blockedMinutes === undefined ? 'No forecast' : `${formatMinutes(blockedMinutes)} a day`}
      </td>
      <td class="source">${SOURCE_LABELS[sector.isGenerated ? 'phone' : 'keyboard']}</td>
    </tr>`;
  });
  return html`<table class="zones unbroken">
    <thead>
      <tr class="overline">
        <td>Zone</td>
        <td>Azimuth and elevation</td>
        <td>Time blocked</td>
        <td class="source">Source</td>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderMergedZones(heldSectors: readonly Sector[]): SafeHtml {
  return html`<p class="caption footnote">
    The terminal takes fewer zones, so it holds these larger ones:
    ${heldSectors.map(formatSector).join('; ')}.
  </p>`;
}

export function renderSky(
  config: BlockageConfig,
  confirmation: ZoneConfirmation | null,
  assessment: SkyAssessment,
): HtmlValue {
  const { blockedPct, forecast } = assessment;
  const { sectors, position } = config;
  const heldSectors = confirmation?.zones.sectors ?? sectors;
  const chart = drawSkyChart(config, {
    headingDeg: getMeasuredHeadingDeg(config),
    isNumbered: true,
  });
  const facts = [
    createFact('Sky blocked', blockedPct === null ? null : formatPercent(blockedPct), 'phone'),
    createFact('Counted above', `${formatDegrees(config.minElevationDeg)} elevation`, 'keyboard'),
    ...listForecastFacts(assessment),
    createFact(
      'Transmission',
      config.transmissionProhibited ? 'Prohibited in the zones' : 'Not restricted',
      'keyboard',
    ),
    createConfirmationFact(`Zones (${sectors.length})`, confirmation?.verifiedBy),
  ];
  const notes = [
    describeChart(config),
    ...(position ? [getForecastNote(position.latitudeDeg)] : []),
  ];
  const columns = [
    html`<div class="sky-chart">${renderDrawing(chart)}</div>`,
    [renderFacts(facts), notes.map((note) => html`<p class="caption footnote">${note}</p>`)],
  ];
  return [
    renderSection(
      'Sky and blockage zones',
      renderColumns(columns),
      `Saved ${formatDateTime(config.savedAt)}`,
    ),
    sectors.length > 0 && renderZoneTable(config, forecast),
    heldSectors.length < sectors.length && renderMergedZones(heldSectors),
  ];
}
