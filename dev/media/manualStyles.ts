export const MANUAL_STYLES = `
  a { color: inherit; text-decoration: none; }
  h1 { margin: 44pt 0 8pt; font-size: 30pt; }
  h2 { margin-bottom: 10pt; border-bottom: 1.5pt solid var(--action); font-size: 17pt; }
  h3 { font-size: 11pt; }
  ul, ol { padding-left: 14pt; }
  section { margin-top: 0; break-before: page; }
  figure { overflow: hidden; border-radius: 6pt; }
  .cover figure { margin: 28pt 0 20pt; }
  .cover .subtitle { font-size: 13pt; }
  .contents a { display: flex; justify-content: space-between; padding: 5.5pt 0; border-bottom: 0.5pt solid var(--divider); font-size: 11pt; }
  .block { display: flex; align-items: flex-start; gap: 12pt; padding: 6.5pt 0; break-inside: avoid; }
  .block + .block { border-top: 0.5pt solid var(--divider); }
  .block > div { flex: 1; }
  .block > figure { width: 43%; }
  .block div > * + * { margin-top: 3pt; }
  .block div > .overline:not(:first-child) { margin-top: 9pt; }
  .reference { color: var(--action); font-weight: 700; white-space: nowrap; }
  h3 .reference { margin-right: 3pt; }
  .warning { padding-left: 6pt; border-left: 2pt solid var(--caution); color: var(--caution); font-weight: 600; }
  .narrow { width: 34pt; }
  table { margin-top: 8pt; }
`;
