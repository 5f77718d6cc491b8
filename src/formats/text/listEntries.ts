import type { TaskScheduler, ProgressRange } from '../../utils/taskScheduler';
import { splitAttribution } from '../attribution';
import { assertImportRecordCount } from '../importLimits';
import { findDashCredit, LEADING_DASH } from './dashCredits';
import { findReaderCitation } from './readerCitations';

const PERCENT_LINE = /^[ \t]*%%?[ \t]*$/m;
/** With longer entries on average, a `%` line is stray and separates nothing. */
const MAX_PERCENT_ENTRY_LENGTH = 10_000;
/** A blank line, or a horizontal rule such as `---` or `* * *`. */
const BLOCK_SEPARATOR_LINE = /^(?:[-*_=~—] ?){3,200}$|^$/;
/** A bullet, a number or a checkbox. Word and Apple Notes put tabs around it. */
const LIST_MARKER =
  /^(?:[-*+]|[ \t]{0,8}(?:[•◦]|\d{1,6}[.)]))[ \t]+(?:\[[ x]\] )?/;
const URL_LINE = /^\s*<?https?:\/\/\S+$/;
const UNCLOSED_QUOTATION = /^(?:“[^”]*|"[^"]*)$/;
/** An uncredited block with more lines than this is a list, not a poem. */
const MAX_POEM_LINE_COUNT = 24;
const MAX_CREDIT_LINE_COUNT = 5;
/** Stands for any quote, to test whether the lines after it are only a credit. */
const SAMPLE_PASSAGE = 'Passage.';

/** A `creditedQuote` line has a quote and its credit; a `credit` line has only the credit. */
type LineKind = 'credit' | 'creditedQuote' | 'text';

interface ListLine {
  text: string;
  kind: LineKind;
}

/** Splits a text list into one string for each quote, credit included. `text` has LF line endings. */
export async function splitListEntries(
  text: string,
  scheduler: TaskScheduler,
  [start, end]: ProgressRange,
): Promise<string[]> {
  const percentEntries = text.split(PERCENT_LINE);
  if (
    percentEntries.length > 1 &&
    text.length / percentEntries.length <= MAX_PERCENT_ENTRY_LENGTH
  ) {
    return percentEntries.map(entry => entry.trim()).filter(Boolean);
  }
  const middle = (start + end) / 2;
  const blocks = await readBlocks(text, scheduler, [start, middle]);

  const entries: string[] = [];
  let canAppendCredit = false;
  await scheduler.visitItems(blocks, [middle, end], block => {
    if (canAppendCredit && isDetachedCredit(block)) {
      entries.push(`${entries.pop()}\n${joinLines(block)}`);
      canAppendCredit = false;
    } else {
      splitBlock(block, blocks.length === 1).forEach(entry =>
        entries.push(entry),
      );
      canAppendCredit = block.every(line => !LEADING_DASH.test(line.text));
    }
  });

  const markedCount = entries.filter(entry => LIST_MARKER.test(entry)).length;
  const hasMarkers = markedCount > 1 && markedCount >= entries.length / 2;
  return hasMarkers ? entries.map(removeListMarker) : entries;
}

/** Returns the groups of lines between blank lines. */
async function readBlocks(
  text: string,
  scheduler: TaskScheduler,
  range: ProgressRange,
): Promise<ListLine[][]> {
  const blocks: ListLine[][] = [];
  let openBlock: ListLine[] = [];
  await scheduler.visitItems(text.split('\n'), range, rawLine => {
    const line = rawLine.trimEnd();
    if (BLOCK_SEPARATOR_LINE.test(line)) {
      openBlock = [];
      return;
    }
    if (openBlock.length === 0) {
      blocks.push(openBlock);
      assertImportRecordCount(blocks.length);
    }
    openBlock.push({ text: line, kind: classifyLine(line) });
  });
  return blocks;
}

function classifyLine(line: string): LineKind {
  const content = removeListMarker(line);
  const hasMarker = content !== line;
  if (hasMarker && hasCredit(content)) {
    return 'creditedQuote';
  }
  // After a hyphen that can be a bullet, only a clear name is a credit.
  if (
    LEADING_DASH.test(line) &&
    findDashCredit(`${SAMPLE_PASSAGE}\n${line}`, !hasMarker)
  ) {
    return 'credit';
  }
  return !hasMarker && hasCredit(line) ? 'creditedQuote' : 'text';
}

function hasCredit(text: string): boolean {
  return Boolean(splitAttribution(text, { isCreditExpected: true })?.author);
}

function isDetachedCredit(block: readonly ListLine[]): boolean {
  return (
    block.length <= MAX_CREDIT_LINE_COUNT &&
    splitAttribution(`${SAMPLE_PASSAGE}\n${joinLines(block)}`)?.text ===
      SAMPLE_PASSAGE
  );
}

function splitBlock(
  lines: readonly ListLine[],
  isWholeFile: boolean,
): string[] {
  const blockText = joinLines(lines);
  if (lines.length === 1 || findReaderCitation(blockText)) {
    return [blockText];
  }
  if (lines.every(line => LIST_MARKER.test(line.text))) {
    return lines.map(line => line.text);
  }
  const creditedCount = lines.filter(
    line => line.kind === 'creditedQuote',
  ).length;
  const creditCount = lines.filter(line => line.kind === 'credit').length;
  if (blockText.startsWith('>') && creditedCount <= 1) {
    return [blockText];
  }
  const isUncreditedList =
    creditCount === 0 &&
    lines[lines.length - 1]?.kind === 'text' &&
    (isWholeFile || lines.length > MAX_POEM_LINE_COUNT);
  return groupLines(
    lines,
    isUncreditedList || creditedCount > Math.max(creditCount, 1),
  );
}

/** An entry ends at a credit or, with `hasOneQuotePerLine`, at any line outside quotation marks. */
function groupLines(
  lines: readonly ListLine[],
  hasOneQuotePerLine: boolean,
): string[] {
  const groups: ListLine[][] = [];
  let group: ListLine[] = [];
  let isGroupComplete = true;
  let isInQuotation = false;
  for (const line of lines) {
    const isAppendix = line.kind === 'credit' || URL_LINE.test(line.text);
    if (groups.length === 0 || (isGroupComplete && !isAppendix)) {
      group = [];
      groups.push(group);
      isInQuotation = UNCLOSED_QUOTATION.test(line.text);
    } else if (/["”]$/.test(line.text)) {
      isInQuotation = false;
    }
    group.push(line);
    isGroupComplete =
      isAppendix ||
      line.kind === 'creditedQuote' ||
      (hasOneQuotePerLine && !isInQuotation);
  }
  return groups.map(joinLines);
}

function joinLines(lines: readonly ListLine[]): string {
  return lines
    .map(line => line.text)
    .join('\n')
    .trim();
}

function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER, '');
}
