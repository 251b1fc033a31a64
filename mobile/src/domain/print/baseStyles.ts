import { PALETTES } from '../../constants/palettes';

const colorVariables = Object.entries(PALETTES.daylight)
  .map(([role, color]) => `--${role}: ${color};`)
  .join(' ');

// iOS can drop CSS backgrounds when it prints, so structure comes from type, rules and SVG only.
export const BASE_STYLES = `
  :root { ${colorVariables} }
  * { box-sizing: border-box; margin: 0; }
  html {
    color: var(--text);
    font: 9.5pt/1.4 -apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 24pt; line-height: 1.2; letter-spacing: -0.01em; }
  h2 { margin-bottom: 4pt; padding-bottom: 4pt; border-bottom: 1pt solid var(--text); font-size: 11.5pt; }
  h3 { font-size: 9.5pt; }
  h1, h2, h3 { break-after: avoid; }
  p, li { orphans: 2; widows: 2; }
  section { margin-top: 20pt; }
  svg { display: block; width: 100%; height: auto; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid var(--divider); text-align: left; vertical-align: baseline; }
  th { color: var(--textSecondary); font-weight: 400; }
  th:last-child, td:last-child { padding-right: 0; }
  tr, figure, .unbroken { break-inside: avoid; }
  .secondary { color: var(--textSecondary); }
  .caption { color: var(--textSecondary); font-size: 8pt; }
  .overline { color: var(--textSecondary); font-size: 7.5pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
  .monospace { font-family: Menlo, 'Roboto Mono', 'Noto Sans Mono', monospace; }
  .masthead { display: flex; align-items: center; padding-bottom: 9pt; border-bottom: 2pt solid var(--action); }
  .masthead svg { width: 20pt; height: 20pt; margin-right: 7pt; }
  .masthead strong { flex: 1; color: var(--action); font-size: 13pt; }
`;
