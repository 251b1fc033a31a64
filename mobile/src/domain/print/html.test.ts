import fc from 'fast-check';
import { html } from './html';
import { getDefaultPaperSize, PAGE_LAYOUTS } from './pageLayouts';
import { renderPrintDocument } from './printDocument';

test('an interpolated string can open no tag and end no attribute', () => {
  fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(html`${text}`.markup)));
});

test('nested templates are escaped exactly once', () => {
  expect(html`<p>${[html`<b>${'R&D'}</b>`, '&']}</p>`.markup).toBe('<p><b>R&amp;D</b>&amp;</p>');
});

test('null, undefined and false render nothing, and zero renders', () => {
  expect(html`${[null, undefined, false, 0]}`.markup).toBe('0');
});

test('the footer text cannot end the style element', () => {
  const footerText = '"}</style><script>';
  const markup = renderPrintDocument({
    title: '',
    footerText,
    layout: PAGE_LAYOUTS.a4,
    styles: '',
    body: html``,
  });
  expect(markup).not.toContain('<script>');
});

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['es-MX-u-ca-gregory', 'letter'],
  ['en-GB-u-ca-gregory', 'a4'],
  ['ja', 'a4'],
])('the default paper size of %s is %s', (locale, expectedSize) => {
  expect(getDefaultPaperSize(locale)).toBe(expectedSize);
});
