import { createDecimalSchema } from '@/components/forms/numberSchemas';
import { allowBlank } from '@/components/forms/textSchemas';

/** A blank tax rate means no tax. */
export const taxRateSchema = allowBlank(createDecimalSchema({ max: 100 })).transform(
  (rate) => rate ?? '0',
);

export function toTaxRateText(taxRate: string): string {
  return taxRate === '0' ? '' : taxRate;
}
