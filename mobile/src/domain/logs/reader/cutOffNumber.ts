const MIN_COMPARED_LINES = 4;
const MAX_COMPARED_LINES = 20;
const MAX_TAIL_LENGTH = 40;

/**
 * Whether a file with no final line end stops inside its last number, as `4` after rows of `41.5`.
 * That is the one cut that leaves every cell in place and still changes a value by 1 or more.
 */
export function endsInsideNumber(lines: readonly string[], delimiter: string): boolean {
  const lastCells = lines
    .slice(-MAX_COMPARED_LINES - 1)
    .map((line) => line.slice(-MAX_TAIL_LENGTH).split(delimiter).pop()?.trim() ?? '');
  const digits = /^-?([1-9]\d*)$/.exec(lastCells.pop() ?? '')?.[1];
  const numbers = lastCells.filter((cell) => /^-?\d/.test(cell));
  return (
    digits !== undefined &&
    numbers.length >= MIN_COMPARED_LINES &&
    numbers.every((cell) => (/^-?(\d+)[.,]\d+$/.exec(cell)?.[1]?.length ?? 0) > digits.length)
  );
}
