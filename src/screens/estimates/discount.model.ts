import Big from 'big.js';
import { z } from 'zod';
import type { Decimal } from '@domain/decimal';
import { roundMoney } from '@domain/money';
import { createDecimalSchema, createMoneySchema } from '@/components/forms/numberSchemas';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

/** What the user typed, as an amount or as a percentage of the subtotal. */
export interface DiscountInput {
  mode: 'amount' | 'percent';
  text: string;
}

export type DiscountResult =
  { amount: string; error?: undefined } | { amount?: undefined; error: string };

export const discountInputSchema = z.object({
  mode: z.enum(['amount', 'percent']),
  text: z.string(),
});

export function toDiscountInput(amount: string): DiscountInput {
  return { mode: 'amount', text: new Big(amount).eq(0) ? '' : amount };
}

/** Returns the amount to save, from 0 to `subtotal`, or the message to show beside the field. */
export function parseDiscount(
  { mode, text }: DiscountInput,
  subtotal: Decimal,
  format: Formatter,
): DiscountResult {
  if (text.trim() === '') return { amount: '0' };
  const { currency } = format.settings;
  const schema =
    mode === 'percent' ? createDecimalSchema({ max: 100 }) : createMoneySchema(currency);
  const parsed = schema.safeParse(text);
  if (!parsed.success)
    return { error: parsed.error.issues.map(({ message }) => message).join(' ') };

  const amount =
    mode === 'percent'
      ? roundMoney(new Big(subtotal).times(parsed.data).div(100), currency)
      : new Big(parsed.data);
  return amount.gt(subtotal)
    ? { error: i18n.t('estimates:discount.overSubtotal', { subtotal: format.money(subtotal) }) }
    : { amount: amount.toFixed() };
}

/** Calls `parseDiscount` in a form schema's transform, and reports an error on `discount`. */
export function transformDiscount(
  input: DiscountInput,
  subtotal: Decimal,
  format: Formatter,
  context: z.RefinementCtx,
): string {
  const { amount, error } = parseDiscount(input, subtotal, format);
  if (amount !== undefined) return amount;
  context.addIssue({ code: 'custom', path: ['discount'], message: error });
  return z.NEVER;
}
