import type { PageLayout } from '../../types/ports.types';
import type { PaperSize } from '../../types/report.types';

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  a4: { widthPt: 595, heightPt: 842, marginPt: 44 },
  letter: { widthPt: 612, heightPt: 792, marginPt: 44 },
};

// The regions whose paper size is US Letter in Unicode CLDR's measurement data.
const LETTER_REGION_PATTERN = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** `locale` is a language tag such as `en-US`. */
export function getDefaultPaperSize(locale: string): PaperSize {
  return LETTER_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
}
