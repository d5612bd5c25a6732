import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import type { Database } from './client.ts';

/** Bounds the memory, here and in PostgreSQL, that unusual combinations of columns can take. */
const MAX_STATEMENT_COUNT = 200;
/** PostgreSQL does not keep a statement with this name. */
const UNNAMED = '';

const statementsByDatabase = new WeakMap<Database, Map<string, unknown>>();

/**
 * Returns the prepared statement that `key` identifies, building it on first use. Building a
 * query costs several times more than running it, so the queries of every request come from here.
 */
export function getStatement<Statement>(
  db: Database,
  key: string,
  buildQuery: () => { prepare(name: string): Statement },
): Statement {
  const statements = statementsByDatabase.get(db) ?? new Map<string, unknown>();
  statementsByDatabase.set(db, statements);
  if (!statements.has(key)) {
    if (statements.size >= MAX_STATEMENT_COUNT) return buildQuery().prepare(UNNAMED);
    statements.set(key, buildQuery().prepare(hash('sha1', key)));
  }
  return statements.get(key) as Statement;
}

/** Returns the defined fields of `values` that are columns of `table`, as the driver takes them. */
export function toParameters(table: PgTable, values: object): Record<string, unknown> {
  const columns = getTableColumns(table);
  const parameters: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(values)) {
    const column = columns[field];
    if (column && value !== undefined) {
      parameters[field] = value === null ? null : column.mapToDriverValue(value);
    }
  }
  return parameters;
}

export function toPlaceholders(parameters: Record<string, unknown>): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(parameters).map((field) => [field, sql`${sql.placeholder(field)}`]),
  );
}
