import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, getRowMap, insertRecord, updateRecord, withIds } from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import type { RecipeLine } from '../../domain/services.ts';
import { recordActivity } from '../activity/service.ts';
import { assertDilutionAllowed, lockProductUnits } from '../products/service.ts';
import { products } from '../products/tables.ts';
import { sops } from '../sops/tables.ts';
import type { NewService, ServicePatch } from './schemas.ts';
import { services, type ServiceRow } from './tables.ts';

/** Checks that the recipe's products are in the shop, and fixes their units. */
async function linkRecipeProducts(write: Write, recipeLines: RecipeLine[]): Promise<void> {
  const productIds = recipeLines.map((line) => line.productId);
  const productsById = await getRowMap(write, products, productIds);
  for (const { productId, dilutionN } of recipeLines) {
    const product = productsById.get(productId);
    if (product) assertDilutionAllowed(product.unit, dilutionN);
  }
  await lockProductUnits(write, productIds);
}

/** Returns null for an archived SOP, as if this write had arrived before the SOP's deletion. */
async function getActiveSopId(write: Write, sopId: string): Promise<string | null> {
  const sop = await getRow(write, sops, sopId);
  return sop.archivedAt ? null : sopId;
}

export function createService(context: ShopContext, input: NewService): Promise<ServiceRow> {
  return createRow(context, services, async (write) => {
    const recipeLines = withIds(write, input.recipeLines);
    await linkRecipeProducts(write, recipeLines);
    const sopId = input.sopId && (await getActiveSopId(write, input.sopId));
    const id = await insertRecord(write, services, { ...input, sopId, recipeLines });
    await recordActivity(write, { type: 'service.created', recordId: id, label: input.name });
    return id;
  });
}

export function updateService(
  context: ShopContext,
  id: string,
  patch: ServicePatch,
): Promise<ServiceRow> {
  return editRow(context, services, id, async (write, service) => {
    const fields = {
      ...patch,
      sopId: patch.sopId && (await getActiveSopId(write, patch.sopId)),
      recipeLines: patch.recipeLines && withIds(write, patch.recipeLines),
    };
    const changes = selectLatestEdits(service.fieldEditedAt, fields, write.editedAt);
    if (changes.recipeLines) await linkRecipeProducts(write, changes.recipeLines);
    await updateRecord(write, services, id, changes);
    const label = changes.name ?? service.name;
    await recordActivity(write, { type: 'service.updated', recordId: id, label });
  });
}

export async function archiveService(context: ShopContext, id: string): Promise<void> {
  await editRow(context, services, id, async (write, service) => {
    if (service.archivedAt) return;
    await updateRecord(write, services, id, { archivedAt: write.editedAt });
    await recordActivity(write, { type: 'service.deleted', recordId: id, label: service.name });
  });
}
