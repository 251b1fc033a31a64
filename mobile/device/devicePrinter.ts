import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../src/types/ports.types';

export const devicePrinter: PdfPrinter = {
  async printToFile(html, { widthPt, heightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points.
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      // iOS only. Android takes its margins from the document's `@page` rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android only. Its web view would otherwise scale the text by the phone's font size.
      textZoom: 100,
    });
    return uri;
  },
};
