import { BRAND_MARK } from '../../constants/brandMark';
import type { PageLayout } from '../../types/ports.types';
import { BASE_STYLES } from './baseStyles';
import { html, renderDrawing, SafeHtml } from './html';

interface PrintDocument {
  title: string;
  /** One short line, printed beside the page number. */
  footerText: string;
  layout: PageLayout;
  /** CSS added after the base styles. Each palette role is a variable, such as `var(--action)`. */
  styles: string;
  body: SafeHtml;
}

/** Hex escapes leave `text` no way to end the string or its `style` element. */
function quoteCssString(text: string): string {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return `"${escapes.join('')}"`;
}

// An engine without page margin boxes, such as that of iOS, prints no footer.
function createPageRule({ widthPt, heightPt, marginPt }: PageLayout, footerText: string): string {
  const footerStyle = 'color: var(--textSecondary); font-size: 7.5pt; white-space: nowrap;';
  return `@page {
    size: ${widthPt}pt ${heightPt}pt;
    margin: ${marginPt}pt;
    @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
  }`;
}

/** The logo and product name, with `label` at the right. */
export function renderMasthead(label: string): SafeHtml {
  return html`<header class="masthead">
    ${renderDrawing(BRAND_MARK)}<strong>Boresight</strong><span class="overline">${label}</span>
  </header>`;
}

export function renderPrintDocument({
  title,
  footerText,
  layout,
  styles,
  body,
}: PrintDocument): string {
  const styleElement = new SafeHtml(
    `<style>${createPageRule(layout, footerText)}${BASE_STYLES}${styles}</style>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
