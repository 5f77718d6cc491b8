import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { selectQuotesById } from '../src/database/quoteReader';
import { assertImportByteCount } from '../src/formats/importLimits';
import {
  openServiceContext,
  type ServiceContext,
} from '../src/services/context';
import { ALL_QUOTES_QUERY, searchQuotes } from '../src/services/readQuotes';
import type { Quote } from '../src/types/quote';
import { UserFacingError } from '../src/utils/errors';
import { createFakeDependencies } from './fakes/createFakeDependencies';
import { importFile } from './importFile';

const USAGE = 'Usage: npm run -s import:inspect -- FILE [QUERY…]';

async function readInputFile(filePath: string): Promise<Uint8Array> {
  // npm runs a script in the project root. INIT_CWD is the directory of the caller.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', filePath);
  const stats = await stat(absolutePath).catch(() => null);
  if (stats === null || stats.isDirectory()) {
    throw new UserFacingError(`File not found: ${filePath}`);
  }
  assertImportByteCount(stats.size);
  return readFile(absolutePath);
}

function describeQuote(quote: Quote): object {
  const { text, author, category, notes, isFavorite, source } = quote;
  return {
    text,
    author,
    category,
    notes,
    isFavorite,
    source: source && {
      type: source.type,
      title: source.title,
      detail: source.detail,
      url: source.url,
    },
  };
}

async function findMatchingTexts(
  context: ServiceContext,
  searchText: string,
  limit: number,
): Promise<string[]> {
  const { quotes } = await searchQuotes(
    context,
    { ...ALL_QUOTES_QUERY, searchText },
    { offset: 0, limit },
  );
  return quotes.map(quote => quote.text);
}

async function inspectImport([
  filePath,
  ...queries
]: string[]): Promise<object> {
  if (filePath === undefined) {
    throw new UserFacingError(USAGE);
  }
  const bytes = await readInputFile(filePath);
  const context = await openServiceContext(createFakeDependencies());
  const { preview, quoteIds } = await importFile(context, bytes);
  const quotes = await selectQuotesById(context.database, quoteIds);
  const matchEntries = await Promise.all(
    queries.map(async query => [
      query,
      await findMatchingTexts(context, query, quotes.length),
    ]),
  );
  return {
    format: preview.format,
    quotes: quotes.map(describeQuote),
    skipped: preview.skipped.map(({ recordNumber, reason }) => ({
      recordNumber,
      reason,
    })),
    matches: Object.fromEntries(matchEntries),
  };
}

// `process.exit` would drop output that is still buffered for a pipe.
inspectImport(process.argv.slice(2)).then(
  report => console.log(JSON.stringify(report, null, 2)),
  error => {
    console.error(error instanceof UserFacingError ? error.message : error);
    process.exitCode = 1;
  },
);
