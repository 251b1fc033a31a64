import { UserFacingError } from '../../errors';

export const MAX_LOG_ROWS = 2_000_000;
const MAX_LOG_BYTES = 256 * 1024 * 1024;

export function assertLogSize(sizeBytes: number): void {
  if (sizeBytes > MAX_LOG_BYTES) {
    throw new UserFacingError('This file is over the limit of 256 MB. Split it into shorter logs.');
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_LOG_ROWS) {
    throw new UserFacingError(
      'That is over the limit of 2 million rows for one timeline. Choose a shorter period.',
    );
  }
}
