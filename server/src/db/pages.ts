import { and, asc, desc, isNull, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ShopScope } from '../context.ts';
import { decodeCursor, encodeCursor } from '../http/cursor.ts';
import type { PageQuery } from '../http/inputSchemas.ts';
import { selectRows, type RecordTable, type Row, type ShopTable } from './records.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const positionSchema = z.tuple([z.iso.datetime(), z.guid()]);

async function selectPage<Table extends ShopTable>(
  scope: ShopScope,
  table: Table,
  query: PageQuery,
  order: { field: string; column: AnyPgColumn; isDescending: boolean },
  where: SQL | undefined,
): Promise<Page<Row<Table>>> {
  const position = query.cursor ? decodeCursor(query.cursor, positionSchema) : null;
  const comparison = order.isDescending ? sql`<` : sql`>`;
  const sortBy = order.isDescending ? desc : asc;
  const rows = await selectRows(scope, table, {
    where: and(
      where,
      position
        ? sql`(${order.column}, ${table.id}) ${comparison} (${position[0]}, ${position[1]})`
        : undefined,
    ),
    orderBy: [sortBy(order.column), sortBy(table.id)],
    limit: query.limit + 1,
  });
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
  return selectPage(scope, table, query, order, and(isNull(table.archivedAt), where));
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
