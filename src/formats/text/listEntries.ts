import { LEADING_DASH, splitAttribution } from '../attribution';
import { assertImportRecordCount } from '../importLimits';
import type { ParseScheduler, ProgressRange } from '../parseScheduler';
import { findReaderCitation } from './readerCitations';

const PERCENT_LINE = /^[ \t]*%%?[ \t]*$/m;
/** A blank line, or a horizontal rule such as `---` or `* * *`. */
const BLOCK_SEPARATOR_LINE = /^(?:[-*_=~—] ?){3,200}$|^$/;
const LIST_MARKER = /^(?:[-*+•] |\d{1,6}[.)] )/;
const URL_LINE = /^<?https?:\/\/\S+$/;
/** An uncredited block with more lines than this is a list, not a poem. */
const MAX_POEM_LINE_COUNT = 24;

/** Splits a text list into one string for each quote, credit included. `text` has LF line endings. */
export async function splitListEntries(
  text: string,
  scheduler: ParseScheduler,
  range: ProgressRange,
): Promise<string[]> {
  if (PERCENT_LINE.test(text)) {
    return text
      .split(PERCENT_LINE)
      .map(entry => entry.trim())
      .filter(Boolean);
  }
  const lines = text.split('\n').map(line => line.trimEnd());
  const blocks = splitBlocks(lines);
  assertImportRecordCount(blocks.length);

  const creditedLines = new Set<string>();
  const multiLineBlockLines = blocks.filter(block => block.length > 1).flat();
  await scheduler.visitItems(multiLineBlockLines, range, line => {
    if (splitAttribution(removeListMarker(line), { isCreditExpected: true })) {
      creditedLines.add(line);
    }
  });

  const entries = blocks.flatMap(block =>
    splitBlock(block, creditedLines, blocks.length === 1),
  );
  const markedCount = entries.filter(entry => LIST_MARKER.test(entry)).length;
  const hasMarkers = markedCount > 1 && markedCount >= entries.length / 2;
  return hasMarkers ? entries.map(removeListMarker) : entries;
}

/** Groups `lines` at blank lines. A credit that follows a blank line stays with its quote. */
function splitBlocks(lines: readonly string[]): string[][] {
  const blocks: string[][] = [[]];
  for (const line of lines) {
    if (!BLOCK_SEPARATOR_LINE.test(line)) {
      blocks[blocks.length - 1]?.push(line);
    } else if (blocks[blocks.length - 1]?.length) {
      blocks.push([]);
    }
  }
  const mergedBlocks: string[][] = [];
  let canTakeCredit = false;
  for (const block of blocks.filter(blockLines => blockLines.length > 0)) {
    if (canTakeCredit && isDetachedCredit(block)) {
      mergedBlocks[mergedBlocks.length - 1]?.push(...block);
      canTakeCredit = false;
    } else {
      mergedBlocks.push(block);
      canTakeCredit = !block.some(line => LEADING_DASH.test(line));
    }
  }
  return mergedBlocks;
}

function isDetachedCredit(block: readonly string[]): boolean {
  const placeholder = `Quote.\n${block.join('\n')}`;
  return block.length <= 5 && splitAttribution(placeholder)?.text === 'Quote.';
}

function splitBlock(
  lines: readonly string[],
  creditedLines: ReadonlySet<string>,
  isWholeFile: boolean,
): string[] {
  const blockText = lines.join('\n').trim();
  if (lines.length === 1 || findReaderCitation(blockText)) {
    return [blockText];
  }
  if (lines.every(line => LIST_MARKER.test(line))) {
    return [...lines];
  }
  const creditedCount = lines.filter(line => creditedLines.has(line)).length;
  const creditLineCount = lines.filter(isCreditLine).length;
  const endsWithCredit = splitAttribution(blockText, {
    isCreditExpected: true,
  });
  const hasOneQuotePerLine =
    creditedCount > 1 ||
    (creditLineCount === 0 &&
      !endsWithCredit &&
      (isWholeFile || lines.length > MAX_POEM_LINE_COUNT));
  return groupLines(
    lines,
    line => hasOneQuotePerLine || creditedLines.has(line),
  );
}

/** Starts an entry after each credit line, and after each line that `endsEntry` accepts. */
function groupLines(
  lines: readonly string[],
  endsEntry: (line: string) => boolean,
): string[] {
  const groups: string[][] = [];
  let isGroupComplete = true;
  for (const line of lines) {
    const isCredit = isCreditLine(line);
    const isUrl = URL_LINE.test(line.trim());
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && (!isGroupComplete || isCredit || isUrl)) {
      lastGroup.push(line);
    } else {
      groups.push([line]);
    }
    isGroupComplete = isCredit || isUrl || endsEntry(line);
  }
  return groups.map(group => group.join('\n').trim());
}

function isCreditLine(line: string): boolean {
  return LEADING_DASH.test(line) && isDetachedCredit([line]);
}

function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER, '');
}
