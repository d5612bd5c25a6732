import { z } from 'zod';
import type { ShopScope } from '../../context.ts';
import { getRowMap, withIds } from '../../db/records.ts';
import type { EstimateLine } from '../../domain/estimates.ts';
import { LIMITS } from '../../domain/limits.ts';
import { getServiceTerms } from '../../domain/services.ts';
import { createItemsInput, decimalInput, idInput, nameInput } from '../../http/inputSchemas.ts';
import { Problem } from '../../http/problem.ts';
import { services } from './tables.ts';

export const lineInput = z
  .object({
    id: idInput.optional(),
    serviceItemId: idInput.nullable().default(null),
    description: nameInput.optional(),
    qty: z.int().min(1).max(LIMITS.lineQty).default(1),
    unitPrice: decimalInput.optional(),
  })
  .meta({
    id: 'NewLine',
    description: 'A line without `serviceItemId` needs `description` and `unitPrice`.',
  });

export const linesInput = createItemsInput(lineInput, LIMITS.lineCount, 'too_many_lines');

export type LineInput = z.infer<typeof lineInput>;

/** Fills in each line's missing description and price from its service, for the size `sizeId`. */
export async function priceLines(
  scope: ShopScope,
  lines: LineInput[],
  sizeId: string | null,
): Promise<EstimateLine[]> {
  const serviceIds = lines.flatMap((line) => line.serviceItemId ?? []);
  const servicesById = await getRowMap(scope, services, serviceIds);
  return withIds(scope, lines).map((line) => {
    const service = line.serviceItemId ? servicesById.get(line.serviceItemId) : undefined;
    const description = line.description ?? service?.name;
    const unitPrice = line.unitPrice ?? (service && getServiceTerms(service, sizeId).price);
    if (description === undefined || unitPrice === undefined) {
      const detail = 'A line without serviceItemId needs description and unitPrice.';
      throw new Problem(422, 'validation_failed', detail);
    }
    return { ...line, description, unitPrice };
  });
}
