import { z } from 'zod';
import { MAX_LENGTH } from '../constants/limits';
import type {
  ExportedQuote,
  ExportHeader,
  ExportSerializer,
  ParsedImport,
} from '../types/import';
import type { TaskScheduler } from '../utils/taskScheduler';
import { truncateText } from '../utils/text';
import { NewerVersionError, UnknownFormatError } from './importErrors';
import { assertImportRecordCount } from './importLimits';
import {
  formatTimestamp,
  optionalTextSchema,
  sourceSchema,
  timestampSchema,
} from './jsonSchemas';
import { createRecordCollector } from './recordCollector';

const LIBRARY_FORMAT_NAME = 'epigraph-library';
const LIBRARY_VERSION = 1;

const identitySchema = z.object({
  format: z.literal(LIBRARY_FORMAT_NAME),
  version: z.number(),
});

const categorySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1)
    .transform(name => truncateText(name, MAX_LENGTH.category)),
  createdAt: timestampSchema,
});

const widgetSchema = z.object({
  mode: z.enum(['pinned', 'rotate']),
  pinnedQuoteId: optionalTextSchema,
  currentQuoteId: optionalTextSchema,
  lastRotatedOn: z.iso.date().nullable().catch(null),
});

/** Damage outside `quotes` falls back to a default, so that it never blocks restoring the quotes. */
const librarySchema = z.object({
  version: z.literal(LIBRARY_VERSION),
  exportedAt: timestampSchema.catch(0),
  categories: z
    .array(categorySchema.nullable().catch(null))
    .transform(categories => categories.filter(category => category !== null))
    .catch([]),
  widget: widgetSchema.nullable().catch(null),
  preferences: z.record(z.string(), z.json()).catch({}),
  importFingerprints: z.array(z.string()).catch([]),
  quotes: z.array(z.unknown()),
});

const optionalTimestampSchema = timestampSchema.nullable().catch(null);

const quoteSchema = z.object({
  // The widgets put the id into a URL without escaping it.
  id: z.string().regex(/^[\w-]+$/),
  text: z.string(),
  author: optionalTextSchema,
  category: optionalTextSchema,
  source: sourceSchema.extend({ externalRef: optionalTextSchema }).nullish(),
  notes: optionalTextSchema,
  isFavorite: z.boolean().default(false),
  isPinned: z.boolean().default(false),
  pinnedAt: optionalTimestampSchema,
  createdAt: optionalTimestampSchema,
  updatedAt: optionalTimestampSchema,
  explanation: z
    .object({
      text: z.string(),
      model: z.string(),
      createdAt: timestampSchema,
      isOutdated: z.boolean().default(false),
    })
    .nullable()
    .catch(null),
});

/** The part of an invalid quote that the Editor can still open. */
const recoverableQuoteSchema = z.object({
  text: z.string(),
  author: optionalTextSchema.catch(null),
  category: optionalTextSchema.catch(null),
  notes: optionalTextSchema.catch(null),
});

export const librarySerializer: ExportSerializer = {
  fileExtension: 'json',
  mimeType: 'application/json',
  serializeHeader,
  serializeQuotes: (quotes, startIndex) =>
    quotes
      .map((quote, index) => {
        const separator = startIndex + index === 0 ? '\n' : ',\n';
        return separator + serializeQuote(quote);
      })
      .join(''),
  serializeFooter: () => '\n]}\n',
};

export function isLibraryFile(json: unknown): boolean {
  return identitySchema.safeParse(json).success;
}

export async function parseLibraryFile(
  json: unknown,
  scheduler: TaskScheduler,
): Promise<ParsedImport> {
  if (identitySchema.parse(json).version > LIBRARY_VERSION) {
    throw new NewerVersionError();
  }
  const library = librarySchema.safeParse(json).data;
  if (!library) {
    throw new UnknownFormatError();
  }
  assertImportRecordCount(library.quotes.length);

  const collector = createRecordCollector('library');
  const seenIds = new Set<string>();
  await scheduler.visitItems(library.quotes, [0, 1], (entry, index) => {
    const { data: quote, error } = quoteSchema.safeParse(entry);
    if (!quote) {
      const fieldName = error.issues[0]?.path.join(' ') || 'entry';
      const reason = `Its ${fieldName} is missing or damaged.`;
      const draft = recoverableQuoteSchema.safeParse(entry).data;
      collector.skipRecord(index + 1, reason, draft);
      return;
    }
    if (seenIds.has(quote.id)) {
      collector.skipRecord(index + 1, 'It repeats an earlier entry.', quote);
      return;
    }
    seenIds.add(quote.id);
    const updatedAt = quote.updatedAt ?? quote.createdAt ?? library.exportedAt;
    collector.addRecord(index + 1, quote, {
      createdAt: quote.createdAt,
      libraryFields: {
        id: quote.id,
        pinnedAt: quote.isPinned ? quote.pinnedAt ?? updatedAt : null,
        updatedAt,
        explanation: quote.explanation,
      },
    });
  });

  const { categories, widget, preferences, importFingerprints } = library;
  return collector.buildResult({
    categories,
    widget,
    preferences,
    importFingerprints,
  });
}

/** Leaves the top-level object and its `quotes` array open. */
function serializeHeader({ exportedAt, extras }: ExportHeader): string {
  const header = JSON.stringify({
    format: LIBRARY_FORMAT_NAME,
    version: LIBRARY_VERSION,
    exportedAt: formatTimestamp(exportedAt),
    categories: extras.categories.map(({ name, createdAt }) => ({
      name,
      createdAt: formatTimestamp(createdAt),
    })),
    widget: extras.widget,
    preferences: extras.preferences,
    importFingerprints: extras.importFingerprints,
  });
  return `${header.slice(0, -1)},"quotes":[`;
}

function serializeQuote(quote: ExportedQuote): string {
  const { pinnedAt, explanation } = quote;
  return JSON.stringify({
    id: quote.id,
    text: quote.text,
    author: quote.author,
    category: quote.category,
    source: quote.source,
    notes: quote.notes,
    isFavorite: quote.isFavorite,
    isPinned: quote.isPinned,
    pinnedAt: pinnedAt === null ? null : formatTimestamp(pinnedAt),
    createdAt: formatTimestamp(quote.createdAt),
    updatedAt: formatTimestamp(quote.updatedAt),
    explanation: explanation && {
      text: explanation.text,
      model: explanation.model,
      createdAt: formatTimestamp(explanation.createdAt),
      isOutdated: explanation.isOutdated,
    },
  });
}
