import { CsvError, parse, type Info } from 'csv-parse';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '../domain/limits.ts';
import { Problem } from '../http/problem.ts';

export interface CsvRecord {
  /** The line on which the record starts, counted from 1. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
}

const CHUNK_BYTE_COUNT = 16 * 1024;

/** csv-parse builds an Error for each record of unexpected length, even a blank one: that is slow. */
const MAX_RAGGED_RECORD_COUNT = 3 * LIMITS.csvRowCount;

/** One more than a spreadsheet has. The rest of a wider record stays in its last cell. */
const MAX_CELL_COUNT = 16_385;

export function createRowLimitProblem(): Problem {
  return new Problem(
    422,
    'csv_too_many_rows',
    `The file has more than ${LIMITS.csvRowCount} rows.`,
  );
}

/** Yields to the event loop between chunks, so that a large file delays no other request. */
async function* splitIntoChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

/** With `relax_quotes`, csv-parse keeps the quotes of a cell that has spaces after them. */
function trimCell(cell: string): string {
  const trimmedCell = cell.trim();
  const isPaddedQuote = cell.endsWith(' ') && /^".*"$/s.test(trimmedCell);
  return isPaddedQuote ? trimmedCell.slice(1, -1).trim() : trimmedCell;
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

/** Calls `onRecord` for each record of `text` that has a cell that is not blank. */
export async function parseRecords(
  text: string,
  options: { delimiter: string; fromLineNumber?: number; skipsMalformedRecords?: boolean },
  onRecord: (record: CsvRecord) => void,
): Promise<void> {
  let lastLineNumber = 0;
  const parser = parse({
    delimiter: options.delimiter,
    from_line: options.fromLineNumber,
    skip_records_with_error: options.skipsMalformedRecords,
    record_delimiter: '\n',
    relax_column_count: true,
    ignore_last_delimiters: MAX_CELL_COUNT,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    on_record(rawCells: string[], { lines, invalid_field_length: raggedCount }: Info): null {
      if (raggedCount > MAX_RAGGED_RECORD_COUNT) throw createRowLimitProblem();
      lastLineNumber = lines;
      const cells = rawCells.map(trimCell);
      if (cells.some(Boolean)) onRecord({ lineNumber: lines - countLineBreaks(rawCells), cells });
      return null;
    },
  });
  try {
    await pipeline(splitIntoChunks(text), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const lineNumber = lastLineNumber + 1;
    const detail = `The record at line ${lineNumber} has a quotation mark that is not closed.`;
    throw new Problem(422, 'csv_unclosed_quote', detail, { lineNumber });
  }
}
