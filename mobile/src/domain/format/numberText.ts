const NEGATIVE_PATTERN = /^(?:[−–](.+)|\((.+)\)|(.+)-)$/;

/** Gives a cell ASCII digits and a leading minus: `−5`, `(5)` and `5-` all become `-5`. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace(NEGATIVE_PATTERN, '-$1$2$3');
}
