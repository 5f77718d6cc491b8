/** An expected failure. Its `message` is written for the user and can be shown as it is. */
export class UserFacingError extends Error {}

const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/** Returns the text to show for `error`. The message of an unexpected error is never shown. */
export function getErrorMessage(
  error: unknown,
  fallbackMessage = 'Something went wrong. Please try again.',
): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (DISK_FULL_PATTERN.test(String(error))) {
    return 'Your phone is out of storage. Free some space and try again.';
  }
  return fallbackMessage;
}
