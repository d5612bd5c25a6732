import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ShopScope, Write } from '../context.ts';
import { Problem } from '../http/problem.ts';
import { selectAsJson } from './jsonRow.ts';
import type { RecordColumns, ShopColumns } from './shopTable.ts';
import { getStatement, toParameters, toPlaceholders } from './statements.ts';
import { sendStatement } from './transaction.ts';

export type ShopTable = PgTable & ShopColumns;
export type RecordTable = PgTable & RecordColumns;
export type Row<Table extends PgTable> = Table['$inferSelect'];

type StampedField = 'shopId' | 'id' | 'changeSeq' | 'createdAt' | 'updatedAt';
export type NewRecord<Table extends RecordTable> = Omit<Table['$inferInsert'], StampedField> & {
  id?: string;
};

/** Binds `ids` as one array parameter, so that their number is unlimited. */
export function isAnyOf(column: AnyPgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Matches the statement's `shopId` parameter. */
export function isInShop(table: ShopTable): SQL {
  return eq(table.shopId, sql.placeholder('shopId'));
}

/** Matches the statement's `shopId` and `id` parameters. */
function isRowInShop(table: ShopTable): SQL | undefined {
  return and(isInShop(table), eq(table.id, sql.placeholder('id')));
}

/** Selects the rows of `table` in the scope's shop. Archived records are included. */
export async function selectRows<Table extends ShopTable>(
  scope: ShopScope,
  table: Table,
  options: { where?: SQL; orderBy?: (SQL | AnyPgColumn)[]; limit?: number } = {},
): Promise<Row<Table>[]> {
  const source: ShopTable = table;
  const query = scope.db
    .select()
    .from(source)
    .where(and(eq(table.shopId, scope.shop.id), options.where))
    .orderBy(...(options.orderBy ?? []));
  return options.limit === undefined ? query : query.limit(options.limit);
}

/** Selects the shop's rows in which the id column `column` has one of `ids`. */
export async function selectRowsByColumn<Table extends ShopTable>(
  { db, shop }: ShopScope,
  table: Table,
  column: AnyPgColumn,
  ids: readonly string[],
  sortColumn: AnyPgColumn = table.id,
): Promise<Row<Table>[]> {
  if (ids.length === 0) return [];
  const source: ShopTable = table;
  const statement = getStatement(
    db,
    `select ${getTableName(table)} by any ${column.name} order ${sortColumn.name}`,
    () =>
      db
        .select()
        .from(source)
        .where(and(isInShop(table), sql`${column} = any(${sql.placeholder('ids')}::uuid[])`))
        .orderBy(sortColumn, table.id),
  );
  return statement.execute({ shopId: shop.id, ids });
}

export function selectRowsById<Table extends ShopTable>(
  scope: ShopScope,
  table: Table,
  ids: readonly string[],
): Promise<Row<Table>[]> {
  return selectRowsByColumn(scope, table, table.id, ids);
}

export function createNotFoundProblem(table: PgTable, id: string): Problem {
  return new Problem(404, 'not_found', `The shop has no ${getTableName(table)} row with id ${id}.`);
}

export async function getRow<Table extends ShopTable>(
  scope: ShopScope,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const { db, shop } = scope;
  const source: ShopTable = table;
  const statement = getStatement(db, `select ${getTableName(table)} by id`, () =>
    db
      .select({ row: selectAsJson(table) })
      .from(source)
      .where(isRowInShop(table)),
  );
  const [result] = await statement.execute({ shopId: shop.id, id });
  if (!result) throw createNotFoundProblem(table, id);
  return result.row;
}

/** Returns the rows with the given `ids` by id. Throws a 404 problem if any is not in the shop. */
export async function getRowMap<Table extends ShopTable>(
  scope: ShopScope,
  table: Table,
  ids: readonly string[],
): Promise<Map<string, Row<Table>>> {
  const rows = await selectRowsById(scope, table, ids);
  const rowsById = new Map(rows.map((row) => [String(row.id), row]));
  const missingId = ids.find((id) => !rowsById.has(id));
  if (missingId) throw createNotFoundProblem(table, missingId);
  return rowsById;
}

/** Inserts one row into a table of the shop. */
export async function insertRow<Table extends PgTable>(
  { db, shop }: ShopScope,
  table: Table,
  values: Omit<Table['$inferInsert'], 'shopId'>,
): Promise<void> {
  const target: PgTable = table;
  const parameters = toParameters(table, { ...values, shopId: shop.id });
  const key = `insert ${getTableName(table)} ${Object.keys(parameters).sort()}`;
  const statement = getStatement(db, key, () =>
    db.insert(target).values(toPlaceholders(parameters)),
  );
  await sendStatement(db, () => statement.execute(parameters));
}

/** Inserts a record, stamped for sync, and returns its id. */
export async function insertRecord<Table extends RecordTable>(
  write: Write,
  table: Table,
  values: NewRecord<Table>,
): Promise<string> {
  const { changeSeq, editedAt } = write;
  const id = values.id ?? write.createId();
  await insertRow<RecordTable>(write, table, {
    ...values,
    id,
    changeSeq,
    createdAt: editedAt,
    updatedAt: editedAt,
  });
  return id;
}

function getStamp(write: Write): { changeSeq: number; updatedAt: string } {
  return { changeSeq: write.changeSeq, updatedAt: write.getNow().toISOString() };
}

/** Updates the shop's records that match `where` and stamps them for sync. */
export async function updateRecords<Table extends RecordTable>(
  write: Write,
  table: Table,
  where: SQL,
  values: Partial<NewRecord<Table>> = {},
): Promise<void> {
  const target: RecordTable = table;
  await write.db
    .update(target)
    .set({ ...values, ...getStamp(write) })
    .where(and(eq(table.shopId, write.shop.id), where));
}

/** Updates one record and stamps it for sync. Without `values` it only stamps it. */
export async function updateRecord<Table extends RecordTable>(
  write: Write,
  table: Table,
  id: string,
  values: Partial<NewRecord<Table>> = {},
): Promise<void> {
  const { db, shop } = write;
  const target: RecordTable = table;
  const parameters = toParameters(table, { ...values, ...getStamp(write) });
  const key = `update ${getTableName(table)} ${Object.keys(parameters).sort()}`;
  const statement = getStatement(db, key, () =>
    db.update(target).set(toPlaceholders(parameters)).where(isRowInShop(table)),
  );
  await sendStatement(db, () => statement.execute({ ...parameters, shopId: shop.id, id }));
}

/** Gives an id to each child item, such as a step or a line, that came without one. */
export function withIds<Item extends { id?: string }>(
  scope: ShopScope,
  items: readonly Item[],
): (Item & { id: string })[] {
  return items.map((item) => ({ ...item, id: item.id ?? scope.createId() }));
}
