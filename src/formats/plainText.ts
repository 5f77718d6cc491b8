import type { QuoteInput } from '../types/quote';

/** Returns `Author, Title, Detail` with the parts that exist, or an empty string. */
export function formatCredit({ author, source }: QuoteInput): string {
  return [author, source?.title, source?.detail].filter(Boolean).join(', ');
}

/** Returns the quote as it is shared or copied. It never includes the notes. */
export function formatQuoteAsText(quote: QuoteInput): string {
  const credit = formatCredit(quote);
  return [`“${quote.text}”`, credit && `— ${credit}`, quote.source?.url]
    .filter(Boolean)
    .join('\n');
}
