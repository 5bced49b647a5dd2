import type { Language } from '../../../constants/languages';
import { MAX_LONG_TEXT_LENGTH } from '../../../constants/limits';
import type { Customer } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import type { CustomerProfile } from './customerProfile';

function joinNotes(notes: string[]): string {
  const text = [...new Set(notes)].filter(Boolean).join('\n');
  if (text.length > MAX_LONG_TEXT_LENGTH) {
    throw new AppError(
      `Merged staffNote has ${text.length} characters, expected at most ${MAX_LONG_TEXT_LENGTH}`,
      'customers.duplicate.notesTooLong',
    );
  }
  return text;
}

/**
 * Each value entered for `duplicate` replaces that of `existing`, and both staff notes are kept.
 * An `inputLang` equal to `defaultLanguage` counts as not entered.
 * Throws `AppError` when the joined notes exceed `MAX_LONG_TEXT_LENGTH`.
 */
export function getMergedFields(
  duplicate: Customer,
  existing: Customer,
  defaultLanguage: Language,
): CustomerProfile {
  return {
    name: duplicate.name,
    kana: duplicate.kana ?? existing.kana,
    birthDate: duplicate.birthDate ?? existing.birthDate,
    address: duplicate.address || existing.address,
    occupation: duplicate.occupation || existing.occupation,
    phone: duplicate.phone || existing.phone,
    inputLang: duplicate.inputLang === defaultLanguage ? existing.inputLang : duplicate.inputLang,
    bankAccount: duplicate.bankAccount ?? existing.bankAccount,
    invoiceNumber: duplicate.invoiceNumber ?? existing.invoiceNumber,
    staffNote: joinNotes([existing.staffNote, duplicate.staffNote]),
    hasStaffWarning: existing.hasStaffWarning || duplicate.hasStaffWarning,
  };
}
