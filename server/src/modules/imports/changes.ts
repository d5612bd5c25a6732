import type { ImportField } from '../../domain/imports.ts';
import type { FieldChange } from './schemas.ts';

type Value = string | number | null;
type Values<Field extends ImportField> = Partial<Record<Field, Value>>;

/** Removes what copying or saving text can alter: Unicode form, line endings and no-break spaces. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ');
}

function isSameValue(first: Value, second: Value | undefined): boolean {
  if (first === second) return true;
  return Boolean(second) && normalizeText(String(first)) === normalizeText(String(second));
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
