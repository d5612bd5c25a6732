import Big from 'big.js';

type Separator = '.' | ',';

/** What a file shows about its separators. Null where it shows nothing, or contradicts itself. */
export interface NumberFormat {
  decimalSeparator: Separator | null;
  groupSeparator: Separator | null;
}

/** A numeric cell such as "$1,024.50" or "128 fl oz". */
export interface NumberCell {
  /** The value if the decimal separator is a point, and if it is a comma. Null where invalid. */
  pointValue: Big | null;
  commaValue: Big | null;
  hasPoint: boolean;
  /** The currency or unit around the digits. */
  affix: string;
  hasPrefix: boolean;
}

const MAX_CELL_LENGTH = 60;

const CELL_PATTERN =
  /^(?<prefix>\D*?)(?<digits>(?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(?<exponent>e[+-]?\d{1,2})?(?<suffix>\D*)$/iu;

// A group has 3 digits, or 2 in Indian notation unless it is the last.
const POINT_PATTERN = /^(?:\d*|[1-9]\d{0,2}([,'’ ])(?:\d{2,3}\1)*\d{3})(?:\.\d+)?$/;
const COMMA_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.'’ ])(?:\d{3}\1)*\d{3})(?:,\d+)?$/;

const MINUS_PATTERN = /[-−–(]/;

/** Returns null unless `text` is one number with an optional sign and affix. */
export function parseNumberCell(text: string): NumberCell | null {
  if (text.length > MAX_CELL_LENGTH) return null;
  // Fast path for the usual cell, such as 128 or 19.99.
  if (/^\d+(\.\d\d?)?$/.test(text)) {
    const value = new Big(text);
    const hasPoint = text.includes('.');
    const commaValue = hasPoint ? null : value;
    return { pointValue: value, commaValue, hasPoint, affix: '', hasPrefix: false };
  }
  const groups = CELL_PATTERN.exec(text.normalize('NFKC'))?.groups;
  if (!groups) return null;

  const { prefix = '', digits = '', exponent = '', suffix = '' } = groups;
  const sign = MINUS_PATTERN.test(prefix) ? '-' : '';
  const createValue = (plainDigits: string): Big => new Big(sign + plainDigits + exponent);
  const pointValue = POINT_PATTERN.test(digits) ? createValue(digits.replace(/[^\d.]/g, '')) : null;
  const commaValue = COMMA_PATTERN.test(digits)
    ? createValue(digits.replace(/[^\d,]/g, '').replace(',', '.'))
    : null;
  if (!pointValue && !commaValue) return null;

  const unsignedPrefix = prefix.replace(/[-−–(+'\s]/g, '');
  const affix = (unsignedPrefix + suffix.replace(/^\.|[()]/g, '')).trim();
  const hasPoint = digits.includes('.');
  return { pointValue, commaValue, hasPoint, affix, hasPrefix: unsignedPrefix !== '' };
}

/** Infers the separators from the `cells` that only one format can read, such as 19,50. */
export function inferNumberFormat(cells: Iterable<NumberCell>, delimiter: string): NumberFormat {
  let hasDecimalPoint = false;
  let hasDecimalComma = false;
  for (const cell of cells) {
    hasDecimalPoint ||= !cell.commaValue;
    hasDecimalComma ||= !cell.pointValue;
  }
  if (hasDecimalPoint && hasDecimalComma) return { decimalSeparator: null, groupSeparator: null };
  if (hasDecimalPoint) return { decimalSeparator: '.', groupSeparator: ',' };
  if (hasDecimalComma) return { decimalSeparator: ',', groupSeparator: '.' };
  // A spreadsheet delimits by commas only where the decimal separator is a point.
  return { decimalSeparator: delimiter === ',' ? '.' : null, groupSeparator: null };
}

/** Returns the value of `cell`, or null if `format` leaves it ambiguous, as 7,040 can be. */
export function resolveNumber(cell: NumberCell, format: NumberFormat): Big | null {
  const { pointValue, commaValue } = cell;
  if (!pointValue || !commaValue || pointValue.eq(commaValue)) return pointValue ?? commaValue;

  const separator = cell.hasPoint ? '.' : ',';
  if (separator !== format.decimalSeparator && separator !== format.groupSeparator) return null;
  if (format.decimalSeparator === '.') return pointValue;
  // People who write decimal commas also type 1,500 for fifteen hundred, and rarely for 1.5.
  return separator === ',' && pointValue.mod(100).eq(0) ? null : commaValue;
}
