import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from './database';

/**
 * Inserts any number of complete rows with one statement and one JSON parameter, which costs a single call
 * into native code. A row whose key exists is skipped unless `conflictClause` says otherwise.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
  conflictClause: SQL = sql`ON CONFLICT DO NOTHING`,
): Promise<void> {
  if (rows.length === 0) return;
  // Objects rather than entries: transpiled array destructuring would allocate an iterator for every value.
  const columns = Object.entries(getTableColumns(table as SQLiteTable)).map(([key, column]) => ({
    key,
    column,
  }));
  const valueRows = rows.map((row: Record<string, unknown>) =>
    columns.map(({ key, column }) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const selection = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));
  const columnNames = sql.raw(columns.map(({ key }) => `"${toSnakeCase(key)}"`).join(', '));
  // `WHERE true` keeps SQLite from parsing ON CONFLICT as a join constraint.
  await db.run(
    sql`INSERT INTO ${table} (${columnNames}) SELECT ${selection} FROM json_each(${JSON.stringify(valueRows)}) WHERE true ${conflictClause}`,
  );
}
