import { selectCategories } from '../../database/categoryRepository';
import {
  selectAllFingerprints,
  selectExportedQuotes,
  selectLastRowId,
} from '../../database/exportReader';
import type { Database } from '../../database/schema';
import { selectSettingValues } from '../../database/settingRepository';
import { selectWidgetState } from '../../database/widgetRepository';
import { EXPORT_SERIALIZERS } from '../../formats/exportSerializers';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_RECORD_COUNT,
} from '../../formats/importLimits';
import type { StorePath } from '../../platform/storage';
import type { TransferOutcome } from '../../platform/transfer';
import type { ExportFormat, LibraryExtras } from '../../types/import';
import { UserFacingError } from '../../utils/errors';
import {
  createTaskScheduler,
  type TaskOptions,
} from '../../utils/taskScheduler';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';
import { PREFERENCE_KEY_PREFIX } from '../settings';
import { createTemporaryPath } from '../temporaryFiles';
import { recordBackup } from './backupStatus';

export interface ExportRequest extends TaskOptions {
  format: ExportFormat;
  destination: 'share' | 'file';
}

const BATCH_SIZE = 1000;

/** Writes the whole library to a file, and hands it to the share sheet or to a location that the user picks. */
export async function exportLibrary(
  context: ServiceContext,
  request: ExportRequest,
): Promise<TransferOutcome> {
  const { fileExtension, mimeType } = EXPORT_SERIALIZERS[request.format];
  const path = await createTemporaryPath(
    context,
    `Epigraph ${context.clock.getLocalDate()}`,
    fileExtension,
  );
  let lastRowId: number;
  try {
    // The transaction keeps the library unchanged between batches.
    lastRowId = await context.database
      .transaction()
      .execute(transaction =>
        writeExportFile({ ...context, database: transaction }, path, request),
      );
  } catch (error) {
    await removeUnusedFiles(context, [path]);
    throw error;
  }
  const outcome = await (request.destination === 'share'
    ? context.shareService.shareFile({ path, mimeType })
    : context.documentPicker.saveDocument({ path, mimeType }));
  if (outcome === 'completed' && request.format === 'json') {
    await recordBackup(context, lastRowId);
  }
  return outcome;
}

/** Returns the last row id that the file covers. */
async function writeExportFile(
  { database, fileStore, clock }: ServiceContext,
  path: StorePath,
  request: ExportRequest,
): Promise<number> {
  const serializer = EXPORT_SERIALIZERS[request.format];
  const scheduler = createTaskScheduler(request);
  const lastRowId = await selectLastRowId(database);
  let quoteCount = 0;

  await fileStore.writeText(
    path,
    serializer.serializeHeader({
      exportedAt: clock.getTimestamp(),
      extras: await readExtras(database),
    }),
  );
  for (let rowId = 0; rowId < lastRowId; rowId += BATCH_SIZE) {
    await scheduler.runCheckpoint(rowId / lastRowId);
    const quotes = await selectExportedQuotes(
      database,
      rowId + 1,
      rowId + BATCH_SIZE,
    );
    if (quotes.length > 0) {
      await fileStore.appendText(
        path,
        serializer.serializeQuotes(quotes, quoteCount),
      );
      quoteCount += quotes.length;
    }
  }
  await fileStore.appendText(path, serializer.serializeFooter());
  await scheduler.runCheckpoint(1);

  const byteCount = (await fileStore.getFileInfo(path))?.byteCount ?? 0;
  if (
    request.format !== 'markdown' &&
    (quoteCount > MAX_IMPORT_RECORD_COUNT || byteCount > MAX_IMPORT_BYTE_COUNT)
  ) {
    throw new UserFacingError(
      'This file would be over 100 MB or 200,000 quotes, which is more than Epigraph can import again. Markdown has no such limit.',
    );
  }
  return lastRowId;
}

async function readExtras(database: Database): Promise<LibraryExtras> {
  const { mode, pinnedQuoteId, currentQuoteId, lastRotatedOn } =
    await selectWidgetState(database);
  return {
    categories: (await selectCategories(database)).map(
      ({ name, createdAt }) => ({ name, createdAt }),
    ),
    widget: { mode, pinnedQuoteId, currentQuoteId, lastRotatedOn },
    preferences: (await selectSettingValues(
      database,
      PREFERENCE_KEY_PREFIX,
    )) as LibraryExtras['preferences'],
    importFingerprints: await selectAllFingerprints(database),
  };
}
