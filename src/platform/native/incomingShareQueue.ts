import type { IncomingShare, IncomingShareQueue } from '../transfer';
import NativeShareQueue, { type ShareEntry } from './specs/NativeShareQueue';

function toIncomingShare({
  id,
  text,
  fileName,
  byteCount,
  isCopied,
}: ShareEntry): IncomingShare {
  if (text !== undefined) {
    return { id, kind: 'text', text };
  }
  return {
    id,
    kind: 'file',
    fileName: fileName ?? '',
    path: isCopied ? `incoming/${id}` : null,
    byteCount: byteCount ?? null,
  };
}

export const incomingShareQueue: IncomingShareQueue = {
  async listShares() {
    const entries = await NativeShareQueue.listEntries();
    return entries.map(toIncomingShare);
  },

  removeShare: id => NativeShareQueue.removeEntry(id),

  subscribe(listener) {
    const subscription = NativeShareQueue.onChange(() => listener());
    return () => subscription.remove();
  },
};
