import { useCallback } from 'react';
import type { WriteContext } from '../db/database';
import { useRuntime } from '../providers/RuntimeContext';

/** Binds a repository function to the database. Each call runs in one transaction and rejects on failure. */
export function useDatabaseWrite<Parameters extends unknown[], Result>(
  operation: (context: WriteContext, ...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  const { database } = useRuntime();
  return useCallback(
    (...parameters) => database.write((context) => operation(context, ...parameters)),
    [database, operation],
  );
}
