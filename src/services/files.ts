import type { StorePath } from '../platform/storage';
import type { ServiceContext } from './context';

/** Removes files that nothing refers to. A failure is ignored: it must not fail a committed change. */
export async function removeUnusedFiles(
  context: ServiceContext,
  paths: StorePath[],
): Promise<void> {
  await Promise.allSettled(
    paths.map(path => context.fileStore.removeFile(path)),
  );
}
