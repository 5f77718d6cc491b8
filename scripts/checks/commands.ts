import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with the standard error, on a nonzero exit status. */
export function runCommand(
  root: string,
  executable: string,
  args: string[],
): string {
  return execFileSync(executable, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: 'pipe',
  });
}

export function runReactNative(root: string, args: string[]): string {
  return runCommand(root, process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

export function withTemporaryDirectory<T>(action: (directory: string) => T): T {
  const directory = mkdtempSync(path.join(tmpdir(), 'epigraph-check-'));
  try {
    return action(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
