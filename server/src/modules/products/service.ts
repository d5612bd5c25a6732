import Big from 'big.js';
import { and, isNull, sql } from 'drizzle-orm';
import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import {
  insertRecord,
  isAnyOf,
  selectRows,
  updateRecord,
  updateRecords,
} from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import { getProductIdentityKey } from '../../domain/products.ts';
import type { ProductUnit } from '../../domain/units.ts';
import { Problem } from '../../http/problem.ts';
import { recordActivity } from '../activity/service.ts';
import { services } from '../services/tables.ts';
import { countStock, insertMovements, restateStock } from '../stock/ledger.ts';
import type { NewProduct, ProductPatch } from './schemas.ts';
import { products, type ProductRow } from './tables.ts';

export function assertDilutionAllowed(unit: ProductUnit, dilutionN: string | null): void {
  if (unit === 'each' && dilutionN !== null && dilutionN !== '0') {
    throw new Problem(422, 'dilution_not_allowed', `Unit each cannot be diluted 1:${dilutionN}.`);
  }
}

/** Refuses an amount that a phone queued before the product's unit was changed. */
export function assertExpectedUnit(product: ProductRow, unit: ProductUnit = product.unit): void {
  if (unit !== product.unit) {
    throw new Problem(
      409,
      'unit_changed',
      `Product ${product.id} is in ${product.unit}, not ${unit}.`,
    );
  }
}

/** Changes the unit together with the amounts in it, whatever the times of their last edits. */
async function changeUnit(write: Write, product: ProductRow, patch: ProductPatch): Promise<void> {
  const { unit, containerSize, qtyOnHand, reorderLevel } = patch;
  if (product.isUnitLocked) {
    throw new Problem(409, 'unit_locked', `A recipe or job has used product ${product.id}.`);
  }
  if (!containerSize || !qtyOnHand || !reorderLevel) {
    const detail = 'Changing unit requires containerSize, qtyOnHand and reorderLevel.';
    throw new Problem(422, 'quantities_required', detail);
  }
  await updateRecord(write, products, product.id, { unit, containerSize, reorderLevel });
  await restateStock(write, product, qtyOnHand);
}

/** Fixes the unit of products whose amounts a recipe or a job now holds. */
export async function lockProductUnits(write: Write, productIds: string[]): Promise<void> {
  if (productIds.length === 0) return;
  const isUnlocked = sql`${isAnyOf(products.id, productIds)} and not ${products.isUnitLocked}`;
  await updateRecords(write, products, isUnlocked, { isUnitLocked: true });
}

export async function createProduct(context: ShopContext, input: NewProduct): Promise<ProductRow> {
  assertDilutionAllowed(input.unit, input.defaultDilutionN);
  return createRow(context, products, async (write) => {
    const identityKey = getProductIdentityKey(input);
    const id = await insertRecord(write, products, { ...input, identityKey });
    if (!new Big(input.qtyOnHand).eq(0)) {
      await insertMovements(write, [{ productId: id, delta: input.qtyOnHand, reason: 'adjust' }]);
    }
    await recordActivity(write, { type: 'product.created', recordId: id, label: input.name });
    return id;
  });
}

export function updateProduct(
  context: ShopContext,
  id: string,
  patch: ProductPatch,
): Promise<ProductRow> {
  return editRow(context, products, id, async (write, product) => {
    const { qtyOnHand: countedQty, ...fields } = patch;
    const changes = selectLatestEdits(product.fieldEditedAt, fields, write.editedAt);
    const edited = { ...product, ...changes };
    const identityKey = getProductIdentityKey(edited);
    await updateRecord(write, products, id, { ...changes, identityKey });
    if (edited.unit !== product.unit) await changeUnit(write, product, patch);
    else if (countedQty !== undefined) await countStock(write, product, { countedQty });
    assertDilutionAllowed(edited.unit, edited.defaultDilutionN);
    await recordActivity(write, { type: 'product.updated', recordId: id, label: edited.name });
  });
}

export async function archiveProduct(context: ShopContext, id: string): Promise<void> {
  await editRow(context, products, id, async (write, product) => {
    if (product.archivedAt) return;
    const usesProduct = sql`${services.recipeLines} @> ${JSON.stringify([{ productId: id }])}`;
    const usingServices = await selectRows(write, services, {
      where: and(isNull(services.archivedAt), usesProduct),
      orderBy: [services.name],
    });
    if (usingServices.length > 0) {
      throw new Problem(409, 'product_in_use', `Product ${id} is in a service's recipe.`, {
        serviceNames: usingServices.map((service) => service.name),
      });
    }
    await updateRecord(write, products, id, { archivedAt: write.editedAt });
    await recordActivity(write, { type: 'product.deleted', recordId: id, label: product.name });
  });
}
