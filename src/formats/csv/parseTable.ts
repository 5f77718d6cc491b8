import type { ColumnMapping, ParsedImport } from '../../types/import';
import type { TaskScheduler } from '../../utils/taskScheduler';
import { inferDateOrder, parseDate } from '../dates';
import { ImportRefusedError } from '../importErrors';
import { assertImportRecordCount } from '../importLimits';
import { createRecordCollector, joinNotes } from '../recordCollector';
import {
  findFieldColumns,
  findSurplusColumns,
  normalizeHeader,
} from './columns';
import { createMappingRequest, type Table } from './detectTable';
import { unescapeFormula } from './formulaEscape';
import { readRowBatches, type CsvRow } from './readRows';
import {
  convertGoodreadsRow,
  convertReadwiseRow,
  convertSpreadsheetRow,
} from './rowConverters';
import { findContentProblem, findLayoutProblem } from './rowProblems';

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
  const textColumn = columns.text;
  if (textColumn === undefined) {
    throw new ImportRefusedError(
      'This is a Goodreads library export, which lists books and has no quotes.',
      'Sign in at goodreads.com/quotes/list and choose Export My Quotes.',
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
    const { draft, skipReason } = ROW_CONVERTERS[format]({
      getField: field => readCell(row, columns[field]),
      getColumn: name => readCell(row, headerNames.indexOf(name)),
    });
    const createdAt = parseDate(readCell(row, columns.date), dateOrder);
    // A date that cannot become `createdAt` joins the notes, like a surplus column.
    const noteColumns =
      createdAt === null && columns.date !== undefined
        ? [...surplusColumns, columns.date]
        : surplusColumns;
    for (const index of noteColumns) {
      const value = readCell(row, index);
      const label = headerCells[index]?.trim() || 'Date';
      draft.notes = joinNotes([draft.notes, value && `${label}: ${value}`]);
    }
    const reason =
      findContentProblem(row, draft.text, headerNames) ?? skipReason;
    if (reason) {
      collector.skipRecord(row.rowNumber, reason, draft);
    } else {
      collector.addRecord(row.rowNumber, draft, { createdAt });
    }
  });

  const result = collector.buildResult();
  const usedColumns = [...Object.values(columns), ...surplusColumns];
  // The other columns of a Readwise or Goodreads export are that service's own data.
  const unusedColumns =
    format === 'spreadsheet' ? findUnusedColumns(rows, table, usedColumns) : [];
  if (!mapping && unusedColumns.length === 0) {
    return result;
  }
  const columnSelection = {
    request: {
      ...createMappingRequest(text, table),
      suggestedMapping: {
        columns: { ...columns, text: textColumn },
        hasHeaderRow,
      },
    },
    unusedColumnNames: unusedColumns.map(
      index => headerCells[index]?.trim() || `Column ${index + 1}`,
    ),
  };
  return { ...result, columnSelection };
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

/** Returns the indexes of the columns that have a value in `rows` and are not in `usedColumns`. */
function findUnusedColumns(
  rows: readonly CsvRow[],
  { firstRow }: Table,
  usedColumns: readonly number[],
): number[] {
  return [...firstRow.cells.keys()].filter(
    index =>
      !usedColumns.includes(index) &&
      rows.some(row => readCell(row, index) !== ''),
  );
}

function readCell({ cells }: CsvRow, index = -1): string {
  const cell = cells[index] ?? '';
  // papaparse keeps the quotation marks of a cell that has a space before them.
  const quotedContent = SPACED_QUOTED_CELL.exec(cell)?.[1];
  return unescapeFormula((quotedContent ?? cell).trim());
}
