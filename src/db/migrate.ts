import type { SqliteConnection } from '../services/types';
import { AppError } from '../utils/AppError';
import { runInTransaction } from './database';
import migrationBundle from './migrations/migrations';

const MIGRATIONS: string[] = Object.values(migrationBundle.migrations);

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  if (appliedCount > MIGRATIONS.length) {
    throw new AppError(
      `Database user_version ${appliedCount} exceeds the supported version ${MIGRATIONS.length}`,
      'errors.newerDatabase',
    );
  }
  if (appliedCount === MIGRATIONS.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(appliedCount)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
