import type { Language } from '../../../constants/languages';
import { MAX_LONG_TEXT_LENGTH } from '../../../constants/limits';
import type { Customer } from '../../../types/records';
import type { CustomerProfile } from './customerProfile';

/** Truncates to the field's limit, without leaving half of a surrogate pair. */
function joinNotes(notes: string[]): string {
  const text = [...new Set(notes)].filter(Boolean).join('\n');
  return text.slice(0, MAX_LONG_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/**
 * Each value entered for `duplicate` replaces that of `existing`, and both staff notes are kept.
 * An `inputLang` equal to `defaultLanguage` counts as not entered.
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
