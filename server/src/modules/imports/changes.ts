import { normalizeLineEndings } from '../../csv/decodeCsv.ts';
import type { ImportField } from '../../domain/imports.ts';
import type { FieldChange } from './schemas.ts';

type Value = string | number | null;
type Values<Field extends ImportField> = Partial<Record<Field, Value>>;

function normalizeValue(value: Value | undefined): string {
  return normalizeLineEndings(String(value ?? '')).normalize('NFC');
}

/** Ignores the differences that saving a file can introduce: line endings and Unicode form. */
export function isSameValue(first: Value | undefined, second: Value | undefined): boolean {
  return first === second || normalizeValue(first) === normalizeValue(second);
}

/** Returns the `values` that are defined and differ from those of `record`. */
export function selectChangedValues<Field extends ImportField, Changes extends Values<Field>>(
  fields: readonly Field[],
  record: Values<Field> | undefined,
  values: Changes,
): Partial<Changes> {
  const changedValues: Partial<Changes> = {};
  for (const field of fields) {
    const value = values[field];
    if (value !== undefined && !isSameValue(value, record?.[field])) changedValues[field] = value;
  }
  return changedValues;
}

export function describeChanges<Field extends ImportField>(
  fields: readonly Field[],
  record: Values<Field> | undefined,
  changedValues: Values<Field>,
): FieldChange[] {
  return fields
    .filter((field) => changedValues[field] !== undefined)
    .map((field) => ({
      field,
      oldValue: String(record?.[field] ?? '') || null,
      newValue: String(changedValues[field] ?? '') || null,
    }));
}
