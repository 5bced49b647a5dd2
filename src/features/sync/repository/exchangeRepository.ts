import { eq } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { installations, serverConnections } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { applyChanges } from './applyChanges';
import { clearOutboxEntries, type OutboxEntry } from './outboxRepository';

export interface ExchangeState {
  deviceId: string;
  cursor: string | null;
  clockOffsetMs: number;
}

export async function getExchangeState(db: Executor): Promise<ExchangeState> {
  const { deviceId, cursor } = serverConnections;
  const state = await db
    .select({ deviceId, cursor, clockOffsetMs: installations.clockOffsetMs })
    .from(serverConnections)
    .crossJoin(installations)
    .get();
  if (!state) throw new Error('Table server_connections has no row; pair before exchanging changes');
  return state;
}

/** Stores one response: clears the `pushedEntries`, applies the page and advances the cursor of `deviceId`. */
export async function storePage(
  context: WriteContext,
  deviceId: string,
  pushedEntries: OutboxEntry[],
  page: { changes: Change[]; cursor: string },
): Promise<void> {
  const updatedRows = await context.db
    .update(serverConnections)
    .set({ cursor: page.cursor })
    .where(eq(serverConnections.deviceId, deviceId))
    .returning({ deviceId: serverConnections.deviceId });
  if (updatedRows.length === 0) throw new Error(`The connection of deviceId ${deviceId} was replaced`);
  await clearOutboxEntries(context.db, pushedEntries);
  await applyChanges(context, page.changes);
}
