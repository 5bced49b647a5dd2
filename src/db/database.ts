import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Clock, SqliteConnection, SqliteValue } from '../services/types';

/** Builds and runs queries. Repository functions that only read take this. */
export type Executor = SqliteRemoteDatabase;

/** One open SQLite transaction. Repository functions that write take this. */
export interface WriteContext {
  db: Executor;
  /** The start of the transaction. */
  now: Date;
  generateId: () => string;
}

export interface Database {
  /** Queues each statement behind open transactions, so using it inside `write` deadlocks. */
  reader: Executor;
  /** Runs `operation` in one transaction, and rolls back if it throws. */
  write: <Result>(operation: (context: WriteContext) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

function createExecutor(query: SqliteConnection['query']): Executor {
  return drizzle(
    async (sql, parameters: SqliteValue[], method) => {
      const rows = await query(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the failure of a second ROLLBACK must not hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serializes every statement and transaction on `connection` through one queue. */
export function createDatabase(
  connection: SqliteConnection,
  clock: Clock,
  generateId: () => string,
): Database {
  const listeners = new Set<() => void>();
  const transactionExecutor = createExecutor(connection.query);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    reader: createExecutor((sql, parameters) => enqueueTask(() => connection.query(sql, parameters))),
    async write(operation) {
      const result = await enqueueTask(() =>
        runInTransaction(connection, () =>
          operation({ db: transactionExecutor, now: clock.now(), generateId }),
        ),
      );
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(connection.close),
  };
}
