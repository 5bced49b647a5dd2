import { sql } from 'drizzle-orm';
import type { Installation } from '../types/records';
import { AppError } from '../utils/AppError';
import { toJapanDate } from '../utils/japanTime';
import type { Executor, WriteContext } from './database';
import { formatTimestamp } from './fieldTimestamps';
import { installations, numberSequences } from './schema';

/** 32 characters, without I, O, 0 and 1, which are misread on paper. */
const SUFFIX_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const SUFFIX_LENGTH = 3;

export function generateNumberSuffix(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(
    getRandomBytes(SUFFIX_LENGTH),
    (byte) => SUFFIX_ALPHABET[byte % SUFFIX_ALPHABET.length],
  ).join('');
}

export function findInstallation(db: Executor): Promise<Installation | undefined> {
  return db.select().from(installations).get();
}

export async function getInstallation(db: Executor): Promise<Installation> {
  const installation = await findInstallation(db);
  if (!installation) throw new Error('Table installations has no row; call createInstallation first');
  return installation;
}

export async function assertParent(db: Executor): Promise<void> {
  const { deviceRole } = await getInstallation(db);
  if (deviceRole !== 'parent')
    throw new AppError(`deviceRole is ${deviceRole}, expected parent`, 'errors.parentOnly');
}

export async function createInstallation(
  { db, generateId }: WriteContext,
  numberSuffix: string,
): Promise<void> {
  await db
    .insert(installations)
    .values({ id: generateId(), numberSuffix, logicalClockMs: 0, clockOffsetMs: 0 });
}

/** Advances the hybrid logical clock and returns a field timestamp newer than every known one. */
export async function issueTimestamp({ db, now }: WriteContext): Promise<string> {
  const { id, logicalClockMs } = await db
    .update(installations)
    .set({ logicalClockMs: sql`max(logical_clock_ms + 1, ${now.getTime()} + clock_offset_ms)` })
    .returning({ id: installations.id, logicalClockMs: installations.logicalClockMs })
    .get();
  return formatTimestamp(logicalClockMs, id);
}

/** Returns the next number of this device's daily sequence, such as A-20270110-001-K7Q. */
export async function issueNumber({ db, now }: WriteContext, prefix: 'A' | 'T'): Promise<string> {
  const date = toJapanDate(now);
  const { lastValue } = await db
    .insert(numberSequences)
    .values({ prefix, date, lastValue: 1 })
    .onConflictDoUpdate({
      target: [numberSequences.prefix, numberSequences.date],
      set: { lastValue: sql`last_value + 1` },
    })
    .returning({ lastValue: numberSequences.lastValue })
    .get();
  const { numberSuffix } = await getInstallation(db);
  return [prefix, date.replaceAll('-', ''), String(lastValue).padStart(3, '0'), numberSuffix].join('-');
}
