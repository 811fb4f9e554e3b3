/**
 * Matches text that a spreadsheet would evaluate. It also matches such text after apostrophes, so
 * that escaping is reversible: `'=1` becomes `''=1`.
 */
export const FORMULA_PATTERN = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Removes the apostrophe that the export puts before text that matches `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
