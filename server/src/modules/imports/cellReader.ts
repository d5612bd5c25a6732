import type { TableRow } from '../../csv/readTable.ts';
import type { ImportErrorCode, ImportField } from '../../domain/imports.ts';
import { createRowError } from './rowErrors.ts';
import type { RowError } from './schemas.ts';

/** What a `CellParser` returns for text that it refuses. */
export class InvalidCell {
  constructor(
    readonly code: ImportErrorCode,
    readonly limit?: number,
  ) {}
}

export type CellParser<Value> = (text: string) => Value | InvalidCell | undefined;

export interface CellReader<Field extends ImportField> {
  errors: RowError[];
  /** Returns undefined for a blank cell, and for an invalid one, which it adds to `errors`. */
  readCell<Value>(field: Field, parseCell: CellParser<Value>): Value | undefined;
}

export function createCellReader<Field extends ImportField>(
  row: TableRow<Field>,
): CellReader<Field> {
  const errors = row.hasExtraCells ? [createRowError('too_many_cells')] : [];
  return {
    errors,
    readCell(field, parseCell) {
      const value = row.cells[field];
      const result = value === undefined ? undefined : parseCell(value);
      if (!(result instanceof InvalidCell)) return result;
      errors.push(createRowError(result.code, { field, value, limit: result.limit }));
      return undefined;
    },
  };
}

export function createTextParser(maxLength: number): CellParser<string> {
  return (text) => (text.length > maxLength ? new InvalidCell('too_long', maxLength) : text);
}

/** Whether `text` is a long run of digits as a spreadsheet abbreviates it, such as 8.5E+11. */
export function isExponentNotation(text: string): boolean {
  return /^\d([.,]\d+)?E\+\d+$/i.test(text);
}
