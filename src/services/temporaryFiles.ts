import type { StorePath } from '../platform/storage';
import type { ServiceContext } from './context';
import { removeUnusedFiles } from './files';

/** The recipient of a share can read the file long after the share sheet closes. */
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;
/** At 4 bytes a code point, the name stays under the file system's limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 48;
const FALLBACK_BASE_NAME = 'Epigraph';
const NON_WORD_RUN = /[^\p{L}\p{M}\p{N}]+/gu;

function sanitizeBaseName(name: string): string {
  const words = name.normalize('NFC').replace(NON_WORD_RUN, ' ').trim();
  const prefix = Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return prefix.trimEnd().replaceAll(' ', '-') || FALLBACK_BASE_NAME;
}

/**
 * Returns a path that holds no file, such as `temporary/Marcus-Aurelius-2.png`. `name` can be any
 * text; `extension` has no dot. The path is reserved only once the caller writes to it.
 */
export async function createTemporaryPath(
  context: ServiceContext,
  name: string,
  extension: string,
): Promise<StorePath> {
  const baseName = sanitizeBaseName(name);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : `-${copyNumber}`;
    const path: StorePath = `temporary/${baseName}${suffix}.${extension}`;
    if ((await context.fileStore.getFileInfo(path)) === null) {
      return path;
    }
  }
}

export async function removeExpiredTemporaryFiles(
  context: ServiceContext,
): Promise<void> {
  const expiryTimestamp = context.clock.getTimestamp() - MAX_FILE_AGE_MS;
  const files = await context.fileStore.listFiles('temporary');
  await removeUnusedFiles(
    context,
    files
      .filter(file => file.modifiedAt < expiryTimestamp)
      .map(file => file.path),
  );
}
