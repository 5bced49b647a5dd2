/** An open, connected device syncs every 30 s, so this allows for several missed intervals. */
const RECENT_SYNC_MS = 2 * 60_000;

export function hasSyncedRecently(lastSyncAt: string | null, serverNowMs: number): boolean {
  return lastSyncAt !== null && serverNowMs - Date.parse(lastSyncAt) < RECENT_SYNC_MS;
}
