import Big from 'big.js';
import type { ShopContext } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, updateRecord } from '../../db/records.ts';
import { createRow } from '../../db/writeShop.ts';
import type { ActivityType } from '../../domain/activity.ts';
import { recordActivity } from '../activity/service.ts';
import { assertExpectedUnit } from '../products/service.ts';
import { products } from '../products/tables.ts';
import { changeStock, countStock } from './ledger.ts';
import type { NewStockMovement } from './schemas.ts';
import { stockMovements, type StockMovementRow } from './tables.ts';

function getActivityType(input: NewStockMovement): ActivityType {
  if (input.reason === 'restock') return 'product.restocked';
  return input.countedQty === undefined ? 'product.adjusted' : 'product.counted';
}

export function createStockMovement(
  context: ShopContext,
  input: NewStockMovement,
): Promise<StockMovementRow> {
  return createRow(context, stockMovements, async (write) => {
    const { id = write.createId(), productId, reason } = input;
    const product = await getRow(write, products, productId);
    assertExpectedUnit(product, input.unit);
    if (input.reason === 'adjust' && input.countedQty !== undefined) {
      await countStock(write, product, { id, countedQty: input.countedQty });
    } else if (input.delta !== undefined) {
      const change = { productId, onHandDelta: new Big(input.delta), reservedDelta: new Big(0) };
      await changeStock(write, [change], { id, reason });
    }
    if (input.reason === 'restock' && input.costPerContainer !== undefined) {
      const patch = { costPerContainer: input.costPerContainer };
      const changes = selectLatestEdits(product.fieldEditedAt, patch, write.editedAt);
      await updateRecord(write, products, productId, changes);
    }
    const type = getActivityType(input);
    await recordActivity(write, { type, recordId: productId, label: product.name });
    return id;
  });
}
