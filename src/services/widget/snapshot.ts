import { Mutex } from 'async-mutex';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import type { Database } from '../../database/schema';
import {
  selectWidgetQuotes,
  type WidgetQuote,
} from '../../database/widgetRepository';
import type { WidgetEntry, WidgetSnapshot } from '../../types/widget';
import { getQuoteGradient } from '../../utils/gradient';
import { truncateText } from '../../utils/text';
import type { ServiceContext } from '../context';
import type { WidgetPlan } from './planWidget';

/** The code points that the largest widget can show in its smallest type. */
const MAX_WIDGET_TEXT_LENGTH = 600;

interface SnapshotWriter {
  mutex: Mutex;
  writtenJson: string | null;
}

/** Not stored, so the first refresh of each launch also repairs a lost snapshot. */
const snapshotWriters = new WeakMap<ServiceContext, SnapshotWriter>();

export async function createSnapshot(
  database: Database,
  { startDate, quoteIds }: WidgetPlan,
): Promise<WidgetSnapshot> {
  // One code point beyond the limit tells `truncateText` that the text continues.
  const quotes = await selectWidgetQuotes(
    database,
    quoteIds,
    MAX_WIDGET_TEXT_LENGTH + 1,
  );
  const entriesById = new Map(
    quotes.map(quote => [quote.id, createEntry(quote)]),
  );
  const entries = quoteIds.flatMap(id => entriesById.get(id) ?? []);
  return { version: 1, startDate, entries };
}

/** Writes snapshots in the order of the calls, and skips one that equals the last written. */
export function writeSnapshot(
  context: ServiceContext,
  snapshot: WidgetSnapshot,
): Promise<void> {
  const writer = snapshotWriters.get(context) ?? {
    mutex: new Mutex(),
    writtenJson: null,
  };
  snapshotWriters.set(context, writer);
  const snapshotJson = JSON.stringify(snapshot);
  return writer.mutex.runExclusive(async () => {
    if (snapshotJson !== writer.writtenJson) {
      // After a failed write the content of the store is unknown.
      writer.writtenJson = null;
      await context.widgetStore.writeSnapshot(snapshotJson);
      writer.writtenJson = snapshotJson;
    }
  });
}

function createEntry(quote: WidgetQuote): WidgetEntry {
  return {
    quoteId: quote.id,
    text: truncateText(quote.text, MAX_WIDGET_TEXT_LENGTH),
    author: quote.author ?? UNKNOWN_AUTHOR_LABEL,
    sourceTitle: quote.sourceTitle,
    gradient: getQuoteGradient(quote.id),
  };
}
