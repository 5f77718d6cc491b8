import type { FileStore } from '../../src/platform/storage';
import type {
  Clipboard,
  DocumentPicker,
  OutgoingFile,
  ShareService,
} from '../../src/platform/transfer';

/** Opens the browser's file dialog. Returns null when the user cancels. */
export function pickFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export async function downloadFile(
  fileStore: FileStore,
  { path, mimeType }: OutgoingFile,
): Promise<void> {
  const bytes = await fileStore.readBytes(path);
  downloadBlob(
    new Blob([bytes.slice()], { type: mimeType }),
    path.slice(path.lastIndexOf('/') + 1),
  );
}

export function createBrowserDocumentPicker(
  fileStore: FileStore,
): DocumentPicker {
  return {
    async pickDocument() {
      const file = await pickFile();
      return (
        file && {
          fileName: file.name,
          byteCount: file.size,
          copyTo: async path =>
            fileStore.writeBytes(
              path,
              new Uint8Array(await file.arrayBuffer()),
            ),
        }
      );
    },
    async saveDocument(file) {
      await downloadFile(fileStore, file);
      return 'completed';
    },
  };
}

/** Downloads what the phone would pass to the share sheet. */
export function createBrowserShareService(fileStore: FileStore): ShareService {
  return {
    async shareText(text) {
      downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt');
      return 'completed';
    },
    async shareFile(file) {
      await downloadFile(fileStore, file);
      return 'completed';
    },
  };
}

export function createBrowserClipboard(): Clipboard {
  return {
    readText: () => navigator.clipboard.readText(),
    writeText(text) {
      navigator.clipboard.writeText(text);
    },
  };
}
