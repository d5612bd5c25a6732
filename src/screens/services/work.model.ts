import { z } from 'zod';
import type { EstimateLine } from '@domain/estimates';
import type { Vehicle } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { getActiveRecords, type Replica } from '@/sync/replica';

function createChoiceSchema(message: string): z.ZodType<string, string | null> {
  return z.string().nullable().pipe(z.string(message));
}

/** The fields that the forms of an estimate and of a new job share. */
export const workSchema = z.object({
  clientId: createChoiceSchema(i18n.t('services:work.clientRequired')),
  vehicleId: createChoiceSchema(i18n.t('services:work.vehicleRequired')),
  /** The vehicle size that `lines` are priced for. It stays while no vehicle is chosen. */
  sizeId: z.string().nullable(),
  lines: z.array(z.custom<EstimateLine>()).min(1, i18n.t('services:work.linesRequired')),
});

export type WorkForm = z.input<typeof workSchema>;

/** Returns the vehicle `vehicleId`, or the only vehicle of `clientId`, unless it was deleted. */
export function findInitialVehicle(
  { clientId, vehicleId }: { clientId?: string; vehicleId?: string },
  vehicles: Replica['vehicles'],
): Vehicle | undefined {
  const candidates = getActiveRecords(vehicles).filter((vehicle) =>
    vehicleId ? vehicle.id === vehicleId : vehicle.clientId === clientId,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}
