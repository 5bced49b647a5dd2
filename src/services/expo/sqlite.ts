import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sqlite, SqliteValue } from '../types';

const DATABASE_NAME = 'mekiki.db';

async function queryRows(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqliteValue[],
): Promise<SqliteValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // finalizeAsync repeats a failed statement's error in a less specific form, which would replace the original.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export const expoSqlite: Sqlite = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters) => queryRows(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  remove: () => deleteDatabaseAsync(DATABASE_NAME),
};
