import { takeWhile } from 'es-toolkit';
import {
  isScrollView,
  listEnclosingElements,
  queryActiveElements,
  TOAST_SELECTOR,
  TOLERANCE_PX,
} from './elements';

const WORD_PATTERN = /https?:\S+|[^\s\-–/]+/g;
/** Longer words are addresses and file names, which may wrap anywhere. */
const MAX_UNBROKEN_WORD_LENGTH = 15;
const RAW_VALUE_PATTERN = /\b(undefined|null|NaN|Infinity|\w+Error|ENOSPC)\b|\[object |Error:/;

interface TextRun {
  element: HTMLElement;
  text: string;
  words: { word: string; boxes: DOMRect[] }[];
  /** The boxes of all words. */
  boxes: DOMRect[];
  /** The elements that must contain the text: those inside its scroll view. */
  containers: Element[];
}

function measureWord(node: Text, { 0: word, index }: RegExpExecArray, fontSize: number) {
  const range = new Range();
  range.setStart(node, index);
  range.setEnd(node, index + word.length);
  // A font's ascent and descent can exceed the line height, so each box is cut to the font size.
  const boxes = Array.from(range.getClientRects(), ({ x, y, width, height }) => {
    const inkHeight = Math.min(fontSize, height * 0.75);
    return new DOMRect(x, y + (height - inkHeight) / 2, width, inkHeight);
  });
  return { word, boxes };
}

function listTextNodes(element: Element): Text[] {
  return Array.from(element.childNodes).filter((node) => node instanceof Text);
}

function measureTextRun(element: HTMLElement): TextRun {
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  const words = listTextNodes(element).flatMap((node) =>
    Array.from(node.data.matchAll(WORD_PATTERN), (match) => measureWord(node, match, fontSize)),
  );
  return {
    element,
    text: element.textContent,
    words,
    boxes: words.flatMap(({ boxes }) => boxes),
    containers: takeWhile(listEnclosingElements(element), (parent) => !isScrollView(parent)),
  };
}

function containsBoxes(container: Element, boxes: DOMRect[]): boolean {
  const { left, right, top, bottom } = container.getBoundingClientRect();
  return boxes.every(
    (box) =>
      Math.max(left - box.left, box.right - right, top - box.top, box.bottom - bottom) <=
      TOLERANCE_PX,
  );
}

function isOverlapping(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE_PX;
}

function* auditTextRun({ element, text, words, boxes, containers }: TextRun) {
  if (RAW_VALUE_PATTERN.test(text)) {
    yield `Raw value or error: "${text}"`;
  }
  if (!containers.every((container) => containsBoxes(container, boxes))) {
    yield `${containsBoxes(element, boxes) ? 'Overflowing' : 'Clipped'} text: "${text}"`;
  }
  for (const { word, boxes: wordBoxes } of words) {
    const lineCount = new Set(wordBoxes.map(({ y }) => Math.round(y))).size;
    if (lineCount > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH) {
      yield `Word broken across lines: "${word}"`;
    }
  }
}

/** Compares only runs that scroll together, because content passes under fixed parts. */
function* findOverlaps(runs: TextRun[]) {
  for (const [index, first] of runs.entries()) {
    for (const second of runs.slice(index + 1)) {
      if (
        first.containers.at(-1) === second.containers.at(-1) &&
        first.boxes.some((box) => second.boxes.some((other) => isOverlapping(box, other)))
      ) {
        yield `Overlapping text: "${first.text}" and "${second.text}"`;
      }
    }
  }
}

/** A long value scrolls within its field. A short value or a placeholder must fit. */
function* auditInput(input: HTMLInputElement) {
  const isScrollingAllowed = input.value.length > MAX_UNBROKEN_WORD_LENGTH;
  const text = input.value || input.placeholder;
  const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context.font = `${fontSize} ${fontFamily}`;
  const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  if (!isScrollingAllowed && context.measureText(text).width > availableWidth + TOLERANCE_PX) {
    yield `Clipped text in a field: "${text}"`;
  }
}

export function auditText(): string[] {
  const runs = queryActiveElements(':not(textarea)')
    .filter((element) => listTextNodes(element).length > 0)
    .map(measureTextRun);
  return [
    ...runs.flatMap((run) => [...auditTextRun(run)]),
    ...findOverlaps(runs.filter(({ element }) => !element.closest(TOAST_SELECTOR))),
    ...queryActiveElements('input:not([type="password"])').flatMap((input) => [
      ...auditInput(input),
    ]),
  ];
}
