import type { ListConfirmationRequest, ParsedImport } from '../../types/import';
import type { TaskScheduler } from '../../utils/taskScheduler';
import { splitAttribution, type Attribution } from '../attribution';
import { assertImportRecordCount } from '../importLimits';
import { convertMarkdownToText } from '../markup';
import { createRecordCollector, SKIP_REASONS } from '../recordCollector';
import { splitListEntries } from './listEntries';
import { removeEnclosingMarks } from './quotationMarks';

const SAMPLE_ENTRY_COUNT = 5;
const DETECTION_ENTRY_COUNT = 200;
const MIN_CERTAIN_CREDIT_SHARE = 0.25;
const MIN_LIKELY_CREDIT_SHARE = 0.5;
const MIN_BLOCKQUOTE_SHARE = 0.15;
const BLOCKQUOTE_MARKER = /^> ?/gm;
const MARKDOWN_HEADING = /^#{1,6} [^\n]*$/;
/** A spreadsheet with one column quotes each cell that has a comma or a quotation mark. */
const QUOTED_CELL = /^"((?:[^"]|""){1,4000})"$/;
const TITLE_LINE = /^[^\n]{0,59}[^\s.!?…。！？"”»]$/;

/** Reports whether enough entries have a credit for the text to be a list of quotes. */
export async function isCreditedList(
  sample: string,
  scheduler: TaskScheduler,
): Promise<boolean> {
  const entries = await splitListEntries(sample, scheduler, [0, 0]);
  return (
    hasMostlyCredits(entries) ||
    measureCreditShare(entries, false) >= MIN_CERTAIN_CREDIT_SHARE
  );
}

export async function createListRequest(
  text: string,
  scheduler: TaskScheduler,
): Promise<ListConfirmationRequest> {
  const entries = await splitListEntries(text, scheduler, [0, 1]);
  assertImportRecordCount(entries.length);
  return {
    status: 'needsListConfirmation',
    entryCount: entries.length,
    sampleEntries: entries.slice(0, SAMPLE_ENTRY_COUNT),
  };
}

export async function parseList(
  text: string,
  scheduler: TaskScheduler,
): Promise<ParsedImport> {
  const entries = await splitListEntries(text, scheduler, [0, 0.5]);
  assertImportRecordCount(entries.length);
  const isCreditExpected = hasMostlyCredits(entries);

  const isMarkdown = isMarkdownDocument(entries);

  const collector = createRecordCollector('list');
  await scheduler.visitItems(entries, [0.5, 1], (entry, index) => {
    const entryText = readEntryText(entry);
    const attribution = splitAttribution(entryText, { isCreditExpected });
    const isTitle = index === 0 && isCreditExpected && TITLE_LINE.test(entry);
    const draft = attribution ?? {
      text: removeEnclosingMarks(entryText) ?? entryText,
    };
    if (attribution || isBlockquote(entry)) {
      collector.addRecord(index + 1, draft);
    } else if (isTitle || MARKDOWN_HEADING.test(entry)) {
      collector.skipRecord(index + 1, SKIP_REASONS.header, draft);
    } else if (isMarkdown) {
      collector.skipRecord(
        index + 1,
        'It is outside the quoted passages.',
        draft,
      );
    } else {
      collector.addRecord(index + 1, draft);
    }
  });
  return collector.buildResult();
}

/** In such a document only the block quotes are quotes, and the rest is commentary. */
function isMarkdownDocument(entries: readonly string[]): boolean {
  const blockquoteCount = entries.filter(isBlockquote).length;
  return blockquoteCount >= entries.length * MIN_BLOCKQUOTE_SHARE;
}

function isBlockquote(entry: string): boolean {
  return entry.startsWith('>');
}

function readEntryText(entry: string): string {
  if (isBlockquote(entry)) {
    return convertMarkdownToText(entry.replace(BLOCKQUOTE_MARKER, '')).trim();
  }
  const cellText = QUOTED_CELL.exec(entry)?.[1]?.replaceAll('""', '"');
  return cellText && splitAttribution(cellText) ? cellText : entry;
}

function hasMostlyCredits(entries: readonly string[]): boolean {
  return (
    entries.length > 1 &&
    measureCreditShare(entries, true) >= MIN_LIKELY_CREDIT_SHARE
  );
}

function measureCreditShare(
  entries: readonly string[],
  isCreditExpected: boolean,
): number {
  const quoteEntries = isMarkdownDocument(entries)
    ? entries.filter(isBlockquote)
    : entries;
  const attributions = quoteEntries
    .slice(0, DETECTION_ENTRY_COUNT)
    .map(entry => splitAttribution(readEntryText(entry), { isCreditExpected }));
  return (
    attributions.filter(hasCredit).length / Math.max(attributions.length, 1)
  );
}

function hasCredit(attribution: Attribution | null): boolean {
  return Boolean(attribution?.author ?? attribution?.source?.title);
}
