import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EXPORT_SERIALIZERS } from '../../src/formats/exportSerializers';
import { parseImportFile } from '../../src/formats/parseImportFile';
import type {
  ExportedQuote,
  ExportFormat,
  ImportParseOptions,
  ImportParseResult,
  LibraryExtras,
  ParsedImport,
} from '../../src/types/import';
import { SOURCE_TYPES, type QuoteInput } from '../../src/types/quote';

export const PROPERTY_OPTIONS = { seed: 20240822, numRuns: 200 };
export const EXPORTED_AT = Date.UTC(2024, 7, 22);
export const EMPTY_EXTRAS: LibraryExtras = {
  categories: [],
  widget: null,
  preferences: {},
  importFingerprints: [],
};

export function readFixture(fileName: string): string {
  return readFileSync(
    path.join(__dirname, '../fixtures/import', fileName),
    'utf8',
  );
}

export function parseText(
  text: string,
  options?: ImportParseOptions,
): Promise<ImportParseResult> {
  return parseImportFile(Buffer.from(text), options);
}

/** Parses a file that needs no choice from the user. */
export async function importText(
  text: string,
  options?: ImportParseOptions,
): Promise<ParsedImport> {
  const result = await parseText(text, options);
  if (result.status !== 'parsed') {
    throw new Error(`Expected status "parsed", received "${result.status}".`);
  }
  return result;
}

export async function importQuotes(
  text: string,
  options?: ImportParseOptions,
): Promise<QuoteInput[]> {
  const { records } = await importText(text, options);
  return records.map(record => record.input);
}

export function createQuote(
  fields: Partial<ExportedQuote> = {},
): ExportedQuote {
  return {
    id: 'quote-1',
    text: 'Well begun is half done.',
    author: null,
    category: null,
    source: null,
    notes: null,
    isFavorite: false,
    isPinned: false,
    pinnedAt: null,
    createdAt: EXPORTED_AT,
    updatedAt: EXPORTED_AT,
    explanation: null,
    ...fields,
  };
}

/** Serializes in batches of 2, so that tests cross batch boundaries. */
export function exportQuotes(
  format: ExportFormat,
  quotes: ExportedQuote[],
  extras: LibraryExtras = EMPTY_EXTRAS,
): string {
  const serializer = EXPORT_SERIALIZERS[format];
  let text = serializer.serializeHeader({ exportedAt: EXPORTED_AT, extras });
  for (let index = 0; index < quotes.length; index += 2) {
    text += serializer.serializeQuotes(quotes.slice(index, index + 2), index);
  }
  return text + serializer.serializeFooter();
}

/** Fragments that have a meaning in at least one format. */
export const syntaxFragment = fc.constantFrom(
  ...`" ' , ; = + - @ \\ | || * _ < > [ ] { } ( ) # % — “ ” 😀 é 字 a Quote 12 <br/> &amp; https://example.org ==========`.split(
    ' ',
  ),
  ' ',
  '\n',
  '\t',
);

const storedText = fc
  .string({ unit: syntaxFragment, minLength: 1, maxLength: 12 })
  .map(text =>
    text
      .slice(0, 60)
      .replace(/[\uD800-\uDBFF]$/, '')
      .trim(),
  )
  .filter(text => text !== '');
const optionalText = fc.option(storedText);
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

export const exportedQuote: fc.Arbitrary<ExportedQuote> = fc
  .record({
    id: fc.uuid(),
    text: storedText,
    author: optionalText,
    category: optionalText,
    source: fc.option(
      fc.record({
        type: fc.constantFrom(...SOURCE_TYPES),
        title: optionalText,
        detail: optionalText,
        url: optionalText,
        externalRef: optionalText,
      }),
    ),
    notes: optionalText,
    isFavorite: fc.boolean(),
    pinnedAt: fc.option(timestamp),
    createdAt: timestamp,
    updatedAt: timestamp,
    explanation: fc.option(
      fc.record({
        text: storedText,
        model: storedText,
        createdAt: timestamp,
        isOutdated: fc.boolean(),
      }),
    ),
  })
  .map(quote => ({ ...quote, isPinned: quote.pinnedAt !== null }));
