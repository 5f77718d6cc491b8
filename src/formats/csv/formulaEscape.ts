/**
 * Matches a cell that a spreadsheet would run as a formula. A cell that already looks escaped
 * matches too, so that removing one apostrophe always restores the original.
 */
export const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell;
}
