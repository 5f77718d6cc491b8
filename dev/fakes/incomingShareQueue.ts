import { createEmitter } from '../../src/utils/emitter';
import type { FileStore, StorePath } from '../../src/platform/storage';
import type {
  IncomingShare,
  IncomingShareQueue,
} from '../../src/platform/transfer';

export type FileContent = string | Uint8Array;

export function toBytes(content: FileContent): Uint8Array {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

export interface FakeIncomingShareQueue extends IncomingShareQueue {
  /** Adds an entry as given, for example a file that could not be copied. */
  addShare(share: IncomingShare): void;
  sendText(text: string): void;
  sendFile(fileName: string, content: FileContent): Promise<void>;
}

/** The queue keeps its entries in `storage.value`, which the preview persists. */
export function createFakeIncomingShareQueue(
  fileStore: FileStore,
  storage: { value: IncomingShare[] } = { value: [] },
): FakeIncomingShareQueue {
  const listeners = createEmitter();

  function addShare(share: IncomingShare): void {
    storage.value = [...storage.value, share];
    listeners.emit();
  }

  return {
    addShare,
    subscribe: listeners.subscribe,
    listShares: async () => storage.value,
    sendText: text => addShare({ id: crypto.randomUUID(), kind: 'text', text }),
    async sendFile(fileName, content) {
      const id = crypto.randomUUID();
      const path: StorePath = `incoming/${id}`;
      const bytes = toBytes(content);
      await fileStore.writeBytes(path, bytes);
      addShare({ id, kind: 'file', fileName, path, byteCount: bytes.length });
    },
    async removeShare(id) {
      const share = storage.value.find(entry => entry.id === id);
      storage.value = storage.value.filter(entry => entry.id !== id);
      if (share?.kind === 'file' && share.path) {
        await fileStore.removeFile(share.path);
      }
    },
  };
}
