import type { VehicleSize } from '@domain/services';
import { ApiError } from '@/backend/errors';
import type { Schemas } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

const MAX_QUOTED_LENGTH = 40;

export interface RowTextContext {
  format: Formatter;
  vehicleSizes: VehicleSize[];
}

/** Returns the message for a refused file whose problem names a line or a column. */
export function getFileErrorMessage(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const lineNumber = Number(error.problem.lineNumber);
  const column = String(error.problem.column);
  if (error.code === 'csv_unclosed_quote') return i18n.t('imports:unclosedQuote', { lineNumber });
  if (error.code === 'csv_duplicate_column') return i18n.t('imports:duplicateColumn', { column });
  return undefined;
}

/** Returns two unambiguous spellings of a number such as 7,040: 7040 and 7.0400. */
function getUnambiguousSpellings(text: string): { whole: string; fraction: string } {
  const [, integerDigits = '', lastDigits = ''] = /(\d+)[.,](\d{3})/.exec(text) ?? [];
  return { whole: integerDigits + lastDigits, fraction: `${integerDigits}.${lastDigits}0` };
}

/** Says what is wrong with a row, and how to fix it. */
export function getRowErrorMessage(
  { code, field, value = '', limit = 0, otherLineNumber = 0 }: Schemas['ImportError'],
  { format, vehicleSizes }: RowTextContext,
): string {
  return i18n.t(`imports:rowErrors.${code}`, {
    field: field ? i18n.t(`imports:fields.${field}`) : '',
    value: value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
    limit: format.decimal(limit),
    maxYear: limit,
    otherLineNumber,
    sizeNames: vehicleSizes.map((size) => size.name).join(', '),
    ...getUnambiguousSpellings(value),
  });
}
