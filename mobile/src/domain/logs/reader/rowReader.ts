import type { ReadIssue } from '../../../types/log.types';
import { listUnreadHeadings, matchHeadings, parseHeader, type LogHeader } from './logHeader';
import { splitRow } from './rowSplitter';
import { TableBuilder, type ColumnBuffer } from './tableBuilder';
import { createTimeParser, MIN_LOG_TIME_MS } from './timeParser';
import { createValueParser } from './valueParser';

const MAX_EXAMPLE_LENGTH = 32;
const BLANK_ROW_PATTERN = /^[\s,;|"`\-\0\x1a]*$/;
/** A time or a measurement, which no header holds. */
const DATA_PATTERN = /\d[:.]\d|\d{5}/;
const TIME_OF_DAY_PATTERN = /^\s*\d\d?:/;

interface BoundColumn {
  cellIndex: number;
  parseValue: (cell: string) => number | null;
  buffer: ColumnBuffer;
}

/** Reads the rows below a header into `builder`, and counts what it cannot read. */
export class RowReader {
  readonly builder = new TableBuilder();
  readonly issues: ReadIssue[] = [];
  header: LogHeader;
  private columns: BoundColumn[];
  private readonly parseTime = createTimeParser();

  constructor(header: LogHeader, lineNumber: number) {
    this.header = header;
    this.columns = this.bindColumns();
    listUnreadHeadings(header).forEach((heading) =>
      this.countIssue('unreadColumn', lineNumber, heading),
    );
  }

  readRow(line: string, lineNumber: number): void {
    const { delimiter, headings, timeIndex, dateIndex, timeZone } = this.header;
    const columnCount = headings.length;
    const cells = splitRow(line, delimiter, columnCount);
    if (cells.length < columnCount) {
      return this.skipRow('missingCells', line, lineNumber);
    }
    if (cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '') {
      return this.skipRow('extraCells', line, lineNumber);
    }
    let timeText = cells[timeIndex] ?? '';
    if (dateIndex >= 0 && TIME_OF_DAY_PATTERN.test(timeText)) {
      timeText = `${cells[dateIndex]} ${timeText}`;
    }
    // A cell that has its own zone cannot be read with the heading's, and is read as it is.
    const timeMs =
      (timeZone && this.parseTime(`${timeText} ${timeZone}`, lineNumber)) ||
      this.parseTime(timeText, lineNumber);
    if (timeMs >= MIN_LOG_TIME_MS) {
      return this.appendRow(timeMs, cells, lineNumber);
    }
    this.skipRow(
      Number.isNaN(timeMs) ? 'unreadableTime' : 'unsetClock',
      line,
      lineNumber,
      timeText,
    );
  }

  countIssue(kind: ReadIssue['kind'], lineNumber: number, cell = ''): void {
    const issue = this.issues.find((candidate) => candidate.kind === kind);
    if (issue) {
      issue.count++;
    } else {
      const text = cell
        .trim()
        .slice(0, MAX_EXAMPLE_LENGTH)
        .replace(/[\0-\x1f]/g, ' ');
      this.issues.push({ kind, count: 1, firstExample: { lineNumber, text } });
    }
  }

  private appendRow(timeMs: number, cells: string[], lineNumber: number): void {
    const rowIndex = this.builder.appendRow(timeMs);
    this.columns.forEach(({ cellIndex, parseValue, buffer }) => {
      const value = parseValue(cells[cellIndex] ?? '');
      if (value === null) {
        this.countIssue('unreadableValue', lineNumber, cells[cellIndex]);
      } else {
        buffer.values[rowIndex] = value;
      }
    });
  }

  /** A blank row, a repeated header and a row of units hold no data, so they are not counted. */
  private skipRow(kind: ReadIssue['kind'], line: string, lineNumber: number, cell?: string): void {
    if (BLANK_ROW_PATTERN.test(line)) {
      return;
    }
    const header = !DATA_PATTERN.test(line) && (parseHeader(line) ?? this.applyUnitsRow(line));
    if (header) {
      this.header = header;
      this.columns = this.bindColumns();
    } else {
      this.countIssue(kind, lineNumber, cell);
    }
  }

  private applyUnitsRow(line: string): LogHeader | null {
    const { delimiter, headings, columns } = this.header;
    if (this.builder.rowCount > 0) {
      return null;
    }
    const units = splitRow(line, delimiter, headings.length);
    const cells = headings.map((heading, index) => `${heading} ${units[index] ?? ''}`);
    const header = matchHeadings(cells, delimiter);
    return header?.columns.length === columns.length ? header : null;
  }

  private bindColumns(): BoundColumn[] {
    return this.header.columns.map((column) => ({
      cellIndex: column.cellIndex,
      parseValue: createValueParser(column),
      buffer: this.builder.getBuffer(column),
    }));
  }
}
