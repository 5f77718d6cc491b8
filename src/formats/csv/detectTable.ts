import type { ColumnMapping, ColumnMappingRequest } from '../../types/import';
import { findFieldColumns, normalizeHeader } from './columns';
import { readRowBatches, type CsvRow } from './readRows';

const DELIMITERS = [',', ';', '\t'];
const DETECTION_ROW_COUNT = 30;
const MAX_TITLE_ROW_COUNT = 3;
const SAMPLE_ROW_COUNT = 5;
const MIN_REGULAR_ROW_SHARE = 0.6;
const MAX_HEADER_CELL_LENGTH = 24;

export interface Table {
  delimiter: string;
  /** The header, or the first quote of a table without one. Rows above it are titles. */
  firstRow: CsvRow;
}

export interface TableWithHeader extends Table {
  knownColumnCount: number;
}

/** Finds the row and the delimiter that give the most known headers, one of them for the text. */
export function findTableWithHeader(sample: string): TableWithHeader | null {
  let bestTable: TableWithHeader | null = null;
  for (const delimiter of DELIMITERS) {
    readFirstRows(sample, delimiter).forEach((firstRow, rowIndex, rows) => {
      const names = firstRow.cells.map(normalizeHeader);
      const columns = findFieldColumns(names);
      const knownColumnCount = Object.keys(columns).length;
      // Below other content, a lone `quote` or `text` is more likely content than a header.
      const isBelowTitlesOnly =
        rowIndex <= MAX_TITLE_ROW_COUNT &&
        rows.slice(0, rowIndex).every(row => countFilledCells(row) === 1);
      const isHeader =
        (columns.text !== undefined || names.includes('bookid')) &&
        knownColumnCount >= (isBelowTitlesOnly ? 1 : 2);
      if (isHeader && knownColumnCount > (bestTable?.knownColumnCount ?? 0)) {
        bestTable = { delimiter, firstRow, knownColumnCount };
      }
    });
  }
  return bestTable;
}

/** Finds a delimiter that divides most rows into the same number of cells. */
export function findTableWithoutHeader(sample: string): Table | null {
  for (const delimiter of [...DELIMITERS].reverse()) {
    const rows = readFirstRows(sample, delimiter);
    const regularRows = findRegularRows(rows);
    const firstRow = regularRows.find(row => countFilledCells(row) > 1);
    if (firstRow && regularRows.length >= rows.length * MIN_REGULAR_ROW_SHARE) {
      return { delimiter, firstRow };
    }
  }
  return null;
}

export function createMappingRequest(
  text: string,
  { delimiter, firstRow }: Table,
): ColumnMappingRequest {
  const columnNames = firstRow.cells.map(cell => cell.trim());
  const sampleRows = readFirstRows(text, delimiter)
    .filter(row => row.rowNumber > firstRow.rowNumber && !row.isMalformed)
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => columnNames.map((_, index) => row.cells[index]?.trim() ?? ''));
  return {
    status: 'needsColumnMapping',
    columnNames,
    sampleRows,
    suggestedMapping: suggestMapping(columnNames, sampleRows),
  };
}

/** The column with the most text is the quote, and a first row of short labels is a header. */
function suggestMapping(
  columnNames: string[],
  sampleRows: string[][],
): ColumnMapping {
  const textLengths = columnNames.map((name, index) =>
    sampleRows.reduce(
      (sum, row) => sum + (row[index]?.length ?? 0),
      name.length,
    ),
  );
  const textIndex = textLengths.indexOf(Math.max(...textLengths));
  const knownColumns = findFieldColumns(columnNames.map(normalizeHeader));
  const otherColumns = Object.fromEntries(
    Object.entries(knownColumns).filter(([, index]) => index !== textIndex),
  );
  return {
    columns: { ...otherColumns, text: textIndex },
    hasHeaderRow: columnNames.every(
      name => name.length <= MAX_HEADER_CELL_LENGTH && !/[.!?。]$/.test(name),
    ),
  };
}

function readFirstRows(text: string, delimiter: string): CsvRow[] {
  let rows: CsvRow[] = [];
  for (const batch of readRowBatches(text, delimiter)) {
    rows = rows.concat(batch.rows);
    if (rows.length >= DETECTION_ROW_COUNT) {
      break;
    }
  }
  return rows.slice(0, DETECTION_ROW_COUNT);
}

/** Returns the largest group of rows of equal width. A space after every delimiter marks prose. */
function findRegularRows(rows: readonly CsvRow[]): CsvRow[] {
  const dividedRows = rows.filter(({ cells }) =>
    cells.slice(1).some(cell => !cell.startsWith(' ')),
  );
  return dividedRows
    .map(({ cells }) =>
      dividedRows.filter(row => row.cells.length === cells.length),
    )
    .reduce(
      (largest, group) => (group.length > largest.length ? group : largest),
      [],
    );
}

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter(cell => cell.trim() !== '').length;
}
