import type { ImportErrorCode } from '../../domain/imports.ts';
import type { RowError } from './schemas.ts';

type ErrorDetails = Omit<RowError, 'code' | 'message'>;

const MAX_QUOTED_LENGTH = 200;

const MESSAGES: Record<ImportErrorCode, (details: ErrorDetails) => string> = {
  required: () => 'is required for a new record',
  too_long: ({ limit }) => `must have at most ${limit} characters`,
  too_many_cells: () => 'has more cells than the header; quote a value that contains the delimiter',
  not_a_number: () => 'is not a number',
  ambiguous_number: () => 'is ambiguous: its separator can mark thousands or decimals',
  negative: () => 'must not be negative',
  not_positive: () => 'must be greater than 0',
  too_large: ({ limit }) => `must be at most ${limit}`,
  exponent_notation: () => 'is in exponent notation; format the column as text',
  unsupported_unit: () => 'has an unsupported unit; use oz, pt, qt, gal, ml, L or each',
  unit_mismatch: () => 'mixes a volume with unit each',
  unit_locked: () => 'cannot change, because a recipe or job has used the product',
  required_for_unit_change: () => 'is required when unit changes',
  not_a_ratio: () => 'is not N, 1:N or N:1',
  dilution_not_allowed: () => 'is not allowed for unit each',
  invalid_email: () => 'is not an email address',
  invalid_year: ({ limit }) => `must be a year from 1900 to ${limit}`,
  unknown_size: () => "is not one of the shop's vehicle sizes",
  duplicate_product: ({ otherLineNumber }) => `is a duplicate of line ${otherLineNumber}`,
  ambiguous_product: () => 'matches several products; add the sku',
  duplicate_vehicle: ({ otherLineNumber }) => `repeats the vehicle of line ${otherLineNumber}`,
  ambiguous_client: () => 'matches several clients; add the email, phone or client_id',
  conflicting_value: ({ otherLineNumber }) => `contradicts line ${otherLineNumber}`,
  record_changed: () => 'refers to a record that changed after the preview',
};

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function createRowError(code: ImportErrorCode, details: ErrorDetails = {}): RowError {
  const subject = details.field ?? 'The row';
  const value = details.value && truncateText(details.value);
  const quotedValue = value === undefined ? '' : ` "${value}"`;
  return {
    code,
    message: `${subject}${quotedValue} ${MESSAGES[code](details)}.`,
    ...details,
    value,
  };
}

/** Returns an error with `code` for each of `fields` that has neither a value nor an error. */
export function findMissingFields<Field extends NonNullable<RowError['field']>>(
  row: { values: Partial<Record<Field, unknown>>; errors: RowError[] },
  fields: readonly Field[],
  code: ImportErrorCode = 'required',
): RowError[] {
  return fields
    .filter((field) => row.values[field] === undefined)
    .filter((field) => !row.errors.some((error) => error.field === field))
    .map((field) => createRowError(code, { field }));
}
