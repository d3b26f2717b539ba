import { getTableColumns, sql } from 'drizzle-orm';
import type {
  AnySQLiteInsert,
  SQLiteInsertOnConflictDoUpdateConfig,
  SQLiteTable,
} from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

/**
 * Inserts any number of rows through one JSON parameter. Drizzle's `values()` builds and binds a
 * parameter per value, which dominates the time of an import or a first sync.
 */
export async function insertRows<Table extends SQLiteTable>(
  { orm }: Transaction,
  table: Table,
  rows: Partial<Table['$inferInsert']>[],
  conflictUpdate?: SQLiteInsertOnConflictDoUpdateConfig<AnySQLiteInsert>,
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([name, column]) => {
      const value = row[name] === undefined ? (column.default ?? null) : row[name];
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const selection = sql.raw(columns.map((_column, index) => `tuple ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as a join condition.
  const statement = orm.insert<SQLiteTable>(table)
    .select(sql`with tuples as materialized (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
      select ${selection} from tuples where true`);
  await (conflictUpdate ? statement.onConflictDoUpdate(conflictUpdate) : statement);
}
