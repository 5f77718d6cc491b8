import type { FileStore, StorePath } from '../../src/platform/storage';
import type {
  Clipboard,
  DocumentPicker,
  OutgoingFile,
  ShareService,
  TransferOutcome,
} from '../../src/platform/transfer';
import { type FileContent, toBytes } from './incomingShareQueue';

/** A file as it was when the app handed it over. */
export interface TransferredFile {
  path: StorePath;
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
  /** `bytes` as UTF-8, with the byte order mark if there is one. */
  text: string;
  message?: string;
}

async function readTransferredFile(
  fileStore: FileStore,
  file: OutgoingFile,
): Promise<TransferredFile> {
  const bytes = await fileStore.readBytes(file.path);
  return {
    ...file,
    fileName: file.path.slice(file.path.lastIndexOf('/') + 1),
    bytes,
    text: Buffer.from(bytes).toString('utf8'),
  };
}

export interface FakeDocument {
  fileName: string;
  content: FileContent;
  /** Overrides the size that the document provider reports. */
  byteCount?: number | null;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The result of the next `pickDocument` call. Null means that the user cancels. */
  nextDocument: FakeDocument | null;
  saveOutcome: TransferOutcome;
  readonly savedFiles: TransferredFile[];
}

export function createFakeDocumentPicker(
  fileStore: FileStore,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextDocument: null,
    saveOutcome: 'completed',
    savedFiles: [],
    async pickDocument() {
      const document = picker.nextDocument;
      picker.nextDocument = null;
      if (!document) {
        return null;
      }
      const bytes = toBytes(document.content);
      const { fileName, byteCount = bytes.length } = document;
      return {
        fileName,
        byteCount,
        copyTo: path => fileStore.writeBytes(path, bytes),
      };
    },
    async saveDocument(file) {
      if (picker.saveOutcome === 'completed') {
        picker.savedFiles.push(await readTransferredFile(fileStore, file));
      }
      return picker.saveOutcome;
    },
  };
  return picker;
}

export interface FakeShareService extends ShareService {
  outcome: TransferOutcome;
  readonly sharedTexts: string[];
  readonly sharedFiles: TransferredFile[];
}

export function createFakeShareService(fileStore: FileStore): FakeShareService {
  const service: FakeShareService = {
    outcome: 'completed',
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      service.sharedTexts.push(text);
      return service.outcome;
    },
    async shareFile(file, message) {
      const transferredFile = await readTransferredFile(fileStore, file);
      service.sharedFiles.push({ ...transferredFile, message });
      return service.outcome;
    },
  };
  return service;
}

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
