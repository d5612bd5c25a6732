import { and, asc, desc, getTableName, isNull, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ShopScope } from '../context.ts';
import { decodeCursor, encodeCursor } from '../http/cursor.ts';
import type { PageQuery } from '../http/inputSchemas.ts';
import { isInShop, type RecordTable, type Row, type ShopTable } from './records.ts';
import { getStatement } from './statements.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageOrder {
  field: string;
  column: AnyPgColumn;
  isDescending: boolean;
}

const positionSchema = z.tuple([z.iso.datetime(), z.guid()]);

/** Matches the rows after the statement's `instant` and `id` parameters. */
function isAfterPosition(table: ShopTable, { column, isDescending }: PageOrder): SQL {
  const position = sql`(${sql.placeholder('instant')}, ${sql.placeholder('id')})`;
  return sql`(${column}, ${table.id}) ${isDescending ? sql`<` : sql`>`} ${position}`;
}

async function selectPage<Table extends ShopTable>(
  { db, shop }: ShopScope,
  table: Table & { archivedAt?: AnyPgColumn },
  query: PageQuery,
  order: PageOrder,
  where: SQL | undefined,
): Promise<Page<Row<Table>>> {
  const [instant, id] = query.cursor ? decodeCursor(query.cursor, positionSchema) : [];
  const source: ShopTable = table;
  const sortBy = order.isDescending ? desc : asc;
  const buildQuery = () =>
    db
      .select()
      .from(source)
      .where(
        and(
          isInShop(table),
          table.archivedAt && isNull(table.archivedAt),
          id ? isAfterPosition(table, order) : undefined,
          where,
        ),
      )
      .orderBy(sortBy(order.column), sortBy(table.id))
      .limit(sql.placeholder('limit'));
  const key = `select ${id ? 'next' : 'first'} page of ${getTableName(table)} by ${order.field}`;
  // `where` holds its own values, so a statement with it cannot be reused.
  const statement = where ? buildQuery() : getStatement(db, key, buildQuery);
  const parameters = { shopId: shop.id, instant, id, limit: query.limit + 1 };
  const rows: Row<Table>[] = await statement.execute(parameters);
  const lastItem = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit),
    nextCursor: lastItem ? encodeCursor([lastItem[order.field], lastItem.id]) : null,
  };
}

/** Lists the records that are not archived, oldest first. */
export function listRecords<Table extends RecordTable>(
  scope: ShopScope,
  table: Table,
  query: PageQuery,
  where?: SQL,
): Promise<Page<Row<Table>>> {
  const order = { field: 'createdAt', column: table.createdAt, isDescending: false };
  return selectPage(scope, table, query, order, where);
}

/** Lists the entries of an append-only table, newest first. */
export function listLogEntries<Table extends ShopTable & { at: AnyPgColumn }>(
  scope: ShopScope,
  table: Table,
  query: PageQuery,
  where?: SQL,
): Promise<Page<Row<Table>>> {
  const order = { field: 'at', column: table.at, isDescending: true };
  return selectPage(scope, table, query, order, where);
}
