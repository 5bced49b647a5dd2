import type { Services } from '../services/types';
import { createDatabase, type Executor } from './database';

/**
 * Runs `operation` in a read transaction on a second connection. In WAL mode it sees the database as of its
 * first query, and blocks neither reads nor writes on the main connection.
 */
export async function readSnapshot<Result>(
  { sqlite, clock, crypto }: Pick<Services, 'sqlite' | 'clock' | 'crypto'>,
  operation: (db: Executor) => Promise<Result>,
): Promise<Result> {
  const connection = await sqlite.open();
  try {
    await connection.execute('BEGIN DEFERRED');
    return await operation(createDatabase(connection, clock, crypto.generateId).reader);
  } finally {
    // Closing also ends the transaction.
    await connection.close();
  }
}
