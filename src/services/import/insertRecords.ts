import { insertExplanations } from '../../database/importRepository';
import { insertQuotes } from '../../database/quoteWriter';
import type { Database } from '../../database/schema';
import type { ImportRecord } from '../../types/import';
import type { ImportResult } from '../../types/importPreview';
import type { Explanation, Quote } from '../../types/quote';
import { hashText } from '../../utils/hash';
import type { TaskScheduler, ProgressRange } from '../../utils/taskScheduler';
import { createUuid } from '../../utils/uuid';
import { countAvailablePins } from '../pinQuote';
import { visitBatches } from './batches';

/** `hashText` never returns this value, so an explanation that has it is outdated. */
const OUTDATED_TEXT_HASH = '';

/** Inserts `records` as quotes, with their explanations, within the pin limit. */
export async function insertRecords(
  transaction: Database,
  records: ImportRecord[],
  timestamp: number,
  scheduler: TaskScheduler,
  range: ProgressRange,
): Promise<Pick<ImportResult, 'quoteIds' | 'unpinnedCount'>> {
  const pinRequests = listPinRequests(records);
  const pinnedRecords = new Set(
    pinRequests.slice(0, await countAvailablePins(transaction)),
  );
  const quoteIds: string[] = [];
  await visitBatches(scheduler, records, range, async batch => {
    const quotes = batch.map(record =>
      createQuote(record, pinnedRecords.has(record), timestamp),
    );
    await insertQuotes(transaction, quotes, timestamp);
    await insertExplanations(transaction, batch.flatMap(listExplanations));
    quoteIds.push(...quotes.map(quote => quote.id));
  });
  return { quoteIds, unpinnedCount: pinRequests.length - pinnedRecords.size };
}

/** Lists the pinned records, the most recently pinned first, otherwise in file order. */
function listPinRequests(records: ImportRecord[]): ImportRecord[] {
  return records
    .filter(record => record.input.isPinned)
    .sort(
      (left, right) =>
        (right.libraryFields?.pinnedAt ?? 0) -
        (left.libraryFields?.pinnedAt ?? 0),
    );
}

function createQuote(
  { input, createdAt, libraryFields }: ImportRecord,
  isPinned: boolean,
  timestamp: number,
): Quote {
  return {
    ...input,
    id: libraryFields?.id ?? createUuid(),
    isPinned,
    pinnedAt: isPinned ? libraryFields?.pinnedAt ?? timestamp : null,
    createdAt: createdAt ?? timestamp,
    updatedAt: libraryFields?.updatedAt ?? timestamp,
  };
}

function listExplanations({
  input,
  libraryFields,
}: ImportRecord): Explanation[] {
  if (!libraryFields?.explanation) {
    return [];
  }
  const { text, model, createdAt, isOutdated } = libraryFields.explanation;
  return [
    {
      id: createUuid(),
      quoteId: libraryFields.id,
      text,
      model,
      textHash: isOutdated ? OUTDATED_TEXT_HASH : hashText(input.text),
      createdAt,
    },
  ];
}
