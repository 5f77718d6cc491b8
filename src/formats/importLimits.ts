import { ImportTooLargeError } from './importErrors';

export const MAX_IMPORT_BYTE_COUNT = 100 * 1024 * 1024;
export const MAX_IMPORT_RECORD_COUNT = 200_000;

/** Call this with the size of a file before reading it. */
export function assertImportByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportTooLargeError('100 MB');
  }
}

export function assertImportRecordCount(recordCount: number): void {
  if (recordCount > MAX_IMPORT_RECORD_COUNT) {
    throw new ImportTooLargeError('200,000 entries');
  }
}
