import type { StorePath } from './storage';
import type { Unsubscribe } from './system';

export type TransferOutcome = 'completed' | 'cancelled';

export interface PickedDocument {
  fileName: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  copyTo(path: StorePath): Promise<void>;
}

/** A file in the `temporary` directory. The recipient sees the last segment of `path` as its name. */
export interface OutgoingFile {
  path: StorePath;
  mimeType: string;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies `file` to a location that the user picks. */
  saveDocument(file: OutgoingFile): Promise<TransferOutcome>;
}

export interface ShareService {
  shareText(text: string): Promise<TransferOutcome>;
  /** The recipient can still be reading `file` after this resolves. */
  shareFile(file: OutgoingFile, message?: string): Promise<TransferOutcome>;
}

export type IncomingShare =
  | { id: string; kind: 'text'; text: string }
  /** `path` is null when the file could not be copied, or is over 100 MB. */
  | {
      id: string;
      kind: 'file';
      fileName: string;
      path: StorePath | null;
      byteCount: number | null;
    };

/** Text and files from other apps. An entry persists across launches until `removeShare`. */
export interface IncomingShareQueue {
  /** Lists the entries, oldest first. */
  listShares(): Promise<IncomingShare[]>;
  /** Removes the entry and its file. */
  removeShare(id: string): Promise<void>;
  /** Calls `listener` when an entry is added while the app runs. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}
