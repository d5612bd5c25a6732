import Big from 'big.js';
import { drainBatches } from '../../../batches.ts';
import type { Write } from '../../../context.ts';
import { PRODUCT_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { newProductSchema } from '../../products/schemas.ts';
import { products } from '../../products/tables.ts';
import { insertMovements } from '../../stock/ledger.ts';
import { bulkInsertRecords } from '../bulkRecords.ts';
import type { ProductValues } from './columns.ts';
import { createImportMovement } from './stockUpdates.ts';

export interface ProductInsert {
  id: string;
  values: Partial<ProductValues>;
}

const INSERTED_FIELDS = [...PRODUCT_IMPORT_FIELDS, 'identityKey'] as const;

/** Empties `inserts`. */
export async function insertProducts(write: Write, inserts: ProductInsert[]): Promise<void> {
  for await (const batch of drainBatches(inserts)) {
    const records = batch.map(({ id, values }) => {
      const product = newProductSchema.parse(values);
      return { identityKey: getProductIdentityKey(product), ...product, id };
    });
    await bulkInsertRecords(write, products, INSERTED_FIELDS, records);
    const movements = records.flatMap((record) =>
      createImportMovement(record, new Big(record.qtyOnHand)),
    );
    await insertMovements(write, movements);
  }
}
