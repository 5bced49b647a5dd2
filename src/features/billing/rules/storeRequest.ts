import { AppError } from '../../../utils/AppError';

export const STORE_TIMEOUT_MS = 10_000;
/** For requests during which the user may sign in or enter payment details. */
export const INTERACTIVE_TIMEOUT_MS = 300_000;

/** Returns the result of `request`. A rejection, or no result within `timeoutMs`, throws an `AppError`. */
export async function awaitStoreResponse<Result>(
  request: Promise<Result>,
  timeoutMs = STORE_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw new AppError(`Store request failed: ${String(error)}`, 'billing.storeUnreachable');
  } finally {
    clearTimeout(timer);
  }
}
