import type { ShopScope } from '../../context.ts';
import { getRowMap } from '../../db/records.ts';
import type { Catalog } from '../../domain/jobPlan.ts';
import { products } from '../products/tables.ts';
import { services } from '../services/tables.ts';
import { sops } from '../sops/tables.ts';

/** Loads the services of `lines`, with their SOPs and products. */
export async function loadCatalog(
  scope: ShopScope,
  lines: { serviceItemId: string | null }[],
): Promise<Catalog> {
  const serviceIds = lines.flatMap((line) => line.serviceItemId ?? []);
  const servicesById = await getRowMap(scope, services, serviceIds);
  const serviceRows = [...servicesById.values()];
  const sopIds = serviceRows.flatMap((service) => service.sopId ?? []);
  const productIds = serviceRows.flatMap(({ recipeLines }) =>
    recipeLines.map((line) => line.productId),
  );
  return {
    services: servicesById,
    sops: await getRowMap(scope, sops, sopIds),
    products: await getRowMap(scope, products, productIds),
  };
}
