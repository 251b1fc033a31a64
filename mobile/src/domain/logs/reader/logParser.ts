import type { ParsedLog } from '../../../types/log.types';
import type { IncrementalTask } from '../../incrementalTask';
import { sortAndDeduplicate } from '../table/tableSorting';
import { endsInsideNumber } from './cutOffNumber';
import { parseHeader } from './logHeader';
import { assertRowCount } from './logLimits';
import { createNoDataError, createNoHeaderError } from './readErrors';
import { countSkippedRows } from './readIssues';
import { RowReader } from './rowReader';
import { classifyContinuation, hasUnclosedCell } from './rowSplitter';

const MAX_PREAMBLE_LENGTH = 64 * 1024;
const MAX_LEADING_BAD_ROWS = 10_000;
/** Bounds the time spent on blank lines, which count as no row. */
const MAX_MEAN_LINES_PER_ROW = 3;

/** Parses a log from consecutive pieces of its text. It throws as soon as the file must be refused. */
export class LogParser {
  private rowReader: RowReader | undefined;
  private preamble = '';
  private lineNumber = 0;
  /** The lines so far of a row that has a line break inside a quoted cell. */
  private openLines: string[] = [];

  get rowCount(): number {
    return this.rowReader?.builder.rowCount ?? 0;
  }

  /** `text` ends at a line end, unless it is the end of the file. */
  parseText(text: string): void {
    const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
    const unterminatedLine = lines.pop();
    lines.forEach((line) => this.parseLine(line));
    if (unterminatedLine) {
      this.parseLastLine(unterminatedLine, lines);
    }
    if (!this.rowReader) {
      this.preamble += text;
    }
    this.assertReadable();
  }

  *finishLog(): IncrementalTask<ParsedLog> {
    if (!this.rowReader) {
      throw createNoHeaderError(this.preamble);
    }
    this.flushOpenLines(this.rowReader, this.lineNumber + 1);
    const { builder, issues } = this.rowReader;
    const { table: unsortedTable, headings, hasChartedValue } = yield* builder.buildTable();
    if (!hasChartedValue) {
      throw createNoDataError(issues);
    }
    const table = yield* sortAndDeduplicate(unsortedTable);
    const duplicateCount = builder.rowCount - table.timesMs.length;
    if (duplicateCount > 0) {
      issues.push({ kind: 'duplicateRow', count: duplicateCount, firstExample: null });
    }
    return { table, headings, issues };
  }

  private parseLine(line: string): void {
    const { rowReader } = this;
    this.lineNumber++;
    if (!rowReader) {
      // UTF-16 text has a NUL after each letter, and is refused by its signature.
      const header = line.includes('\0') ? undefined : parseHeader(line);
      this.rowReader = header && new RowReader(header, this.lineNumber);
    } else if (this.openLines.length === 0 || !this.continueOpenRow(rowReader, line)) {
      if (hasUnclosedCell(line, rowReader.header.delimiter)) {
        this.openLines = [line];
      } else {
        rowReader.readRow(line, this.lineNumber);
      }
    }
  }

  private parseLastLine(line: string, previousLines: readonly string[]): void {
    const { rowReader } = this;
    if (rowReader && endsInsideNumber([...previousLines, line], rowReader.header.delimiter)) {
      rowReader.countIssue('missingCells', ++this.lineNumber);
    } else {
      this.parseLine(line);
    }
  }

  /** Returns false when `line` is no part of the open row. */
  private continueOpenRow(rowReader: RowReader, line: string): boolean {
    const { openLines, lineNumber } = this;
    switch (classifyContinuation(openLines, line, rowReader.header)) {
      case 'continues':
        openLines.push(line);
        return true;
      case 'closes':
        rowReader.readRow([...openLines, line].join(' '), lineNumber - openLines.length);
        this.openLines = [];
        return true;
      case 'newRow':
        this.flushOpenLines(rowReader, lineNumber);
        return false;
    }
  }

  /** The quote never closed, so each line is a row of its own. */
  private flushOpenLines(rowReader: RowReader, nextLineNumber: number): void {
    const firstLineNumber = nextLineNumber - this.openLines.length;
    this.openLines.forEach((line, index) => rowReader.readRow(line, firstLineNumber + index));
    this.openLines = [];
  }

  private assertReadable(): void {
    if (this.preamble.length > MAX_PREAMBLE_LENGTH) {
      throw createNoHeaderError(this.preamble);
    }
    const issues = this.rowReader?.issues ?? [];
    const badRowCount = countSkippedRows(issues.filter(({ kind }) => kind !== 'unsetClock'));
    if (this.rowCount === 0 && badRowCount > MAX_LEADING_BAD_ROWS) {
      throw createNoDataError(issues);
    }
    assertRowCount(this.rowCount + countSkippedRows(issues));
    assertRowCount(this.lineNumber / MAX_MEAN_LINES_PER_ROW);
  }
}
