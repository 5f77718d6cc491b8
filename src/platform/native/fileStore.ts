import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  appendFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { FileStore, StorePath } from '../storage';
import { resolveDirectory, resolvePath, resolveUri } from './storePaths';

/** Creates the parent directories of `path`, and returns its absolute path. */
export async function prepareDestination(path: StorePath): Promise<string> {
  const absolutePath = await resolvePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

/** Moves the file at `source`, an absolute path or an unescaped `file://` URI, to `path`. */
export async function moveIntoStore(
  source: string,
  path: StorePath,
): Promise<void> {
  // iOS refuses to move onto an existing file.
  await fileStore.removeFile(path);
  await moveFile(source, await prepareDestination(path));
}

/** The UTF-8 encoder of react-native-fs is slow, and throws on an unpaired surrogate. */
function encodeText(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}

export const fileStore: FileStore = {
  async getFileInfo(path) {
    const absolutePath = await resolvePath(path);
    if (!(await exists(absolutePath))) {
      return null;
    }
    const { size, mtime } = await stat(absolutePath);
    // The library declares mtime as a number and returns a Date.
    return { path, byteCount: size, modifiedAt: Number(mtime) };
  },

  async listFiles(directory) {
    const absolutePath = await resolveDirectory(directory);
    if (!(await exists(absolutePath))) {
      return [];
    }
    const items = await readDir(absolutePath);
    return items
      .filter(item => item.isFile())
      .map(item => ({
        path: `${directory}/${item.name}`,
        byteCount: item.size,
        modifiedAt: item.mtime?.getTime() ?? 0,
      }));
  },

  async readBytes(path) {
    return fromBase64(await readFile(await resolvePath(path), 'base64'));
  },

  async writeBytes(path, bytes) {
    await writeFile(await prepareDestination(path), toBase64(bytes), 'base64');
  },

  async writeText(path, text) {
    await writeFile(await prepareDestination(path), encodeText(text), 'base64');
  },

  async appendText(path, text) {
    await appendFile(
      await prepareDestination(path),
      encodeText(text),
      'base64',
    );
  },

  async removeFile(path) {
    const absolutePath = await resolvePath(path);
    if (await exists(absolutePath)) {
      await unlink(absolutePath);
    }
  },

  getFileUri: resolveUri,
};
