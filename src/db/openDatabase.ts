import type { Services } from '../services/types';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/**
 * A negative `cache_size` is in KiB; the default of 2 MB is smaller than the indexes that searches revisit.
 * With the default `wal_autocheckpoint` of 1,000 pages, every page of a first sync would be written twice.
 */
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;
  PRAGMA recursive_triggers = ON;
`;

/** Opens and migrates the database. On failure the file is closed unchanged. */
export async function openDatabase(
  services: Pick<Services, 'sqlite' | 'clock' | 'crypto'>,
): Promise<Database> {
  const connection = await services.sqlite.open();
  try {
    await migrateDatabase(connection);
    await connection.execute(CONNECTION_SETTINGS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, services.clock, services.crypto.generateId);
}
