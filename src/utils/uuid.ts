import { v7 } from 'uuid';

/** Returns a version 7 UUID. These sort by creation time, so inserts append to the `id` indexes. */
export function createUuid(): string {
  return v7();
}
