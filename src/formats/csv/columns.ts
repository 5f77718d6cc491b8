import type { SpreadsheetField } from '../../types/import';

export type FieldColumns = Partial<Record<SpreadsheetField, number>>;

/** The header names of each field, as `normalizeHeader` writes them, the most specific first. */
const HEADER_NAMES: Record<SpreadsheetField, readonly string[]> = {
  text: [
    'quote',
    'quotes',
    'quotation',
    'quotetext',
    'highlight',
    'highlights',
    'text',
  ],
  author: [
    'author',
    'authors',
    'authorname',
    'quoteauthor',
    'bookauthor',
    'speaker',
    'writer',
    'who',
    'by',
  ],
  category: ['category', 'topic'],
  tags: ['tags', 'tag', 'categories'],
  sourceType: ['sourcetype'],
  sourceTitle: ['sourcetitle', 'booktitle', 'book', 'title', 'source'],
  sourceDetail: ['sourcedetail', 'detail'],
  page: ['page', 'pages', 'pagenumber'],
  url: ['url', 'sourceurl', 'link'],
  externalRef: ['catalogid'],
  notes: ['notes', 'note', 'comments', 'comment'],
  favorite: ['favorite', 'favourite'],
  pinned: ['pinned'],
  date: ['date', 'dateadded', 'createdat', 'created', 'highlightedat'],
};
const FIELDS = Object.keys(HEADER_NAMES) as SpreadsheetField[];
const KNOWN_NAMES = new Set(Object.values(HEADER_NAMES).flat());

/** `Book Title`, `book_title` and `BOOK TITLE:` are all `booktitle`. */
export function normalizeHeader(cell: string): string {
  return cell.toLowerCase().replace(/[\s_:*"()-]|#$/g, '');
}

export function findFieldColumns(headerNames: readonly string[]): FieldColumns {
  const columns: FieldColumns = {};
  for (const field of FIELDS) {
    const name = HEADER_NAMES[field].find(known => headerNames.includes(known));
    if (name !== undefined) {
      columns[field] = headerNames.indexOf(name);
    }
  }
  return columns;
}

/** Returns the known columns whose field another column took, such as `Source` beside `Title`. */
export function findSurplusColumns(
  headerNames: readonly string[],
  columns: FieldColumns,
): number[] {
  const usedIndexes = Object.values(columns);
  return headerNames.flatMap((name, index) =>
    KNOWN_NAMES.has(name) && !usedIndexes.includes(index) ? [index] : [],
  );
}
