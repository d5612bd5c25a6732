import { stringify } from 'csv-stringify/sync';
import { drainBatches } from '../batches.ts';
import { createFileFormat } from '../http/responseFormats.ts';
import { escapeFormula } from './formulaEscaping.ts';

export interface CsvColumn<Item> {
  heading: string;
  /** `text` is escaped against formula evaluation. `number` is not, so that -3 stays a number. */
  type: 'text' | 'number';
  getValue: (item: Item) => string | number | null;
}

const BYTE_ORDER_MARK = '\uFEFF';

/** The `response` of a route that returns the result of `writeCsv`. */
export const csvFileFormat = createFileFormat('text/csv');

function formatRecords(records: string[][]): string {
  // A spreadsheet set to another delimiter would otherwise start a cell, and a formula, there.
  return stringify(records, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ });
}

function toRecord<Item>(columns: readonly CsvColumn<Item>[], item: Item): string[] {
  return columns.map(({ type, getValue }) => {
    const cell = String(getValue(item) ?? '');
    return type === 'text' ? escapeFormula(cell) : cell;
  });
}

/** Returns a comma-separated file with a heading row, and empties `items`. Its BOM keeps Excel on UTF-8. */
export async function writeCsv<Item>(
  columns: readonly CsvColumn<Item>[],
  items: Item[],
): Promise<string> {
  const headings = columns.map(({ heading }) => escapeFormula(heading));
  const chunks = [BYTE_ORDER_MARK, formatRecords([headings])];
  for await (const batch of drainBatches(items)) {
    chunks.push(formatRecords(batch.map((item) => toRecord(columns, item))));
  }
  return chunks.join('');
}
