import Big from 'big.js';
import { z } from 'zod';
import { QUANTITY_DECIMALS } from '../domain/decimal.ts';
import { LIMITS } from '../domain/limits.ts';

export const idInput = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idInput });

/** PostgreSQL stores neither NUL in text nor a lone surrogate in JSON. */
export const stringInput = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), {
    message: 'Must not contain NUL or a lone surrogate',
  });

export const nameInput = stringInput.min(1).max(LIMITS.nameLength);

export const freeTextInput = stringInput.refine((text) => text.length <= LIMITS.freeTextLength, {
  message: `Must have at most ${LIMITS.freeTextLength} characters`,
  params: { limitCode: 'text_too_long' },
});

/** Text of at most `maxLength` characters, or null. Blank text becomes null. */
export function createNullableTextInput(
  maxLength: number = LIMITS.nameLength,
): z.ZodType<string | null, string | null> {
  return stringInput
    .max(maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const emailInput = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());

const DECIMAL_PATTERN = new RegExp(
  `^-?\\d{1,${LIMITS.integerDigits}}(\\.\\d{1,${QUANTITY_DECIMALS}})?$`,
);

export const signedDecimalInput = z
  .string()
  .regex(DECIMAL_PATTERN, {
    message: `Must be a decimal string with at most ${LIMITS.integerDigits} digits and ${QUANTITY_DECIMALS} decimals`,
    abort: true,
  })
  .transform((value) => new Big(value).toFixed());

export const decimalInput = signedDecimalInput.refine((value) => !value.startsWith('-'), {
  message: 'Must not be negative',
});

export const positiveDecimalInput = decimalInput.refine((value) => value !== '0', {
  message: 'Must be greater than 0',
});

export function createBoundedDecimalInput(max: number): z.ZodType<string, string> {
  return decimalInput.refine((value) => Number(value) <= max, `Must be at most ${max}`);
}

export const dilutionInput = createBoundedDecimalInput(LIMITS.dilutionN);

export const percentInput = createBoundedDecimalInput(100);

export const durationMinInput = z.int().min(0).max(LIMITS.durationMin);

function isSupportedYear(dateText: string): boolean {
  return dateText >= '1970' && dateText < '3000';
}

const UNSUPPORTED_YEAR_MESSAGE = 'Must be in the years 1970 to 2999';

export const dateInput = z.iso.date().refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const instantInput = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE)
  .transform((value) => new Date(value).toISOString());

/** An array of at most `maxCount` items whose `id`s, where given, are distinct. */
export function createItemsInput<Item extends z.ZodType<{ id?: string }>>(
  item: Item,
  maxCount: number,
  limitCode: string,
): z.ZodArray<Item> {
  return z
    .array(item)
    .refine((items) => items.length <= maxCount, {
      message: `Must have at most ${maxCount} items`,
      params: { limitCode },
    })
    .refine((items) => {
      const ids = items.flatMap(({ id }) => id ?? []);
      return new Set(ids).size === ids.length;
    }, 'Must not repeat an id');
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
