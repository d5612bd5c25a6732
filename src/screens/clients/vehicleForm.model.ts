import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { getMaxVehicleYear } from '@domain/vehicles';
import type { Vehicle } from '@/backend/types';
import { createIntegerSchema } from '@/components/forms/numberSchemas';
import { allowBlank, createOptionalTextSchema, nameSchema } from '@/components/forms/textSchemas';
import type { VehicleFields } from '@/sync/mutations/clients';

export interface VehicleFormValues {
  make: string;
  model: string;
  year: string;
  color: string;
  plate: string;
  sizeId: string | null;
  notes: string;
}

/** `today` is the calendar date in the shop's time zone, which bounds the model year. */
export function createVehicleFormSchema(
  today: string,
): z.ZodType<VehicleFields, VehicleFormValues> {
  const yearRange = { min: LIMITS.minVehicleYear, max: getMaxVehicleYear(today) };
  return z.object({
    make: nameSchema,
    model: nameSchema,
    year: allowBlank(createIntegerSchema(yearRange)),
    color: createOptionalTextSchema(LIMITS.nameLength),
    plate: createOptionalTextSchema(LIMITS.nameLength),
    sizeId: z.string().nullable(),
    notes: createOptionalTextSchema().transform((text) => text ?? ''),
  });
}

export function toVehicleFormValues(vehicle?: Vehicle): VehicleFormValues {
  return {
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    color: vehicle?.color ?? '',
    plate: vehicle?.plate ?? '',
    sizeId: vehicle?.sizeId ?? null,
    notes: vehicle?.notes ?? '',
  };
}
