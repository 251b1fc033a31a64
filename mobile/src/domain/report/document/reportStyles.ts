import { PHOTO_GAP_PCT } from './photoRows';

export const REPORT_STYLES = `
  html { font-size: 9pt; }
  body { padding: 0 1pt; }
  h2 { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 0; }
  h2 small { color: var(--textSecondary); font-size: 7.5pt; font-weight: 400; }
  h2 + p { padding-top: 6pt; }
  .good { color: var(--good); }
  .fault { color: var(--fault); }
  .value { font-weight: 600; }
  .source { color: var(--textSecondary); font-size: 7.5pt; text-align: right; }
  .footnote { margin-top: 6pt; }
  .typed { min-height: 0.7em; }
  .typed span { white-space: pre-wrap; }
  .mark { display: inline-block; flex: none; width: 10pt; margin-right: 5pt; vertical-align: -1.5pt; }

  .columns { display: flex; justify-content: space-between; }
  .columns > div { width: 48%; }

  .site { margin-top: 28pt; }
  .site p { margin-top: 3pt; color: var(--textSecondary); font-size: 11pt; }
  .references { display: flex; margin-top: 16pt; }
  .references > div { flex: none; width: 26%; padding-right: 10pt; }
  .references > div:last-child { flex: 1; padding-right: 0; }

  .outcome { margin-top: 18pt; padding: 14pt 16pt 12pt; border: 1.5pt solid; border-radius: 8pt; }
  .verdict { display: flex; align-items: center; }
  .verdict .mark { width: 38pt; margin-right: 14pt; }
  .outcome strong { font-size: 18pt; line-height: 1.3; }
  .outcome p { color: var(--text); }
  .check-overview { display: flex; justify-content: space-between; margin-top: 12pt; padding-top: 10pt; border-top: 0.5pt solid var(--divider); }
  .finding { display: flex; align-items: center; margin-top: 6pt; color: var(--caution); font-weight: 600; }

  .figures { display: flex; margin: 20pt 0 8pt; }
  section .figures { margin-top: 8pt; }
  .figures > div { width: 26%; }
  .figures > div:last-child { width: 22%; }
  .figure { font-size: 20pt; font-weight: 700; line-height: 1.25; }
  section .figure { font-size: 14pt; }

  .facts th { width: 32%; padding-right: 4pt; }
  .facts .value { padding-right: 0; }
  .facts .source { width: 16%; }
  .checks td:nth-child(1) { width: 12%; }
  .checks td:nth-child(2) { width: 13%; }
  .checks td:nth-child(4) { width: 21%; }
  .checks td:nth-child(5) { width: 7%; }
  .sky-chart { width: 88%; margin: 6pt auto 0; }
  .zones { margin-top: 8pt; }
  .zones .source { width: 12%; }

  .photo-row { display: flex; padding-top: 8pt; }
  .photo-row figure + figure { margin-left: ${PHOTO_GAP_PCT}%; }
  .photo-row img { display: block; max-width: 100%; margin-bottom: 3pt; }
  .photo-row .typed { font-size: 8.5pt; line-height: 1.3; text-align: left; }

  .signature { margin: 6pt 0 4pt; border-bottom: 0.5pt solid var(--outline); }
  .signature svg { width: 55%; }
`;
