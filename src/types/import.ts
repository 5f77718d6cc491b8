import type { TaskOptions } from '../utils/taskScheduler';
import type { Quote, QuoteInput } from './quote';
import type { WidgetMode } from './widget';

export type ImportFormat =
  | 'bundle'
  | 'library'
  | 'kindle'
  | 'readwise'
  | 'goodreads'
  | 'spreadsheet'
  | 'quoteunquote'
  | 'list';

export type ExportFormat = 'json' | 'csv' | 'markdown';

export type JsonValue =
  | string
  | number
  | boolean
  | null
  | JsonValue[]
  | { [key: string]: JsonValue };

export interface LibraryExplanation {
  text: string;
  model: string;
  createdAt: number;
  /** True when the quote text was edited after the explanation was generated. */
  isOutdated: boolean;
}

export interface ExportedQuote extends Quote {
  explanation: LibraryExplanation | null;
}

/** The stored fields of a quote that only a library file carries. */
export type LibraryQuoteFields = Pick<
  ExportedQuote,
  'id' | 'pinnedAt' | 'updatedAt' | 'explanation'
>;

export interface LibraryWidgetState {
  mode: WidgetMode;
  pinnedQuoteId: string | null;
  currentQuoteId: string | null;
  /** A local date, `YYYY-MM-DD`. */
  lastRotatedOn: string | null;
}

/** Everything in a library file other than its quotes. */
export interface LibraryExtras {
  /** Every category, including those without quotes. */
  categories: { name: string; createdAt: number }[];
  widget: LibraryWidgetState | null;
  preferences: Record<string, JsonValue>;
  /** The `ImportRecord.fingerprint` values of earlier imports. */
  importFingerprints: string[];
}

export interface ImportRecord {
  /** The 1-based position in the file: the row number in CSV, the line number in QuoteUnquote. */
  recordNumber: number;
  /** Trimmed, and within every limit of `MAX_LENGTH`. The pin limit is not applied. */
  input: QuoteInput;
  /** Null when the file has no date, or an ambiguous one. */
  createdAt: number | null;
  /** Equal on every import of the same record. Null in a library file, which has ids. */
  fingerprint: string | null;
  /** The fingerprints of earlier versions of a Kindle highlight that was extended or shortened. */
  replacedFingerprints: string[];
  /** Null except in a library file. */
  libraryFields: LibraryQuoteFields | null;
}

export interface SkippedRecord {
  recordNumber: number;
  /** A sentence for the user. */
  reason: string;
  /** Content that the user can open in the Editor, or null. It can exceed `MAX_LENGTH`. */
  input: QuoteInput | null;
}

/** `records` and `skipped` are each in file order. */
export interface ParsedImport {
  status: 'parsed';
  format: ImportFormat;
  records: ImportRecord[];
  skipped: SkippedRecord[];
  /** Null except in a library file. */
  extras: LibraryExtras | null;
  /** Present for a spreadsheet that has unused columns, or whose columns the user chose. */
  columnSelection?: ColumnSelection;
}

export type SpreadsheetField =
  | 'text'
  | 'author'
  | 'category'
  | 'tags'
  | 'sourceType'
  | 'sourceTitle'
  | 'sourceDetail'
  | 'page'
  | 'url'
  | 'externalRef'
  | 'notes'
  | 'favorite'
  | 'pinned'
  | 'date';

export interface ColumnMapping {
  /** The 0-based column index of each field. */
  columns: { text: number } & Partial<Record<SpreadsheetField, number>>;
  /** Whether the first row of the table (`columnNames`) is a header and not a quote. */
  hasHeaderRow: boolean;
}

/** A table without a known header. Parse it again with `columnMapping`. */
export interface ColumnMappingRequest {
  status: 'needsColumnMapping';
  /** The cells of the first row of the table, which can be a header or a quote. */
  columnNames: string[];
  /** Up to 5 rows after the first, each as long as `columnNames`. */
  sampleRows: string[][];
  /** A starting point for the picker. */
  suggestedMapping: ColumnMapping;
}

export interface ColumnSelection {
  /** Opens the column picker with the mapping that was applied. */
  request: ColumnMappingRequest;
  /** The columns that have values and are not imported. */
  unusedColumnNames: string[];
}

/** Text without attributions. Parse it again with `readsAsList`. */
export interface ListConfirmationRequest {
  status: 'needsListConfirmation';
  entryCount: number;
  /** The first 5 entries, or fewer. */
  sampleEntries: string[];
}

export type ImportParseResult =
  | ParsedImport
  | ColumnMappingRequest
  | ListConfirmationRequest;

export interface ImportParseOptions extends TaskOptions {
  columnMapping?: ColumnMapping;
  /** Reads the file as a list of quotes. Also an answer to `needsColumnMapping`. */
  readsAsList?: boolean;
}

export interface ExportHeader {
  exportedAt: number;
  extras: LibraryExtras;
}

/** A file is the header, each batch of quotes in order, and the footer, concatenated. */
export interface ExportSerializer {
  /** Without the dot. */
  fileExtension: string;
  mimeType: string;
  serializeHeader(header: ExportHeader): string;
  /** `startIndex` is the number of quotes in the earlier batches. */
  serializeQuotes(quotes: readonly ExportedQuote[], startIndex: number): string;
  serializeFooter(): string;
}
