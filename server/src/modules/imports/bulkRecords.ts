import { getTableColumns, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Write } from '../../context.ts';
import type { FieldEditTimes } from '../../db/fieldEdits.ts';
import type { RecordTable, Row } from '../../db/records.ts';
import { sendStatement } from '../../db/transaction.ts';

type Field<Table extends RecordTable> = keyof Row<Table> & string;

function joinList(chunks: SQLChunk[]): SQL {
  return sql.join(chunks, sql`, `);
}

/** Returns `records` as a row source named `source`, bound as one array parameter per column. */
function createRowSource(
  table: RecordTable,
  fields: readonly string[],
  records: Record<string, unknown>[],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field === 'id' || fields.includes(field),
  );
  const arrays = columns.map(([field, column]) => {
    const values = records.map((record) => record[field]);
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  const names = columns.map(([field]) => sql.identifier(field));
  return sql`unnest(${joinList(arrays)}) as source (${joinList(names)})`;
}

function listColumns(fields: readonly string[]): SQL {
  return joinList(fields.map((field) => sql.identifier(toSnakeCase(field))));
}

function listSourceValues(fields: readonly string[]): SQL {
  return joinList(fields.map((field) => sql`source.${sql.identifier(field)}`));
}

/** Inserts the `fields` of `records` in one statement, stamped for sync. */
export async function bulkInsertRecords<Table extends RecordTable, Key extends Field<Table>>(
  write: Write,
  table: Table,
  fields: readonly Key[],
  records: (Pick<Row<Table>, Key> & { id: string })[],
): Promise<void> {
  if (records.length === 0) return;
  const { shop, changeSeq, editedAt } = write;
  const statement = sql`
    insert into ${table} (shop_id, change_seq, created_at, updated_at, id, ${listColumns(fields)})
    select ${shop.id}, ${changeSeq}, ${editedAt}, ${editedAt}, source.id, ${listSourceValues(fields)}
    from ${createRowSource(table, fields, records)}`;
  await sendStatement(write.db, () => write.db.execute(statement).execute());
}

/** Dates each field of `changedValues`, so that an older edit that arrives later does not win. */
export function createEditTimes(changedValues: object, editedAt: string): FieldEditTimes {
  return Object.fromEntries(Object.keys(changedValues).map((field) => [field, editedAt]));
}

/**
 * Overwrites the `fields` of `records` in one statement, stamped for sync. A record's
 * `fieldEditedAt` is merged into the stored one.
 */
export async function bulkUpdateRecords<Table extends RecordTable, Key extends Field<Table>>(
  write: Write,
  table: Table,
  fields: readonly Key[],
  records: (Pick<Row<Table>, Key> & { id: string; fieldEditedAt: FieldEditTimes })[],
): Promise<void> {
  if (records.length === 0) return;
  const statement = sql`
    update ${table}
    set (change_seq, updated_at, ${listColumns(fields)}) =
        (${write.changeSeq}, ${write.getNow().toISOString()}, ${listSourceValues(fields)}),
      field_edited_at = field_edited_at || source."fieldEditedAt"
    from ${createRowSource(table, ['fieldEditedAt', ...fields], records)}
    where ${table.shopId} = ${write.shop.id} and ${table.id} = source.id`;
  await sendStatement(write.db, () => write.db.execute(statement).execute());
}
