import { Problem } from '../http/problem.ts';
import { parseRecords, type CsvRecord } from './parseRecords.ts';

/** Each field's `heading` in an export, and the `synonyms` that a file without it may use. */
export type Headings<Field extends string> = readonly {
  field: Field;
  heading: string;
  synonyms: string[];
}[];

export interface CsvHeader<Field extends string> extends CsvRecord {
  delimiter: string;
  columnIndexes: Map<Field, number>;
}

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32 * 1024;

/** Drops case, spacing and punctuation, so that "Qty on hand" equals `qty_on_hand`. */
export function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumnIndexes<Field extends string>(
  cells: string[],
  fields: Headings<Field>,
): Map<Field, number> {
  const normalizedCells = cells.map(normalizeHeading);
  const columnIndexes = new Map<Field, number>();
  for (const { field, heading, synonyms } of fields) {
    const columnIndex = [heading, ...synonyms]
      .map((spelling) => normalizedCells.indexOf(normalizeHeading(spelling)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexes.set(field, columnIndex);
  }
  return columnIndexes;
}

function assertDistinctColumns({ cells, columnIndexes }: CsvHeader<string>): void {
  const normalizedCells = cells.map(normalizeHeading);
  const usedIndexes = new Set(columnIndexes.values());
  const column = cells.find(
    (cell, index) =>
      usedIndexes.has(index) && normalizedCells.includes(normalizeHeading(cell), index + 1),
  );
  if (column !== undefined) {
    throw new Problem(422, 'csv_duplicate_column', `Column "${column}" occurs twice.`, { column });
  }
}

/** Returns the first record, under any delimiter, that names the most `fields`. */
export async function findHeader<Field extends string>(
  text: string,
  fields: Headings<Field>,
): Promise<CsvHeader<Field> | undefined> {
  const searchedText = text
    .slice(0, HEADER_SEARCH_LENGTH)
    .split('\n', HEADER_SEARCH_LINE_COUNT)
    .join('\n');
  const candidates: CsvHeader<Field>[] = [];
  for (const delimiter of DELIMITERS) {
    await parseRecords(searchedText, { delimiter, skipsMalformedRecords: true }, (record) => {
      const columnIndexes = findColumnIndexes(record.cells, fields);
      if (columnIndexes.size > 0) candidates.push({ ...record, delimiter, columnIndexes });
    });
  }
  const [header] = candidates.toSorted(
    (first, second) =>
      second.columnIndexes.size - first.columnIndexes.size || first.lineNumber - second.lineNumber,
  );
  if (header) assertDistinctColumns(header);
  return header;
}
