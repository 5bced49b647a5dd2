/** Zod schemas shared by forms. Each issue message is a message key, which `FormTextField` translates. */
import { z } from 'zod';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../constants/limits';
import type { MessageKey } from '../i18n/resources';
import { cleanText } from './cleanText';
import { normalizePhone } from './phone';

/** Type-checks a message key where zod expects a plain string. */
export function toIssueMessage(messageKey: MessageKey): string {
  return messageKey;
}

export const shortTextSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_SHORT_TEXT_LENGTH, toIssueMessage('errors.shortTextTooLong'));

export const longTextSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_LONG_TEXT_LENGTH, toIssueMessage('errors.longTextTooLong'));

/** Outputs E.164, or an empty string for an empty field. */
export const optionalPhoneSchema = shortTextSchema
  .refine((text) => text === '' || normalizePhone(text) !== null, toIssueMessage('errors.invalidPhone'))
  .transform((text) => normalizePhone(text) ?? '');
