import type {
  ColumnSelection,
  ImportFormat,
  ImportRecord,
  LibraryExtras,
  SkippedRecord,
} from './import';

export interface ImportFile {
  fileName: string;
  bytes: Uint8Array;
}

/**
 * How a record matches the library: `id` is the same quote, `text` is a duplicate, and
 * `fingerprint` was imported before and has since been deleted or changed.
 */
export type LibraryMatch = 'id' | 'text' | 'fingerprint' | null;

export interface ImportCandidate {
  record: ImportRecord;
  textKey: string;
  authorKey: string;
  /** The `ImportBook.key` of the record's source. */
  bookKey: string;
  match: LibraryMatch;
}

export interface ImportBook {
  key: string;
  /** Null for the group of records that have no source title. */
  title: string | null;
  author: string | null;
  quoteCount: number;
}

export interface ImportPreview {
  status: 'preview';
  format: ImportFormat;
  /** In file order. */
  candidates: ImportCandidate[];
  skipped: SkippedRecord[];
  /** In order of first appearance. Empty for a library file, which is restored whole. */
  books: ImportBook[];
  extras: LibraryExtras | null;
  /** True when saving restores categories or preferences, even with no quote to add. */
  hasRestorableExtras: boolean;
  columnSelection?: ColumnSelection;
}

export type DuplicatePolicy = 'skip' | 'keepBoth';

export interface ImportChoices {
  duplicatePolicy: DuplicatePolicy;
  includesPreviouslyImported: boolean;
  excludedBookKeys: ReadonlySet<string>;
}

/** The outcome of `ImportChoices`. The counts partition the records of the included books. */
export interface ImportPlan {
  /** The records to save, in file order. */
  records: ImportRecord[];
  newCount: number;
  /** Records with the text and author of a library quote. */
  duplicateCount: number;
  /** Records with the text and author of an earlier record in the file. */
  repeatedCount: number;
  /** Records of a library file whose id is in the library. They are never saved. */
  identicalCount: number;
  previouslyImportedCount: number;
}

export interface ImportResult {
  /** The ids of the added quotes, in file order. */
  quoteIds: string[];
  /** The number of added quotes that lost their pin to the pin limit. */
  unpinnedCount: number;
  hasRestoredPreferences: boolean;
}
