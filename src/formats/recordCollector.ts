import { MAX_LENGTH } from '../constants/limits';
import type {
  ImportFormat,
  ImportRecord,
  LibraryExtras,
  ParsedImport,
  SkippedRecord,
} from '../types/import';
import type { QuoteInput, Source } from '../types/quote';
import { hashText } from '../utils/hash';
import { exceedsLength, trimToNull, truncateText } from '../utils/text';

export const SKIP_REASONS = {
  noText: 'It has no quote text.',
  textTooLong: 'The quote is longer than 2,000 characters.',
  notesTooLong: 'Its notes are longer than 5,000 characters.',
  header: 'It is a heading, not a quote.',
} as const;

/** The values of a quote as a file has them: untrimmed, of any length, and possibly absent. */
export interface QuoteDraft extends Partial<Omit<QuoteInput, 'source'>> {
  text: string;
  source?: (Pick<Source, 'type'> & Partial<Source>) | null;
}

type RecordMetadata = Partial<Omit<ImportRecord, 'recordNumber' | 'input'>>;

export interface RecordCollector {
  /** Adds a record, or skips it if its text is empty or a value cannot fit `MAX_LENGTH`. */
  addRecord(
    recordNumber: number,
    draft: QuoteDraft,
    metadata?: RecordMetadata,
  ): void;
  skipRecord(recordNumber: number, reason: string, draft?: QuoteDraft): void;
  buildResult(extras?: LibraryExtras): ParsedImport;
}

export function createRecordCollector(format: ImportFormat): RecordCollector {
  const records: ImportRecord[] = [];
  const skipped: SkippedRecord[] = [];

  function addRecord(
    recordNumber: number,
    draft: QuoteDraft,
    metadata: RecordMetadata = {},
  ): void {
    const input = normalizeDraft(draft);
    const reason = findSkipReason(input);
    if (reason !== null) {
      const hasContent = input.text !== '' || input.notes !== null;
      skipped.push({ recordNumber, reason, input: hasContent ? input : null });
      return;
    }
    records.push({
      recordNumber,
      input,
      createdAt: metadata.createdAt ?? null,
      fingerprint: metadata.libraryFields
        ? null
        : metadata.fingerprint ?? computeFingerprint(input),
      replacedFingerprints: metadata.replacedFingerprints ?? [],
      libraryFields: metadata.libraryFields ?? null,
    });
  }

  function skipRecord(
    recordNumber: number,
    reason: string,
    draft?: QuoteDraft,
  ): void {
    const input = draft ? normalizeDraft(draft) : null;
    skipped.push({ recordNumber, reason, input });
  }

  function buildResult(extras?: LibraryExtras): ParsedImport {
    skipped.sort((left, right) => left.recordNumber - right.recordNumber);
    return {
      status: 'parsed',
      format,
      records,
      skipped,
      extras: extras ?? null,
    };
  }

  return { addRecord, skipRecord, buildResult };
}

/** Joins the non-empty `paragraphs` with blank lines. */
export function joinNotes(
  paragraphs: readonly (string | null | undefined)[],
): string | null {
  return paragraphs.map(trimToNull).filter(Boolean).join('\n\n') || null;
}

/** Trims every value. A short field over its limit is truncated, and its full value joins the notes. */
function normalizeDraft(draft: QuoteDraft): QuoteInput {
  let notes = trimToNull(draft.notes);

  function fitValue(
    label: string,
    rawValue: string | null | undefined,
    maxLength: number,
  ): string | null {
    const value = trimToNull(rawValue);
    if (value === null || !exceedsLength(value, maxLength)) {
      return value;
    }
    notes = joinNotes([notes, `${label}: ${value}`]);
    return truncateText(value, maxLength);
  }

  const author = fitValue('Author', draft.author, MAX_LENGTH.author);
  const category = fitValue('Category', draft.category, MAX_LENGTH.category);
  const source = draft.source && {
    type: draft.source.type,
    title: fitValue('Title', draft.source.title, MAX_LENGTH.sourceTitle),
    detail: fitValue('Detail', draft.source.detail, MAX_LENGTH.sourceDetail),
    url: trimToNull(draft.source.url),
    externalRef: trimToNull(draft.source.externalRef),
  };
  return {
    text: draft.text.replaceAll('\0', '').trim(),
    author,
    category,
    source: source ?? null,
    notes,
    isFavorite: draft.isFavorite ?? false,
    isPinned: draft.isPinned ?? false,
  };
}

function findSkipReason({ text, notes }: QuoteInput): string | null {
  if (text === '') {
    return SKIP_REASONS.noText;
  }
  if (exceedsLength(text, MAX_LENGTH.text)) {
    return SKIP_REASONS.textTooLong;
  }
  if (notes !== null && exceedsLength(notes, MAX_LENGTH.notes)) {
    return SKIP_REASONS.notesTooLong;
  }
  return null;
}

/** Fingerprints are stored, so the hashed fields and their order must not change. */
function computeFingerprint({ text, author, source }: QuoteInput): string {
  return hashText(`${author ?? ''}\n${source?.title ?? ''}\n${text}`);
}
