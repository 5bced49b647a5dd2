import type { TFunction } from 'i18next';
import { AppError } from './AppError';

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|No space left|out of space/i;

/** Drizzle wraps a driver error in one whose message holds the SQL and its parameters. */
function getRootCause(error: unknown): unknown {
  const cause = (error as { cause?: unknown } | null)?.cause;
  return cause ? getRootCause(cause) : error;
}

/** Converts any thrown value into text for the user. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof AppError) return t(error.messageKey, error.messageValues);
  const rootCause = getRootCause(error);
  const cause = rootCause instanceof Error ? rootCause.message : String(rootCause);
  return STORAGE_FULL_PATTERN.test(cause) ? t('errors.storageFull') : t('errors.unexpected', { cause });
}
