import { z } from 'zod';
import { getDefaultValidUntil } from '@domain/estimates';
import { calculateTotals, type PricedDocument } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { createOptionalTextSchema } from '@/components/forms/textSchemas';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { findInitialVehicle, workSchema, type WorkForm } from '@/screens/services/work.model';
import { getChangedFields } from '@/sync/changedFields';
import type { EstimateFields } from '@/sync/mutations/estimates';
import type { Replica } from '@/sync/replica';
import {
  discountInputSchema,
  parseDiscount,
  toDiscountInput,
  transformDiscount,
  type DiscountInput,
} from '../discount.model';
import { taxRateSchema, toTaxRateText } from '../taxRate.model';

export interface EstimateForm extends WorkForm {
  discount: DiscountInput;
  taxRate: string;
  validUntil: string;
  notes: string;
}

export interface FormSources {
  vehicles: Replica['vehicles'];
  /** The shop's rate. */
  taxRate: string;
  today: string;
}

export function createEstimateSchema(
  format: Formatter,
  today: string,
): z.ZodType<EstimateFields, EstimateForm> {
  return workSchema
    .extend({
      discount: discountInputSchema,
      taxRate: taxRateSchema,
      validUntil: z.string().refine((date) => date >= today, i18n.t('estimates:form.datePast')),
      notes: createOptionalTextSchema().transform((notes) => notes ?? ''),
    })
    .transform(({ sizeId: _sizeId, ...fields }, context) => {
      const { subtotal } = calculateTotals({ lines: fields.lines }, format.settings.currency);
      return { ...fields, discount: transformDiscount(fields.discount, subtotal, format, context) };
    });
}

/** Starts with `vehicleId`, or with the only vehicle of `clientId`. */
export function createNewForm(
  { clientId, vehicleId }: { clientId?: string; vehicleId?: string },
  { vehicles, taxRate, today }: FormSources,
): EstimateForm {
  const vehicle = findInitialVehicle({ clientId, vehicleId }, vehicles);
  return {
    clientId: vehicle?.clientId ?? clientId ?? null,
    vehicleId: vehicle?.id ?? null,
    sizeId: vehicle?.sizeId ?? null,
    lines: [],
    discount: toDiscountInput('0'),
    taxRate: toTaxRateText(taxRate),
    validUntil: getDefaultValidUntil(today),
    notes: '',
  };
}

export function toEstimateForm(estimate: Estimate, { vehicles }: FormSources): EstimateForm {
  const { clientId, vehicleId, lines, validUntil, notes } = estimate;
  const sizeId = vehicles.get(vehicleId)?.sizeId ?? null;
  const discount = toDiscountInput(estimate.discount);
  const taxRate = toTaxRateText(estimate.taxRate);
  return { clientId, vehicleId, sizeId, lines, discount, taxRate, validUntil, notes };
}

/** Copies the work and the prices. The tax rate and the validity are those of a new estimate. */
export function toDuplicateForm(estimate: Estimate, sources: FormSources): EstimateForm {
  // `createNewForm` leaves out a vehicle that has been deleted, and with it the client.
  const { clientId, vehicleId, taxRate, validUntil } = createNewForm(
    { vehicleId: estimate.vehicleId },
    sources,
  );
  return { ...toEstimateForm(estimate, sources), clientId, vehicleId, taxRate, validUntil };
}

/** Returns the terms to total while the user types. An invalid discount or rate counts as 0. */
export function getLiveTerms(
  { lines, discount, taxRate }: Pick<EstimateForm, 'lines' | 'discount' | 'taxRate'>,
  format: Formatter,
): Required<PricedDocument> {
  const { subtotal } = calculateTotals({ lines }, format.settings.currency);
  return {
    lines,
    discount: parseDiscount(discount, subtotal, format).amount ?? '0',
    taxRate: taxRateSchema.safeParse(taxRate).data ?? '0',
  };
}

/**
 * Returns the fields to send. A new vehicle goes with its client and the lines as shown, or the
 * server would pair it with another phone's client, or reprice the lines itself.
 */
export function getEstimateChanges(
  original: Estimate,
  edited: EstimateFields,
): Partial<EstimateFields> {
  const { clientId, lines } = edited;
  const changes = getChangedFields(original, edited);
  return changes.vehicleId ? { ...changes, clientId, lines } : changes;
}
