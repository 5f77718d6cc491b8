import { deleteAudioClips } from '../../database/audioClipRepository';
import {
  insertFingerprints,
  restoreWidgetState,
} from '../../database/importRepository';
import {
  deleteQuoteRows,
  selectDeletedQuoteIds,
} from '../../database/quoteWriter';
import type { Database } from '../../database/schema';
import type { StorePath } from '../../platform/storage';
import type { ImportRecord } from '../../types/import';
import type {
  ImportCandidate,
  ImportChoices,
  ImportPreview,
  ImportResult,
} from '../../types/importPreview';
import {
  createTaskScheduler,
  type TaskOptions,
} from '../../utils/taskScheduler';
import { changeLibrary } from '../changeLibrary';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';
import { insertRecords } from './insertRecords';
import {
  isLibraryEmpty,
  mergeExtras,
  restorePreferences,
} from './libraryExtras';
import { matchCandidates } from './matchCandidates';
import { planImport } from './planImport';

/** The progress fractions at which matching and inserting end. The commit takes the rest. */
const MATCH_END = 0.05;
const INSERT_END = 0.98;

/**
 * Saves the chosen records of `preview` in one transaction, which holds the database connection
 * until it ends. Aborting `options.signal` rolls it back and rejects with `TaskCancelledError`.
 */
export async function saveImport(
  context: ServiceContext,
  { candidates, extras }: ImportPreview,
  choices: ImportChoices,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const timestamp = context.clock.getTimestamp();
  const scheduler = createTaskScheduler(options);
  const { staleAudioPaths, preferenceKeys, ...inserted } = await changeLibrary(
    context,
    async transaction => {
      const wasLibraryEmpty = await isLibraryEmpty(transaction);
      // The library can have changed since the preview.
      const { records } = planImport(
        await matchCandidates(transaction, candidates, scheduler, [
          0,
          MATCH_END,
        ]),
        choices,
      );
      const audioPaths = await purgeConflictingQuotes(transaction, records);
      if (extras) {
        await mergeExtras(transaction, extras);
      }
      const insertResult = await insertRecords(
        transaction,
        records,
        timestamp,
        scheduler,
        [MATCH_END, INSERT_END],
      );
      await insertFingerprints(
        transaction,
        listRememberedFingerprints(candidates, choices),
      );
      if (wasLibraryEmpty && extras?.widget) {
        await restoreWidgetState(transaction, extras.widget);
      }
      const keys =
        wasLibraryEmpty && extras
          ? await restorePreferences(transaction, extras)
          : [];
      await scheduler.runCheckpoint(INSERT_END);
      return {
        ...insertResult,
        staleAudioPaths: audioPaths,
        preferenceKeys: keys,
      };
    },
  );
  preferenceKeys.forEach(key => context.events.emit({ topic: 'setting', key }));
  await removeUnusedFiles(context, staleAudioPaths);
  return { ...inserted, hasRestoredPreferences: preferenceKeys.length > 0 };
}

/**
 * A deleted quote keeps its id until it is purged. This purges those whose id is in `records`, and
 * returns the paths of their audio files.
 */
async function purgeConflictingQuotes(
  transaction: Database,
  records: ImportRecord[],
): Promise<StorePath[]> {
  const deletedIds = new Set(await selectDeletedQuoteIds(transaction));
  const quoteIds = records
    .flatMap(record => record.libraryFields?.id ?? [])
    .filter(id => deletedIds.has(id));
  const audioPaths = await deleteAudioClips(transaction, quoteIds);
  await deleteQuoteRows(transaction, quoteIds);
  return audioPaths;
}

/** Includes skipped duplicates: after the library's copy is edited, they must not return as new. */
function listRememberedFingerprints(
  candidates: ImportCandidate[],
  { excludedBookKeys }: ImportChoices,
): string[] {
  return candidates
    .filter(candidate => !excludedBookKeys.has(candidate.bookKey))
    .flatMap(candidate => candidate.record.fingerprint ?? []);
}
