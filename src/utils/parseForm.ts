import type { z } from 'zod';
import type { MessageKey } from '../i18n/resources';
import { AppError } from './AppError';

/** Parses `values`, or throws an `AppError` with the message key of the first issue. */
export function parseForm<Output>(schema: z.ZodType<Output>, values: unknown): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError(`Invalid value for form field ${issue?.path.join('.')}`, issue?.message as MessageKey);
}
