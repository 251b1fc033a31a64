import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

/** Runs a tool of poppler-utils. `-` in `args` stands for the PDF. */
function runPoppler(command: string, args: string[], pdf: Uint8Array) {
  return execFileSync(command, args, { input: pdf, encoding: 'utf8', maxBuffer: Infinity });
}

/** The text of each page, row by row, with every run of white space as one space. */
export function readPdfPages(pdf: Uint8Array) {
  const pages = runPoppler('pdftotext', ['-layout', '-', '-'], pdf).split('\f').slice(0, -1);
  return pages.map((text) => text.replace(/\s+/g, ' ').trim());
}

export function readPdfText(pdf: Uint8Array) {
  return readPdfPages(pdf).join(' ');
}

/** Each word with its box, in points from the top left of its page. */
export function readPdfWords(pdf: Uint8Array) {
  const markup = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf);
  return [...markup.matchAll(WORD_PATTERN)].map((match) => {
    const [left, top, right, bottom] = match.slice(1, 5).map(Number);
    return { text: match[5], left, top, right, bottom };
  });
}

export function readPdfInfo(pdf: Uint8Array) {
  return runPoppler('pdfinfo', ['-'], pdf);
}

/** The images as they are stored, in print order. One that is split across pages occurs twice. */
export function readPdfImages(pdf: Uint8Array) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pdf-images-'));
  try {
    runPoppler('pdfimages', ['-all', '-', path.join(outputDirectory, 'image')], pdf);
    return readdirSync(outputDirectory)
      .sort()
      .map((name) => readFileSync(path.join(outputDirectory, name)));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
