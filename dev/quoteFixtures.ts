import { z } from 'zod';
import { type QuoteInput, SOURCE_TYPES } from '../src/types/quote';
import sampleQuotes from './sampleQuotes.json';

const optionalText = z.string().nullable().default(null);

const quoteFixtureSchema = z.object({
  text: z.string(),
  author: optionalText,
  category: optionalText,
  source: z
    .object({
      type: z.enum(SOURCE_TYPES).default('book'),
      title: optionalText,
      detail: optionalText,
      url: optionalText,
      externalRef: optionalText,
    })
    .nullable()
    .default(null),
  notes: optionalText,
  isFavorite: z.boolean().default(false),
  isPinned: z.boolean().default(false),
});

/** A `QuoteInput` in which only `text` is required. */
export type QuoteFixture = z.input<typeof quoteFixtureSchema>;

/** Validates an array of `QuoteFixture` and fills in the defaults. */
export function parseQuoteFixtures(fixtures: unknown): QuoteInput[] {
  const result = z.array(quoteFixtureSchema).safeParse(fixtures);
  if (!result.success) {
    throw new Error(
      `Expected an array of {text, author, category}. ${z.prettifyError({
        issues: result.error.issues.slice(0, 1),
      })}`,
    );
  }
  return result.data;
}

/** Public-domain quotes, in the order of the Library's "Newest" sort. */
export const SAMPLE_QUOTES = parseQuoteFixtures(sampleQuotes);
