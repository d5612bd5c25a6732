import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { i18n } from '@/i18n/i18n';

const MIN_PHONE_DIGIT_COUNT = 3;

/** Also suits a required `SelectField` or `DateField`. */
export const requiredTextSchema = z
  .string(i18n.t('validation.required'))
  .trim()
  .min(1, i18n.t('validation.required'));

export function createTextSchema(maxLength: number): z.ZodString {
  return requiredTextSchema.max(maxLength, i18n.t('validation.tooLong', { max: maxLength }));
}

/** Makes a field optional: blank text becomes null, and anything else must satisfy `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createOptionalTextSchema(
  maxLength: number = LIMITS.freeTextLength,
): z.ZodType<string | null, string> {
  return allowBlank(createTextSchema(maxLength));
}

export const nameSchema = createTextSchema(LIMITS.nameLength);

export const emailSchema = createTextSchema(LIMITS.emailLength)
  .toLowerCase()
  .pipe(z.email(i18n.t('validation.email')));

/** Keeps the number as typed, with any punctuation or extension. */
export const phoneSchema = createTextSchema(LIMITS.phoneLength).refine(
  (text) => text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  i18n.t('validation.phone'),
);
