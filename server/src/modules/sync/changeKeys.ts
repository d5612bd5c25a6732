import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ShopContext } from '../../context.ts';
import type { ShopTable } from '../../db/records.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { clients } from '../clients/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { getJobVisibility } from '../jobs/access.ts';
import { jobs } from '../jobs/tables.ts';
import { products } from '../products/tables.ts';
import { services } from '../services/tables.ts';
import { sops } from '../sops/tables.ts';
import { memberships } from '../team/tables.ts';
import { vehicles } from '../vehicles/tables.ts';
import { tombstones } from './tables.ts';

/** A changed row. Changes are ordered by `seq`, then `id`, then `source`. */
export type ChangeKey = { seq: number; id: string; source: string };

/** After all of `seq`, or inside it after the row that `last` names. */
export interface ChangePosition {
  seq: number;
  last?: { id: string; source: string };
}

interface ChangeSource {
  name: string;
  table: ShopTable & { changeSeq: AnyPgColumn };
  permission: Permission;
  where?: SQL;
}

function getVisibleSources(context: ShopContext): ChangeSource[] {
  const sources: ChangeSource[] = [
    { name: 'members', table: memberships, permission: 'shop:read' },
    { name: 'products', table: products, permission: 'product:read' },
    { name: 'sops', table: sops, permission: 'sop:read' },
    { name: 'services', table: services, permission: 'service:manage' },
    { name: 'clients', table: clients, permission: 'client:manage' },
    { name: 'vehicles', table: vehicles, permission: 'client:manage' },
    { name: 'estimates', table: estimates, permission: 'estimate:manage' },
    { name: 'jobs', table: jobs, permission: 'job:work', where: getJobVisibility(context) },
  ];
  // Managers see every job, so a reassignment removes nothing from their phones.
  if (!hasPermission(context.role, 'job:manage')) {
    const where = eq(tombstones.userId, context.userId);
    sources.push({ name: 'tombstones', table: tombstones, permission: 'job:work', where });
  }
  return sources.filter((source) => hasPermission(context.role, source.permission));
}

function selectSourceKeys(context: ShopContext, source: ChangeSource, after: ChangePosition): SQL {
  const { table, name } = source;
  const isAfter = after.last
    ? sql`(${table.changeSeq}, ${table.id}, ${name}::text) > (${after.seq}, ${after.last.id}, ${after.last.source})`
    : sql`${table.changeSeq} > ${after.seq}`;
  return sql`
    select ${table.changeSeq} as seq, ${table.id} as id, ${name}::text as source from ${table}
    where ${and(eq(table.shopId, context.shop.id), isAfter, source.where)}`;
}

/** Returns the first `limit` changes after `position` that the user's role may see. */
export async function selectChangeKeys(
  context: ShopContext,
  position: ChangePosition,
  limit: number,
): Promise<ChangeKey[]> {
  const sourceQueries = getVisibleSources(context).map(
    (source) =>
      sql`(${selectSourceKeys(context, source, position)} order by seq, id limit ${limit})`,
  );
  const result = await context.db.execute<ChangeKey>(sql`
    select seq::float8, id, source from (${sql.join(sourceQueries, sql` union all `)}) as changes
    order by changes.seq, id, source limit ${limit}`);
  return result.rows;
}

export async function countVisibleRecords(context: ShopContext): Promise<number> {
  const sourceQueries = getVisibleSources(context).map((source) =>
    selectSourceKeys(context, source, { seq: 0 }),
  );
  const result = await context.db.execute<{ count: number }>(
    sql`select count(*)::int from (${sql.join(sourceQueries, sql` union all `)}) as changes`,
  );
  return result.rows[0]?.count ?? 0;
}
