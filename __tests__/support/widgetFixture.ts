import { sql } from 'kysely';
import { getWidgetContent } from '../../dev/panel/widgetContent';
import { addQuotes } from '../../src/services/addQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { refreshWidget } from '../../src/services/widget/updateWidget';
import { addDaysToDate } from '../../src/utils/localDate';
import { openTestContext } from './testContext';

/** Opens a library of "Quote 0", "Quote 1", ..., of which the first `favoriteCount` are favorites. */
export async function openWidgetLibrary(
  quoteCount,
  { favoriteCount = 0, randomSeed = 1 } = {},
) {
  const context = await openTestContext({ randomSeed });
  // SQLite's random() cannot be seeded, and it sets the order of the rotation queue.
  await sql`
    CREATE TEMP TRIGGER seed_shuffle_key AFTER INSERT ON quote BEGIN
      UPDATE quote SET shuffle_key = (NEW.row_id * NEW.row_id * ${sql.lit(
        2654435761 + randomSeed,
      )}) % 4294967291
      WHERE row_id = NEW.row_id;
    END
  `.execute(context.database);
  const quoteIds = await addQuotes(
    context,
    Array.from({ length: quoteCount }, (_, index) =>
      createQuoteInput({
        text: `Quote ${index}`,
        isFavorite: index < favoriteCount,
      }),
    ),
  );
  return { context, quoteIds };
}

/** Services do not wait for the native write, so this does. */
export async function readSnapshot({ widgetStore }) {
  await new Promise(resolve => setImmediate(resolve));
  return JSON.parse(widgetStore.snapshotJson);
}

export async function listPlannedIds(context) {
  return (await readSnapshot(context)).entries.map(entry => entry.quoteId);
}

/** Returns the entry that the native widget shows `dayOffset` days from today, or null for a prompt. */
export async function readShownEntry(context, dayOffset = 0) {
  await readSnapshot(context);
  const content = getWidgetContent(
    context.widgetStore.snapshotJson,
    addDaysToDate(context.clock.getLocalDate(), dayOffset),
  );
  return content.kind === 'quote' ? content.entry : null;
}

export async function readShownId(context, dayOffset = 0) {
  return (await readShownEntry(context, dayOffset))?.quoteId ?? null;
}

export async function reopenAfterDays(context, dayCount) {
  context.clock.advanceDays(dayCount);
  await refreshWidget(context);
}
