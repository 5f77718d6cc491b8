import { ImportRefusedError } from '../../formats/importErrors';
import { assertImportByteCount } from '../../formats/importLimits';
import type { StorePath } from '../../platform/storage';
import type { PickedDocument } from '../../platform/transfer';
import type { ImportFile } from '../../types/importPreview';
import { createUuid } from '../../utils/uuid';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';

export class UnreadableFileError extends ImportRefusedError {
  constructor() {
    super(
      "Epigraph couldn't open this file.",
      'Save it to your phone, then import it from Settings.',
    );
  }
}

/** Reads `document` through a temporary copy, which is removed afterwards. */
export async function readPickedDocument(
  context: ServiceContext,
  document: PickedDocument,
): Promise<ImportFile> {
  assertImportByteCount(document.byteCount ?? 0);
  const path: StorePath = `temporary/import-${createUuid()}`;
  try {
    await document.copyTo(path);
    const bytes = await readStoredFile(context, path);
    return { fileName: document.fileName, bytes };
  } finally {
    await removeUnusedFiles(context, [path]);
  }
}

/** Reads the file of an entry in the incoming queue. The entry stays in the queue. */
export async function readIncomingFile(
  context: ServiceContext,
  shareId: string,
): Promise<ImportFile> {
  const shares = await context.incomingShareQueue.listShares();
  const share = shares.find(entry => entry.id === shareId);
  if (share?.kind !== 'file') {
    throw new UnreadableFileError();
  }
  assertImportByteCount(share.byteCount ?? 0);
  if (share.path === null) {
    throw new UnreadableFileError();
  }
  const bytes = await readStoredFile(context, share.path);
  return { fileName: share.fileName, bytes };
}

/** Checks the size on disk, because a document provider can omit or misreport it. */
async function readStoredFile(
  { fileStore }: ServiceContext,
  path: StorePath,
): Promise<Uint8Array> {
  const fileInfo = await fileStore.getFileInfo(path);
  if (fileInfo === null) {
    throw new UnreadableFileError();
  }
  assertImportByteCount(fileInfo.byteCount);
  return fileStore.readBytes(path);
}
