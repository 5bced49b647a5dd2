/**
 * The `updatedAt` of each field of a record. `default` is the creation timestamp and applies to every field
 * without its own entry. A timestamp is `<13-digit epoch ms>-<device id prefix>`, so string order is merge order.
 */
export type FieldTimestamps = { default: string } & Record<string, string>;

const EPOCH_MS_LENGTH = 13;
const DEVICE_PREFIX_LENGTH = 8;

export function formatTimestamp(epochMs: number, installationId: string): string {
  return `${String(epochMs).padStart(EPOCH_MS_LENGTH, '0')}-${installationId.slice(0, DEVICE_PREFIX_LENGTH)}`;
}

export function getTimestampMs(timestamp: string): number {
  return Number(timestamp.slice(0, EPOCH_MS_LENGTH));
}

export function getNewestTimestampMs(timestamps: FieldTimestamps): number {
  return Math.max(...Object.values(timestamps).map(getTimestampMs));
}
