import type Big from 'big.js';
import {
  parseNumberCell,
  resolveNumber,
  type NumberCell,
  type NumberFormat,
} from '../../../csv/numbers.ts';
import { toQuantityString } from '../../../domain/decimal.ts';
import { LIMITS } from '../../../domain/limits.ts';
import type { ProductUnit } from '../../../domain/units.ts';
import { InvalidCell, type CellParser } from '../cellReader.ts';
import { convertAmount, findFileUnit, type FileUnit } from './units.ts';

const MAX_AMOUNT = 10 ** LIMITS.integerDigits;

/** What people type in a numeric cell to say that it has no value. */
const NO_VALUE_PATTERN = /^(-+|–|—|n\/?a|none|null)$/i;

const CURRENCY_SYMBOL_PATTERN = /^([a-z]{0,3}\p{Sc}|kr\.?|zł|Kč|Ft|lei|Rs\.?|R|Fr\.?)$/iu;
const currencyCodes = new Set(Intl.supportedValuesOf('currency'));

/** Accounting formats write zero as a currency symbol and a dash. */
const ACCOUNTING_ZERO_PATTERN = /^(\p{Sc}\s*-|-\s*\p{Sc})$/u;

const UNDILUTED_PATTERN = /^(neat|rtu|ready[ -]to[ -]use|undiluted|straight)$/i;

// A spreadsheet reads 1:5 as a time of day and saves it as 1:05 or 01:05:00.
const RATIO_PATTERN = /^(?:0?1 ?(?::|to) ?([^:]+?)|([^:]+?) ?(?::|to) ?0?1)(?::00)?$/i;

function toStoredDecimal(value: Big): string | InvalidCell {
  const decimal = toQuantityString(value);
  return Math.abs(Number(decimal)) < MAX_AMOUNT
    ? decimal
    : new InvalidCell('too_large', MAX_AMOUNT - 1);
}

/** `applyAffix` gives the meaning of the text around the digits. */
function createNumberParser(
  format: NumberFormat,
  applyAffix: (value: Big, cell: NumberCell) => Big | InvalidCell,
): CellParser<string> {
  return (text) => {
    if (NO_VALUE_PATTERN.test(text)) return undefined;
    const cell = parseNumberCell(text);
    if (!cell) return new InvalidCell('not_a_number');
    const value = resolveNumber(cell, format);
    if (!value) return new InvalidCell('ambiguous_number');
    const result = applyAffix(value, cell);
    return result instanceof InvalidCell ? result : toStoredDecimal(result);
  };
}

export function createCostParser(format: NumberFormat): CellParser<string> {
  const parseCost = createNumberParser(format, (value, { affix }) =>
    !affix || CURRENCY_SYMBOL_PATTERN.test(affix) || currencyCodes.has(affix.toUpperCase())
      ? value
      : new InvalidCell('not_a_number'),
  );
  return (text) => (ACCOUNTING_ZERO_PATTERN.test(text) ? '0' : parseCost(text));
}

/** Converts to `units.stored` from the cell's own unit, as in "1 gal", else from `units.file`. */
export function createQuantityParser(
  format: NumberFormat,
  units: { file: FileUnit; stored: ProductUnit } | undefined,
): CellParser<string> {
  return createNumberParser(format, (value, { affix, hasPrefix }) => {
    if (hasPrefix) return new InvalidCell('not_a_number');
    const cellUnit = affix ? findFileUnit(affix) : undefined;
    if (affix && !cellUnit) return new InvalidCell('unsupported_unit');
    if (!units) return value;
    const amount = convertAmount(value, cellUnit ?? units.file, units.stored);
    return amount ?? new InvalidCell('unit_mismatch');
  });
}

export function createDilutionParser(format: NumberFormat): CellParser<string> {
  const parseDilutionN = createNumberParser(format, (value, { affix }) => {
    if (affix) return new InvalidCell('not_a_ratio');
    return value.gt(LIMITS.dilutionN) ? new InvalidCell('too_large', LIMITS.dilutionN) : value;
  });
  return (text) => {
    if (UNDILUTED_PATTERN.test(text)) return '0';
    const [, waterLast, waterFirst] = RATIO_PATTERN.exec(text) ?? [];
    const result = parseDilutionN(waterLast ?? waterFirst ?? text);
    const isUnreadable = result instanceof InvalidCell && result.code === 'not_a_number';
    return isUnreadable ? new InvalidCell('not_a_ratio') : result;
  };
}
