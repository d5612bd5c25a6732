import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  createNullableTextInput,
  freeTextInput,
  idInput,
  nameInput,
} from '../../http/inputSchemas.ts';
import { idOutput, recordFields } from '../../http/outputSchemas.ts';

/** The part of a vehicle that a job carries, since detailers replicate no vehicles. */
export const vehicleDescriptionSchema = z.object({
  make: z.string(),
  model: z.string(),
  year: z.int().nullable(),
  color: z.string().nullable(),
  plate: z.string().nullable(),
  sizeId: z.string().nullable(),
  notes: z.string(),
});

export const vehicleSchema = z
  .object({ ...recordFields, clientId: idOutput, ...vehicleDescriptionSchema.shape })
  .meta({ id: 'Vehicle' });

const vehicleFields = {
  make: nameInput,
  model: nameInput,
  year: z.int().min(LIMITS.minVehicleYear).describe('At most next year.').nullable(),
  color: createNullableTextInput(),
  plate: createNullableTextInput(),
  sizeId: createNullableTextInput(),
  notes: freeTextInput,
};

export const newVehicleSchema = z
  .object({
    ...vehicleFields,
    id: idInput.optional(),
    clientId: idInput,
    year: vehicleFields.year.default(null),
    color: vehicleFields.color.default(null),
    plate: vehicleFields.plate.default(null),
    sizeId: vehicleFields.sizeId.default(null),
    notes: vehicleFields.notes.default(''),
  })
  .meta({ id: 'NewVehicle' });

export const vehiclePatchSchema = z.object(vehicleFields).partial().meta({ id: 'VehiclePatch' });

export type NewVehicle = z.infer<typeof newVehicleSchema>;
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;
