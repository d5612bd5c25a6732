import Big from 'big.js';
import { z } from 'zod';
import { QUANTITY_DECIMALS } from '@domain/decimal';
import { LIMITS } from '@domain/limits';
import { getMinorUnitDigits } from '@domain/money';
import { i18n } from '@/i18n/i18n';
import { parseDecimalText } from './parseDecimalText';
import { requiredTextSchema } from './textSchemas';

interface NumberRules {
  /** Defaults to 0. */
  min?: number | string;
  /** Defaults to the largest whole number that the API accepts. */
  max?: number | string;
  /** Refuses 0. */
  isPositive?: boolean;
  /** Defaults to the precision of a stored quantity. */
  maxDecimals?: number;
}

const MAX_VALUE = '9'.repeat(LIMITS.integerDigits);

function findRuleViolation(
  value: Big,
  { min = 0, max = MAX_VALUE, isPositive, maxDecimals = QUANTITY_DECIMALS }: NumberRules,
): string | null {
  if (isPositive && value.lte(0)) return i18n.t('validation.positive');
  if (value.lt(min)) return i18n.t('validation.min', { min });
  if (value.gt(max)) return i18n.t('validation.max', { max });
  if (value.round(maxDecimals, Big.roundDown).eq(value)) return null;
  return maxDecimals === 0
    ? i18n.t('validation.wholeNumber')
    : i18n.t('validation.decimals', { count: maxDecimals });
}

function createNumberSchema(rules: NumberRules, invalidMessage: string): z.ZodType<string, string> {
  return requiredTextSchema.transform((text, context) => {
    function reject(message: string): never {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const parsed = parseDecimalText(text);
    if (parsed.status === 'invalid') return reject(invalidMessage);
    if (parsed.status === 'ambiguous') {
      return reject(
        i18n.t('validation.ambiguousComma', { whole: parsed.whole, fraction: parsed.fraction }),
      );
    }
    const violation = findRuleViolation(parsed.value, rules);
    return violation === null ? parsed.value.toFixed() : reject(violation);
  });
}

/** Takes typed text and gives a canonical decimal string: `'$1,250.50'` gives `'1250.5'`. */
export function createDecimalSchema(rules: NumberRules = {}): z.ZodType<string, string> {
  return createNumberSchema(rules, i18n.t('validation.number'));
}

/** A decimal with no more decimals than the minor unit of `currency`. */
export function createMoneySchema(
  currency: string,
  rules: NumberRules = {},
): z.ZodType<string, string> {
  return createDecimalSchema({ maxDecimals: getMinorUnitDigits(currency), ...rules });
}

export function createIntegerSchema(
  rules: Pick<NumberRules, 'min' | 'max'> = {},
): z.ZodType<number, string> {
  return createNumberSchema(
    { ...rules, maxDecimals: 0 },
    i18n.t('validation.wholeNumber'),
  ).transform(Number);
}

/** Gives the N of a 1:N ratio from `10`, `1:10` or `10:1`. */
export const dilutionSchema: z.ZodType<string, string> = z
  .string()
  .transform((text) => text.replace(/^\s*1\s*:(?=\s*\S)|:\s*1\s*$/, ''))
  .pipe(createNumberSchema({ max: LIMITS.dilutionN }, i18n.t('validation.dilution')));
