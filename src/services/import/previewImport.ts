import { createAuthorKey, createTextKey } from '../../database/keys';
import { parseImportFile } from '../../formats/parseImportFile';
import { SKIP_REASONS } from '../../formats/recordCollector';
import type {
  ColumnMappingRequest,
  ImportParseOptions,
  ListConfirmationRequest,
  ParsedImport,
} from '../../types/import';
import type {
  ImportBook,
  ImportCandidate,
  ImportPreview,
} from '../../types/importPreview';
import type { QuoteInput } from '../../types/quote';
import {
  createTaskScheduler,
  type TaskScheduler,
} from '../../utils/taskScheduler';
import type { ServiceContext } from '../context';
import { normalizeQuoteInput } from '../quoteInput';
import { hasRestorableExtras } from './libraryExtras';
import { matchCandidates } from './matchCandidates';

export type PreviewOutcome =
  | ImportPreview
  | ColumnMappingRequest
  | ListConfirmationRequest;

/** The progress fractions at which parsing and key computation end. Matching takes the rest. */
const PARSE_END = 0.55;
const KEYS_END = 0.9;

/**
 * Parses `bytes` and compares the records with the library. Writes nothing. Rejects with an
 * `ImportRefusedError`, or with `TaskCancelledError` when `options.signal` aborts.
 */
export async function previewImport(
  context: ServiceContext,
  bytes: Uint8Array,
  options: ImportParseOptions = {},
): Promise<PreviewOutcome> {
  const parsed = await parseImportFile(bytes, {
    ...options,
    onProgress: fraction => options.onProgress?.(fraction * PARSE_END),
  });
  if (parsed.status !== 'parsed') {
    return parsed;
  }
  const { format, extras, columnSelection } = parsed;
  const scheduler = createTaskScheduler(options);
  const { candidates, skipped } = await createCandidates(parsed, scheduler);
  return {
    status: 'preview',
    format,
    candidates: await matchCandidates(context.database, candidates, scheduler, [
      KEYS_END,
      1,
    ]),
    skipped,
    books: format === 'library' ? [] : listBooks(candidates),
    extras,
    columnSelection,
    hasRestorableExtras:
      extras !== null && (await hasRestorableExtras(context.database, extras)),
  };
}

async function createCandidates(
  parsed: ParsedImport,
  scheduler: TaskScheduler,
): Promise<Pick<ImportPreview, 'candidates' | 'skipped'>> {
  const candidates: ImportCandidate[] = [];
  const skipped = [...parsed.skipped];
  await scheduler.visitItems(parsed.records, [PARSE_END, KEYS_END], record => {
    const input = normalizeQuoteInput(record.input);
    if (input.text === '') {
      const { recordNumber } = record;
      skipped.push({ recordNumber, reason: SKIP_REASONS.noText, input: null });
      return;
    }
    // Opening a bundle asks for that one quote, so an earlier import must not hide it.
    const fingerprint = parsed.format === 'bundle' ? null : record.fingerprint;
    candidates.push({
      record: { ...record, input, fingerprint },
      textKey: createTextKey(input.text),
      authorKey: createAuthorKey(input.author),
      bookKey: createBookKey(input),
      match: null,
    });
  });
  skipped.sort((left, right) => left.recordNumber - right.recordNumber);
  return { candidates, skipped };
}

function createBookKey({ source, author }: QuoteInput): string {
  return source?.title ? `${source.title}\n${author ?? ''}` : '';
}

function listBooks(candidates: ImportCandidate[]): ImportBook[] {
  const booksByKey = new Map<string, ImportBook>();
  for (const { bookKey, record } of candidates) {
    const book = booksByKey.get(bookKey);
    if (book) {
      book.quoteCount += 1;
    } else {
      const title = record.input.source?.title ?? null;
      const author = title === null ? null : record.input.author;
      booksByKey.set(bookKey, { key: bookKey, title, author, quoteCount: 1 });
    }
  }
  return [...booksByKey.values()];
}
