import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { StorePath } from '../storage';
import type { DocumentPicker } from '../transfer';
import { moveIntoStore } from './fileStore';
import { resolveUri } from './storePaths';

/** Resolves to null when the user dismisses the system dialog. */
async function catchCancellation<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyDocument(uri: string, path: StorePath): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  await moveIntoStore(decodeURIComponent(copy.localUri), path);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers report unreliable MIME types, so every type is allowed.
    const documents = await catchCancellation(pick());
    if (documents === null) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    return {
      fileName: name ?? '',
      byteCount: size,
      copyTo: path => copyDocument(uri, path),
    };
  },

  async saveDocument({ path, mimeType }) {
    const results = await catchCancellation(
      saveDocuments({
        sourceUris: [await resolveUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      }),
    );
    if (results === null) {
      return 'cancelled';
    }
    const [{ error }] = results;
    if (error) {
      throw new Error(`Cannot save ${path}: ${error}`);
    }
    return 'completed';
  },
};
