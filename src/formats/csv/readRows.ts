import Papa from 'papaparse';

const MAX_WINDOW_LENGTH = 32 * 1024;

export interface CsvRow {
  /** 1-based, counting blank rows, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
  /** True for a line with unbalanced quotation marks. Its only cell is the whole line. */
  isMalformed: boolean;
}

export interface RowBatch {
  /** The rows that are not blank. */
  rows: CsvRow[];
  /** The offset in the text after the last row. */
  endOffset: number;
}

interface ParsedWindow {
  rows: string[][];
  /** The length of the text that `rows` came from. */
  parsedLength: number;
  errorCode: Papa.ParseError['code'] | null;
}

/**
 * Reads `text` in windows of whole lines. papaparse lets a stray quotation mark consume the rows
 * after it, so reading restarts on the line after each malformed one. `text` has LF line endings.
 */
export function* readRowBatches(
  text: string,
  delimiter: string,
): Generator<RowBatch> {
  let offset = 0;
  let rowCount = 0;
  let windowLength = MAX_WINDOW_LENGTH;

  function createRow(cells: string[], isMalformed = false): CsvRow {
    rowCount += 1;
    return { rowNumber: rowCount, cells, isMalformed };
  }

  while (offset < text.length) {
    const windowEnd = findLineEnd(text, offset + windowLength);
    const parsed = parseWindow(text.slice(offset, windowEnd), delimiter);
    const rows = parsed.rows.map(cells => createRow(cells));
    if (parsed.errorCode === null) {
      offset = windowEnd + 1;
      windowLength = Math.min(windowLength * 2, MAX_WINDOW_LENGTH);
    } else if (
      parsed.errorCode === 'MissingQuotes' &&
      windowEnd < text.length
    ) {
      // The window ended inside a multi-line cell.
      offset += parsed.parsedLength;
      windowLength = (windowEnd - offset) * 2;
    } else {
      const lineStart = offset + parsed.parsedLength;
      const line = text.slice(lineStart, findLineEnd(text, lineStart));
      // Tab-separated text is often written without quoting, so its quotation marks are content.
      rows.push(
        delimiter === '\t'
          ? createRow(line.split('\t'))
          : createRow([line], true),
      );
      offset = lineStart + line.length + 1;
      windowLength = 1;
    }
    yield { rows: rows.filter(hasContent), endOffset: offset };
  }
}

function parseWindow(text: string, delimiter: string): ParsedWindow {
  const parsed: ParsedWindow = { rows: [], parsedLength: 0, errorCode: null };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors[0]) {
        parsed.errorCode = errors[0].code;
        parser.abort();
      } else {
        parsed.rows.push(data);
        parsed.parsedLength = meta.cursor;
      }
    },
  });
  return parsed;
}

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index < 0 ? text.length : index;
}

function hasContent({ cells }: CsvRow): boolean {
  return cells.some(cell => cell.trim() !== '');
}
