import Big from 'big.js';

type ParsedDecimal =
  | { status: 'valid'; value: Big }
  | { status: 'ambiguous'; whole: string; fraction: string }
  | { status: 'invalid' };

const CURRENCY_SYMBOL = /^(-?)[A-Z]{0,2}\p{Sc}|\p{Sc}$/u;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** A number with group separators, and the separator to remove from it. */
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/, separator: /,/g },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, separator: /\./g },
  { pattern: /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/, separator: /[\s'’]/g },
];

function removeGroupSeparators(digits: string): string | null {
  if (UNGROUPED.test(digits)) return digits;
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(digits));
  return format ? digits.replace(format.separator, '') : null;
}

/**
 * Parses a typed or pasted number. A lone point is always a decimal point, since stored values use
 * it. A lone comma is a decimal comma, unless it could also group thousands, as in `1,234`.
 */
export function parseDecimalText(text: string): ParsedDecimal {
  const signedDigits = text.trim().replace(CURRENCY_SYMBOL, '$1').trim();
  const sign = signedDigits.startsWith('-') ? '-' : '';
  const digits = signedDigits.slice(sign.length);

  if (AMBIGUOUS_COMMA.test(digits)) {
    return {
      status: 'ambiguous',
      whole: sign + digits.replace(',', ''),
      fraction: sign + digits.replace(',', '.'),
    };
  }
  const ungroupedDigits = removeGroupSeparators(digits);
  if (ungroupedDigits === null) return { status: 'invalid' };
  return { status: 'valid', value: new Big(sign + ungroupedDigits.replace(',', '.')) };
}
