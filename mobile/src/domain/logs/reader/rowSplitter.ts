import Papa from 'papaparse';

const MAX_LINES_PER_ROW = 20;

/**
 * Empties the JSON cell of a tracking log. Terminals write it unquoted, so a CSV parser splits it
 * at its commas, or takes its quotes to span the rows that follow.
 */
function removeJsonCell(line: string): string {
  const startIndex = line.indexOf('{');
  if (startIndex < 0) {
    return line;
  }
  const closingIndex = line.lastIndexOf('}');
  const endIndex = closingIndex > startIndex ? closingIndex + 1 : line.length;
  const quoteLength = line[startIndex - 1] === '"' && line[endIndex] === '"' ? 1 : 0;
  return line.slice(0, startIndex - quoteLength) + line.slice(endIndex + quoteLength);
}

function removeEnclosingQuotes(cell: string): string {
  return cell.length > 1 && cell.startsWith('"') && cell.endsWith('"') ? cell.slice(1, -1) : cell;
}

export function splitCells(line: string, delimiter: string): string[] {
  if (!line.includes('"')) {
    return line.split(delimiter);
  }
  // Papa Parse is slow to start on each line, and is needed only for quotes that protect something.
  const plainCells = line.split(delimiter).map(removeEnclosingQuotes);
  if (!plainCells.join('').includes('"')) {
    return plainCells;
  }
  const unpaddedLine = line.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const [cells = []] = Papa.parse<string[]>(unpaddedLine, { delimiter, newline: '\n' }).data;
  // A spreadsheet that expects another delimiter saves the whole row as one quoted cell.
  return cells.length === 1 ? cells.join().split(delimiter) : cells;
}

/** Splits a data row. Braces are taken for JSON unless that leaves fewer than `columnCount` cells. */
export function splitRow(line: string, delimiter: string, columnCount: number): string[] {
  const cells = splitCells(removeJsonCell(line), delimiter);
  return cells.length >= columnCount || line.includes(`${delimiter}{"`)
    ? cells
    : splitCells(line, delimiter);
}

function hasUnpairedQuote(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

export function hasUnclosedCell(line: string, delimiter: string): boolean {
  const quoteIndex = line.indexOf('"');
  const opensCell = quoteIndex === 0 || (quoteIndex > 0 && line[quoteIndex - 1] === delimiter);
  return opensCell && hasUnpairedQuote(line);
}

/** Whether `line` continues or closes the quoted cell that `openLines` began, or is a new row. */
export function classifyContinuation(
  openLines: readonly string[],
  line: string,
  { delimiter, headings }: { delimiter: string; headings: readonly string[] },
): 'continues' | 'closes' | 'newRow' {
  const isWholeRow = (text: string): boolean => text.split(delimiter).length >= headings.length;
  if (hasUnpairedQuote(line)) {
    return isWholeRow(line) && openLines.some(isWholeRow) ? 'newRow' : 'closes';
  }
  return isWholeRow(line) || openLines.length >= MAX_LINES_PER_ROW ? 'newRow' : 'continues';
}
