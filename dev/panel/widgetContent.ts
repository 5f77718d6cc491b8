import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';
import type { WidgetEntry } from '../../src/types/widget';

const snapshotSchema = z.object({
  version: z.literal(1),
  startDate: z.iso.date(),
  entries: z.array(
    z.object({
      quoteId: z.string(),
      text: z.string(),
      author: z.string(),
      sourceTitle: z.string().nullable(),
      gradient: z.tuple([z.string(), z.string()]),
    }),
  ),
});

export type WidgetContent =
  | { kind: 'quote'; entry: WidgetEntry; link: string }
  | { kind: 'empty' | 'unavailable'; link: string };

/** Selects what the native widgets show on `localDate`, by the rules of `WidgetSnapshot`. */
export function getWidgetContent(
  snapshotJson: string | null,
  localDate: string,
): WidgetContent {
  const { data: snapshot } = snapshotSchema.safeParse(
    JSON.parse(snapshotJson ?? 'null'),
  );
  if (!snapshot) {
    return { kind: 'unavailable', link: 'epigraph://' };
  }
  const dayIndex = differenceInCalendarDays(
    parseISO(localDate),
    parseISO(snapshot.startDate),
  );
  const entry =
    snapshot.entries[Math.max(0, dayIndex) % snapshot.entries.length];
  return entry
    ? { kind: 'quote', entry, link: `epigraph://quote/${entry.quoteId}` }
    : { kind: 'empty', link: 'epigraph://new' };
}
