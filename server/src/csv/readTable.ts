import { LIMITS } from '../domain/limits.ts';
import { Problem } from '../http/problem.ts';
import { decodeCsv } from './decodeCsv.ts';
import { findHeader, type CsvHeader, type Headings } from './findHeader.ts';
import { unescapeFormula } from './formulaEscaping.ts';
import { createRowLimitProblem, parseRecords, type CsvRecord } from './parseRecords.ts';

export interface TableRow<Field extends string> {
  lineNumber: number;
  /** A blank cell and a missing column are both absent. */
  cells: Partial<Record<Field, string>>;
  /** True when an unquoted delimiter may have moved the cells into the wrong columns. */
  hasExtraCells: boolean;
}

export interface Table<Field extends string> {
  delimiter: string;
  rows: TableRow<Field>[];
  ignoredColumns: string[];
}

export interface TableFormat<Field extends string> {
  fields: Headings<Field>;
  /** A file needs a column for at least one of these. */
  keyFields: Field[];
}

const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?\s*([:(]\P{L}*)?$/iu;

function createEmptyFileProblem(): Problem {
  return new Problem(422, 'csv_empty', 'The file has no data rows.');
}

function isRepeatedHeader(record: CsvRecord, header: CsvRecord): boolean {
  return header.cells.every((heading, index) => heading === record.cells[index]);
}

/** Whether the record is a rule such as "-----", or a total: "Total" beside numbers only. */
function isDecoration({ cells }: CsvRecord): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  const isTotal = TOTAL_LABEL_PATTERN.test(label) && !/\p{L}/u.test(figures.join(''));
  return isTotal || /^[\s\p{P}\p{Sc}=`]*$/u.test(cells.join(''));
}

function selectCells<Field extends string>(
  record: CsvRecord,
  header: CsvHeader<Field>,
): TableRow<Field>['cells'] {
  const cells: TableRow<Field>['cells'] = {};
  for (const [field, columnIndex] of header.columnIndexes) {
    const cell = record.cells[columnIndex];
    if (cell) cells[field] = unescapeFormula(cell);
  }
  return cells;
}

async function readRows<Field extends string>(
  text: string,
  header: CsvHeader<Field>,
): Promise<TableRow<Field>[]> {
  const rows: (TableRow<Field> & { cellCount: number })[] = [];
  const options = { delimiter: header.delimiter, fromLineNumber: header.lineNumber };
  await parseRecords(text, options, (record) => {
    const cells = selectCells(record, header);
    const hasValues = Object.keys(cells).length > 0;
    if (!hasValues || isRepeatedHeader(record, header) || isDecoration(record)) return;
    if (rows.length === LIMITS.csvRowCount) throw createRowLimitProblem();
    rows.push({
      lineNumber: record.lineNumber,
      cells,
      cellCount: record.cells.length,
      hasExtraCells: record.cells.slice(header.cells.length).some(Boolean),
    });
  });

  // Extra blank cells are harmless only if every row has them, as from a trailing delimiter.
  const minCellCount = Math.min(...rows.map((row) => row.cellCount));
  const expectedCellCount = Math.max(header.cells.length, minCellCount);
  for (const row of rows) row.hasExtraCells ||= row.cellCount > expectedCellCount;
  return rows;
}

/** Reads a CSV file by its headings. Throws a problem that names the cause if it is unreadable. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  { fields, keyFields }: TableFormat<Field>,
): Promise<Table<Field>> {
  const text = decodeCsv(bytes);
  if (!/[^\s,;]/.test(text)) throw createEmptyFileProblem();

  const header = await findHeader(text, fields);
  if (!header || !keyFields.some((field) => header.columnIndexes.has(field))) {
    const detail = `No header row has one of the columns ${keyFields.join(', ')}.`;
    throw new Problem(422, 'csv_header_missing', detail);
  }
  const rows = await readRows(text, header);
  if (rows.length === 0) throw createEmptyFileProblem();

  const usedIndexes = new Set(header.columnIndexes.values());
  return {
    delimiter: header.delimiter,
    rows,
    ignoredColumns: header.cells.filter((heading, index) => heading && !usedIndexes.has(index)),
  };
}
