// Text that already looks escaped is escaped once more, so that unescaping is an exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
