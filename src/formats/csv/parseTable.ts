import type { ColumnMapping, ParsedImport } from '../../types/import';
import type { TaskScheduler } from '../../utils/taskScheduler';
import { inferDateOrder, parseDate } from '../dates';
import { ImportRefusedError } from '../importErrors';
import { assertImportRecordCount } from '../importLimits';
import {
  createRecordCollector,
  joinNotes,
  SKIP_REASONS,
} from '../recordCollector';
import {
  findFieldColumns,
  findSurplusColumns,
  normalizeHeader,
} from './columns';
import type { Table } from './detectTable';
import { unescapeFormula } from './formulaEscape';
import { readRowBatches, type CsvRow } from './readRows';
import {
  convertGoodreadsRow,
  convertReadwiseRow,
  convertSpreadsheetRow,
} from './rowConverters';

const ROW_CONVERTERS = {
  readwise: convertReadwiseRow,
  goodreads: convertGoodreadsRow,
  spreadsheet: convertSpreadsheetRow,
};
const READ_PROGRESS_SHARE = 0.3;
const SPACED_QUOTED_CELL = /^ +"([^"]*)" *$/;

/** Parses the rows of `table`, by its header or by the user's `mapping`. */
export async function parseTable(
  text: string,
  table: Table,
  scheduler: TaskScheduler,
  mapping?: ColumnMapping,
): Promise<ParsedImport> {
  const hasHeaderRow = mapping?.hasHeaderRow ?? true;
  const headerCells = hasHeaderRow ? table.firstRow.cells : [];
  const headerNames = headerCells.map(normalizeHeader);
  const columns = mapping?.columns ?? findFieldColumns(headerNames);
  if (columns.text === undefined) {
    throw new ImportRefusedError(
      'This is a Goodreads library export, which lists books and has no quotes.',
      'On Goodreads, open Quotes, then My Quotes, and choose "Export my quotes".',
    );
  }
  const surplusColumns = mapping
    ? []
    : findSurplusColumns(headerNames, columns);
  const format = mapping ? 'spreadsheet' : identifyFormat(headerNames);

  const rows = await readDataRows(text, table, hasHeaderRow, scheduler);
  const dateOrder = inferDateOrder(
    rows.map(row => readCell(row, columns.date)),
  );
  const collector = createRecordCollector(format);

  await scheduler.visitItems(rows, [READ_PROGRESS_SHARE, 1], row => {
    const layoutProblem = findLayoutProblem(row, table);
    if (layoutProblem) {
      const line = row.cells.join(table.delimiter);
      collector.skipRecord(row.rowNumber, layoutProblem, { text: line });
      return;
    }
    if (hasHeaderRow && repeatsHeader(row, headerCells)) {
      collector.skipRecord(row.rowNumber, SKIP_REASONS.header);
      return;
    }
    const { draft, skipReason } = ROW_CONVERTERS[format]({
      getField: field => readCell(row, columns[field]),
      getColumn: name => readCell(row, headerNames.indexOf(name)),
    });
    for (const index of surplusColumns) {
      const value = readCell(row, index);
      const label = headerCells[index]?.trim();
      draft.notes = joinNotes([draft.notes, value && `${label}: ${value}`]);
    }
    if (skipReason) {
      collector.skipRecord(row.rowNumber, skipReason, draft);
    } else {
      const createdAt = parseDate(readCell(row, columns.date), dateOrder);
      collector.addRecord(row.rowNumber, draft, { createdAt });
    }
  });
  return collector.buildResult();
}

function identifyFormat(headerNames: string[]): keyof typeof ROW_CONVERTERS {
  if (headerNames.includes('goodreadsquoteid')) {
    return 'goodreads';
  }
  const isReadwise =
    headerNames.includes('highlight') &&
    (headerNames.includes('amazonbookid') ||
      headerNames.includes('locationtype'));
  return isReadwise ? 'readwise' : 'spreadsheet';
}

async function readDataRows(
  text: string,
  { delimiter, firstRow }: Table,
  hasHeaderRow: boolean,
  scheduler: TaskScheduler,
): Promise<CsvRow[]> {
  const firstRowNumber = hasHeaderRow ? firstRow.rowNumber + 1 : 1;
  const isSingleColumn = firstRow.cells.length === 1;
  const rows: CsvRow[] = [];
  for (const batch of readRowBatches(text, delimiter)) {
    for (const row of batch.rows) {
      if (row.rowNumber >= firstRowNumber) {
        rows.push(isSingleColumn ? mergeCells(row, delimiter) : row);
      }
    }
    assertImportRecordCount(rows.length);
    await scheduler.runCheckpoint(
      (READ_PROGRESS_SHARE * batch.endOffset) / text.length,
    );
  }
  return rows;
}

/** In a table of one column, delimiters and stray quotation marks are part of the quote. */
function mergeCells(row: CsvRow, delimiter: string): CsvRow {
  return { ...row, cells: [row.cells.join(delimiter)], isMalformed: false };
}

function findLayoutProblem(row: CsvRow, { firstRow }: Table): string | null {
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

function repeatsHeader({ cells }: CsvRow, headerCells: string[]): boolean {
  return headerCells.every((cell, index) => cell === cells[index]);
}

function readCell({ cells }: CsvRow, index = -1): string {
  const cell = cells[index] ?? '';
  // papaparse keeps the quotation marks of a cell that has a space before them.
  const quotedContent = SPACED_QUOTED_CELL.exec(cell)?.[1];
  return unescapeFormula((quotedContent ?? cell).trim());
}
