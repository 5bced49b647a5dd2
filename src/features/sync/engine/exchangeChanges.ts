import type { Database } from '../../../db/database';
import { ApiError } from '../../../services/api/ApiError';
import type { ShopApi } from '../../../services/api/shopApi';
import type { SyncResponse } from '../../../services/api/types';
import type { Clock } from '../../../services/types';
import { setClockOffset } from '../repository/clockRepository';
import { getExchangeState, storePage } from '../repository/exchangeRepository';
import {
  countPendingChanges,
  readPushBatch,
  restartSync,
  type PushBatch,
  type PushLimits,
} from '../repository/outboxRepository';
import { applyRefusals } from '../repository/refusalRepository';
import { getHttpStatus, isSyncTimeout } from './syncErrors';

interface ExchangeOptions {
  database: Database;
  clock: Clock;
  api: Pick<ShopApi, 'sync'>;
  /** Called only when the exchange needs more than one request. */
  onProgress: (progress: { doneCount: number; totalCount: number }) => void;
  onClockWrong: () => void;
}

interface AcceptedPush {
  batch: PushBatch;
  page: SyncResponse;
  clockOffsetMs: number;
}

interface FailedPush {
  batch: PushBatch;
  error: unknown;
}

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a push stays under the server's limit of 8 MB. */
const DEFAULT_LIMITS: PushLimits = { changeCount: 2000, jsonLength: 2_000_000 };
const EMPTY_BATCH: PushBatch = { entries: [], changes: [] };
/** A smaller difference from the stored offset is attributed to latency, and causes no write. */
const CLOCK_OFFSET_TOLERANCE_MS = 2000;
/** A push up to this JSON length is not split after a timeout, because its size is not the cause. */
const MIN_SPLIT_JSON_LENGTH = 200_000;
const PAYLOAD_TOO_LARGE = 413;
const REQUEST_DISPATCH_MS = 5;

/** Never rejects, so that the request can stay unawaited while the database is in use. */
async function sendBatch(
  { api, clock }: ExchangeOptions,
  since: string | null,
  batch: PushBatch,
): Promise<AcceptedPush | FailedPush> {
  try {
    const page = await api.sync({ since, changes: batch.changes });
    return { batch, page, clockOffsetMs: Date.parse(page.serverTime) - clock.now().getTime() };
  } catch (error) {
    if (error instanceof ApiError || getHttpStatus(error) !== PAYLOAD_TOO_LARGE) return { batch, error };
    // A reverse proxy can have a lower body limit than the server, and answers without the error shape.
    const body = {
      code: 'payload_too_large',
      message: 'A reverse proxy answered POST /sync with status 413',
      serverTime: clock.now().toISOString(),
    };
    return { batch, error: new ApiError(PAYLOAD_TOO_LARGE, body) };
  }
}

/**
 * Pushes the outbox once, in order, and pulls to the last page. The next batch is read, and the previous page
 * stored, while a request is in flight. Returns the request that failed, if any.
 */
async function runPipeline(options: ExchangeOptions, limits: PushLimits): Promise<FailedPush | null> {
  const { database, onProgress } = options;
  const { deviceId, cursor, clockOffsetMs } = await getExchangeState(database.reader);
  let unsentCount = await countPendingChanges(database.reader);
  let batch = unsentCount > 0 ? await readPushBatch(database.reader, limits) : EMPTY_BATCH;
  let request = sendBatch(options, cursor, batch);
  let doneCount = 0;
  try {
    for (let isFirstPage = true; ; isFirstPage = false) {
      const lastEntry = batch.entries.at(-1);
      batch = lastEntry ? await readPushBatch(database.reader, limits, lastEntry) : EMPTY_BATCH;
      const result = await request;
      if ('error' in result) return result;

      const { page } = result;
      const pushedEntries = result.batch.entries;
      const isLastPage = !page.hasMore && batch.entries.length === 0;
      if (!isLastPage) {
        request = sendBatch(options, page.cursor, batch);
        // Storing the page blocks the event loop, which must first dispatch the request for the two to overlap.
        await new Promise((resolve) => setTimeout(resolve, REQUEST_DISPATCH_MS));
      }

      if (isFirstPage && Math.abs(result.clockOffsetMs - clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
        await database.write(({ db }) => setClockOffset(db, result.clockOffsetMs));
      }
      // Every commit refreshes the open screen, so an idle poll makes none.
      if (pushedEntries.length > 0 || page.changes.length > 0 || page.cursor !== cursor) {
        await database.write((context) => storePage(context, deviceId, pushedEntries, page));
      }
      doneCount += pushedEntries.length + page.changes.length;
      unsentCount = Math.max(0, unsentCount - pushedEntries.length);
      if (!(isFirstPage && isLastPage)) {
        onProgress({ doneCount, totalCount: doneCount + unsentCount + page.remainingCount });
      }
      if (isLastPage) return null;
    }
  } finally {
    // After a database error, the next exchange must not overlap the request in flight.
    await request;
  }
}

/** Pushes the outbox and pulls until the server has no more changes. Refused changes become sync problems. */
export async function exchangeChanges(options: ExchangeOptions): Promise<void> {
  const { database, clock, onClockWrong } = options;
  let limits = DEFAULT_LIMITS;
  let hasRestarted = false;
  for (;;) {
    const failure = await runPipeline(options, limits);
    if (!failure) return;
    const { batch, error } = failure;
    if (isSyncTimeout(error) && batch.changes.length > 1) {
      // On a slow link, the same batch would time out on every retry.
      const jsonLength = Math.min(limits.jsonLength, JSON.stringify(batch.changes).length);
      if (jsonLength <= MIN_SPLIT_JSON_LENGTH) throw error;
      limits = { ...limits, jsonLength: jsonLength / 4 };
      continue;
    }
    if (!(error instanceof ApiError)) throw error;

    const { code, message } = error;
    const isTooLarge = error.status === PAYLOAD_TOO_LARGE;
    const refusals = isTooLarge
      ? batch.changes.map(({ entity, id }) => ({ entity, id, code, message, record: null }))
      : error.refusals;
    if (code === 'unknown_cursor' && !hasRestarted) {
      hasRestarted = true;
      await database.write(restartSync);
    } else if (isTooLarge && batch.changes.length > 1) {
      limits = { ...limits, changeCount: Math.ceil(batch.changes.length / 2) };
    } else if (refusals.length > 0) {
      const serverTimeMs = Date.parse(error.serverTime);
      const isClockWrong = refusals.some((refusal) => refusal.code === 'future_timestamp');
      const clockOffsetMs = serverTimeMs - clock.now().getTime();
      await database.write(async (context) => {
        if (isClockWrong) await setClockOffset(context.db, clockOffsetMs);
        await applyRefusals(context, batch, refusals, serverTimeMs);
      });
      if (isClockWrong) onClockWrong();
      if (isTooLarge) limits = DEFAULT_LIMITS;
    } else {
      throw error;
    }
  }
}
