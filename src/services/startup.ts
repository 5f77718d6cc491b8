import type { ServiceContext } from './context';
import { purgeDeletedQuotes } from './deleteQuotes';
import { watchPhotoSettings } from './photos/photoCache';
import { reconcileServiceKeys } from './remote/serviceSettings';
import { removeExpiredTemporaryFiles } from './temporaryFiles';

/** Runs the maintenance of a launch. A task that fails runs again at the next launch. */
export async function runStartupTasks(context: ServiceContext): Promise<void> {
  watchPhotoSettings(context);
  await Promise.allSettled([
    purgeDeletedQuotes(context),
    reconcileServiceKeys(context),
    removeExpiredTemporaryFiles(context),
  ]);
}
