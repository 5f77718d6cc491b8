import type { ParsedImport } from '../../types/import';
import { hashText } from '../../utils/hash';
import type { TaskScheduler } from '../../utils/taskScheduler';
import { assertImportRecordCount } from '../importLimits';
import {
  createRecordCollector,
  joinNotes,
  type QuoteDraft,
} from '../recordCollector';
import { parseClipping, splitClippingBlocks, type Clipping } from './clippings';
import {
  createHighlightIndex,
  getRange,
  type Highlight,
  type HighlightIndex,
} from './highlightIndex';
import { formatPosition } from './metadataLine';
import type { KindleBook } from './titleLine';

const KINDLE_SKIP_REASONS = {
  unreadable: "It isn't laid out like a Kindle clipping.",
  bookmark: 'It is a bookmark, which has no text.',
  limit: "Kindle didn't save the text: the book's clipping limit was reached.",
  emptyHighlight: 'The highlight is empty.',
  emptyNote: 'The note is empty.',
  orphanNote: 'It is a note without a highlight.',
  replaced: 'You changed this highlight later, and the later one is kept.',
} as const;

/** Parses `My Clippings.txt`. `text` has LF line endings. */
export async function parseKindle(
  text: string,
  scheduler: TaskScheduler,
): Promise<ParsedImport> {
  const blocks = splitClippingBlocks(text);
  assertImportRecordCount(blocks.length);

  const collector = createRecordCollector('kindle');
  const bookCache = new Map<string, KindleBook>();
  const index = createHighlightIndex();
  const highlights: Highlight[] = [];
  const notes: Clipping[] = [];

  await scheduler.visitItems(blocks, [0, 0.6], (block, blockIndex) => {
    const recordNumber = blockIndex + 1;
    const clipping = parseClipping(block, recordNumber, bookCache);
    if (!clipping) {
      const reason = KINDLE_SKIP_REASONS.unreadable;
      collector.skipRecord(recordNumber, reason, { text: block });
    } else if (clipping.text === '' || clipping.metadata.kind === 'bookmark') {
      collector.skipRecord(recordNumber, describeEmptyClipping(clipping));
    } else if (clipping.metadata.kind === 'note') {
      notes.push(clipping);
    } else {
      highlights.push(addHighlight(clipping, index));
    }
  });

  linkToLatestVersions(highlights);

  // A note can precede its highlight in the file, so notes are matched in a second pass.
  await scheduler.visitItems(notes, [0.6, 0.7], note => {
    const highlight = findNoteHighlight(note, index);
    if (highlight) {
      addNote(highlight.replacement ?? highlight, note.text);
    } else {
      const reason = KINDLE_SKIP_REASONS.orphanNote;
      collector.skipRecord(note.recordNumber, reason, createDraft(note, []));
    }
  });

  await scheduler.visitItems(highlights, [0.7, 1], highlight => {
    const { clipping, replacement, replacedFingerprints } = highlight;
    const draft = createDraft(clipping, highlight.notes);
    const fingerprint = computeFingerprint(clipping);
    if (replacement) {
      replacement.replacedFingerprints.push(fingerprint);
      const reason = KINDLE_SKIP_REASONS.replaced;
      collector.skipRecord(clipping.recordNumber, reason, draft);
    } else {
      collector.addRecord(clipping.recordNumber, draft, {
        createdAt: clipping.metadata.createdAt,
        fingerprint,
        replacedFingerprints,
      });
    }
  });

  return collector.buildResult();
}

function describeEmptyClipping({ metadata, hasLimitNotice }: Clipping): string {
  if (metadata.kind === 'bookmark') {
    return KINDLE_SKIP_REASONS.bookmark;
  }
  if (hasLimitNotice) {
    return KINDLE_SKIP_REASONS.limit;
  }
  return metadata.kind === 'note'
    ? KINDLE_SKIP_REASONS.emptyNote
    : KINDLE_SKIP_REASONS.emptyHighlight;
}

/** Indexes `clipping`, and marks the earlier highlights that it extends or shortens. */
function addHighlight(clipping: Clipping, index: HighlightIndex): Highlight {
  const text = clipping.text.replaceAll('\u00A0', ' ');
  const highlight: Highlight = {
    clipping,
    comparableText: text,
    replacement: null,
    notes: [],
    replacedFingerprints: [],
  };
  index.findOverlapping(clipping).forEach(earlier => {
    const earlierText = earlier.comparableText;
    if (
      !earlier.replacement &&
      (text.includes(earlierText) || earlierText.includes(text))
    ) {
      earlier.replacement = highlight;
    }
  });
  index.addHighlight(highlight);
  return highlight;
}

/** Points every `replacement` at the end of its chain. Replacements are later in `highlights`. */
function linkToLatestVersions(highlights: readonly Highlight[]): void {
  [...highlights].reverse().forEach(highlight => {
    highlight.replacement =
      highlight.replacement?.replacement ?? highlight.replacement;
  });
}

/** Prefers a highlight that ends at the note, then the nearest in the file, then in time. */
function findNoteHighlight(
  note: Clipping,
  index: HighlightIndex,
): Highlight | undefined {
  const noteEnd = getRange(note)?.end;
  const getEndRank = ({ clipping }: Highlight): number =>
    getRange(clipping)?.end === noteEnd ? 0 : 1;
  const getRecordDistance = ({ clipping }: Highlight): number =>
    Math.abs(clipping.recordNumber - note.recordNumber);
  const getTimeDistance = ({ clipping }: Highlight): number =>
    Math.abs(
      (clipping.metadata.createdAt ?? 0) - (note.metadata.createdAt ?? 0),
    );

  return index
    .findOverlapping(note)
    .sort(
      (left, right) =>
        getEndRank(left) - getEndRank(right) ||
        getRecordDistance(left) - getRecordDistance(right) ||
        getTimeDistance(left) - getTimeDistance(right),
    )[0];
}

/** Kindle appends a record for every edit of a note, so a note replaces its own prefix. */
function addNote({ notes }: Highlight, text: string): void {
  const lastNote = notes[notes.length - 1];
  if (lastNote !== undefined && text.startsWith(lastNote)) {
    notes.pop();
  }
  notes.push(text);
}

function createDraft(clipping: Clipping, notes: readonly string[]): QuoteDraft {
  const { book, metadata, text } = clipping;
  return {
    text,
    author: book.author,
    notes: notes.length > 0 ? joinNotes([...new Set(notes)]) : null,
    source: {
      type: 'book',
      title: book.title,
      detail: formatPosition(metadata),
    },
  };
}

/** Fingerprints are stored, so the hashed fields and their order must not change. */
function computeFingerprint(clipping: Clipping): string {
  const start = getRange(clipping)?.start ?? '';
  return hashText(`${clipping.book.titleLine}\n${start}\n${clipping.text}`);
}
