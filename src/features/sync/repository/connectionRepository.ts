import { isNotNull, isNull } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { installations, serverConnections, shops } from '../../../db/schema';

export type ServerConnection = typeof serverConnections.$inferSelect;

export function findConnection(db: Executor): Promise<ServerConnection | undefined> {
  return db.select().from(serverConnections).get();
}

export async function findShopId(db: Executor): Promise<string | undefined> {
  return (await db.select({ id: shops.id }).from(shops).get())?.id;
}

/** Replaces the connection. An onboarded device takes its role at once; another, after its first download. */
export async function saveConnection(
  { db }: WriteContext,
  connection: typeof serverConnections.$inferInsert,
): Promise<void> {
  await db.delete(serverConnections);
  await db.insert(serverConnections).values(connection);
  await db
    .update(installations)
    .set({ deviceRole: connection.role })
    .where(isNotNull(installations.deviceRole));
}

export async function saveAddress({ db }: WriteContext, address: string): Promise<void> {
  await db.update(serverConnections).set({ address });
}

/** Also ends onboarding on a device that joined a shop. */
export async function recordCompletedSync(
  { db }: WriteContext,
  { role, lastSyncedAt }: Pick<ServerConnection, 'role' | 'lastSyncedAt'>,
): Promise<void> {
  await db.update(serverConnections).set({ lastSyncedAt });
  await db.update(installations).set({ deviceRole: role }).where(isNull(installations.deviceRole));
}
