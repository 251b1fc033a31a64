/** An error whose message is written for the user: it names the cause and the next step. */
export class UserFacingError extends Error {}

const DISK_FULL_PATTERN =
  /ENOSPC|SQLITE_FULL|disk is full|no space|enough space|out of space|quota/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** Text for the user. Technical messages are never shown. */
export function getUserMessage(
  error: unknown,
  fallback = 'Something went wrong. Your saved work is safe. Try again.',
): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isDiskFullError(error)) {
    return 'This phone is out of storage. Free some space, then try again.';
  }
  return fallback;
}
