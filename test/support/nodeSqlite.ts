import { rm } from 'node:fs/promises';
import BetterSqlite3 from 'better-sqlite3';
import type { Sqlite, SqliteValue } from '../../src/services/types';

/** Real SQLite in the file at `filePath`, behind the interface that expo-sqlite has on a phone. */
export function createNodeSqlite(filePath: string): Sqlite {
  return {
    async open() {
      const database = new BetterSqlite3(filePath);
      return {
        async execute(sql) {
          database.exec(sql);
        },
        async query(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.raw().all(parameters) as SqliteValue[][];
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
    async remove() {
      for (const suffix of ['', '-wal', '-shm']) await rm(filePath + suffix, { force: true });
    },
  };
}
