import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Selects a whole row of `table` as one JSON value. The driver spends time on every column of
 * every result, which for a single row is more than parsing the JSON takes.
 */
export function selectAsJson<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const columns = Object.entries(getTableColumns(table));
  // As a JSON number, a decimal would lose digits.
  const values = columns.map(([, column]) =>
    column.getSQLType() === 'numeric' ? sql`${column}::text` : column,
  );
  return sql`json_build_array(${sql.join(values, sql`, `)})`.mapWith((cells: unknown[]) => {
    const row: Record<string, unknown> = {};
    for (const [index, [field, column]] of columns.entries()) {
      row[field] = cells[index] === null ? null : column.mapFromDriverValue(cells[index]);
    }
    return row;
  });
}
