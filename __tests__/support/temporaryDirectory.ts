import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test of the calling file an empty directory. Returns a function that builds a path in it. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'epigraph-test-'));
  });
  afterEach(() => {
    rmSync(directory, { recursive: true });
  });
  return fileName => join(directory, fileName);
}
