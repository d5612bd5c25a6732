import { stringify } from 'csv-stringify/sync';
import { createFileFormat } from '../http/responseFormats.ts';
import { escapeFormula } from './formulaEscaping.ts';

export interface CsvColumn<Item> {
  heading: string;
  /** `text` is escaped against formula evaluation. `number` is not, so that -3 stays a number. */
  type: 'text' | 'number';
  getValue: (item: Item) => string | number | null;
}

/** The `response` of a route that returns the result of `writeCsv`. */
export const csvFileFormat = createFileFormat('text/csv');

/** Returns a comma-separated file with a heading row. Its BOM keeps Excel on UTF-8. */
export function writeCsv<Item>(
  columns: readonly CsvColumn<Item>[],
  items: readonly Item[],
): string {
  const records = items.map((item) =>
    columns.map(({ type, getValue }) => {
      const cell = String(getValue(item) ?? '');
      return type === 'text' ? escapeFormula(cell) : cell;
    }),
  );
  return stringify([columns.map(({ heading }) => escapeFormula(heading)), ...records], {
    bom: true,
    record_delimiter: 'windows',
    // A spreadsheet set to another delimiter would otherwise start a cell, and a formula, there.
    quoted_match: /[;\t\r\n]/,
  });
}
