import type { ImportParseOptions, ImportParseResult } from '../types/import';
import {
  createTaskScheduler,
  type TaskScheduler,
} from '../utils/taskScheduler';
import { assertNotBinaryFile } from './binaryFiles';
import { parseBundle } from './bundle';
import {
  createMappingRequest,
  findTableWithHeader,
  findTableWithoutHeader,
} from './csv/detectTable';
import { parseTable } from './csv/parseTable';
import { decodeText, normalizeText } from './decodeText';
import { UnknownFormatError } from './importErrors';
import { assertImportByteCount } from './importLimits';
import { isKindleFile } from './kindle/clippings';
import { parseKindle } from './kindle/parseKindle';
import { isLibraryFile, parseLibraryFile } from './libraryFile';
import { createListRequest, isCreditedList, parseList } from './text/parseList';
import {
  isQuoteUnquoteFile,
  parseQuoteUnquote,
} from './text/parseQuoteUnquote';

/** The format is recognized from this many leading characters. */
const SAMPLE_LENGTH = 16 * 1024;
/** `[1] First quote` and `[Author] Title` do not start like JSON. */
const JSON_START = /^(?:\{|\[\s*(?:[[{"\]]|$|-?[\d.]+(?:,|\]\s*$)))/;
const MARKUP_START = /^<(?:!doctype|\?xml|html|svg)/i;

/**
 * Recognizes the format of a file from its content and parses it. Rejects with an
 * `ImportRefusedError` if the file cannot be imported.
 */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ImportParseOptions = {},
): Promise<ImportParseResult> {
  assertImportByteCount(bytes.length);
  assertNotBinaryFile(bytes);
  return parseImportText(decodeText(bytes), options);
}

/** The same as `parseImportFile`, for a file that is already decoded. */
export async function parseImportText(
  text: string,
  options: ImportParseOptions = {},
): Promise<ImportParseResult> {
  const scheduler = createTaskScheduler(options);
  const sample = normalizeText(text.trimStart().slice(0, SAMPLE_LENGTH));
  if (sample.trim() === '' || MARKUP_START.test(sample)) {
    throw new UnknownFormatError();
  }
  const result =
    JSON_START.test(sample) && !isKindleFile(sample)
      ? await parseJsonFile(text, scheduler)
      : await parseTextFile(normalizeText(text), options, scheduler);
  await scheduler.runCheckpoint(1);
  options.onProgress?.(1);
  return result;
}

async function parseJsonFile(
  text: string,
  scheduler: TaskScheduler,
): Promise<ImportParseResult> {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    throw new UnknownFormatError();
  }
  return isLibraryFile(json)
    ? parseLibraryFile(json, scheduler)
    : parseBundle(json);
}

/** Tries the formats in order of how distinctive they are. */
async function parseTextFile(
  text: string,
  { columnMapping, readsAsList }: ImportParseOptions,
  scheduler: TaskScheduler,
): Promise<ImportParseResult> {
  await scheduler.runCheckpoint(0);
  if (readsAsList) {
    return parseList(text, scheduler);
  }
  const sample = text.slice(0, SAMPLE_LENGTH);
  const tableWithHeader = findTableWithHeader(sample);
  if (tableWithHeader && tableWithHeader.knownColumnCount > 1) {
    return parseTable(text, tableWithHeader, scheduler, columnMapping);
  }
  if (isKindleFile(sample)) {
    return parseKindle(text, scheduler);
  }
  if (isQuoteUnquoteFile(sample)) {
    return parseQuoteUnquote(text, scheduler);
  }
  if (tableWithHeader && tableWithHeader.firstRow.cells.length > 1) {
    return parseTable(text, tableWithHeader, scheduler, columnMapping);
  }
  const table = findTableWithoutHeader(sample);
  if (table && columnMapping) {
    return parseTable(text, table, scheduler, columnMapping);
  }
  if (await isCreditedList(sample, scheduler)) {
    return parseList(text, scheduler);
  }
  if (table) {
    return createMappingRequest(sample, table);
  }
  return tableWithHeader
    ? parseTable(text, tableWithHeader, scheduler)
    : createListRequest(text, scheduler);
}
