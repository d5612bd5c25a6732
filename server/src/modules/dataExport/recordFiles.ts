import { getTableName, gt } from 'drizzle-orm';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ShopScope } from '../../context.ts';
import { selectRows, type ShopTable } from '../../db/records.ts';
import { shopSchema } from '../shops/schemas.ts';
import { loadMembers } from '../team/loadMembers.ts';
import { memberSchema } from '../team/schemas.ts';
import { memberships } from '../team/tables.ts';
import { EXPORTED_TABLES } from './exportedTables.ts';

const PAGE_ROW_COUNT = 500;
const SYNC_FIELDS = new Set(['changeSeq', 'fieldEditedAt']);

function formatJson(value: unknown): string {
  return JSON.stringify(value, (key, field) => (SYNC_FIELDS.has(key) ? undefined : field), 2);
}

/** Yields the table as one JSON array, a page at a time, so that memory does not grow with it. */
async function* generateTableJson(scope: ShopScope, table: ShopTable): AsyncGenerator<string> {
  let lastId: unknown;
  yield '[';
  while (true) {
    const rows = await selectRows(scope, table, {
      where: lastId ? gt(table.id, lastId) : undefined,
      orderBy: [table.id],
      limit: PAGE_ROW_COUNT,
    });
    if (rows.length === 0) break;
    yield (lastId ? ',\n' : '\n') + rows.map(formatJson).join(',\n');
    lastId = rows.at(-1)?.id;
  }
  yield '\n]\n';
}

/** Writes one JSON file per kind of record, archived records included. */
export async function writeRecordFiles(scope: ShopScope, outputDirectory: string): Promise<void> {
  const getPath = (name: string): string => path.join(outputDirectory, `${name}.json`);
  const userIds = (await selectRows(scope, memberships)).map((membership) => membership.id);
  const members = await loadMembers(scope, userIds);
  await writeFile(getPath('shop'), formatJson(shopSchema.parse(scope.shop)));
  await writeFile(getPath('memberships'), formatJson(memberSchema.array().parse(members)));
  for (const table of EXPORTED_TABLES) {
    await writeFile(getPath(getTableName(table)), generateTableJson(scope, table));
  }
}
