import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DeviceRole } from '../../src/constants/enums';
import { getTimestampMs } from '../../src/db/fieldTimestamps';
import { getChangeKey, type Change } from '../../src/features/sync/rules/change';
import { mergeRecord } from '../../src/features/sync/rules/mergeRecord';
import type { SyncRequest } from '../../src/services/api/types';
import { HttpError } from './HttpError';

const PAGE_SIZE = 2000;
const MAX_CLOCK_SKEW_MS = 300_000;
const PARENT_ONLY_ENTITIES = ['shop', 'void', 'ledgerCorrection'];

export interface FakeDevice {
  id: string;
  role: DeviceRole;
}

interface StoredChange {
  change: Change;
  sequence: number;
  /** The device that already holds exactly this content. */
  sourceDeviceId: string | null;
}

export function createRecordStore() {
  const storeId = randomUUID();
  const records = new Map<string, StoredChange>();
  let lastSequence = 0;

  function findRefusalCode(change: Change, device: FakeDevice, nowMs: number) {
    const stored = records.get(getChangeKey(change))?.change;
    if (device.role === 'child' && PARENT_ONLY_ENTITIES.includes(change.entity)) return 'parent_only';
    if (change.entity === 'purchase' && stored && !isDeepStrictEqual(stored.fields, change.fields))
      return 'purchase_immutable';
    const timestamps = Object.values(change.updatedAt ?? {}).map(getTimestampMs);
    return timestamps.some((epochMs) => epochMs > nowMs + MAX_CLOCK_SKEW_MS) ? 'future_timestamp' : null;
  }

  function assertAcceptable(changes: Change[], device: FakeDevice, nowMs: number) {
    const refusals = changes.flatMap((change) => {
      const code = findRefusalCode(change, device, nowMs);
      const record = records.get(getChangeKey(change))?.change ?? null;
      return code ? [{ entity: change.entity, id: change.id, code, message: code, record }] : [];
    });
    if (refusals.some(({ code }) => code !== 'future_timestamp'))
      throw new HttpError(409, 'conflicting_changes', refusals);
    if (refusals.length > 0) throw new HttpError(400, 'invalid_changes', refusals);
  }

  function storeChange(incoming: Change, device: FakeDevice) {
    const stored = records.get(getChangeKey(incoming))?.change;
    const change = stored && incoming.updatedAt ? mergeRecord(stored, incoming) : (stored ?? incoming);
    const isAsPushed = isDeepStrictEqual(change, incoming);
    if (change === stored && isAsPushed) return;
    records.set(getChangeKey(change), {
      change,
      sequence: ++lastSequence,
      sourceDeviceId: isAsPushed ? device.id : null,
    });
  }

  return {
    listChanges: () => [...records.values()].map(({ change }) => change),
    sync({ since, changes }: SyncRequest, device: FakeDevice, nowMs: number) {
      const [cursorStoreId, cursorSequence] = (since ?? `${storeId}:0`).split(':');
      if (cursorStoreId !== storeId) throw new HttpError(409, 'unknown_cursor');
      assertAcceptable(changes, device, nowMs);
      for (const change of changes) storeChange(change, device);
      const unsent = [...records.values()]
        .filter(
          ({ sequence, sourceDeviceId }) => sequence > Number(cursorSequence) && sourceDeviceId !== device.id,
        )
        .sort((first, second) => first.sequence - second.sequence);
      const page = unsent.slice(0, PAGE_SIZE);
      const remainingCount = unsent.length - page.length;
      return {
        changes: page.map(({ change }) => change),
        cursor: `${storeId}:${remainingCount > 0 ? page.at(-1)!.sequence : lastSequence}`,
        hasMore: remainingCount > 0,
        remainingCount,
      };
    },
  };
}
