import { getTableName, inArray, or, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import type { ShopContext, Write } from '../../context.ts';
import {
  getRow,
  insertRecord,
  isAnyOf,
  selectRows,
  type NewRecord,
  type RecordTable,
  type Row,
} from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { recordActivity } from '../activity/service.ts';
import { lockProductUnits } from '../products/service.ts';
import { products } from '../products/tables.ts';
import { services } from '../services/tables.ts';
import { sops } from '../sops/tables.ts';
import { KIT_PRODUCTS } from './kitProducts.ts';
import { buildProduct, buildService, buildSop } from './kitRecords.ts';
import { KIT_SERVICES } from './kitServices.ts';
import { KIT_SOPS } from './kitSops.ts';

interface KitSection<Table extends RecordTable, Item> {
  table: Table;
  nameColumn: AnyPgColumn;
  items: Item[];
  getName: (itemOrRow: Item | Row<Table>) => string;
  buildRecord: (item: Item) => NewRecord<Table>;
}

/** A kit item has the same id on every request, so it is still recognized after a rename. */
function deriveKitId(write: Write, table: RecordTable, name: string): string {
  return hash('sha256', [write.shop.id, getTableName(table), name].join('/')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

/** Inserts the items that the shop lacks. Returns the shop's record for every item. */
async function addMissingItems<Table extends RecordTable, Item>(
  write: Write,
  { table, nameColumn, items, getName, buildRecord }: KitSection<Table, Item>,
): Promise<{ rowsByItem: Map<Item, Row<Table>>; addedRows: Row<Table>[] }> {
  const kitIds = items.map((item) => deriveKitId(write, table, getName(item)));
  const kitNames = items.map((item) => getName(item).toLowerCase());
  const rows = await selectRows(write, table, {
    where: or(isAnyOf(table.id, kitIds), inArray(sql`lower(${nameColumn} collate "C")`, kitNames)),
  });
  const activeRows = rows.filter((row) => row.archivedAt === null);
  const rowsByItem = new Map<Item, Row<Table>>();
  const addedRows: Row<Table>[] = [];
  for (const item of items) {
    const name = getName(item);
    const kitId = deriveKitId(write, table, name);
    let itemRow = activeRows.find(
      (row) => row.id === kitId || getName(row).toLowerCase() === name.toLowerCase(),
    );
    if (!itemRow) {
      const id = rows.some((row) => row.id === kitId) ? write.createId() : kitId;
      await insertRecord(write, table, { ...buildRecord(item), id });
      itemRow = await getRow(write, table, id);
      addedRows.push(itemRow);
    }
    rowsByItem.set(item, itemRow);
  }
  return { rowsByItem, addedRows };
}

/** Adds the kit's products, SOPs and services. Records that the shop has are used, not changed. */
export async function addStarterKit(context: ShopContext): Promise<void> {
  await writeShop(context, async (write) => {
    const kitProducts = await addMissingItems(write, {
      table: products,
      nameColumn: products.name,
      items: Object.values(KIT_PRODUCTS),
      getName: (product) => product.name,
      buildRecord: (item) => buildProduct(write.shop, item),
    });
    const kitSops = await addMissingItems(write, {
      table: sops,
      nameColumn: sops.title,
      items: Object.values(KIT_SOPS),
      getName: (sop) => sop.title,
      buildRecord: (item) => buildSop(write, item),
    });
    const links = { products: kitProducts.rowsByItem, sops: kitSops.rowsByItem };
    const kitServices = await addMissingItems(write, {
      table: services,
      nameColumn: services.name,
      items: KIT_SERVICES,
      getName: (service) => service.name,
      buildRecord: (item) => buildService(write, item, links),
    });

    const recipeLines = kitServices.addedRows.flatMap((service) => service.recipeLines);
    const usedProductIds = recipeLines.map((line) => line.productId);
    await lockProductUnits(write, usedProductIds);
    const { id: recordId, name: label } = write.shop;
    if ([kitProducts, kitSops, kitServices].some(({ addedRows }) => addedRows.length > 0)) {
      await recordActivity(write, { type: 'shop.starter_kit_added', recordId, label });
    }
    return recordId;
  });
}
