import { AxiosError, isAxiosError } from 'axios';
import type { MessageKey } from '../../../i18n/resources';
import { ApiError } from '../../../services/api/ApiError';
import { AppError } from '../../../utils/AppError';
import type { SyncStatus } from './types';

const MESSAGE_KEYS_BY_CODE: Record<string, MessageKey> = {
  invalid_code: 'syncErrors.invalidCode',
  wrong_code_role: 'syncErrors.wrongCodeRole',
  app_outdated: 'syncErrors.appOutdated',
  server_outdated: 'syncErrors.serverOutdated',
  shop_mismatch: 'syncErrors.otherShop',
  no_shop: 'syncErrors.noShop',
  parent_only: 'errors.parentOnly',
};

/** Also covers responses without the error shape, such as a reverse proxy's. */
const MESSAGE_KEYS_BY_HTTP_STATUS: Record<number, MessageKey> = {
  401: 'syncErrors.notRegistered',
  403: 'syncErrors.notRegistered',
  413: 'syncErrors.tooLarge',
  502: 'syncErrors.unreachable',
  504: 'syncErrors.unreachable',
};

const STATUSES_BY_MESSAGE_KEY: Partial<Record<MessageKey, SyncStatus>> = {
  'syncErrors.unreachable': 'unreachable',
  'syncErrors.notRegistered': 'notRegistered',
  'syncErrors.notShopServer': 'wrongServer',
  'syncErrors.otherShop': 'wrongServer',
  'syncErrors.noShop': 'wrongServer',
  'syncErrors.appOutdated': 'appOutdated',
  'syncErrors.serverOutdated': 'serverOutdated',
};

/** Returns undefined when `error` carries no HTTP response. */
export function getHttpStatus(error: unknown): number | undefined {
  if (error instanceof ApiError) return error.status;
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** False for a timeout of the health check that precedes POST /sync. */
export function isSyncTimeout(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ECONNABORTED && error.config?.url === '/sync';
}

/** Converts a failed request into an `AppError`, which holds no token. Returns any other error unchanged. */
export function translateRequestError(error: unknown): unknown {
  if (!(error instanceof ApiError) && !isAxiosError(error)) return error;
  const status = getHttpStatus(error);
  if (!status) return new AppError(error.message, 'syncErrors.unreachable');
  const messageKey = MESSAGE_KEYS_BY_CODE[error.code ?? ''] ?? MESSAGE_KEYS_BY_HTTP_STATUS[status];
  return new AppError(error.message, messageKey ?? 'syncErrors.serverError', { status });
}

export function getFailureStatus(error: unknown): SyncStatus {
  const translatedError = translateRequestError(error);
  return (
    (translatedError instanceof AppError && STATUSES_BY_MESSAGE_KEY[translatedError.messageKey]) || 'failed'
  );
}
