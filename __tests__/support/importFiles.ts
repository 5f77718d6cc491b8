interface Highlight {
  text: string;
  /** The title line, with the author in parentheses. */
  book?: string;
  location?: number;
}

/** Builds `My Clippings.txt`. An empty `text` makes a record that is left out. */
export function createClippings(highlights: (Highlight | string)[]): string {
  return highlights
    .map(entry => (typeof entry === 'string' ? { text: entry } : entry))
    .map((highlight: Highlight, index) => {
      const {
        text,
        book = 'Walden (Thoreau, Henry David)',
        location = (index + 1) * 100,
      } = highlight;
      const position = `page ${Math.ceil(
        location / 15,
      )} | Location ${location}-${location + 2}`;
      const metadata = `- Your Highlight on ${position} | Added on Monday, March 3, 2025 9:15:00 PM`;
      return `${book}\r\n${metadata}\r\n\r\n${text}\r\n==========\r\n`;
    })
    .join('');
}

export function createNumberedClippings(count: number): string {
  return createClippings(
    Array.from({ length: count }, (_, index) => `Highlight ${index + 1}.`),
  );
}

export function createBundle(quote: object, otherFields: object = {}): string {
  return JSON.stringify({ version: 1, quote, source: null, ...otherFields });
}

/** Builds a library file. Each of `quotes` needs only `id` and `text`. */
export function createLibraryFile(
  quotes: object[],
  extras: object = {},
): string {
  return JSON.stringify({
    format: 'epigraph-library',
    version: 1,
    exportedAt: '2026-01-01T00:00:00.000Z',
    ...extras,
    quotes,
  });
}

/** A table whose headers no format knows. */
export const UNKNOWN_COLUMNS_CSV = [
  'Voice,Saying,Where',
  'Seneca,"We suffer more often in imagination than in reality.",Letters',
  'Jane Austen,"There is no charm equal to tenderness of heart.",Emma',
  'Laozi,"The journey of a thousand miles commenced with a single step.",Tao Te Ching',
].join('\n');

export const UNCREDITED_LIST = [
  'Begin again, as often as you need to.',
  'What you practice grows stronger.',
  'Leave the campsite better than you found it.',
].join('\n\n');
