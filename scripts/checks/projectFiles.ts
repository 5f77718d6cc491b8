import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';

/** Returns one message for each problem in the project at `root`. */
export type Check = (root: string) => string[] | Promise<string[]>;

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/java`;

const BUILD_OUTPUT_DIRECTORIES = ['.cxx', '.gradle', '.idea', 'build', 'Pods'];

export function readText(root: string, filePath: string): string {
  return readFileSync(path.join(root, filePath), 'utf8');
}

export function readPlist<T>(root: string, filePath: string): T {
  return plist.parse(readText(root, filePath));
}

/** Lists the files under `directory` whose path matches `pattern`, relative to `root`. */
export function listFiles(
  root: string,
  directory: string,
  pattern: RegExp,
): string[] {
  return readdirSync(path.join(root, directory), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? listFiles(root, entryPath, pattern)
        : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

/** Returns the distinct values of the first capture group of `pattern`, which must be global. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [
    ...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? [])),
  ];
}

/** Returns the items of `requiredItems` that `availableItems` lacks. */
export function listMissing(
  requiredItems: string[],
  availableItems: string[],
): string[] {
  return requiredItems.filter(item => !availableItems.includes(item));
}
