import type { ImportFormat, SpreadsheetField } from '../../types/import';

interface FormatLabels {
  description: string;
  /** What `recordNumber` counts. */
  recordNoun: string;
}

export const FORMAT_LABELS: Record<ImportFormat, FormatLabels> = {
  bundle: { description: 'A shared quote', recordNoun: 'Entry' },
  library: { description: 'An Epigraph library', recordNoun: 'Entry' },
  kindle: { description: 'Kindle highlights', recordNoun: 'Entry' },
  readwise: { description: 'Readwise highlights', recordNoun: 'Row' },
  goodreads: { description: 'Goodreads quotes', recordNoun: 'Row' },
  spreadsheet: { description: 'A spreadsheet of quotes', recordNoun: 'Row' },
  quoteunquote: {
    description: 'QuoteUnquote quotes',
    recordNoun: 'Line',
  },
  list: { description: 'A list of quotes', recordNoun: 'Entry' },
};

export const UNUSED_COLUMN_LABEL = 'Leave out';

/** In the order of the column picker's menu. */
export const FIELD_LABELS: Record<SpreadsheetField, string> = {
  text: 'Quote',
  author: 'Author',
  sourceTitle: 'Source title',
  category: 'Category',
  notes: 'Notes',
  tags: 'Tags',
  page: 'Page',
  date: 'Date',
  url: 'Link',
  favorite: 'Favorite',
  pinned: 'Pinned',
  sourceType: 'Source type',
  sourceDetail: 'Source detail',
  externalRef: 'Catalog ID',
};
