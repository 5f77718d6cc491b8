import { SKIP_REASONS } from '../recordCollector';
import { normalizeHeader } from './columns';
import type { Table } from './detectTable';
import type { CsvRow } from './readRows';

const TOTAL_LABEL =
  /^(?:(?:grand |sub-?)?totals?(?: quotes)?|sum|count|summe|gesamt|totale|totaal|итого|合计|合計) ?:?(?: ?\d+(?: quotes)?)?$/i;
const NUMBER_OR_BLANK = /^[\d\s.,%]*$/;
/** Excel evaluates a cell that starts with `-`, `+` or `=`, and saves the error in place of the text. */
const FORMULA_ERROR = /^#(?:NAME\?|VALUE!|REF!|DIV\/0!|ERROR!|N\/A)$/;

/** Returns why the cells of `row` cannot be assigned to the columns of `table`, or null. */
export function findLayoutProblem(
  row: CsvRow,
  { firstRow }: Table,
): string | null {
  if (row.isMalformed) {
    return 'A quotation mark in this row is unclosed or out of place.';
  }
  if (row.rowNumber < firstRow.rowNumber) {
    return 'It is above the first full row of the table.';
  }
  const extraCells = row.cells.slice(firstRow.cells.length);
  if (extraCells.some(cell => cell.trim() !== '')) {
    return 'This row has more cells than the first row. A cell that contains a comma needs quotation marks around it.';
  }
  return null;
}

/** Returns why a well-formed `row` is not a quote, or null. `text` is its quote cell. */
export function findContentProblem(
  row: CsvRow,
  text: string,
  headerNames: readonly string[],
): string | null {
  if (repeatsHeader(row, headerNames)) {
    return SKIP_REASONS.header;
  }
  if (isTotalsRow(row)) {
    return 'It is a total, not a quote.';
  }
  if (FORMULA_ERROR.test(text)) {
    return 'The spreadsheet read this quote as a formula. Type an apostrophe before it there, and save again.';
  }
  return null;
}

function repeatsHeader(
  { cells }: CsvRow,
  headerNames: readonly string[],
): boolean {
  return (
    headerNames.length > 0 &&
    headerNames.every(
      (name, index) => name === normalizeHeader(cells[index] ?? ''),
    )
  );
}

function isTotalsRow({ cells }: CsvRow): boolean {
  const isTotalLabel = (cell: string): boolean => TOTAL_LABEL.test(cell.trim());
  return (
    cells.every(cell => NUMBER_OR_BLANK.test(cell) || isTotalLabel(cell)) &&
    cells.some(isTotalLabel)
  );
}
