const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** A Unix time and a delimiter. Anything shorter is no row. */
const MIN_ROW_BYTES = 11;

/** Drops the partial line at the end of `bytes`. With no line end, all of `bytes` is returned. */
export function trimToWholeLines(bytes: Uint8Array): Uint8Array {
  const length = bytes.lastIndexOf(LINE_FEED) + 1 || bytes.lastIndexOf(CARRIAGE_RETURN) + 1;
  return length > 0 ? bytes.subarray(0, length) : bytes;
}

/** Counts the lines that are long enough to be rows, without decoding them. */
export function countRowLines(bytes: Uint8Array): number {
  let rowCount = 0;
  let startIndex = 0;
  let endIndex = bytes.indexOf(LINE_FEED);
  while (endIndex >= 0) {
    rowCount += endIndex - startIndex >= MIN_ROW_BYTES ? 1 : 0;
    startIndex = endIndex + 1;
    endIndex = bytes.indexOf(LINE_FEED, startIndex);
  }
  return rowCount;
}
