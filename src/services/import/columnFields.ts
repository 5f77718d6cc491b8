import type { ColumnMapping, SpreadsheetField } from '../../types/import';

/** The field of each column, by column index. Null for a column that is not imported. */
export type ColumnFields = (SpreadsheetField | null)[];

export function listColumnFields(
  { columns }: ColumnMapping,
  columnCount: number,
): ColumnFields {
  const fields = Object.keys(columns) as SpreadsheetField[];
  return Array.from(
    { length: columnCount },
    (_, index) => fields.find(field => columns[field] === index) ?? null,
  );
}

/** Gives `field` to the column at `columnIndex`, and takes it from any other column. */
export function assignColumnField(
  columnFields: ColumnFields,
  columnIndex: number,
  field: SpreadsheetField | null,
): ColumnFields {
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field ? null : currentField;
  });
}

/** Returns null when no column holds the quote text. */
export function createColumnMapping(
  columnFields: ColumnFields,
  hasHeaderRow: boolean,
): ColumnMapping | null {
  const textIndex = columnFields.indexOf('text');
  if (textIndex === -1) {
    return null;
  }
  const entries = columnFields.flatMap((field, index) =>
    field === null ? [] : [[field, index] as const],
  );
  return {
    columns: { ...Object.fromEntries(entries), text: textIndex },
    hasHeaderRow,
  };
}
