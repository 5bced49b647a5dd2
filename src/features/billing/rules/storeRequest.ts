import { AppError } from '../../../utils/AppError';
import { awaitWithTimeout } from '../../../utils/awaitWithTimeout';

export const STORE_TIMEOUT_MS = 10_000;
/** For requests during which the user may sign in or enter payment details. */
export const INTERACTIVE_TIMEOUT_MS = 300_000;

/** Returns the result of `request`. A rejection, or no result within `timeoutMs`, throws an `AppError`. */
export async function awaitStoreResponse<Result>(
  request: Promise<Result>,
  timeoutMs = STORE_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await awaitWithTimeout(request, timeoutMs);
  } catch (error) {
    throw new AppError(`Store request failed: ${String(error)}`, 'billing.storeUnreachable');
  }
}
