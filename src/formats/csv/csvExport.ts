import Papa from 'papaparse';
import { SOURCE_TYPE_LABELS } from '../../constants/labels';
import type { ExportSerializer } from '../../types/import';
import type { Quote } from '../../types/quote';
import { BYTE_ORDER_MARK } from '../decodeText';
import { formatTimestamp } from '../jsonSchemas';
import { FORMULA_START } from './formulaEscape';

const LINE_ENDING = '\r\n';

const COLUMNS: Record<string, (quote: Quote) => string | null | undefined> = {
  Quote: quote => quote.text,
  Author: quote => quote.author,
  Category: quote => quote.category,
  'Source type': ({ source }) => source && SOURCE_TYPE_LABELS[source.type],
  'Source title': quote => quote.source?.title,
  'Source detail': quote => quote.source?.detail,
  URL: quote => quote.source?.url,
  'Catalog ID': quote => quote.source?.externalRef,
  Notes: quote => quote.notes,
  Favorite: quote => (quote.isFavorite ? 'yes' : 'no'),
  Pinned: quote => (quote.isPinned ? 'yes' : 'no'),
  Date: quote => formatTimestamp(quote.createdAt),
};
const CELL_GETTERS = Object.values(COLUMNS);

export const csvSerializer: ExportSerializer = {
  fileExtension: 'csv',
  mimeType: 'text/csv',
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  serializeHeader: () =>
    BYTE_ORDER_MARK + Object.keys(COLUMNS).join(',') + LINE_ENDING,
  serializeQuotes,
  serializeFooter: () => '',
};

function serializeQuotes(quotes: readonly Quote[]): string {
  if (quotes.length === 0) {
    return '';
  }
  const rows = quotes.map(quote => CELL_GETTERS.map(getCell => getCell(quote)));
  const csv = Papa.unparse(rows, {
    quotes: true,
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_START,
  });
  return csv + LINE_ENDING;
}
