import { and, gt, gte, isNotNull } from 'drizzle-orm';
import { SECURE_STORAGE_KEYS } from '../../../constants/storageKeys';
import type { Executor } from '../../../db/database';
import { transactions } from '../../../db/schema';
import type { Services } from '../../../services/types';
import { toJapanDate } from '../../../utils/japanTime';
import { generateRecoveryKey } from '../format/recoveryKey';

/** One value in secure storage, so that it is cleared with the database that it describes. It is never synced. */
export interface BackupState {
  recoveryKey: string | null;
  isKeyConfirmed: boolean;
  /** The start of the last backup that the owner confirmed as saved. */
  lastBackupAt: string | null;
  /** Purchases completed before this instant came from a backup file. */
  restoredAt: string | null;
}

const INITIAL_STATE: BackupState = {
  recoveryKey: null,
  isKeyConfirmed: false,
  lastBackupAt: null,
  restoredAt: null,
};

export async function getBackupState({ secureStorage }: Services): Promise<BackupState> {
  const storedState = await secureStorage.getItem(SECURE_STORAGE_KEYS.backupState);
  return storedState ? (JSON.parse(storedState) as BackupState) : INITIAL_STATE;
}

export async function updateBackupState(services: Services, changes: Partial<BackupState>): Promise<void> {
  const state = { ...(await getBackupState(services)), ...changes };
  await services.secureStorage.setItem(SECURE_STORAGE_KEYS.backupState, JSON.stringify(state));
}

/** A new key is stored before its confirmation, so that a printed copy stays valid after a restart. */
export async function getOrCreateRecoveryKey(services: Services): Promise<string> {
  const state = await getBackupState(services);
  if (state.recoveryKey) return state.recoveryKey;
  const recoveryKey = generateRecoveryKey(services.crypto);
  await updateBackupState(services, { recoveryKey });
  return recoveryKey;
}

/** Returns `completedAt` of the oldest purchase after `instant`, or of all purchases when `instant` is null. */
export async function findFirstCompletionAfter(db: Executor, instant: string | null): Promise<string | null> {
  const { completedDate, completedAt } = transactions;
  const [row] = await db
    .select({ completedAt })
    .from(transactions)
    .where(
      instant
        ? and(gte(completedDate, toJapanDate(instant)), gt(completedAt, instant))
        : isNotNull(completedDate),
    )
    .orderBy(completedDate, completedAt)
    .limit(1);
  return row?.completedAt ?? null;
}
